import { formatAge, formatDistance, formatPercent, formatTime } from '../format.js';
import { formatLabelList, isolateLabel } from '../memberLabel.js';
import { isLowBattery } from '../readiness.js';
import { formatRelativeBearing, getRelativePosition } from '../teamStatus.js';
import { findMember, isStale } from '../trip.js';

const OWN_TITLES = {
  sos: 'Your SOS is on',
  no_movement: 'You have not moved',
  route_deviation: 'You are off route',
  lost_contact: 'Your position is not updating',
};

/** An alert event can arrive before its author's member document. */
export function getMemberLabel(trip, memberId) {
  return findMember(trip, memberId)?.label ?? 'A teammate';
}

export function getAlertTitle(alert, { memberLabel, isOwn }) {
  const name = isolateLabel(memberLabel);
  const teammateTitles = {
    sos: `SOS from ${name}`,
    no_movement: `${name} is not moving`,
    route_deviation: `${name} is off route`,
    lost_contact: `Lost contact with ${name}`,
  };
  return (isOwn ? OWN_TITLES : teammateTitles)[alert.type];
}

export function getSosStatusText(sos, trip) {
  const labels = sos.acknowledgements.map(({ memberId }) => getMemberLabel(trip, memberId));
  if (labels.length > 0) return `Seen by ${formatLabelList(labels)}`;
  const paths = ['online', 'nearby'].filter((path) => sos.sentAtByPath[path] !== undefined);
  return paths.length > 0 ? `Sent via ${paths.join(' and ')}` : 'Not sent yet';
}

/** Where a teammate is, for a notification. It gives a time of day because its text never updates. */
export function describeTeammatePosition({ position, ownPosition, units, now }) {
  if (!position) return 'No position known';
  const parts = [`Position at ${formatTime(position.recordedAt)}`];
  const relativePosition = getRelativePosition({ position, ownPosition, now });
  if (relativePosition) {
    const distance = formatDistance(relativePosition.distanceM, units);
    const bearing = formatRelativeBearing(relativePosition);
    const offset = bearing === null ? distance : `${distance} ${bearing}`;
    const origin = isStale(ownPosition, now)
      ? `where you were ${formatAge(now - ownPosition.recordedAt)} ago`
      : 'you';
    parts.unshift(`${offset} from ${origin}`);
  }
  if (isLowBattery(position.battery)) parts.push(`Battery ${formatPercent(position.battery)}`);
  return parts.join(' · ');
}
