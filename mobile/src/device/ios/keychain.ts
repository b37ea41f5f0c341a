import type * as Keychain from 'react-native-keychain';
import type { TokenKeychain } from '../storage';

const service = 'session';

export const iosKeychain = (keychain: typeof Keychain): TokenKeychain => ({
  async read() {
    const item = await keychain.getGenericPassword({ service });
    return item ? item.password : null;
  },
  async write(token) {
    await keychain.setGenericPassword('token', token, {
      service,
      accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clear() {
    await keychain.resetGenericPassword({ service });
  },
});
