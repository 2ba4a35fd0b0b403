import { getReactNativePersistence } from 'firebase/auth';

/** `storage` has AsyncStorage's interface, as the default export of expo-sqlite/kv-store does. */
export function createAuthPersistence(storage) {
  return getReactNativePersistence({
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),
    // The SDK probes the storage with a write at launch. If a full disk failed that write, it would
    // ignore the stored user and take a new uid, which is a member of no trip and can send no SOS.
    setItem: (key, value) =>
      storage.setItem(key, value).catch((error) => {
        console.warn('Cannot persist the authentication state', error);
      }),
  });
}
