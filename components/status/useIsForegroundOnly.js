import { useServiceState } from '../../global/servicesContext.js';
import { isForegroundOnly } from '../../shared/domain/readiness.js';

/** Returns whether location is allowed, but its updates stop when the app leaves the foreground. */
export function useIsForegroundOnly() {
  const location = useServiceState('device', (state) => state.location);
  const trackingMode = useServiceState('tracking', (state) => state.mode);
  return isForegroundOnly(location) || trackingMode === 'foreground';
}
