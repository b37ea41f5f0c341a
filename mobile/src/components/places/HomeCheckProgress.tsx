import { ActivityIndicator } from 'react-native';
import { useMe } from '../../context/AccountContext';
import { useDevice } from '../../context/ServicesContext';
import type { HomeCheck } from '../../hooks/places';
import type { Setback } from '../../services/homeFix';
import { useLook } from '../../styles/look';
import { nearestHomeName } from '../boards/scopes';
import { PillButton } from '../common/Buttons';
import { Column, Row } from '../common/Layout';
import { Panel } from '../common/Panel';
import { Words } from '../common/Words';
import { HomeChoices } from './HomeChoices';
import { PositionPromise } from './PositionPromise';

function SetbackPanel({ setback, onRetry }: { setback: Setback; onRetry: () => unknown }) {
  const { shell } = useDevice();
  const home = nearestHomeName(useMe());
  return (
    <Panel>
      <Column role="alert" gap="xs">
        <Words kind="strong">{setback.title}</Words>
        <Words kind="supporting">
          {setback.advice}{' '}
          {home
            ? `Your home area is still ${home}.`
            : 'Until then you’re ranked with friends and the world.'}
        </Words>
      </Column>
      {setback.needsSettings && (
        <PillButton kind="second" label="Open Settings" onPress={shell.openSettings} />
      )}
      <PillButton kind="outline" label="Try again" onPress={onRetry} />
    </Panel>
  );
}

/** Where a check stands: what it will send, the wait, why it failed, or the areas to choose from. */
export function HomeCheckProgress({ progress, check, pick }: HomeCheck) {
  const { accent } = useLook();
  switch (progress.stage) {
    case 'idle':
      return <PositionPromise />;
    case 'checking':
      return (
        <Panel>
          <Row>
            <ActivityIndicator aria-hidden color={accent} />
            <Words style={{ flex: 1 }}>Finding where you are…</Words>
          </Row>
        </Panel>
      );
    case 'failed':
      return <SetbackPanel setback={progress.setback} onRetry={check} />;
    case 'found':
      return <HomeChoices choices={progress.choices} chosen={progress.chosen} onPick={pick} />;
  }
}
