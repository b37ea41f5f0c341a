import { z } from 'zod';
import type { KeyValueStore } from '../device/storage';
import { isFinalRefusal } from '../lib/api';
import { inTurn } from '@amblekin/core/rules/inTurn';
import { openSavedState } from './savedState';

interface Lane<Entry> {
  name: string;
  entry: z.ZodType<Entry>;
  /** Entries with the same label travel in one request. Without it, each goes alone. */
  batchLabel?: (entry: Entry) => string;
  send: (batch: [Entry, ...Entry[]]) => Promise<unknown>;
}

/** Keeps the newest entry for each key until the server has it, or has refused it for good. */
export async function openUploadQueue<Entry>(
  storage: KeyValueStore,
  { name, entry, batchLabel, send }: Lane<Entry>,
) {
  type Keyed = [key: string, entry: Entry];
  const waiting = await openSavedState(storage, `queue/${name}`, z.record(z.string(), entry), {});
  const entries = () => Object.entries<Entry>(waiting.getState());
  const flushing = inTurn();

  function drop(isDone: (keyed: Keyed) => boolean) {
    waiting.setState(Object.fromEntries(entries().filter(keyed => !isDone(keyed))), true);
  }

  async function deliver(batch: Keyed[]) {
    // An entry may have been replaced or cancelled while earlier ones were on their way.
    const sent = batch.filter(([key, value]) => waiting.getState()[key] === value);
    const [first, ...rest] = sent.map(([, value]) => value);
    if (first === undefined) return;
    try {
      await send([first, ...rest]);
    } catch (error) {
      if (!isFinalRefusal(error)) throw error;
      if (rest.length) for (const keyed of sent) await deliver([keyed]);
    }
    drop(([, value]) => sent.some(([, other]) => other === value));
  }

  return {
    put(added: Record<string, Entry>) {
      waiting.setState(added);
      return waiting.written();
    },

    cancel(isCancelled: (entry: Entry, key: string) => boolean) {
      drop(([key, value]) => isCancelled(value, key));
      return waiting.written();
    },

    /** Resolves to whether everything went. What did not stays for the next try. */
    flush: () =>
      flushing(async () => {
        const batches = new Map<string, Keyed[]>();
        for (const keyed of entries()) {
          const label = batchLabel?.(keyed[1]) ?? keyed[0];
          batches.set(label, [...(batches.get(label) ?? []), keyed]);
        }
        for (const batch of batches.values()) await deliver(batch);
      }).then(
        () => true,
        () => false,
      ),
  };
}
