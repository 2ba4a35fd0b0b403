import { HistoryScreen } from '../screens/HistoryScreen.js';
import { ReplayScreen } from '../screens/ReplayScreen.js';

export const historyScreens = [
  { name: 'History', component: HistoryScreen },
  { name: 'Replay', component: ReplayScreen },
];
