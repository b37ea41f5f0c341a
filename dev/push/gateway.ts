import type { Notice } from '@amblekin/core/contracts/notices';
import type { PushGateway } from '../../server/src/gateways/push';
import { route } from '../../server/src/routes/route';
import { takeDevPushes } from '../contracts';

/** The server's half of the local gateway: it logs each push, and holds it for the phone's half. */
export function localPushGateway(log: (line: string) => void) {
  const devices = new Map<string, { userId: string; waiting: Notice[] }>();

  const gateway: PushGateway = {
    register({ userId, device }) {
      if (devices.get(device)?.userId !== userId) devices.set(device, { userId, waiting: [] });
      return Promise.resolve();
    },
    send(userId, payload) {
      for (const device of devices.values()) {
        if (device.userId !== userId) continue;
        log(`Push to ${userId}: ${payload.title}`);
        device.waiting.push(payload);
      }
      return Promise.resolve();
    },
  };

  const channel = route(takeDevPushes, ({ body }) =>
    Promise.resolve({ notices: devices.get(body.token)?.waiting.splice(0) ?? [] }),
  );
  return { gateway, channel };
}
