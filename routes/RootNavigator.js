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
import { OnboardingScreen } from '../screens/OnboardingScreen.js';
import { PermissionsScreen } from '../screens/PermissionsScreen.js';
import { historyScreens } from './historyScreens.js';
import { mapScreens } from './mapScreens.js';
import { plusScreens } from './plusScreens.js';
import { safetyScreens } from './safetyScreens.js';
import { settingsScreens } from './settingsScreens.js';
import { TabNavigator } from './TabNavigator.js';
import { tripScreens } from './tripScreens.js';
import { useOpenedNotification } from './useOpenedNotification.js';

const Stack = createStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.action, background: colors.surface },
};
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

const ONBOARDING_SCREENS = [
  { name: 'Onboarding', component: OnboardingScreen },
  { name: 'Permissions', component: PermissionsScreen },
];
const MAIN_SCREENS = [
  { name: 'Tabs', component: TabNavigator },
  ...tripScreens,
  ...safetyScreens,
  ...settingsScreens,
  ...plusScreens,
  ...mapScreens,
  ...historyScreens,
];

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
