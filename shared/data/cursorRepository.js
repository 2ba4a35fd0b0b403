import { selectDocument } from './documentQueries.js';

export function readPositionCursor(database, tripId) {
  return selectDocument(database, 'SELECT document FROM position_cursors WHERE trip_id = ?', [
    tripId,
  ]);
}

export function savePositionCursor(database, tripId, cursor) {
  return database.runAsync('REPLACE INTO position_cursors (trip_id, document) VALUES (?, ?)', [
    tripId,
    JSON.stringify(cursor),
  ]);
}
