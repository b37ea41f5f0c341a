import { parseStored } from '@amblekin/core/rules/json';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '../device/storage';
import { inTurn } from '@amblekin/core/rules/inTurn';

export interface SavedState<State> extends StoreApi<State> {
  /** Settles once the latest change is in storage. After a failed write, the next change retries. */
  written(): Promise<void>;
}

/** A store that is written through to one key. It rejects if that key cannot be read. */
export async function openSavedState<State>(
  storage: KeyValueStore,
  key: string,
  schema: z.ZodType<State>,
  blank: NoInfer<State>,
): Promise<SavedState<State>> {
  const stored = parseStored(schema, await storage.getItem(key));
  const store = createStore<State>(() => stored ?? blank);
  const write = inTurn();
  let writing = Promise.resolve();
  store.subscribe(() => {
    writing = write(() => storage.setItem(key, JSON.stringify(store.getState())));
  });
  return { ...store, written: () => writing };
}
