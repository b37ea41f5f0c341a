import type { Period } from '@amblekin/core/contracts/fields';
import { Chips } from '../common/Chips';

const periods = { today: 'Today', sevenDay: '7 days' };

export function PeriodChips(props: { chosen: Period; onChoose: (period: Period) => void }) {
  return <Chips label="Period" options={periods} {...props} />;
}
