import { useState } from 'react';
import { nearestHomeName, scopeIcons, scopeName } from '../components/boards/scopes';
import { PillButton, TextButton } from '../components/common/Buttons';
import { ConfirmSheet } from '../components/common/ConfirmSheet';
import { FactLine } from '../components/common/FactLine';
import { NothingYet } from '../components/common/NothingYet';
import { Page } from '../components/common/Page';
import { RowsPanel } from '../components/common/Panel';
import { Words } from '../components/common/Words';
import { homeCaption } from '../components/places/homeCaption';
import { HomeCheckProgress } from '../components/places/HomeCheckProgress';
import { useMe } from '../context/AccountContext';
import { LOCAL_SCOPES, useHomeCheck } from '../hooks/places';

const levelLabels = { city: 'City', county: 'County', state: 'State', country: 'Country' };

function HomeLevels() {
  const me = useMe();
  return (
    <RowsPanel>
      {LOCAL_SCOPES.map(scope => {
        const name = scopeName(scope, me);
        return (
          name && (
            <FactLine
              key={scope}
              icon={scopeIcons[scope]}
              label={levelLabels[scope]}
              value={name}
            />
          )
        );
      })}
    </RowsPanel>
  );
}

export function HomeAreaScreen() {
  const home = useHomeCheck();
  const homeName = nearestHomeName(useMe());
  const [isClearing, setIsClearing] = useState(false);
  const { stage } = home.progress;
  return (
    <Page title="Home area">
      {homeName ? <HomeLevels /> : <NothingYet title="No home area yet" hint={homeCaption(home)} />}
      {stage === 'found' && (
        <Words kind="supporting" centred>
          {homeCaption(home)}
        </Words>
      )}
      <HomeCheckProgress {...home} />
      {(stage === 'idle' || stage === 'found') && (
        <PillButton
          kind={stage === 'idle' ? 'main' : 'outline'}
          label={homeName ? 'Check again' : 'Find my home area'}
          onPress={home.check}
        />
      )}
      {homeName !== null && stage !== 'checking' && (
        <TextButton tone="danger" label="Clear home area" onPress={() => setIsClearing(true)} />
      )}
      {isClearing && (
        <ConfirmSheet
          destructive
          title="Clear your home area?"
          message="You’ll leave your local boards, and still be ranked with friends and the world."
          confirmLabel="Clear"
          onConfirm={home.clear}
          onClose={() => setIsClearing(false)}
        />
      )}
    </Page>
  );
}
