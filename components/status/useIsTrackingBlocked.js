import { useServiceState } from '../../global/servicesContext.js';

/** Returns whether this phone has a current trip but cannot record positions. */
export function useIsTrackingBlocked() {
  return useServiceState('tracking', (state) => state.mode === 'blocked');
}
