import { FamilyShareScreen } from '../screens/FamilyShareScreen.js';
import { PaywallScreen } from '../screens/modals/PaywallScreen.js';
import { modalOptions } from './modalOptions.js';

export const plusScreens = [
  { name: 'FamilyShare', component: FamilyShareScreen },
  { name: 'Paywall', component: PaywallScreen, options: modalOptions },
];
