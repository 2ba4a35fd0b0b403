import { formatTime } from '../format.js';
import {
  describeTeammatePosition,
  getAlertTitle,
  getMemberLabel,
  getSosStatusText,
} from './alertText.js';

export const NO_CONNECTION_NOTIFICATION = {
  id: 'no-connection',
  channel: 'alerts',
  title: 'You have no connection',
  body: 'You have lost contact with teammates, and they may not see you. Your track is kept.',
};

/** An automatic alert that is raised again replaces its earlier notification. */
export function getNotificationId({ id, tripId, type, memberId }) {
  return type === 'sos' ? `sos:${id}` : `${type}:${tripId}:${memberId}`;
}

function convertToPosition(alert) {
  return alert.lat === null ? null : { ...alert, recordedAt: alert.fixRecordedAt };
}

function getOwnBody(alert, trip) {
  return alert.type === 'sos'
    ? getSosStatusText(alert, trip)
    : `Raised at ${formatTime(alert.raisedAt)}`;
}

export function createAlertNotification(alert, { trip, isOwn, isSilent, ownPosition, units, now }) {
  const isSos = alert.type === 'sos';
  const audibleChannel = isSos ? 'sos' : 'alerts';
  return {
    id: getNotificationId(alert),
    channel: isSilent ? 'silent' : audibleChannel,
    title: getAlertTitle(alert, { memberLabel: getMemberLabel(trip, alert.memberId), isOwn }),
    body: isOwn
      ? getOwnBody(alert, trip)
      : describeTeammatePosition({ position: convertToPosition(alert), ownPosition, units, now }),
    data: { tripId: trip.id, alertId: alert.id },
    canAcknowledge: !(isSos && isOwn),
  };
}

export function createSosCancelledNotification(sos, trip) {
  return {
    id: getNotificationId(sos),
    channel: 'alerts',
    title: `${getMemberLabel(trip, sos.memberId)} cancelled their SOS`,
    body: `Cancelled at ${formatTime(sos.resolvedAt)}`,
    data: { tripId: trip.id },
  };
}
