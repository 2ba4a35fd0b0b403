import omit from 'lodash/omit.js';
import { createStore } from 'zustand/vanilla';

// expo-secure-store rejects any other key.
const KEY_PATTERN = /^[\w.-]+$/;

export function createFakeSecureStore() {
  const store = createStore(() => ({ valuesByKey: {} }));
  return {
    getItem: async (key) => store.getState().valuesByKey[key] ?? null,
    async setItem(key, value) {
      if (!KEY_PATTERN.test(key) || typeof value !== 'string') {
        throw new Error(`setItem received key "${key}" and a value of type ${typeof value}`);
      }
      store.setState(({ valuesByKey }) => ({ valuesByKey: { ...valuesByKey, [key]: value } }));
    },
    async deleteItem(key) {
      store.setState(({ valuesByKey }) => ({ valuesByKey: omit(valuesByKey, key) }));
    },

    store,
  };
}
