import type { KeyValueStore } from '../device/storage';

/** One owner's part of storage. */
export interface Shelf extends KeyValueStore {
  erase(): Promise<void>;
}

export function shelfOf(storage: KeyValueStore, owner: string): Shelf {
  const prefix = `${owner}/`;
  const full = (key: string) => prefix + key;
  const short = (key: string) => key.slice(prefix.length);
  const rekeyed = <Value>(entries: Record<string, Value>, rename: (key: string) => string) =>
    Object.fromEntries(Object.entries(entries).map(([key, value]) => [rename(key), value]));
  const ownKeys = async () => (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

  return {
    getItem: key => storage.getItem(full(key)),
    setItem: (key, value) => storage.setItem(full(key), value),
    getMany: async keys => rekeyed(await storage.getMany(keys.map(full)), short),
    setMany: entries => storage.setMany(rekeyed(entries, full)),
    removeMany: keys => storage.removeMany(keys.map(full)),
    getAllKeys: async () => (await ownKeys()).map(short),
    erase: async () => storage.removeMany(await ownKeys()),
  };
}
