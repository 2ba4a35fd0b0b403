import { useEffect } from 'react';

import { useServices, useServiceState } from '../../global/servicesContext.js';

/** Returns the route of `tripId`, or null while it loads and when the trip has none. */
export function useRoute(tripId) {
  const { routes } = useServices();

  useEffect(() => {
    if (tripId) routes.loadRoute(tripId);
  }, [routes, tripId]);

  return useServiceState('routes', (state) => state.routesByTripId[tripId] ?? null);
}
