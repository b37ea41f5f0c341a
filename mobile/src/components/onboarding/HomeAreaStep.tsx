import MapPin from 'lucide-react-native/icons/map-pin';
import { useHomeCheck } from '../../hooks/places';
import { homeCaption } from '../places/homeCaption';
import { HomeCheckProgress } from '../places/HomeCheckProgress';
import { OnboardingStep, type StepProps } from './OnboardingStep';

export function HomeAreaStep(step: StepProps) {
  const home = useHomeCheck();
  const { stage } = home.progress;
  return (
    <OnboardingStep
      {...step}
      icon={MapPin}
      title={stage === 'found' ? 'Your home area' : 'Find your home area'}
      words={homeCaption(home)}
      isDone={stage === 'found' || stage === 'failed'}
      onContinue={stage === 'idle' ? home.check : step.onNext}
    >
      <HomeCheckProgress {...home} />
    </OnboardingStep>
  );
}
