import { getReactNativePersistence } from 'firebase/auth';

import { SECOND_MS } from '../../functions/contract/time.js';

const READ_RETRY_DELAY_MS = SECOND_MS;

/** iOS can launch the app before the first unlock, when its files cannot be read yet. */
async function readWithRetries(storage, key) {
  for (;;) {
    try {
      return await storage.getItem(key);
    } catch {
      await new Promise((resolve) => setTimeout(resolve, READ_RETRY_DELAY_MS));
    }
  }
}

/**
 * `storage` has AsyncStorage's interface, as the default export of expo-sqlite/kv-store does.
 *
 * If a read or the SDK's probing write failed at launch, the SDK would ignore the stored user and
 * take a new uid, which is a member of no trip and can send no SOS. So neither rejects.
 */
export function createAuthPersistence(storage) {
  return getReactNativePersistence({
    getItem: (key) => readWithRetries(storage, key),
    removeItem: (key) => storage.removeItem(key),
    setItem: (key, value) =>
      storage.setItem(key, value).catch((error) => {
        console.warn('Cannot persist the authentication state', error);
      }),
  });
}
