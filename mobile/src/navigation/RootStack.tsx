import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'react-native';
import { useStore } from 'zustand';
import { Setback } from '../components/common/CrashGuard';
import { Backdrop } from '../components/common/Page';
import { AccountContext } from '../context/AccountContext';
import { useServices, useSession } from '../context/ServicesContext';
import { SignInScreen } from '../screens/SignInScreen';
import { useLook } from '../styles/look';
import { SignedInStack } from './SignedInStack';

function BySession() {
  const { restore } = useServices().session;
  const session = useSession();
  switch (session.status) {
    case 'starting':
      return <Backdrop>{null}</Backdrop>;
    case 'storageFailed':
      return (
        <Setback
          hint="Amblekin couldn’t open what it saved on this phone. Nothing was changed."
          onRetry={restore}
        />
      );
    case 'signedOut':
      return <SignInScreen problem={session.problem} isRecording={session.isRecording} />;
    case 'signedIn':
      return (
        <AccountContext value={session.account}>
          <QueryClientProvider client={session.account.queries}>
            <SignedInStack />
          </QueryClientProvider>
        </AccountContext>
      );
  }
}

export function RootStack() {
  const { isDark } = useLook();
  // The saved appearance comes first, so that no frame shows in the wrong one.
  if (!useStore(useServices().preferences.state, preferences => preferences.loaded)) return null;
  return (
    <>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <BySession />
    </>
  );
}
