import { BrandDrawing } from '../components/common/BrandDrawing';
import { PillButton } from '../components/common/Buttons';
import { Column } from '../components/common/Layout';
import { LegalLinks } from '../components/common/LegalLinks';
import { Backdrop } from '../components/common/Page';
import { Words } from '../components/common/Words';
import { useServices } from '../context/ServicesContext';
import { useAction } from '../hooks/useAction';
import { useLook } from '../styles/look';
import { gaps } from '../styles/tokens';

export function SignInScreen({
  problem,
  isRecording,
}: {
  problem?: string;
  isRecording?: boolean;
}) {
  const { device, session } = useServices();
  const { isDark } = useLook();
  const { run, busy } = useAction(session.signIn);
  return (
    <Backdrop>
      <Column gap="xl" style={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center' }}>
        <BrandDrawing width={240} />
        <Words role="heading" kind="brand">
          Amblekin
        </Words>
        <Words tone="quiet" centred>
          Walk together, wherever you are.
        </Words>
      </Column>
      <Column gap="m" style={{ paddingHorizontal: gaps.l }}>
        {busy && (
          <Words role="status" tone="quiet" centred>
            Signing in…
          </Words>
        )}
        {problem !== undefined && !busy && (
          <>
            <Words role="alert" tone="danger" centred>
              {problem}
            </Words>
            <PillButton label="Retry" onPress={run} />
          </>
        )}
        <device.apple.Button onDark={isDark} onPress={() => run()} />
        {isRecording && (
          <>
            <Words tone="quiet" centred>
              Your walk is still being recorded.
            </Words>
            <PillButton kind="outline" label="Finish and save it" onPress={session.finishWalk} />
          </>
        )}
      </Column>
      <Column>
        <Words kind="caption" centred>
          Free. No ads. Your routes stay on your devices.{'\n'}By signing in you accept the terms.
        </Words>
        <LegalLinks />
      </Column>
    </Backdrop>
  );
}
