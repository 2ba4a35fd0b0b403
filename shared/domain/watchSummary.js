import sortBy from 'lodash/sortBy.js';

import { getAlertPosition } from './alertDetails.js';
import { getAlertTitle, getMemberLabel, getSosStatusText } from './alerts/alertText.js';
import { shortenLabel } from './memberLabel.js';
import {
  findNearestTeammate,
  formatRelativeBearing,
  formatRelativeDistance,
  getRelativePosition,
  getTeam,
} from './teamStatus.js';

// A longer name would push the kind of alert off the watch's single line.
const MAX_TITLE_NAME_LENGTH = 10;

/** Returns null unless both `position` and the wearer's own position are known. */
function summarizeTeammate({ memberId, position }, phoneState) {
  const { trip, ownMemberId, newestByMemberId, units, now } = phoneState;
  const ownPosition = newestByMemberId[ownMemberId];
  const relativePosition = getRelativePosition({ position, ownPosition, now });
  if (!relativePosition) return null;

  return {
    label: getMemberLabel(trip, memberId),
    distanceText: formatRelativeDistance(relativePosition, units),
    bearingText: formatRelativeBearing(relativePosition),
    ageMs: now - Math.min(ownPosition.recordedAt, position.recordedAt),
  };
}

function summarizeNearestTeammate(phoneState) {
  const entries = getTeam({ ...phoneState, tracksByMemberId: {} });
  const teammate = findNearestTeammate(entries, phoneState.ownMemberId);
  return teammate && summarizeTeammate(teammate, phoneState);
}

function summarizeSosSender(sos, phoneState) {
  const position = getAlertPosition(sos, phoneState.newestByMemberId[sos.memberId]);
  return summarizeTeammate({ memberId: sos.memberId, position }, phoneState);
}

function summarizeAlert(alert, { trip, ownMemberId, isAnnounced }) {
  const memberLabel = shortenLabel(getMemberLabel(trip, alert.memberId), MAX_TITLE_NAME_LENGTH);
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
    nearestTeammate: summarizeNearestTeammate(phoneState),
    sosSender: alerts[0]?.type === 'sos' ? summarizeSosSender(alerts[0], phoneState) : null,
    alerts: alerts.map((alert) => summarizeAlert(alert, phoneState)),
    ownSos: ownSos
      ? { statusText: getSosStatusText(ownSos, trip), isAcknowledged: ownSos.state !== 'active' }
      : null,
  };
}
