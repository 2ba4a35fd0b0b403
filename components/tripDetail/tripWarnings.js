// Each warning holds the props of a Notice. `statuses` is the result of `getMemberStatuses`.
import { getAlertTitle } from '../../shared/domain/alerts/alertText.js';
import { formatCount } from '../../shared/domain/format.js';
import { formatReadinessKeys } from '../members/memberStatus.js';

const POSITION_ALERT_TYPES = ['no_movement', 'route_deviation'];

function getName({ member, isSelf }) {
  return isSelf ? 'You' : member.label;
}

function getUnreadyLines(trip, statuses) {
  // A route or note that the trip itself lacks gets one warning, not a line per member.
  const tripKeys = [!trip.routeSummary && 'route_loaded', !trip.emergencyNote && 'emergency_note'];
  return statuses.flatMap((status) => {
    if (status.readinessRatio === null) return `${getName(status)}: not checked yet`;
    const keys = status.missingKeys.filter((key) => !tripKeys.includes(key));
    return keys.length > 0 ? `${getName(status)}: check ${formatReadinessKeys(keys)}` : [];
  });
}

export function getStartWarnings({ trip, statuses, isOffline }) {
  const unreadyLines = getUnreadyLines(trip, statuses);
  return [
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
    unreadyLines.length > 0 && {
      title: `${formatCount(unreadyLines.length, 'phone is', 'phones are')} not ready`,
      message: unreadyLines.join('\n'),
    },
  ].filter(Boolean);
}

export function getEndWarnings({ statuses, openAlerts }) {
  const sosStatuses = statuses.filter(({ member }) =>
    openAlerts.some((alert) => alert.type === 'sos' && alert.memberId === member.memberId),
  );
  const alertLines = statuses.flatMap(({ member, isSelf }) =>
    openAlerts
      .filter(
        (alert) => alert.memberId === member.memberId && POSITION_ALERT_TYPES.includes(alert.type),
      )
      .map((alert) => getAlertTitle(alert, { memberLabel: member.label, isOwn: isSelf })),
  );
  const staleLines = statuses
    .filter(({ isSelf, contact }) => !isSelf && !contact?.isSharing)
    .map(
      ({ member, contact }) => `${member.label}: ${contact?.text ?? 'Not followed on this phone'}`,
    );

  return [
    sosStatuses.length > 0 && {
      tone: 'danger',
      title: `Open SOS: ${sosStatuses.map(getName).join(', ')}`,
      message: 'Ending the trip closes it on every phone.',
    },
    staleLines.length > 0 && {
      tone: 'warning',
      title: `No recent position from ${formatCount(staleLines.length, 'teammate')}`,
      message: staleLines.join('\n'),
    },
    alertLines.length > 0 && {
      tone: 'warning',
      title: formatCount(alertLines.length, 'open alert'),
      message: alertLines.join('\n'),
    },
  ].filter(Boolean);
}
