import { NativeModules, Platform, ReactNativeVersion } from 'react-native';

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

function createKeyValueStore() {
  const values = new Map();
  const getItemSync = (key) => values.get(key) ?? null;
  const setItemSync = (key, value) => values.set(key, value);
  return {
    getItemSync,
    setItemSync,
    getItem: async (key) => getItemSync(key),
    setItem: async (key, value) => setItemSync(key, value),
    removeItem: async (key) => values.delete(key),
  };
}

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
