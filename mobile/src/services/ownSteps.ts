import { getStoredWeek } from '@amblekin/core/contracts/me';
import type { DayTotal } from '@amblekin/core/contracts/steps';
import { datesEnding, deviceDate } from '@amblekin/core/rules/days';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { openSavedState } from '../offline/savedState';
import { inTurn } from '@amblekin/core/rules/inTurn';
import type { AccountParts } from './accountParts';

const memory = z.object({
  /** iOS hides a read denial, so the nearest sign of one is a week with no steps. */
  access: z.enum(['unknown', 'unreadable', 'unasked', 'noSteps', 'hasSteps']),
  stepsByDate: z.record(z.string(), z.number()),
  /** What the server holds, which stands for a past day with no samples here. */
  uploadedByDate: z.record(z.string(), z.number()),
  /** The day's total, and the walk's own count, at Start or at midnight. */
  mark: z
    .object({ walkId: z.string(), date: z.string(), total: z.number(), walkSteps: z.number() })
    .nullable(),
});

const byDate = (days: DayTotal[]) => Object.fromEntries(days.map(day => [day.date, day.steps]));

export interface OwnWeek {
  access: z.infer<typeof memory>['access'];
  date: string;
  /** Oldest first. Null is a day that could not be read, which is not the same as 0. */
  days: { date: string; steps: number | null }[];
  today: number | null;
  sevenDay: number;
}

/** This person's own steps: the health store's totals, raised by the walk under way. */
export async function openOwnSteps({ device, shelf, outing, connection, backend }: AccountParts) {
  const saved = await openSavedState(shelf, 'ownSteps', memory, {
    access: 'unknown',
    stepsByDate: {},
    uploadedByDate: {},
    mark: null,
  });
  const today = () => deviceDate(device.clock.now());
  const turn = inTurn();

  function week(): OwnWeek {
    const { access, stepsByDate, uploadedByDate, mark } = saved.getState();
    const walk = outing.getState();
    const days = datesEnding(today(), 7).map(date => {
      const inHealth = stepsByDate[date] ?? null;
      const stored = inHealth || date === today() ? inHealth : (uploadedByDate[date] ?? inHealth);
      const isLive = walk && mark?.walkId === walk.walkId && mark.date === date;
      return {
        date,
        steps: isLive ? Math.max(stored ?? 0, mark.total + walk.steps - mark.walkSteps) : stored,
      };
    });
    return {
      access,
      days,
      date: today(),
      today: days.at(-1)?.steps ?? null,
      sevenDay: days.reduce((sum, day) => sum + (day.steps ?? 0), 0),
    };
  }

  const state = createStore(week);
  function publish() {
    const next = week();
    if (JSON.stringify(next) !== JSON.stringify(state.getState())) state.setState(next);
  }
  saved.subscribe(publish);

  async function readDay(date: string): Promise<DayTotal[]> {
    const day = await device.health.readDay(date).catch(() => null);
    return day
      ? [{ date, steps: Math.round(day.steps), distanceM: Math.round(day.distanceM) || undefined }]
      : [];
  }

  /** Reads the last days from the health store, and returns those that it could read. */
  const read = (dayCount = 7) =>
    turn(async () => {
      const asked = await device.health.wasAsked().catch(() => null);
      if (asked === false) saved.setState({ access: 'unasked' });
      const dates = datesEnding(today(), dayCount);
      const days = asked ? (await Promise.all(dates.map(readDay))).flat() : [];
      if (days.length) {
        const known = {
          ...saved.getState().stepsByDate,
          ...byDate(days),
        };
        const thisWeek = Object.entries(known).filter(([date]) => dates.slice(-7).includes(date));
        saved.setState({
          stepsByDate: Object.fromEntries(thisWeek),
          access: thisWeek.some(([, steps]) => steps) ? 'hasSteps' : 'noSteps',
        });
      }
      if (saved.getState().access === 'unknown') saved.setState({ access: 'unreadable' });
      publish();
      return days;
    });

  function note(walkId: string, walkSteps: number) {
    saved.setState(({ stepsByDate }) => ({
      mark: { walkId, walkSteps, date: today(), total: stepsByDate[today()] ?? 0 },
    }));
  }

  outing.subscribe((walk, before) => {
    const { mark } = saved.getState();
    if (walk && (mark?.walkId !== walk.walkId || mark.date !== today())) {
      // Steps that arrive just after midnight are today's. After a longer gap Health has to say.
      const isUnbroken = before?.walkId === walk.walkId && walk.elapsedS - before.elapsedS <= 10;
      if (isUnbroken && mark) {
        // Health lags a walk, so yesterday keeps its part of it until the next reading.
        const reached = mark.total + before.steps - mark.walkSteps;
        saved.setState(({ stepsByDate }) => ({
          stepsByDate: {
            ...stepsByDate,
            [mark.date]: Math.max(stepsByDate[mark.date] ?? 0, reached),
          },
        }));
      }
      note(walk.walkId, isUnbroken ? before.steps : walk.steps);
      if (!isUnbroken)
        void read().then(
          () => outing.getState()?.walkId === walk.walkId && note(walk.walkId, walk.steps),
        );
    }
    publish();
  });

  let hasAskedServer = false;
  connection.onOccasion(async () => {
    if (hasAskedServer) return;
    const { days } = await backend.call(getStoredWeek, {});
    hasAskedServer = true;
    saved.setState({ uploadedByDate: byDate(days) });
  });

  return { state, read };
}

export type OwnSteps = Awaited<ReturnType<typeof openOwnSteps>>;
