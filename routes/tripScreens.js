import { MembersScreen } from '../screens/MembersScreen.js';
import { JoinScreen } from '../screens/modals/JoinScreen.js';
import { TripFormScreen } from '../screens/modals/TripFormScreen.js';
import { TripDetailScreen } from '../screens/TripDetailScreen.js';
import { modalOptions } from './modalOptions.js';

export const tripScreens = [
  { name: 'TripDetail', component: TripDetailScreen },
  { name: 'Members', component: MembersScreen },
  { name: 'TripForm', component: TripFormScreen, options: modalOptions },
  { name: 'Join', component: JoinScreen, options: modalOptions },
];
