import { useEffect } from 'react';

import { useServices, useServiceState } from '../../global/servicesContext.js';

/** Returns the trip with `tripId`, or undefined. A past trip is loaded on demand. */
export function useTrip(tripId) {
  const { trips } = useServices();
  const trip = useServiceState('trips', (state) => state.tripsById[tripId]);
  const isMissing = tripId !== undefined && trip === undefined;

  useEffect(() => {
    if (isMissing) trips.loadPastTrips().catch(console.warn);
  }, [isMissing, trips]);

  return trip;
}
