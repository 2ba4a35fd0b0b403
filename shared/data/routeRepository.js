import { selectDocument } from './documentQueries.js';

export function readRouteDocument(database, tripId) {
  return selectDocument(database, 'SELECT document FROM routes WHERE trip_id = ?', [tripId]);
}

export function saveRouteDocument(database, tripId, document) {
  return database.runAsync('REPLACE INTO routes (trip_id, document) VALUES (?, ?)', [
    tripId,
    JSON.stringify(document),
  ]);
}
