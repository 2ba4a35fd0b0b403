import orderBy from 'lodash/orderBy.js';
import partition from 'lodash/partition.js';

import { isPastTrip, isTrackable } from '../../shared/domain/trip.js';

/** Returns the non-empty sections of the Trips list as `{ title, trips }`. */
export function groupTrips(trips, currentTripId) {
  const [pastTrips, openTrips] = partition(trips, isPastTrip);
  const [activeTrips, upcomingTrips] = partition(openTrips, isTrackable);

  return [
    { title: 'Active', trips: orderBy(activeTrips, (trip) => trip.id !== currentTripId) },
    { title: 'Upcoming', trips: orderBy(upcomingTrips, 'plannedStart') },
    {
      title: 'Past',
      trips: orderBy(pastTrips, (trip) => trip.startedAt ?? trip.plannedStart, 'desc'),
    },
  ].filter((section) => section.trips.length > 0);
}
