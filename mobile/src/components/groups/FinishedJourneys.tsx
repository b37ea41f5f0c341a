import type { FinishedJourney } from '@amblekin/core/contracts/groups';
import Flag from 'lucide-react-native/icons/flag';
import { useUnits } from '../../context/ServicesContext';
import { useNow } from '../../hooks/useNow';
import { distanceLabel } from '../../utils/labels';
import { FactLine } from '../common/FactLine';
import { RowsPanel } from '../common/Panel';
import { SectionHeading } from '../common/SectionHeading';
import { dateOfLabel } from './wording';

export function FinishedJourneys({ journeys }: { journeys: FinishedJourney[] }) {
  const [units, nowMs] = [useUnits(), useNow()];
  if (!journeys.length) return null;
  return (
    <>
      <SectionHeading title="Finished journeys" />
      <RowsPanel>
        {journeys.map(({ id, title, lengthM, completedAt }) => (
          <FactLine
            key={id}
            icon={Flag}
            label={title}
            value={distanceLabel(lengthM, units)}
            detail={dateOfLabel(completedAt, nowMs)}
          />
        ))}
      </RowsPanel>
    </>
  );
}
