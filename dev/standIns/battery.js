import { createStore } from 'zustand/vanilla';

export function createFakeBattery() {
  const store = createStore(() => ({ level: 0.9, isCharging: false }));
  return {
    getStatus: async () => store.getState(),
    subscribe: (onChange) => store.subscribe((status) => onChange(status)),

    store,
    setStatus: (changes) => store.setState(changes),
  };
}
