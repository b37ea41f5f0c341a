import type { WalkArchive } from '../offline/walkArchive';

const iso = (epochMs: number) => new Date(epochMs).toISOString();

/** Every finished walk with its route, newest first, without the secrets that disguise its shape. */
export async function exportWalks(archive: WalkArchive) {
  const exported = [];
  for (let from: number | null = 0; from !== null;) {
    const page = await archive.page(from);
    for (const { id, startedAt, endedAt, durationS, steps, distanceM, healthSaved } of page.walks) {
      exported.push({
        id,
        startedAt: iso(startedAt),
        endedAt: iso(endedAt),
        durationS,
        steps,
        distanceM,
        route: (await archive.route(id)).map(point => ({ ...point, t: iso(point.t) })),
        state: 'finished',
        healthSaved,
      });
    }
    from = page.next;
  }
  return exported;
}
