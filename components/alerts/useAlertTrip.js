import { useServiceState } from '../../global/servicesContext.js';

/** Returns the trip of `alert`, which need not be the current one. */
export function useAlertTrip(alert) {
  return useServiceState('trips', (state) => state.tripsById[alert.tripId]);
}
