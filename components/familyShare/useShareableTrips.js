import sortBy from 'lodash/sortBy.js';

import { isShareWindowOpen, isTripShared } from '../../functions/contract/expiry.js';
import { useServiceState } from '../../global/servicesContext.js';
import { useNow } from '../../global/useNow.js';

/** `selectedTrip` is the trip with `tripId` or, without that id, the only shareable trip. */
export function useShareableTrips(tripId) {
  const now = useNow();
  const tripsById = useServiceState('trips', (state) => state.tripsById);
  const trips = sortBy(tripsById, 'plannedStart').filter(
    (trip) => trip.isOrganizer && isShareWindowOpen(trip, now),
  );

  return {
    trips,
    selectedTrip: trips.find(({ id }) => (tripId ? id === tripId : trips.length === 1)),
    hasActiveLink: trips.some((trip) => isTripShared(trip, now)),
  };
}
