import { useIsOffline } from '../status/useIsOffline.js';
import { useIsTrackingBlocked } from '../status/useIsTrackingBlocked.js';

/** Returns whether this phone, whose team entry is `self`, records and sends current positions. */
export function useIsSharing(trip, self) {
  const isOffline = useIsOffline();
  const isTrackingBlocked = useIsTrackingBlocked();
  return trip.state === 'active' && self.isFresh && !isOffline && !isTrackingBlocked;
}
