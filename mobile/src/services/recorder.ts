import type { Person } from '@amblekin/core/contracts/fields';
import { SECOND_MS } from '@amblekin/core/rules/days';
import { greatCircleM } from '@amblekin/core/rules/geo';
import { v4 as randomId } from 'uuid';
import { createStore } from 'zustand/vanilla';
import type { Fix } from '../device/location';
import type { Walk, WalkArchive } from '../offline/walkArchive';
import type { AccountParts } from './accountParts';

const WORST_ACCURACY_M = 50;
const SHORTEST_MOVE_M = 5;

export function startRecorder({ device, outing }: AccountParts, archive: WalkArchive) {
  const state = createStore<Walk | null>(() => null);
  let stops: (() => void)[] = [];

  state.subscribe(walk =>
    outing.setState(
      walk && {
        walkId: walk.id,
        on: 'phone',
        isPrivate: walk.isPrivate,
        paused: false,
        steps: walk.steps,
        elapsedS: walk.durationS,
      },
      true,
    ),
  );

  function update(change: (walk: Walk) => Partial<Walk>) {
    const walk = state.getState();
    const endedAt = device.sensorClock.now();
    if (walk)
      state.setState({
        endedAt,
        durationS: Math.floor((endedAt - walk.startedAt) / SECOND_MS),
        ...change(walk),
      });
  }

  function onFix(fix: Fix) {
    update(({ route, distanceM }) => {
      const last = route.at(-1);
      const movedM = last ? greatCircleM(last, fix) : 0;
      if (fix.accuracyM > WORST_ACCURACY_M || (last && movedM < SHORTEST_MOVE_M)) return {};
      return { route: [...route, fix], distanceM: distanceM + movedM };
    });
  }

  function close() {
    stops.forEach(stop => stop());
    stops = [];
    return Promise.resolve();
  }

  return {
    state,
    close,

    async start({ isPrivate }: { isPrivate: boolean }) {
      await device.pedometer.requestAccess();
      await device.location.requestAccess('route');
      if (outing.getState()) return;
      const startedAt = device.sensorClock.now();
      state.setState(
        {
          id: randomId(),
          state: 'recording',
          startedAt,
          endedAt: startedAt,
          durationS: 0,
          steps: 0,
          distanceM: 0,
          route: [],
          healthSaved: false,
          isPrivate,
          company: null,
        },
        true,
      );
      const ticker = setInterval(() => update(() => ({})), SECOND_MS);
      stops = [
        () => clearInterval(ticker),
        device.pedometer.watch(startedAt, steps => update(() => ({ steps }))),
        device.location.watch(onFix),
      ];
    },

    noteCompany: (sessionId: string, partners: Person[]) =>
      update(() => ({ company: { sessionId, partners } })),

    async finish() {
      const walk = state.getState();
      if (!walk) return null;
      await archive.keep({ ...walk, state: 'finished' });
      await close();
      state.setState(null, true);
      const { id: walkId, startedAt: startMs, endedAt: endMs, distanceM, route } = walk;
      const receipt = await device.workouts
        .save({ walkId, startMs, endMs, distanceM, route, pauses: [] })
        .catch(() => null);
      await archive.keep({
        ...walk,
        state: 'finished',
        healthSaved: receipt?.workoutSaved ?? false,
      });
      return walkId;
    },
  };
}

export type Recorder = ReturnType<typeof startRecorder>;
