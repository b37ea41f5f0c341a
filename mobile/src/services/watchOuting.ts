import { watchProgress } from '@amblekin/core/contracts/watch';
import { MINUTE_MS } from '@amblekin/core/rules/days';
import { parseStored } from '@amblekin/core/rules/json';
import type { StoreApi } from 'zustand/vanilla';
import type { AccountParts } from './accountParts';

// The watch reports every 5 s. After this long it is out of reach, or its battery is flat.
const SILENT_AFTER_MS = MINUTE_MS;
// Silence is not Finish: until this long, a private walk uploads nothing and a shared one keeps its seat.
const GIVEN_UP_AFTER_MS = 10 * MINUTE_MS;

/** Makes a walk on the watch the account's walk under way, for as long as it is heard of. */
export function followWatchWalk(
  { device, outing }: AccountParts,
  owner: string,
  importedIds: StoreApi<string[]>,
) {
  let silences: ReturnType<typeof setTimeout>[] = [];
  let finishedId: string | undefined;

  const isOver = (walkId: string) =>
    walkId === finishedId || importedIds.getState().includes(walkId);

  function dropIf(test: (walkId: string) => boolean) {
    const walk = outing.getState();
    if (walk?.on === 'watch' && test(walk.walkId)) outing.setState(null, true);
  }

  function onProgress(json: string) {
    const progress = parseStored(watchProgress, json);
    if (progress?.owner !== owner) return;
    const { walkId, isPrivate, state, steps, elapsedS } = progress;
    if (state === 'finished') finishedId = walkId;
    if (isOver(walkId)) return dropIf(isOver);
    // Both can have started while apart. The phone's walk stays the live one, and both are kept.
    if (outing.getState()?.on === 'phone') return;

    const paused = state === 'paused';
    outing.setState({ walkId, on: 'watch', isPrivate, paused, steps, elapsedS }, true);
    silences.forEach(clearTimeout);
    silences = [
      setTimeout(() => {
        if (outing.getState()?.walkId === walkId) outing.setState({ silent: true });
      }, SILENT_AFTER_MS),
      setTimeout(() => dropIf(id => id === walkId), GIVEN_UP_AFTER_MS),
    ];
  }

  const stops = [device.watch.onProgress(onProgress), importedIds.subscribe(() => dropIf(isOver))];
  return () => {
    stops.forEach(stop => stop());
    silences.forEach(clearTimeout);
  };
}
