import { createContext, useContext } from 'react';

/** Carries the native views and the stateless device actions that the entry point hands to App. */
export const PlatformContext = createContext(null);

export function usePlatform() {
  return useContext(PlatformContext);
}
