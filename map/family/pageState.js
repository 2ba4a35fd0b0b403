// The family page's texts, as pure functions of the last response and the time.
import {
  formatAge,
  formatCoordinates,
  formatCount,
  formatDateTime,
} from '../../shared/domain/format.js';
import { isStale, labelMembers } from '../../shared/domain/trip.js';

const STATE_LABELS = { draft: 'Not started', active: 'Under way', ended: 'Ended' };
const STATE_NOTICES = {
  draft: {
    title: 'This trip has not started',
    message: 'Positions appear here once the organizer starts it.',
  },
  active: null,
  ended: {
    title: 'This trip has ended',
    message: 'These are the last positions that the hikers shared.',
  },
};

/** A link reveals no member ids, so the unique label serves as one. */
export function getMembers(view) {
  return labelMembers(view.members).map((member) => ({ ...member, memberId: member.label }));
}

/** Uses `view.serverTime`, so that this page's own outage does not make a position stale. */
function hasNoRecentUpdate({ position }, view) {
  return view.trip.state === 'active' && (!position || isStale(position, view.serverTime));
}

export function getMemberRow(member, view, now) {
  const { position } = member;
  return {
    ...member,
    isHollow: !position || isStale(position, now),
    badge: position && hasNoRecentUpdate(member, view) ? 'No recent update' : '',
    age: position ? `${formatAge(now - position.recordedAt)} ago` : '',
    coordinates: position ? formatCoordinates(position) : 'No position yet',
    time: position ? formatDateTime(position.recordedAt) : '',
  };
}

export function getSummary({ view, hasConnectionFailure }) {
  if (!view) {
    return hasConnectionFailure ? 'No connection' : 'Loading the trip…';
  }
  const hikerCount = formatCount(view.members.length, 'hiker');
  if (hasConnectionFailure) {
    return `No connection · ${hikerCount}`;
  }
  const staleMemberCount = view.members.filter((member) => hasNoRecentUpdate(member, view)).length;
  const summary = `${STATE_LABELS[view.trip.state]} · ${hikerCount}`;
  return staleMemberCount > 0 ? `${summary} · ${staleMemberCount} with no recent update` : summary;
}

export function getNotice({ view, hasConnectionFailure }) {
  if (!hasConnectionFailure) {
    return view && STATE_NOTICES[view.trip.state];
  }
  const lastUpdate = view ? ` It last updated on ${formatDateTime(view.serverTime)}.` : '';
  return {
    title: 'This page has lost its connection',
    message: `This device cannot reach Trailkin, so the hikers may have sent newer positions. The page keeps trying.${lastUpdate}`,
  };
}
