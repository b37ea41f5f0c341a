import type { Participant } from '@amblekin/core/contracts/live';
import Heart from 'lucide-react-native/icons/heart';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../context/AccountContext';
import { useOuting } from '../../hooks/live';
import { useNow } from '../../hooks/useNow';
import { toastNews } from '../../lib/toast';
import { agoLabel, durationLabel, pluralLabel, timerLabel } from '../../utils/labels';
import { PersonLine } from '../boards/PersonLine';
import { IconButton, TextButton } from '../common/Buttons';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { CountUp } from '../common/CountUp';
import { Row } from '../common/Layout';
import { RowsPanel } from '../common/Panel';
import { Words } from '../common/Words';

function PartnerLine({ partner, onCheer }: { partner: Participant; onCheer?: () => void }) {
  const nowMs = useNow();
  const notes = [
    timerLabel(partner.elapsedS),
    partner.paused && 'Paused',
    partner.lastHeardAt &&
      `Out of reach, last heard from ${agoLabel(partner.lastHeardAt, nowMs, 'under a minute ago')}`,
  ].filter(Boolean);
  return (
    <PersonLine
      person={partner}
      spoken={[pluralLabel(partner.steps, 'step'), ...notes].join(', ')}
      caption={notes.join(' · ')}
      value={<CountUp kind="count" value={partner.steps} />}
      actions={
        onCheer && (
          <IconButton icon={Heart} label={`Cheer ${partner.displayName}`} onPress={onCheer} />
        )
      }
    />
  );
}

/** Everyone in the shared walk. It shows nothing while one walks alone. */
export function Partners() {
  const { liveWalk, connection, userId } = useAccount();
  const participants = useStore(liveWalk.state, live => live.participants);
  const isLive = useStore(connection.state, state => state.live);
  const walk = useOuting();
  const [leaving, setLeaving] = useState(false);
  const reported = participants.find(one => one.userId === userId);
  const others = participants.filter(one => one !== reported);
  if (!walk || !reported || !others.length) return null;

  // One's own row follows the recorder, so that it always agrees with the meter below it.
  const me = {
    ...reported,
    steps: walk.steps,
    elapsedS: walk.elapsedS,
    paused: walk.paused,
    lastHeardAt: null,
  };
  const stepsTogether = participants.reduce((sum, one) => sum + one.togetherSteps, 0);

  function cheer(partner: Participant) {
    connection.send({ type: 'cheer', userId: partner.userId });
    toastNews(`You cheered ${partner.displayName} on`);
  }

  return (
    <>
      <RowsPanel>
        <PartnerLine partner={me} />
        {others.map(partner => (
          <PartnerLine
            key={partner.userId}
            partner={partner}
            onCheer={isLive ? () => cheer(partner) : undefined}
          />
        ))}
        <Row>
          <Words kind="supporting" style={{ flex: 1 }}>
            {isLive
              ? `Together ${durationLabel(reported.togetherS)} · ${pluralLabel(stepsTogether, 'step')}`
              : 'Reconnecting. These are their last known counts.'}
          </Words>
          <TextButton label="Leave" spoken="Leave the others" onPress={() => setLeaving(true)} />
        </Row>
      </RowsPanel>
      {leaving && (
        <ConfirmSheet
          title="Leave the others?"
          message="Your own walk keeps going."
          confirmLabel="Leave"
          onConfirm={liveWalk.leaveOthers}
          onClose={() => setLeaving(false)}
        />
      )}
    </>
  );
}
