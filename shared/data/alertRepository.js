import { selectDocuments } from './documentQueries.js';

export function listAlertRecords(database, tripId) {
  return selectDocuments(database, 'SELECT document FROM alerts WHERE trip_id = ?', [tripId]);
}

export async function saveAlertRecords(database, alerts) {
  const sql = 'REPLACE INTO alerts (id, trip_id, document) VALUES (?, ?, ?)';
  for (const alert of alerts) {
    await database.runAsync(sql, [alert.id, alert.tripId, JSON.stringify(alert)]);
  }
}
