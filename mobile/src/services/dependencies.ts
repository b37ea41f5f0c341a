import type { Device } from '../device';
import type { Api } from '../lib/api';
import type { OpenChannel } from '../lib/liveChannel';
import type { PushReceiver } from '../lib/pushReceiver';

/** What an entry point hands to the app. */
export interface Dependencies {
  device: Device;
  serverUrl: string;
  api: Api;
  openChannel: OpenChannel;
  push?: PushReceiver;
}
