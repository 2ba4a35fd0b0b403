import { createStore } from 'zustand/vanilla';

import { getNotificationId } from '../../domain/alerts/alertNotification.js';
import { logError } from '../tasks.js';

/** Handles a notification's Acknowledge action, and holds a tap until the navigator takes it. */
export function createNotificationResponseService({ notifications, alerts, alertActions }) {
  const store = createStore(() => ({ openedNotification: null }));

  async function handleResponse({ action, data }) {
    if (action === 'open') {
      if (data?.tripId) store.setState({ openedNotification: data });
      return;
    }
    const alert = alerts.findOpenAlert({ id: data.alertId });
    if (!alert) return;
    await alertActions.acknowledgeAlert(alert.id);
    // Android does not dismiss a notification when its action is used.
    await notifications.cancel(getNotificationId(alert));
  }

  return {
    store,
    clearOpenedNotification: () => store.setState({ openedNotification: null }),
    subscribe: () => [
      notifications.subscribeToResponses((response) => handleResponse(response).catch(logError)),
    ],
  };
}
