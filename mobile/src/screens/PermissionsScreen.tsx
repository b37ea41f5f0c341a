import { StepAccessPanel } from '../components/boards/StepAccessPanel';
import { PillButton } from '../components/common/Buttons';
import { Page } from '../components/common/Page';
import {
  NotificationsPermission,
  PermissionPanel,
  PermissionState,
} from '../components/you/PermissionPanel';
import { useDevice } from '../context/ServicesContext';
import { useStepAccess } from '../hooks/steps';

export function PermissionsScreen() {
  const { pedometer, location, shell } = useDevice();
  return (
    <Page title="Permissions">
      <StepAccessPanel />
      {useStepAccess() === 'hasSteps' && (
        <PermissionState
          name="Apple Health"
          state="Allowed"
          purpose="Your daily steps and distance power rankings and group journeys."
        />
      )}
      <PermissionPanel
        name="Motion"
        purpose="Counts your steps live during a walk."
        feature={pedometer}
        request={pedometer.requestAccess}
      />
      <PermissionPanel
        name="Location"
        purpose="Draws your route during a walk, and finds your home area once. Both need precise location."
        feature={location}
        request={() => location.requestAccess('route')}
      />
      <NotificationsPermission />
      <PermissionState
        name="Contacts"
        state="Asked when needed"
        purpose="Read only when you tap Check my contacts, under Add friend."
      >
        <PillButton
          small
          kind="outline"
          label="Open Settings"
          spoken="Open Settings for Contacts"
          onPress={shell.openSettings}
        />
      </PermissionState>
    </Page>
  );
}
