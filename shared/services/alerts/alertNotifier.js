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
import { findMember } from '../../domain/trip.js';
import { coalesceTask, runIsolated } from '../tasks.js';
import { createOnlineTimeCounter } from './onlineTimeCounter.js';
import { createSoundLimiter } from './soundLimiter.js';

/** Keeps the phone's notifications in step with the open alerts. */
export function createAlertNotifier(dependencies) {
  const { notifications, storage, alerts, trips, tracks, positions, settings, connection, clock } =
    dependencies;
  const recordsByAlertId = new Map();
  const soundLimiter = createSoundLimiter({ alerts });
  const onlineTime = createOnlineTimeCounter({ connection, clock });
  let startReceivedAt = -Infinity;

  function recordTripStart({ tripsById, currentTripId }, previousState) {
    const wasDraft = previousState.tripsById[currentTripId]?.state === 'draft';
    if (wasDraft && tripsById[currentTripId].state === 'active') startReceivedAt = clock.now();
  }

  function hasGroupedAlert() {
    return [...recordsByAlertId.values()].some((record) => record.mode === 'grouped');
  }

  async function showAlert(alert, context) {
    const isSilent = !soundLimiter.shouldSound(alert, context);
    const ownPosition = positions.getNewestPosition(settings.getMemberId());
    const { units } = settings.store.getState();
    await notifications.show(
      createAlertNotification(alert, { ...context, isSilent, ownPosition, units }),
    );
    if (!isSilent) soundLimiter.recordSound(alert, context);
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
      ownJoinedAt: findMember(trip, settings.getMemberId()).joinedAt,
      previousMode: previous.mode,
      newestByMemberId: positions.store.getState().newestByMemberId,
      isOnline: connection.isOnline(),
      onlineMs: onlineTime.getOnlineMs(alert.id),
      startReceivedAt,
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
    const alert = alerts.findAlert(alertId);
    recordsByAlertId.delete(alertId);
    if (mode === 'announced') soundLimiter.recordWithdrawal({ notificationId, alertId });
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
    const { openAlerts } = alerts.store.getState();
    onlineTime.updateCounts(openAlerts);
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
    isAnnounced: (alertId) =>
      ['announced', 'escalated'].includes(recordsByAlertId.get(alertId)?.mode),
    load,
    subscribe: () => [
      trips.store.subscribe(recordTripStart),
      ...[alerts, connection].map(({ store }) => store.subscribe(updateNotifications)),
    ],
  };
}
