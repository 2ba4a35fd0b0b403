import { AboutScreen } from '../screens/AboutScreen.js';
import { DisclaimerScreen } from '../screens/DisclaimerScreen.js';
import { ProfileScreen } from '../screens/modals/ProfileScreen.js';
import { modalOptions } from './modalOptions.js';

export const settingsScreens = [
  { name: 'Profile', component: ProfileScreen, options: modalOptions },
  { name: 'Disclaimer', component: DisclaimerScreen },
  { name: 'About', component: AboutScreen },
];
