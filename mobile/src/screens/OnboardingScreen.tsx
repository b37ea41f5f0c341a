import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { HomeAreaStep } from '../components/onboarding/HomeAreaStep';
import { OnboardingStep, type StepProps } from '../components/onboarding/OnboardingStep';
import { NameField } from '../components/you/NameField';
import { PublicBoardsSwitch } from '../components/you/PublicBoardsSwitch';
import { useAccount, useMe } from '../context/AccountContext';
import { useSession } from '../context/ServicesContext';
import { useNameForm } from '../hooks/profile';

function HealthStep(step: StepProps) {
  const { stepReporter } = useAccount();
  return (
    <OnboardingStep
      {...step}
      icon={HeartPulse}
      title="Count your steps"
      words="Amblekin reads your daily steps and distance from Apple Health, for rankings and group journeys, and saves your walks there as workouts."
      onContinue={() => stepReporter.askForAccess().then(step.onNext)}
    >
      <PublicBoardsSwitch />
    </OnboardingStep>
  );
}

function MotionStep(step: StepProps) {
  const { pedometer } = useAccount().device;
  return (
    <OnboardingStep
      {...step}
      icon={Footprints}
      title="Watch them rise"
      words="Motion access counts your steps live during a walk, for you and for the friends who walk with you."
      onContinue={() => pedometer.requestAccess().then(step.onNext)}
    />
  );
}

function NameStep(step: StepProps) {
  const session = useSession();
  const [neutralName] = useState(useMe().displayName);
  const form = useNameForm((session.status === 'signedIn' && session.appleName) || '', step.onNext);
  return (
    <OnboardingStep
      {...step}
      icon={UserRound}
      title="Pick a name"
      words={`Others see it on boards and walks. Skip this and you’ll be ${neutralName} until you change it.`}
      onContinue={form.save}
    >
      <NameField form={form} />
    </OnboardingStep>
  );
}

const steps = [HealthStep, MotionStep, HomeAreaStep, NameStep];

export function OnboardingScreen() {
  const { profile } = useAccount();
  const [index, setIndex] = useState(0);
  const Step = steps[index] ?? NameStep;
  const onNext = () =>
    index + 1 < steps.length ? setIndex(index + 1) : profile.change({ onboarded: true });
  return <Step index={index} count={steps.length} onNext={onNext} />;
}
