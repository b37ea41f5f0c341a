import type { DayTotal } from '@amblekin/core/contracts/steps';
import { datesEnding, DAY_MS } from '@amblekin/core/rules/days';

export const STEP_M = 0.74;

/** A believable week. The same person and date always give the same total, and today's grows. */
export function sampleWeek(usualSteps: number, today: string, hour: number): Required<DayTotal>[] {
  return datesEnding(today, 7).map(date => {
    const mood = 1 + 0.35 * Math.sin((Date.parse(date) / DAY_MS) * 2.3 + usualSteps);
    const walked = date === today ? Math.min(1, 0.25 + hour / 28) : 1;
    const steps = Math.round(usualSteps * mood * walked);
    return { date, steps, distanceM: Math.round(steps * STEP_M) };
  });
}
