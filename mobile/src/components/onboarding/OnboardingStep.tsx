import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { stylesFor, useLook } from '../../styles/look';
import { corners, gaps } from '../../styles/tokens';
import { PillButton, TextButton } from '../common/Buttons';
import { Column, Row } from '../common/Layout';
import { Backdrop } from '../common/Page';
import { Words } from '../common/Words';

export interface StepProps {
  index: number;
  count: number;
  onNext: () => unknown;
}

interface OnboardingStepProps extends StepProps {
  icon: LucideIcon;
  title: string;
  words: string;
  /** App Review wants the button before a system prompt to say "Continue". */
  onContinue: () => unknown;
  /** Once a step has done its work there is nothing left to skip. */
  isDone?: boolean;
  children?: ReactNode;
}

export function OnboardingStep({
  icon: Icon,
  title,
  words,
  index,
  count,
  onNext,
  onContinue,
  isDone,
  children,
}: OnboardingStepProps) {
  const styles = useStyles();
  const footer = (
    <>
      <PillButton label="Continue" onPress={onContinue} />
      {!isDone && <TextButton label="Skip" onPress={onNext} />}
    </>
  );
  return (
    <Backdrop footer={footer}>
      <Row
        gap="s"
        accessible
        role="img"
        aria-label={`Step ${index + 1} of ${count}`}
        style={styles.progress}
      >
        {Array.from({ length: count }, (_, step) => (
          <View key={step} style={[styles.dot, step === index && styles.current]} />
        ))}
      </Row>
      <Column gap="l" style={styles.middle}>
        <View style={styles.halo}>
          <Icon color={useLook().accent} size={44} />
        </View>
        <Words role="heading" kind="title" centred>
          {title}
        </Words>
        <Words tone="quiet" centred>
          {words}
        </Words>
        {children}
      </Column>
    </Backdrop>
  );
}

const useStyles = stylesFor(tones => ({
  progress: { justifyContent: 'center', paddingTop: gaps.l },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: tones.divider },
  current: { width: 28, backgroundColor: tones.accent },
  middle: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: gaps.s },
  halo: {
    alignSelf: 'center',
    padding: gaps.xl,
    borderRadius: corners.pill,
    backgroundColor: tones.highlight,
  },
}));
