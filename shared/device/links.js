import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { UserError } from '../domain/errors.js';

const BATTERY_SETTINGS_INTENT = 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS';
const LOCATION_SETTINGS_INTENT = 'android.settings.LOCATION_SOURCE_SETTINGS';

export const links = {
  openSettings: () => Linking.openSettings(),
  // iOS has no public link to its Location Services switch.
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent(LOCATION_SETTINGS_INTENT)
      : Linking.openSettings(),
  openBatterySettings:
    Platform.OS === 'android' ? () => Linking.sendIntent(BATTERY_SETTINGS_INTENT) : null,

  async openDialer(number) {
    try {
      await Linking.openURL(`tel:${number}`);
    } catch (error) {
      throw new UserError('The call was not started', { cause: error });
    }
  },

  getInitialUrl: () => Linking.getInitialURL(),

  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
