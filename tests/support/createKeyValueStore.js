/** An in-memory store with the interface of expo-sqlite/kv-store. */
export function createKeyValueStore() {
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
