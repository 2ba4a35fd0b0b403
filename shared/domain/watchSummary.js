import sortBy from 'lodash/sortBy.js';

import { isOpenAlert } from './alerts/alertRecord.js';
import { getAlertTitle, getMemberLabel, getSosStatusText } from './alerts/alertText.js';
import { getBreakEndsAt } from './breaks.js';
import { formatBearing, formatDistance } from './format.js';
import { getBearingDeg, getDistanceM } from './geo.js';
import { findMember, getCurrentMembers, isStale } from './trip.js';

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

function isSilencedByBreak(alert, { trip, newestByMemberId, alerts, now }) {
  const member = findMember(trip, alert.memberId);
  if (alert.type !== 'no_movement' || !member) return false;
  const position = newestByMemberId[alert.memberId];
  return getBreakEndsAt({ trip, member, position, alerts, now }) !== null;
}

function summarizeAlert(alert, phoneState) {
  const isOwn = alert.memberId === phoneState.ownMemberId;
  const isSos = alert.type === 'sos';
  const memberLabel = getMemberLabel(phoneState.trip, alert.memberId);
  return {
    id: alert.id,
    title: getAlertTitle(alert, { memberLabel, isOwn }),
    isSos,
    shouldVibrate:
      alert.state === 'active' && !(isSos && isOwn) && !isSilencedByBreak(alert, phoneState),
  };
}

/** `phoneState` is { trip, ownMemberId, newestByMemberId, alerts, isOnline, units, now }. */
export function createWatchSummary(phoneState) {
  const { trip, ownMemberId, newestByMemberId, alerts, isOnline } = phoneState;
  const openAlerts = sortBy(
    alerts.filter((alert) => alert.tripId === trip.id && isOpenAlert(alert)),
    [({ type }) => type !== 'sos', ({ state }) => state !== 'active', ({ raisedAt }) => -raisedAt],
  );
  const ownSos = openAlerts.find(
    ({ type, memberId }) => type === 'sos' && memberId === ownMemberId,
  );

  return {
    tripName: trip.name,
    isOnline,
    hasOwnPosition: Boolean(newestByMemberId[ownMemberId]),
    nearestTeammate: findNearestTeammate(phoneState),
    alerts: openAlerts.map((alert) => summarizeAlert(alert, phoneState)),
    ownSos: ownSos
      ? { statusText: getSosStatusText(ownSos, trip), isAcknowledged: ownSos.state !== 'active' }
      : null,
  };
}
