import { useEffect, useState } from 'react';

import { useServices, useServiceState } from '../../global/servicesContext.js';
import { groupTrips } from './groupTrips.js';

/** Past trips load after the first render, so that their number does not slow the app's start. */
export function useTripSections() {
  const { trips } = useServices();
  const tripsById = useServiceState('trips', (state) => state.tripsById);
  const currentTripId = useServiceState('trips', (state) => state.currentTripId);
  const [pastTripsStatus, setPastTripsStatus] = useState('loading');

  useEffect(() => {
    if (pastTripsStatus !== 'loading') return;
    trips.loadPastTrips().then(
      () => setPastTripsStatus('ready'),
      () => setPastTripsStatus('failed'),
    );
  }, [pastTripsStatus, trips]);

  return {
    sections: groupTrips(Object.values(tripsById), currentTripId),
    pastTripsStatus,
    reloadPastTrips: () => setPastTripsStatus('loading'),
  };
}
