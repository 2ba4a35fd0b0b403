import { NativeModules, Platform, ReactNativeVersion } from 'react-native';
import { createKeyValueStore } from './createKeyValueStore.js';

const MODULE_NAMES = Platform.select({
  android: [
    'HealthConnect',
    'RNCDatePicker',
    'RNCMaterialDatePicker',
    'RNCMaterialTimePicker',
    'RNCTimePicker',
    'RNCWebViewModule',
    'WearConnectivity',
  ],
  ios: ['RNCWebViewModule'],
});

/**
 * Mocks the native libraries of the release entry that jest-expo does not cover. A library for the
 * other platform gets no native module, as on a phone.
 */
export function mockNativeLibraries({ database }) {
  jest.doMock('expo-sqlite', () => ({ openDatabaseAsync: async () => database }));
  jest.doMock('expo-sqlite/kv-store', createKeyValueStore);
  for (const moduleName of MODULE_NAMES) NativeModules[moduleName] = {};
  Platform.constants.reactNativeVersion = ReactNativeVersion;

  if (Platform.OS === 'ios') {
    jest.doMock('react-native-nitro-modules', () => ({
      NitroModules: { createHybridObject: () => new Proxy({}, { get: () => jest.fn() }) },
    }));
  }
}
