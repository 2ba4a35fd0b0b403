import { isOpenAlert } from './alerts/alertRecord.js';
import { getAlertTitle, getMemberLabel } from './alerts/alertText.js';
import { formatCoordinates, formatDateTime, formatDistance, formatTime } from './format.js';
import { formatLabelList } from './memberLabel.js';

const RESOLVED_TITLES = {
  sos: 'SOS',
  no_movement: 'No movement',
  route_deviation: 'Off route',
  lost_contact: 'Lost contact',
};
const RECOVERY_TEXTS = {
  no_movement: 'Moving again',
  route_deviation: 'Back on route',
  lost_contact: 'Back in contact',
};
const RESOLUTION_TEXTS = {
  cancelled: 'Cancelled',
  disproved: 'No longer met the alert rule',
  member_left: 'Left the trip',
  trip_ended: 'Trip ended',
  unmonitored: 'This phone stopped checking',
};

/** An open alert's heading is in the present tense, so a resolved one only names its type. */
export function getAlertHeading(alert, { trip, ownMemberId }) {
  const isOwn = alert.memberId === ownMemberId;
  const memberLabel = getMemberLabel(trip, alert.memberId);
  if (isOpenAlert(alert)) return getAlertTitle(alert, { memberLabel, isOwn });
  return `${RESOLVED_TITLES[alert.type]} · ${isOwn ? 'You' : memberLabel}`;
}

export function getResolutionText({ type, resolution, resolvedAt }) {
  const text = resolution === 'recovered' ? RECOVERY_TEXTS[type] : RESOLUTION_TEXTS[resolution];
  return `${text} at ${formatTime(resolvedAt)}`;
}

/** Returns null if nobody has acknowledged `alert`. */
export function getAcknowledgementText(alert, { trip, ownMemberId }) {
  const names = alert.acknowledgements.map(({ memberId }) =>
    memberId === ownMemberId ? 'you' : getMemberLabel(trip, memberId),
  );
  return names.length > 0 ? `Acknowledged by ${formatLabelList(names)}` : null;
}

/** One acknowledgement settles an automatic alert, but every teammate acknowledges an SOS. */
export function canAcknowledge(alert, ownMemberId) {
  if (alert.type !== 'sos') return alert.state === 'active';
  return (
    isOpenAlert(alert) &&
    alert.memberId !== ownMemberId &&
    !alert.acknowledgements.some(({ memberId }) => memberId === ownMemberId)
  );
}

export function isOpenSos(alert) {
  return alert.type === 'sos' && isOpenAlert(alert);
}

/** An acknowledgement proves delivery even if the sender's own request timed out. */
export function isSosDelivered(sos) {
  return Object.keys(sos.sentAtByPath).length > 0 || sos.acknowledgements.length > 0;
}

/** Returns the later of the alert's own fix and `newestPosition`, or null if neither exists. */
export function getAlertPosition({ lat, lon, accuracyM, fixRecordedAt }, newestPosition = null) {
  if ([lat, lon, accuracyM, fixRecordedAt].includes(null)) return newestPosition;
  if (newestPosition && newestPosition.recordedAt >= fixRecordedAt) return newestPosition;
  return { lat, lon, accuracyM, recordedAt: fixRecordedAt };
}

/** The body of the SMS. It states a time rather than an age, because delivery can take hours. */
export function createHelpMessage({ memberLabel, position, units }) {
  if (!position) return `SOS: ${memberLabel} needs help. Position unknown.`;
  const coordinates = formatCoordinates(position);
  const accuracy = formatDistance(position.accuracyM, units);
  const time = formatDateTime(position.recordedAt);
  return `SOS: ${memberLabel} needs help. Position ${coordinates} (within ${accuracy}) on ${time}.`;
}
