// Each warning holds the props of a Notice. `statuses` is the result of `getMemberStatuses`.
import groupBy from 'lodash/groupBy.js';

import { HOUR_MS } from '../../functions/contract/time.js';
import { getAlertTitle } from '../../shared/domain/alerts/alertText.js';
import { TRACK_ALERT_TYPES } from '../../shared/domain/alerts/track.js';
import { formatCount, formatDateTime } from '../../shared/domain/format.js';
import { formatReadinessKeys } from '../members/memberStatus.js';

/** A start this long before `plannedStart` may be a mistake, and cannot be undone. */
const EARLY_START_MS = 3 * HOUR_MS;

function formatNames(statuses) {
  return statuses.map(({ member, isSelf }) => (isSelf ? 'You' : member.label)).join(', ');
}

/** Returns one line per distinct `getReason(status)`, so that a large team stays readable. */
function formatNamesByReason(statuses, getReason) {
  return Object.entries(groupBy(statuses, getReason))
    .map(([reason, group]) => `${reason}: ${formatNames(group)}`)
    .join('\n');
}

function getReadinessWarning(trip, statuses) {
  // A route or note that the trip itself lacks has a warning of its own.
  const tripKeys = [!trip.routeSummary && 'route_loaded', !trip.emergencyNote && 'emergency_note'];

  function getReason({ readinessRatio, missingKeys }) {
    if (readinessRatio === null) return 'Not checked yet';
    const keys = missingKeys.filter((key) => !tripKeys.includes(key));
    return keys.length > 0 ? `Check ${formatReadinessKeys(keys)}` : null;
  }

  const unreadyStatuses = statuses.filter(getReason);
  if (unreadyStatuses.length === 0) return null;
  return {
    title: `${formatCount(unreadyStatuses.length, 'phone is', 'phones are')} not ready`,
    message: formatNamesByReason(unreadyStatuses, getReason),
  };
}

export function getStartWarnings({ trip, statuses, isOffline, now }) {
  return [
    trip.plannedStart - now > EARLY_START_MS && {
      title: `Planned for ${formatDateTime(trip.plannedStart)}`,
      message: 'If you start now, everyone shares their position from now on.',
    },
    isOffline && {
      title: 'You are offline',
      message: 'Your teammates’ phones may not learn of the start until you are online.',
    },
    statuses.length === 1 && {
      title: 'Nobody else has joined',
      message: 'Until someone does, no one receives your alerts or your SOS.',
    },
    !trip.routeSummary && { title: 'There is no route', message: 'Off-route alerts need one.' },
    !trip.emergencyNote && { title: 'There is no emergency note' },
    getReadinessWarning(trip, statuses),
  ].filter(Boolean);
}

function getSosWarning(statuses, message) {
  const sosStatuses = statuses.filter(({ alerts }) => alerts.some(({ type }) => type === 'sos'));
  if (sosStatuses.length === 0) return null;
  return { tone: 'danger', title: `Open SOS: ${formatNames(sosStatuses)}`, message };
}

/** Omits the member's own SOS, with which `leaveTrip` rejects. */
export function getLeaveWarning(statuses) {
  const teammateStatuses = statuses.filter(({ isSelf }) => !isSelf);
  return getSosWarning(teammateStatuses, 'If you leave, you no longer see where they are.');
}

export function getEndWarnings({ statuses, isOffline }) {
  const staleStatuses = statuses.filter(({ isSelf, contact }) => !isSelf && !contact?.isSharing);
  // A member with a lost_contact alert is listed with the stale positions.
  const alertTitles = statuses.flatMap(({ member, isSelf, alerts }) =>
    alerts
      .filter(({ type }) => TRACK_ALERT_TYPES.includes(type))
      .map((alert) => getAlertTitle(alert, { memberLabel: member.label, isOwn: isSelf })),
  );

  return [
    getSosWarning(statuses, 'Ending the trip closes it on every phone.'),
    alertTitles.length > 0 && {
      title: formatCount(alertTitles.length, 'open alert'),
      message: alertTitles.join('\n'),
    },
    isOffline && {
      title: 'You are offline',
      message: 'There may be an SOS or an alert that has not reached you.',
    },
    staleStatuses.length > 0 && {
      title: `No recent position from ${formatCount(staleStatuses.length, 'teammate')}`,
      message: formatNamesByReason(
        staleStatuses,
        ({ contact }) => contact?.text ?? 'Not followed on this phone',
      ),
    },
  ].filter(Boolean);
}
