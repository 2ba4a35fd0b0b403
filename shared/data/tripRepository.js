import { selectDocuments } from './documentQueries.js';

/** The trips needed at start-up: open, closed after `closedAfter`, or with unsent writes. */
export function listRecentTrips(database, closedAfter) {
  return selectDocuments(
    database,
    `SELECT document FROM trips WHERE closed_at IS NULL
     UNION SELECT document FROM trips WHERE closed_at > ?
     UNION SELECT document FROM trips WHERE id IN (SELECT trip_id FROM outbox)`,
    [closedAfter],
  );
}

export function listClosedTrips(database) {
  return selectDocuments(database, 'SELECT document FROM trips WHERE closed_at IS NOT NULL');
}

export function saveTrip(database, trip) {
  return database.runAsync('REPLACE INTO trips (id, closed_at, document) VALUES (?, ?, ?)', [
    trip.id,
    trip.hasOpenSos ? null : trip.closedAt,
    JSON.stringify(trip),
  ]);
}
