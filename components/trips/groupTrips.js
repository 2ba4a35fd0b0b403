import orderBy from 'lodash/orderBy.js';
import partition from 'lodash/partition.js';

import { isPastTrip, isTrackable } from '../../shared/domain/trip.js';

/** Returns the non-empty sections of the Trips list as SectionList's `{ key, data }`. */
export function groupTrips(trips, currentTripId) {
  const [pastTrips, openTrips] = partition(trips, isPastTrip);
  const [activeTrips, upcomingTrips] = partition(openTrips, isTrackable);

  return [
    { key: 'Active', data: orderBy(activeTrips, (trip) => trip.id !== currentTripId) },
    { key: 'Upcoming', data: orderBy(upcomingTrips, 'plannedStart') },
    {
      key: 'Past',
      data: orderBy(pastTrips, (trip) => trip.startedAt ?? trip.plannedStart, 'desc'),
    },
  ].filter((section) => section.data.length > 0);
}
