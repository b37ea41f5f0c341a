import { inTurn } from '@amblekin/core/rules/inTurn';
import { parseStored } from '@amblekin/core/rules/json';
import type { RoutePoint } from '@amblekin/core/rules/walkDistance';
import { mondayOf } from '@amblekin/core/rules/weeks';
import type { KeyValueStore } from '../device/storage';
import { finishedWalk, packRoute, unpackRoute, type FinishedWalk } from './storedWalk';

const WALKS_PER_PAGE = 20;

// The keys themselves put walks in order, so there is no index whose loss could hide them all.
const WALK_KEY = /^walk\/\d{4}-\d\d-\d\d\//;
const walkKey = ({ date, startedAt, id }: FinishedWalk) =>
  `walk/${date}/${Math.round(startedAt)}/${id}`;
const weekOfKey = (key: string) => mondayOf(key.split('/')[1] ?? '');
const idOfKey = (key: string) => key.slice(key.lastIndexOf('/') + 1);
const routeKey = (walkId: string) => `route/${walkId}`;
const deletedKey = (walkId: string) => `deleted/${walkId}`;

/** Finished walks. `onChange` is awaited after each write. */
export async function openWalkArchive(shelf: KeyValueStore, onChange: () => unknown) {
  const newestFirst = (unsorted: string[]) => unsorted.sort().reverse();
  let keys = newestFirst((await shelf.getAllKeys()).filter(key => WALK_KEY.test(key)));
  const keyOf = (walkId: string) => keys.find(key => key.endsWith(`/${walkId}`));
  const turn = inTurn();

  async function change(write: () => Promise<void>) {
    await turn(write);
    await onChange();
  }

  async function read(walkId: string) {
    const key = keyOf(walkId);
    return (key && parseStored(finishedWalk, await shelf.getItem(key))) || null;
  }

  return {
    read,
    route: async (walkId: string) => unpackRoute(await shelf.getItem(routeKey(walkId))) ?? [],

    wasKept: async (walkId: string) =>
      Boolean(keyOf(walkId) ?? (await shelf.getItem(deletedKey(walkId)))),

    /** Whole weeks of walks, newest first, so that each week's total is complete. */
    async page(from = 0) {
      const last = keys[from + WALKS_PER_PAGE - 1];
      const weekStart = last ? `walk/${weekOfKey(last)}` : '';
      const next = keys.findIndex(key => key < weekStart);
      const wanted = keys.slice(from, next < 0 ? undefined : next);
      const texts = await shelf.getMany(wanted);
      const found = wanted.map(key => parseStored(finishedWalk, texts[key]));
      return {
        walks: found.filter(walk => walk !== undefined),
        unreadableIds: wanted.filter((_, index) => !found[index]).map(idOfKey),
        next: next < 0 ? null : next,
      };
    },

    keep: (walk: FinishedWalk, route: RoutePoint[]) =>
      change(async () => {
        const key = walkKey(walk);
        await shelf.setMany({ [routeKey(walk.id)]: packRoute(route), [key]: JSON.stringify(walk) });
        keys = newestFirst([...keys, key]);
      }),

    /** Does nothing to a walk that has been deleted meanwhile. */
    amend: (walkId: string, changes: Partial<FinishedWalk>) =>
      change(async () => {
        const walk = await read(walkId);
        if (walk) await shelf.setItem(walkKey(walk), JSON.stringify({ ...walk, ...changes }));
      }),

    remove: (walkId: string) =>
      change(async () => {
        const key = keyOf(walkId);
        if (!key) return;
        // The watch, or a journal that could not be cleared, may deliver the walk again.
        await shelf.setItem(deletedKey(walkId), 'true');
        await shelf.removeMany([key, routeKey(walkId)]);
        keys = keys.filter(other => other !== key);
      }),
  };
}

export type WalkArchive = Awaited<ReturnType<typeof openWalkArchive>>;
