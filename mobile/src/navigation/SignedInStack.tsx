import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { WithSheets } from '../components/friends/PersonSheet';
import { useMe } from '../context/AccountContext';
import { useServices } from '../context/ServicesContext';
import { InviteScreen } from '../screens/InviteScreen';
import { JoinWalkScreen } from '../screens/JoinWalkScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { useLook } from '../styles/look';
import type { Tones } from '../styles/tokens';
import { followPath } from './followPath';
import { HomeTabs } from './HomeTabs';
import type { RootParams } from './params';
import { stackOptions } from './stackOptions';

const Stack = createNativeStackNavigator<RootParams>();

const navigationLook = ({ isDark, accent, page, panel, text, divider, danger }: Tones) => ({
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
});

export function SignedInStack() {
  const tones = useLook();
  const { onboarded } = useMe();
  const { arrivals } = useServices();
  const { path } = useStore(arrivals.state);
  const navigation = useNavigationContainerRef<RootParams>();
  const [isHome, setIsHome] = useState(false);
  const noteHome = () => setIsHome(navigation.getRootState()?.routeNames.includes('Home') ?? false);

  useEffect(() => {
    if (!path || !isHome) return;
    followPath(navigation, path);
    arrivals.settle();
  }, [path, isHome, navigation, arrivals]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={useMemo(() => navigationLook(tones), [tones])}
      documentTitle={{ enabled: false }}
      onReady={noteHome}
      onStateChange={noteHome}
    >
      <WithSheets>
        <Stack.Navigator screenOptions={stackOptions}>
          {onboarded ? (
            <>
              <Stack.Screen name="Home" component={HomeTabs} />
              <Stack.Screen
                name="Invite"
                component={InviteScreen}
                getId={({ params }) => params.code}
              />
              <Stack.Screen name="JoinWalk" component={JoinWalkScreen} />
            </>
          ) : (
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          )}
        </Stack.Navigator>
      </WithSheets>
    </NavigationContainer>
  );
}
