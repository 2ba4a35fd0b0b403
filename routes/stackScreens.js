import { AboutScreen } from '../screens/AboutScreen.js';
import { DisclaimerScreen } from '../screens/DisclaimerScreen.js';
import { FamilyShareScreen } from '../screens/FamilyShareScreen.js';
import { HistoryScreen } from '../screens/HistoryScreen.js';
import { MembersScreen } from '../screens/MembersScreen.js';
import { JoinScreen } from '../screens/modals/JoinScreen.js';
import { PaywallScreen } from '../screens/modals/PaywallScreen.js';
import { ProfileScreen } from '../screens/modals/ProfileScreen.js';
import { TripFormScreen } from '../screens/modals/TripFormScreen.js';
import { OfflineMapsScreen } from '../screens/OfflineMapsScreen.js';
import { OnboardingScreen } from '../screens/OnboardingScreen.js';
import { PermissionsScreen } from '../screens/PermissionsScreen.js';
import { ReplayScreen } from '../screens/ReplayScreen.js';
import { SosScreen } from '../screens/SosScreen.js';
import { TripDetailScreen } from '../screens/TripDetailScreen.js';
import { TabNavigator } from './TabNavigator.js';

/** A form slides up and covers the whole window on both platforms. */
const FORM_OPTIONS = {
  presentation: 'modal',
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

export const ONBOARDING_SCREENS = [
  { name: 'Onboarding', component: OnboardingScreen },
  { name: 'Permissions', component: PermissionsScreen },
];

export const MAIN_SCREENS = [
  { name: 'Tabs', component: TabNavigator },
  { name: 'TripDetail', component: TripDetailScreen },
  { name: 'Members', component: MembersScreen },
  { name: 'Sos', component: SosScreen },
  { name: 'OfflineMaps', component: OfflineMapsScreen },
  { name: 'FamilyShare', component: FamilyShareScreen },
  { name: 'History', component: HistoryScreen },
  { name: 'Replay', component: ReplayScreen },
  { name: 'Disclaimer', component: DisclaimerScreen },
  { name: 'About', component: AboutScreen },
  { name: 'TripForm', component: TripFormScreen, options: FORM_OPTIONS },
  { name: 'Join', component: JoinScreen, options: FORM_OPTIONS },
  { name: 'Profile', component: ProfileScreen, options: FORM_OPTIONS },
  { name: 'Paywall', component: PaywallScreen, options: FORM_OPTIONS },
];
