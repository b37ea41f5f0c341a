import EyeOff from 'lucide-react-native/icons/eye-off';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useDevice } from '../../context/ServicesContext';
import { useHasPartners } from '../../hooks/live';
import { useAccess } from '../../hooks/useAccess';
import { useRecording } from '../../hooks/walks';
import { MishapNote } from './MishapNote';
import { WalkNote } from './WalkNote';

/** What a walk goes without, for each permission that was refused. */
export function AccessNotes() {
  const { location, pedometer, shell } = useDevice();
  const [locationAccess] = useAccess(location);
  const [motionAccess] = useAccess(pedometer);
  const settingsFor = (name: string) => ({
    label: 'Settings',
    spoken: `Open Settings for ${name}`,
    onPress: shell.openSettings,
  });
  return (
    <>
      {(locationAccess === 'denied' || locationAccess === 'approximate') && (
        <WalkNote icon={MapPinOff} action={settingsFor('location')}>
          {locationAccess === 'denied' ? 'Location' : 'Precise location'} is off, so there is no
          route or art. Time and steps are kept.
        </WalkNote>
      )}
      {motionAccess === 'denied' && (
        <WalkNote icon={Footprints} action={settingsFor('motion')}>
          Motion is off, so there is no live count. Steps come from Apple Health afterward.
        </WalkNote>
      )}
    </>
  );
}

export function RecordingNotes() {
  const unsaved = useRecording(recording => recording.unsaved);
  const isPrivate = useRecording(recording => recording.walk?.isPrivate);
  const hasPartners = useHasPartners();
  return (
    <>
      {unsaved && (
        <WalkNote urgent icon={TriangleAlert}>
          This walk can’t be saved just now. Amblekin keeps trying: leave it open, and free some
          space on this iPhone.
        </WalkNote>
      )}
      <MishapNote />
      {isPrivate && (
        <WalkNote icon={EyeOff}>
          Walking privately{hasPartners && '. Only the people here can see this walk.'}
        </WalkNote>
      )}
      <AccessNotes />
    </>
  );
}
