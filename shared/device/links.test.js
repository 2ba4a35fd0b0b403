import { Linking, Platform } from 'react-native';

import { links } from './links.js';

test('opens the settings page nearest to the location services switch', async () => {
  await links.openLocationSettings();

  expect({
    intents: Linking.sendIntent.mock.calls.map(([action]) => action),
    appSettingsCount: Linking.openSettings.mock.calls.length,
  }).toEqual(
    Platform.select({
      android: { intents: ['android.settings.LOCATION_SOURCE_SETTINGS'], appSettingsCount: 0 },
      ios: { intents: [], appSettingsCount: 1 },
    }),
  );
});
