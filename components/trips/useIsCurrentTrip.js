import { useServiceState } from '../../global/servicesContext.js';

export function useIsCurrentTrip(tripId) {
  return useServiceState('trips', (state) => state.currentTripId === tripId);
}
