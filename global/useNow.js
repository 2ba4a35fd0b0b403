import { useCallback, useSyncExternalStore } from 'react';

import { SECOND_MS } from '../functions/contract/time.js';
import { useServices, useServiceState } from './servicesContext.js';

const RESOLUTION_MS = 5 * SECOND_MS;

/**
 * Returns the service clock's time, rounded up to RESOLUTION_MS so that memoized children skip the
 * renders in between. The timer runs only in the foreground, to save battery.
 */
export function useNow() {
  const { clock } = useServices();
  const isForeground = useServiceState('device', (state) => state.isForeground);

  const subscribe = useCallback(
    (onChange) => (isForeground ? clock.setInterval(onChange, RESOLUTION_MS) : () => {}),
    [clock, isForeground],
  );

  return useSyncExternalStore(
    subscribe,
    () => Math.ceil(clock.now() / RESOLUTION_MS) * RESOLUTION_MS,
  );
}
