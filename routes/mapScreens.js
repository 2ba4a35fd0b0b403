import { OfflineMapsScreen } from '../screens/OfflineMapsScreen.js';

export const mapScreens = [{ name: 'OfflineMaps', component: OfflineMapsScreen }];
