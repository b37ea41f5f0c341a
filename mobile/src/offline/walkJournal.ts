import { inTurn } from '@amblekin/core/rules/inTurn';
import { parseStored } from '@amblekin/core/rules/json';
import type { RoutePoint } from '@amblekin/core/rules/walkDistance';
import { z } from 'zod';
import type { KeyValueStore } from '../device/storage';
import { packRoute, unpackRoute, walkUnderWay, type WalkUnderWay } from './storedWalk';

const WALK_KEY = 'underWay';
// A save rewrites only the last page, so it costs the same all through a walk.
const POINTS_PER_PAGE = 100;

const paged = z.object({ pages: z.int().min(0) });
const pageKey = (page: number) => `${WALK_KEY}/${page}`;

/** The walk under way, saved as it goes so that it outlives the app. */
export function walkJournal(shelf: KeyValueStore) {
  const turn = inTurn();
  let saved = { walkId: '', points: 0 };
  let newest: WalkUnderWay | undefined;
  let lastWrite = Promise.resolve();
  const ownKeys = async () => (await shelf.getAllKeys()).filter(key => key.startsWith(WALK_KEY));

  async function store(walk: WalkUnderWay, route: RoutePoint[], points: number) {
    const pages = Math.ceil(points / POINTS_PER_PAGE);
    const savedPoints = saved.walkId === walk.id ? saved.points : 0;
    const entries: Record<string, string> = {};
    for (let page = Math.floor(savedPoints / POINTS_PER_PAGE); page < pages; page++) {
      const from = page * POINTS_PER_PAGE;
      entries[pageKey(page)] = packRoute(
        route.slice(from, Math.min(points, from + POINTS_PER_PAGE)),
      );
    }
    await shelf.setMany({ ...entries, [WALK_KEY]: JSON.stringify({ ...walk, pages }) });
    saved = { walkId: walk.id, points };
  }

  return {
    /** `walk` is missing if its record is damaged. */
    async read() {
      const text = await shelf.getItem(WALK_KEY);
      if (text === null) return null;
      const pages = parseStored(paged, text)?.pages ?? (await ownKeys()).length;
      const keys = Array.from({ length: pages }, (_, page) => pageKey(page));
      const texts = await shelf.getMany(keys);
      // A damaged page costs its own points and no more.
      const route = keys.flatMap(key => unpackRoute(texts[key]) ?? []);
      return { walk: parseStored(walkUnderWay, text), route };
    },

    /** After a failure, the next write makes up for what was missed. */
    write(walk: WalkUnderWay, route: RoutePoint[]) {
      const points = route.length;
      newest = walk;
      // On a slow disk, a write that has been overtaken is skipped, and fares as the last one did.
      return turn(() => (walk === newest ? (lastWrite = store(walk, route, points)) : lastWrite));
    },

    clear: () =>
      turn(async () => {
        await shelf.removeMany(await ownKeys());
        saved = { walkId: '', points: 0 };
      }),
  };
}
