import { SosScreen } from '../screens/SosScreen.js';

export const safetyScreens = [{ name: 'Sos', component: SosScreen }];
