import type { KeyValueStore } from '../device/storage';

/** One owner's part of storage. */
export interface Shelf extends KeyValueStore {
  /** Final: a write that was still on its way is dropped. */
  erase(): Promise<void>;
}

export function shelfOf(storage: KeyValueStore, owner: string): Shelf {
  const prefix = `${owner}/`;
  let erased = false;
  const full = (key: string) => prefix + key;
  const short = (key: string) => key.slice(prefix.length);
  const rekeyed = <Value>(entries: Record<string, Value>, rename: (key: string) => string) =>
    Object.fromEntries(Object.entries(entries).map(([key, value]) => [rename(key), value]));
  const ownKeys = async () => (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

  return {
    getItem: key => storage.getItem(full(key)),
    setItem: async (key, value) => (erased ? undefined : storage.setItem(full(key), value)),
    getMany: async keys => rekeyed(await storage.getMany(keys.map(full)), short),
    setMany: async entries => (erased ? undefined : storage.setMany(rekeyed(entries, full))),
    removeMany: keys => storage.removeMany(keys.map(full)),
    getAllKeys: async () => (await ownKeys()).map(short),
    async erase() {
      erased = true;
      await storage.removeMany(await ownKeys());
    },
  };
}
