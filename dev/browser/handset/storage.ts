import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore, TokenKeychain } from '../../../mobile/src/device/storage';
import { hardware, phoneName, whenUnlocked } from './hardware';

export const disk = createAsyncStorage(`amblekin-${phoneName}`);

const ifRoom = (write: () => Promise<void>) =>
  hardware.getState().storageFull ? Promise.reject(new Error('The disk is full')) : write();

export const storage: KeyValueStore = {
  getItem: key => disk.getItem(key),
  getMany: keys => disk.getMany(keys),
  getAllKeys: () => disk.getAllKeys(),
  removeMany: keys => disk.removeMany(keys),
  setItem: (key, value) => ifRoom(() => disk.setItem(key, value)),
  setMany: entries => ifRoom(() => disk.setMany(entries)),
};

export const keychain: TokenKeychain = {
  read: () => whenUnlocked(() => hardware.getState().token),
  write: token => whenUnlocked(() => void hardware.setState({ token })),
  clear: () => whenUnlocked(() => void hardware.setState({ token: null })),
};
