import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '../../context/AccountContext';
import { useDevice, useUnits } from '../../context/ServicesContext';
import { useOuting } from '../../hooks/live';
import { useAccess } from '../../hooks/useAccess';
import { useRecording } from '../../hooks/walks';
import { totalsOf } from '../../services/walkProgress';
import { gaps } from '../../styles/tokens';
import { distanceLabel, paceLabel, timerLabel } from '../../utils/labels';
import { ButtonPair, PillButton, TextButton } from '../common/Buttons';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Figures } from '../common/Figures';
import { Column } from '../common/Layout';
import { Panel } from '../common/Panel';
import { Sheet } from '../common/Sheet';
import { Words } from '../common/Words';

// Floats 8 from the screen's edges, where the page keeps 16.
const FLOATING = { marginHorizontal: -gaps.s, marginBottom: -gaps.xs, padding: gaps.l };

function Timer() {
  const walk = useOuting();
  const time = timerLabel(walk?.elapsedS ?? 0);
  return (
    <Column accessible role="timer" aria-label={`${walk?.paused ? 'Paused at' : 'Time'} ${time}`}>
      <Words
        kind="caption"
        tone={walk?.paused ? 'accent' : 'quiet'}
        centred
        style={walk?.paused && { fontWeight: '700' }}
      >
        {walk?.paused ? 'Paused' : 'Time'}
      </Words>
      <Words kind="hero" tone={walk?.paused ? 'quiet' : 'text'} centred>
        {time}
      </Words>
    </Column>
  );
}

function LiveFigures() {
  const units = useUnits();
  const { pedometer, location } = useDevice();
  const hasCount = useAccess(pedometer)[0] !== 'denied';
  const hasFixes = useAccess(location)[0] === 'granted';
  const figures = useRecording(
    useShallow(({ walk }) => {
      const { steps = 0, distanceM = 0, durationS = 0 } = walk ? totalsOf(walk) : {};
      return {
        ...(hasCount && { Steps: steps }),
        ...((hasCount || hasFixes || distanceM > 0) && {
          Distance: distanceLabel(distanceM, units),
          Pace: paceLabel(durationS, distanceM, units),
        }),
      };
    }),
  );
  return <Figures figures={figures} />;
}

interface Finishing {
  onFinished: (walkId: string) => void;
}

function FinishSheet({ onFinished, onClose }: Finishing & { onClose: () => void }) {
  const { recorder } = useAccount().walks;
  const [discarding, setDiscarding] = useState(false);

  async function finish() {
    const walkId = await recorder.finish();
    if (walkId) onFinished(walkId);
  }

  if (discarding) {
    return (
      <ConfirmSheet
        destructive
        title="Discard this walk?"
        message="Its time and route are erased, and no workout is saved. Your steps still count for the day."
        confirmLabel="Discard"
        onConfirm={recorder.discard}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="Finish this walk?" onClose={onClose}>
      <Words>It goes into your History, and can’t be resumed afterward.</Words>
      <ButtonPair>
        <PillButton kind="outline" label="Not yet" onPress={onClose} />
        <PillButton label="Save walk" onPress={finish} />
      </ButtonPair>
      <TextButton tone="danger" label="Discard walk" onPress={() => setDiscarding(true)} />
    </Sheet>
  );
}

/** The walk's running figures, and its controls. */
export function WalkMeter({ onFinished }: Finishing) {
  const { recorder } = useAccount().walks;
  const paused = useRecording(recording => recording.walk?.state === 'paused');
  const [finishing, setFinishing] = useState(false);
  return (
    <Panel style={FLOATING}>
      <Timer />
      <LiveFigures />
      <ButtonPair>
        <PillButton
          kind="second"
          label={paused ? 'Resume' : 'Pause'}
          onPress={paused ? recorder.resume : recorder.pause}
        />
        <PillButton label="Finish" onPress={() => setFinishing(true)} />
      </ButtonPair>
      {finishing && <FinishSheet onFinished={onFinished} onClose={() => setFinishing(false)} />}
    </Panel>
  );
}

export function WatchMeter() {
  return (
    <Panel style={FLOATING}>
      <Timer />
      <Figures figures={{ Steps: useOuting()?.steps ?? 0 }} />
    </Panel>
  );
}
