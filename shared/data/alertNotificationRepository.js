// How each open alert was notified, so that a restart does not notify it again.
import { selectDocuments } from './documentQueries.js';

export function listAlertNotifications(database) {
  return selectDocuments(database, 'SELECT document FROM alert_notifications');
}

export function saveAlertNotification(database, notification) {
  return database.runAsync('REPLACE INTO alert_notifications (alert_id, document) VALUES (?, ?)', [
    notification.alertId,
    JSON.stringify(notification),
  ]);
}

export function deleteAlertNotification(database, alertId) {
  return database.runAsync('DELETE FROM alert_notifications WHERE alert_id = ?', [alertId]);
}
