import sortBy from 'lodash/sortBy.js';
import truncate from 'lodash/truncate.js';

import { getAlertTitle, getMemberLabel, getSosStatusText } from './alerts/alertText.js';
import { formatBearing, formatDistance } from './format.js';
import { getBearingDeg, getDistanceM } from './geo.js';
import { getCurrentMembers, isStale } from './trip.js';

// A longer name would push the kind of alert off the watch's single line.
const MAX_TITLE_LABEL_LENGTH = 10;

/** A stale position counts only when no teammate has a fresh one. */
function findNearestTeammate({ trip, ownMemberId, newestByMemberId, units, now }) {
  const ownPosition = newestByMemberId[ownMemberId];
  if (!ownPosition) return null;

  const teammates = getCurrentMembers(trip)
    .filter(({ memberId }) => memberId !== ownMemberId && newestByMemberId[memberId])
    .map(({ memberId, label }) => {
      const position = newestByMemberId[memberId];
      return { label, position, distanceM: getDistanceM(ownPosition, position) };
    });
  const [nearest] = sortBy(teammates, [({ position }) => isStale(position, now), 'distanceM']);
  if (!nearest) return null;

  return {
    label: nearest.label,
    distanceText: formatDistance(nearest.distanceM, units),
    bearingText: formatBearing(getBearingDeg(ownPosition, nearest.position)),
    ageMs: now - Math.min(ownPosition.recordedAt, nearest.position.recordedAt),
  };
}

function summarizeAlert(alert, { trip, ownMemberId, isAnnounced }) {
  const memberLabel = truncate(getMemberLabel(trip, alert.memberId), {
    length: MAX_TITLE_LABEL_LENGTH,
    omission: '…',
  });
  return {
    id: alert.id,
    title: getAlertTitle(alert, { memberLabel, isOwn: alert.memberId === ownMemberId }),
    isSos: alert.type === 'sos',
    shouldVibrate: alert.state === 'active' && isAnnounced(alert.id),
  };
}

/**
 * `phoneState` is { trip, ownMemberId, newestByMemberId, openAlerts, isAnnounced, isOnline, units,
 * now }. `isAnnounced(alertId)` is false for an alert that the phone has muted or grouped.
 */
export function createWatchSummary(phoneState) {
  const { trip, ownMemberId, newestByMemberId, openAlerts, isOnline } = phoneState;
  const tripAlerts = openAlerts.filter(({ tripId }) => tripId === trip.id);
  const ownSos = tripAlerts.find(
    ({ type, memberId }) => type === 'sos' && memberId === ownMemberId,
  );
  const alerts = sortBy(
    tripAlerts.filter((alert) => alert !== ownSos),
    [({ type }) => type !== 'sos', ({ state }) => state !== 'active', ({ raisedAt }) => -raisedAt],
  );

  return {
    tripName: trip.name,
    hasTripEnded: trip.state === 'ended',
    isOnline,
    hasOwnPosition: Boolean(newestByMemberId[ownMemberId]),
    nearestTeammate: findNearestTeammate(phoneState),
    alerts: alerts.map((alert) => summarizeAlert(alert, phoneState)),
    ownSos: ownSos
      ? { statusText: getSosStatusText(ownSos, trip), isAcknowledged: ownSos.state !== 'active' }
      : null,
  };
}
