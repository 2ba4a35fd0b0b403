/** Restores `store` from `storage` (expo-sqlite/kv-store's interface) and saves each change. */
export function persistStore(storage, name, store) {
  const key = `trailkin.dev.${name}`;
  store.setState(JSON.parse(storage.getItemSync(key) ?? '{}'));
  store.subscribe((state) => storage.setItemSync(key, JSON.stringify(state)));
}
