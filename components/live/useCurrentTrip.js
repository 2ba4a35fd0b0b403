import { useServiceState } from '../../global/servicesContext.js';

/** Returns the trip that this phone shares its position with, or null. */
export function useCurrentTrip() {
  return useServiceState('trips', (state) => state.tripsById[state.currentTripId] ?? null);
}
