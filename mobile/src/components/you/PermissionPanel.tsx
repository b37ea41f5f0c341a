import type { ReactNode } from 'react';
import { useDevice } from '../../context/ServicesContext';
import type { LocationAccess } from '../../device/location';
import { useAccess } from '../../hooks/useAccess';
import { PillButton } from '../common/Buttons';
import { Row } from '../common/Layout';
import { Panel } from '../common/Panel';
import { Words } from '../common/Words';

const stateLabels = {
  unasked: 'Not asked yet',
  granted: 'Allowed',
  denied: 'Not allowed',
  approximate: 'Approximate only',
};

interface Described {
  name: string;
  purpose: string;
}

export function PermissionState({
  name,
  purpose,
  state,
  children,
}: Described & { state?: string; children?: ReactNode }) {
  return (
    <Panel>
      <Row accessible style={{ justifyContent: 'space-between', flexWrap: 'wrap', rowGap: 0 }}>
        <Words kind="strong">{name}</Words>
        <Words kind="chip" tone={state === stateLabels.granted ? 'accent' : 'quiet'}>
          {state}
        </Words>
      </Row>
      <Words kind="supporting">{purpose}</Words>
      {children}
    </Panel>
  );
}

interface PermissionPanelProps extends Described {
  feature: { access(): Promise<LocationAccess> };
  request: () => Promise<LocationAccess>;
  hideWhenGranted?: boolean;
}

/** A permission with the way to grant it: the prompt the first time, and Settings after that. */
export function PermissionPanel({
  feature,
  request,
  hideWhenGranted,
  ...described
}: PermissionPanelProps) {
  const { shell } = useDevice();
  const [state, setState] = useAccess(feature);
  if (hideWhenGranted && (!state || state === 'granted')) return null;
  return (
    <PermissionState {...described} state={state && stateLabels[state]}>
      {state === 'unasked' && (
        <PillButton
          small
          label="Set up"
          spoken={`Set up ${described.name}`}
          onPress={() => request().then(setState)}
        />
      )}
      {(state === 'denied' || state === 'approximate') && (
        <PillButton
          small
          kind="outline"
          label="Open Settings"
          spoken={`Open Settings for ${described.name}`}
          onPress={shell.openSettings}
        />
      )}
    </PermissionState>
  );
}

export function NotificationsPermission({ hideWhenGranted }: { hideWhenGranted?: boolean }) {
  const { notifier } = useDevice();
  return (
    <PermissionPanel
      name="Notifications"
      purpose="Tells you of requests, friends out walking and your groups’ progress."
      feature={notifier}
      request={notifier.requestAccess}
      hideWhenGranted={hideWhenGranted}
    />
  );
}
