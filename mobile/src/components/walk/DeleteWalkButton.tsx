import { useState } from 'react';
import { useAccount } from '../../context/AccountContext';
import { PlainProblem } from '../../lib/messages';
import { toastNews } from '../../lib/toast';
import type { FinishedWalk } from '../../offline/storedWalk';
import { PillButton } from '../common/Buttons';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { SettingSwitch } from '../common/SettingSwitch';

export function DeleteWalkButton({
  walk,
  onDeleted,
}: {
  walk: FinishedWalk;
  onDeleted: () => void;
}) {
  const { walks, device } = useAccount();
  const [asking, setAsking] = useState(false);
  const [withWorkout, setWithWorkout] = useState(false);

  async function remove() {
    if (withWorkout)
      await device.workouts.remove(walk.id).catch((cause: unknown) => {
        const message =
          'Apple Health kept the workout, so nothing was deleted. It can be removed in the Health app.';
        throw new PlainProblem(message, { cause });
      });
    await walks.remove(walk);
    onDeleted();
    toastNews('Walk deleted');
  }

  return (
    <>
      <PillButton kind="danger" label="Delete" onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          destructive
          title="Delete this walk?"
          message={`It is erased from this iPhone${walk.thumbnail ? ', and its shape from any link, partner or group' : ''}. This can’t be undone.`}
          confirmLabel="Delete walk"
          onConfirm={remove}
          onClose={() => setAsking(false)}
        >
          {walk.healthSaved && (
            <SettingSwitch
              label="Delete the workout too"
              on={withWorkout}
              onChange={setWithWorkout}
              says={{
                on: 'The workout is *deleted* from Apple Health. Your steps stay.',
                off: 'The workout *stays* in Apple Health.',
              }}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
