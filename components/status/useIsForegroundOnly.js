import { useServiceState } from '../../global/servicesContext.js';

/** Returns whether location is allowed, but its updates stop when the app leaves the foreground. */
export function useIsForegroundOnly() {
  const { permission, backgroundPermission } = useServiceState('device', (state) => state.location);
  const trackingMode = useServiceState('tracking', (state) => state.mode);
  return (
    permission === 'granted' &&
    (backgroundPermission !== 'granted' || trackingMode === 'foreground')
  );
}
