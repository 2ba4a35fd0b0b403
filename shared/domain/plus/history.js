import sortBy from 'lodash/sortBy.js';

import { isBeyondGpsError, isUsableFix } from '../fixes.js';
import { getTotalLengthM } from '../routeSegments.js';
import { splitTrackAtGaps } from '../track.js';
import { isPastTrip } from '../trip.js';

/** Returns when a past trip ended for this phone, which may have left before the end. */
export function getFinishedAt({ endedAt, leftAt }) {
  if (endedAt === null || leftAt === null) return endedAt ?? leftAt;
  return Math.min(endedAt, leftAt);
}

export function hasHistory(trip) {
  return isPastTrip(trip) && trip.startedAt !== null && trip.startedAt <= getFinishedAt(trip);
}

/** Drops the fixes that are within GPS error of the last one kept, so that a stop adds nothing. */
function removeStationaryFixes(fixes) {
  const keptFixes = [fixes[0]];
  for (const fix of fixes) {
    if (isBeyondGpsError(fix, keptFixes.at(-1))) keptFixes.push(fix);
  }
  return keptFixes;
}

/** Returns the length of one member's track, without its gaps. */
export function getRecordedDistanceM(positions) {
  const segments = splitTrackAtGaps(positions.filter(isUsableFix));
  return getTotalLengthM(segments.map(removeStationaryFixes));
}

/** Returns { id, kind, occurredAt, member?, alert? } for everything that happened, oldest first. */
export function listTripEvents(trip, alerts) {
  const joins = trip.members.map((member) => ({
    id: `joined-${member.memberId}`,
    kind: member.role === 'organizer' ? 'created' : 'joined',
    occurredAt: member.joinedAt,
    member,
  }));
  const leaves = trip.members.map((member) => ({
    id: `left-${member.memberId}`,
    kind: member.isRemoved ? 'removed' : 'left',
    occurredAt: member.leftAt,
    member,
  }));
  const events = [
    ...joins,
    { id: 'started', kind: 'started', occurredAt: trip.startedAt },
    ...alerts.map((alert) => ({ id: alert.id, kind: 'alert', occurredAt: alert.raisedAt, alert })),
    ...leaves,
    { id: 'ended', kind: 'ended', occurredAt: trip.endedAt },
  ];
  return sortBy(
    events.filter(({ occurredAt }) => occurredAt !== null),
    'occurredAt',
  );
}
