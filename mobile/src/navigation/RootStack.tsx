import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo } from 'react';
import { StatusBar } from 'react-native';
import { useStore } from 'zustand';
import { Setback } from '../components/common/CrashGuard';
import { Backdrop } from '../components/common/Page';
import { BehindSheets } from '../components/common/Sheet';
import { AccountContext, useMe } from '../context/AccountContext';
import { useServices, useSession } from '../context/ServicesContext';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { useLook } from '../styles/look';
import { HomeTabs } from './HomeTabs';
import type { RootParams } from './params';
import { stackOptions } from './stackOptions';

const Stack = createNativeStackNavigator<RootParams>();

function SignedIn() {
  const { isDark, accent, page, panel, text, divider, danger } = useLook();
  const { onboarded } = useMe();
  const navigationLook = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: accent,
        background: page,
        card: panel,
        text,
        border: divider,
        notification: danger,
      },
    }),
    [isDark, accent, page, panel, text, divider, danger],
  );
  return (
    <NavigationContainer theme={navigationLook} documentTitle={{ enabled: false }}>
      <BottomSheetModalProvider>
        <BehindSheets>
          <Stack.Navigator screenOptions={stackOptions}>
            {onboarded ? (
              <Stack.Screen name="Home" component={HomeTabs} />
            ) : (
              <Stack.Screen name="Onboarding" component={OnboardingScreen} />
            )}
          </Stack.Navigator>
        </BehindSheets>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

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
      return <SignInScreen problem={session.problem} />;
    case 'signedIn':
      return (
        <AccountContext value={session.account}>
          <QueryClientProvider client={session.account.queries}>
            <SignedIn />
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
