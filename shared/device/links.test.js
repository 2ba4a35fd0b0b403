import { Linking, Platform } from 'react-native';

import { links } from './links.js';

if (Platform.OS === 'android') {
  test('opens the page with the location services switch', async () => {
    await links.openLocationSettings();

    const [action] = Linking.sendIntent.mock.lastCall;
    expect(action).toBe('android.settings.LOCATION_SOURCE_SETTINGS');
  });
} else {
  test('opens the settings of the app for location services', async () => {
    await links.openLocationSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
}
