import { iosDevice, serverUrl } from '../device/ios';
import { httpApi } from '../lib/httpApi';
import { socketChannel } from '../lib/socketChannel';
import type { Dependencies } from '../services/dependencies';

/** The real phone, and the server that the build names. */
export const iosDependencies = (): Dependencies => ({
  device: iosDevice(),
  serverUrl,
  api: httpApi(serverUrl),
  openChannel: socketChannel(serverUrl),
});
