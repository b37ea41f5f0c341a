import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useAccount } from '../../context/AccountContext';
import { pluralLabel } from '../../utils/labels';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { WalkNote } from './WalkNote';

/** Such walks have no summary, yet their routes are on the phone and their shapes may be shared. */
export function UnreadableWalks({ walkIds }: { walkIds: string[] }) {
  const { walks } = useAccount();
  const [asking, setAsking] = useState(false);

  async function removeAll() {
    for (const id of walkIds) await walks.remove({ id });
  }

  return (
    <>
      <WalkNote
        icon={TriangleAlert}
        action={{ label: 'Delete', tone: 'danger', onPress: () => setAsking(true) }}
      >
        {pluralLabel(walkIds.length, 'walk')} couldn’t be read.
      </WalkNote>
      {asking && (
        <ConfirmSheet
          destructive
          title={`Delete ${pluralLabel(walkIds.length, 'unreadable walk')}?`}
          message="Try updating Amblekin first. Deleting erases each route from this iPhone, and its shape from any link, partner or group. Workouts stay in Apple Health."
          confirmLabel="Delete"
          onConfirm={removeAll}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
