import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';

import { useInviteLinks } from '../components/invite/useInviteLinks.js';
import { IncomingSosOverlay } from '../components/sos/IncomingSosOverlay.js';
import { useServiceState } from '../global/servicesContext.js';
import { colors } from '../global/theme.js';
import { MAIN_SCREENS, ONBOARDING_SCREENS } from './stackScreens.js';
import { useOpenedNotification } from './useOpenedNotification.js';

const Stack = createStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.action, background: colors.surface },
};
// Without `presentation`, a screen that is opened from a modal would become a modal too.
const SCREEN_OPTIONS = { headerShown: false, presentation: 'card', cardStyle: { flex: 1 } };

export function RootNavigator() {
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const isOnboarded = useServiceState('settings', (state) => state.isOnboarded);

  useInviteLinks(navigationRef, { canNavigate: isReady && isOnboarded });
  useOpenedNotification(navigationRef, { canNavigate: isReady && isOnboarded });

  return (
    <NavigationContainer ref={navigationRef} theme={THEME} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {(isOnboarded ? MAIN_SCREENS : ONBOARDING_SCREENS).map((screen) => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
      </Stack.Navigator>
      {isOnboarded && <IncomingSosOverlay />}
    </NavigationContainer>
  );
}
