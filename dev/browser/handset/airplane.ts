import { Unreachable, type Api } from '../../../mobile/src/lib/api';
import type { LiveChannel, OpenChannel } from '../../../mobile/src/lib/liveChannel';
import { hardware, onSwitch } from './hardware';

export const groundedApi = (api: Api): Api => ({
  send: (endpoint, request, token) =>
    hardware.getState().airplane
      ? Promise.reject(new Unreachable())
      : api.send(endpoint, request, token),
});

export const groundedChannel =
  (open: OpenChannel): OpenChannel =>
  handlers => {
    let channel: LiveChannel | undefined;
    function follow(airplane: boolean) {
      channel?.close();
      channel = airplane ? undefined : open(handlers);
    }
    follow(hardware.getState().airplane);
    const stopFollowing = onSwitch('airplane', follow);
    return {
      send: frame => channel?.send(frame),
      nudge: () => channel?.nudge(),
      close() {
        stopFollowing();
        channel?.close();
      },
    };
  };
