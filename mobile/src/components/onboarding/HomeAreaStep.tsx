import MapPin from 'lucide-react-native/icons/map-pin';
import { OnboardingStep, type StepProps } from './OnboardingStep';

export function HomeAreaStep(step: StepProps) {
  return (
    <OnboardingStep
      {...step}
      icon={MapPin}
      title="Find your home area"
      words=""
      onContinue={step.onNext}
    />
  );
}
