import { MINUTE_MS } from '../../../functions/contract/time.js';
import {
  deleteAlertNotification,
  listAlertNotifications,
  saveAlertNotification,
} from '../../data/alertNotificationRepository.js';
import {
  createAlertNotification,
  createSosCancelledNotification,
  getNotificationId,
  NO_CONNECTION_NOTIFICATION,
} from '../../domain/alerts/alertNotification.js';
import { getSosStatusText } from '../../domain/alerts/alertText.js';
import { getNotificationMode } from '../../domain/alerts/notificationPolicy.js';
import { coalesceTask, runIsolated } from '../tasks.js';

const QUIET_PERIOD_MS = 5 * MINUTE_MS;

/** Keeps the phone's notifications in step with the open alerts. */
export function createAlertNotifier(dependencies) {
  const { notifications, storage, alerts, trips, tracks, positions, settings, connection, clock } =
    dependencies;
  const recordsByAlertId = new Map();
  const resolvedAtByNotificationId = new Map();
  let breakEndSoundedAt = -Infinity;
  let onlineSince = null;

  function hasGroupedAlert() {
    return [...recordsByAlertId.values()].some((record) => record.mode === 'grouped');
  }

  function shouldSound(alert, { isOwn, mode, previousMode, now }) {
    if (alert.type === 'sos') return !isOwn;
    if (mode === 'muted' || alert.state === 'acknowledged') return false;
    // A group that overstays its break sounds once, not once for each member.
    if (previousMode === 'muted') return now - breakEndSoundedAt > QUIET_PERIOD_MS;
    const lastResolvedAt = resolvedAtByNotificationId.get(getNotificationId(alert)) ?? -Infinity;
    return now - lastResolvedAt > QUIET_PERIOD_MS;
  }

  async function showAlert(alert, context) {
    const isSilent = !shouldSound(alert, context);
    const ownPosition = positions.getNewestPosition(settings.getMemberId());
    const { units } = settings.store.getState();
    await notifications.show(
      createAlertNotification(alert, { ...context, isSilent, ownPosition, units }),
    );
    if (!isSilent && context.previousMode === 'muted') breakEndSoundedAt = context.now;
  }

  async function notifyAlert(alert, openAlerts) {
    const previous = recordsByAlertId.get(alert.id) ?? { mode: 'withheld', ownSosStatus: null };
    const trip = trips.getTrip(alert.tripId);
    const isOwn = alert.memberId === settings.getMemberId();
    const track = tracks.getTrack(alert.memberId);
    const now = clock.now();
    const context = {
      trip,
      track,
      openAlerts,
      isOwn,
      previousMode: previous.mode,
      onlineSince,
      now,
    };
    const mode = getNotificationMode(alert, context);
    const ownSosStatus = isOwn && alert.type === 'sos' ? getSosStatusText(alert, trip) : null;
    if (mode === previous.mode && ownSosStatus === previous.ownSosStatus) return;

    if (mode !== 'grouped') await showAlert(alert, { ...context, mode });
    const record = {
      alertId: alert.id,
      notificationId: getNotificationId(alert),
      mode,
      ownSosStatus,
    };
    recordsByAlertId.set(alert.id, record);
    await storage.writeOrDefer((database) => saveAlertNotification(database, record));
  }

  async function withdrawNotification({ alertId, notificationId, mode, ownSosStatus }) {
    const alert = alerts.store.getState().alerts.find(({ id }) => id === alertId);
    recordsByAlertId.delete(alertId);
    if (mode === 'announced') resolvedAtByNotificationId.set(notificationId, clock.now());
    if (alert?.resolution === 'cancelled' && ownSosStatus === null) {
      await notifications.show(createSosCancelledNotification(alert, trips.getTrip(alert.tripId)));
    } else {
      await notifications.cancel(notificationId);
    }
    await storage.writeOrDefer((database) => deleteAlertNotification(database, alertId));
  }

  async function updateGroupNotification(wasShown) {
    if (hasGroupedAlert() === wasShown) return;
    const data = { tripId: trips.store.getState().currentTripId };
    if (wasShown) await notifications.cancel(NO_CONNECTION_NOTIFICATION.id);
    else await notifications.show({ ...NO_CONNECTION_NOTIFICATION, data });
  }

  const updateNotifications = coalesceTask(() => {
    const wasGroupShown = hasGroupedAlert();
    onlineSince = connection.isOnline() ? (onlineSince ?? clock.now()) : null;
    const { openAlerts } = alerts.store.getState();
    const openIds = new Set(openAlerts.map((alert) => alert.id));
    const obsoleteRecords = [...recordsByAlertId.values()].filter(
      ({ alertId }) => !openIds.has(alertId),
    );
    return runIsolated([
      ...obsoleteRecords.map((record) => () => withdrawNotification(record)),
      ...openAlerts.map((alert) => () => notifyAlert(alert, openAlerts)),
      () => updateGroupNotification(wasGroupShown),
    ]);
  });

  async function load() {
    recordsByAlertId.clear();
    for (const record of await storage.read(listAlertNotifications)) {
      recordsByAlertId.set(record.alertId, record);
    }
  }

  return {
    updateNotifications,
    isAnnounced: (alertId) => recordsByAlertId.get(alertId)?.mode === 'announced',
    load,
    subscribe: () => [alerts, connection].map(({ store }) => store.subscribe(updateNotifications)),
  };
}
