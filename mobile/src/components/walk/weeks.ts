import { deviceDate } from '@amblekin/core/rules/days';
import { mondayOf } from '@amblekin/core/rules/weeks';
import { useNow } from '../../hooks/useNow';
import type { FinishedWalk } from '../../offline/storedWalk';

export interface WeekOfWalks {
  monday: string;
  walks: FinishedWalk[];
}

/** Gathers walks that are already in order of date. */
export function byWeek(walks: FinishedWalk[]) {
  const weeks: WeekOfWalks[] = [];
  for (const walk of walks) {
    const [week, monday] = [weeks.at(-1), mondayOf(walk.date)];
    if (week?.monday === monday) week.walks.push(walk);
    else weeks.push({ monday, walks: [walk] });
  }
  return weeks;
}

export const useThisMonday = () => mondayOf(deviceDate(useNow()));
