import { parseStored } from '@amblekin/core/rules/json';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Device } from '../device';

const KEY = 'preferences';
const choices = z.object({
  units: z.enum(['km', 'mi']),
  appearance: z.enum(['system', 'light', 'dark']),
});
type Choices = z.infer<typeof choices>;

/** Choices that belong to the phone, whoever is signed in. */
export function startPreferences({ storage, region }: Device) {
  const state = createStore<Choices & { loaded: boolean }>(() => ({
    units: region.usesMetric() ? 'km' : 'mi',
    appearance: 'system',
    loaded: false,
  }));
  void storage
    .getItem(KEY)
    .catch(() => null)
    .then(text => state.setState({ ...parseStored(choices, text), loaded: true }));

  return {
    state,
    async choose(change: Partial<Choices>) {
      await storage.setItem(KEY, JSON.stringify(choices.parse({ ...state.getState(), ...change })));
      state.setState(change);
    },
  };
}

export type Preferences = ReturnType<typeof startPreferences>;
