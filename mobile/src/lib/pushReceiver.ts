import type { Notice } from '@amblekin/core/contracts/notices';
import type { StopListening } from '../device/access';

/** The phone's end of the server's push gateway, where there is one. */
export interface PushReceiver {
  token(): Promise<string>;
  listen(raise: (notice: Notice) => void): StopListening;
}
