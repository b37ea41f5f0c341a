import { shiftDate } from '@amblekin/core/rules/days';
import { useUnits } from '../../context/ServicesContext';
import { dayLabel, distanceLabel, pluralLabel } from '../../utils/labels';
import { SectionHeading } from '../common/SectionHeading';
import { useThisMonday, type WeekOfWalks } from './weeks';

function weekLabel(monday: string, thisMonday: string) {
  if (monday === thisMonday) return 'This week';
  if (monday === shiftDate(thisMonday, -7)) return 'Last week';
  const year = monday.slice(0, 4);
  return `Week of ${dayLabel(monday)}${thisMonday.startsWith(year) ? '' : ` ${year}`}`;
}

export function WeekHeading({ week: { monday, walks } }: { week: WeekOfWalks }) {
  const distanceM = walks.reduce((sum, walk) => sum + walk.distanceM, 0);
  return (
    <SectionHeading
      title={weekLabel(monday, useThisMonday())}
      note={`${pluralLabel(walks.length, 'walk')} · ${distanceLabel(distanceM, useUnits())}`}
    />
  );
}
