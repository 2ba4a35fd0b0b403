import { selectDocuments } from './documentQueries.js';

export function listAlertEvents(database, tripId) {
  return selectDocuments(database, 'SELECT document FROM alert_events WHERE trip_id = ?', [tripId]);
}

export async function saveAlertEvents(database, events) {
  const sql = 'REPLACE INTO alert_events (id, trip_id, document) VALUES (?, ?, ?)';
  for (const event of events) {
    await database.runAsync(sql, [event.id, event.tripId, JSON.stringify(event)]);
  }
}
