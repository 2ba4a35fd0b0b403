import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}

/** Subscribes to the store of `services[serviceName]`. `selector` must return a stable value. */
export function useServiceState(serviceName, selector) {
  return useStore(useServices()[serviceName].store, selector);
}
