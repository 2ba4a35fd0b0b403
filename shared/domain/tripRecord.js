import minBy from 'lodash/minBy.js';

import { isTrackable, labelMembers, updateMember } from './trip.js';

/** A trip as a phone stores it: the server's `document` and what only this phone knows. */
export function createTripRecord({ id, document, memberId }) {
  return {
    ...document,
    id,
    isOrganizer: document.organizerId === memberId,
    members: [],
    readinessByMemberId: {},
    routeRevision: 0,
    routeSummary: null,
    /** The last `state` that the server confirmed, or null before it has the trip. */
    serverState: null,
    hasCodeChanged: false,
    hasOpenSos: false,
    /** When this member began tracking ahead of the organizer's start. */
    localStartedAt: null,
    /** Whether this member chose another active trip over this one. */
    isDeclined: false,
    trackableSince: null,
    ...CURRENT_MEMBERSHIP,
  };
}

export const CURRENT_MEMBERSHIP = {
  leftAt: null,
  isLeaveConfirmed: false,
  isRemoved: false,
  hasLostAccess: false,
  /** When this phone learned that the server has the end of the trip or of the membership. */
  closedAt: null,
};

export function deriveTripFields(trip, { memberId, now }) {
  const isClosed = trip.serverState === 'ended' || trip.isLeaveConfirmed;
  return {
    ...trip,
    members: labelMembers(updateMember(trip.members, memberId, { leftAt: trip.leftAt })),
    trackableSince: isTrackable(trip) ? (trip.trackableSince ?? now) : null,
    closedAt: isClosed ? (trip.closedAt ?? now) : null,
  };
}

/** A phone shares with one trip: the first to start of those that its member has not declined. */
export function findCurrentTrip(trips) {
  const candidates = trips.filter((trip) => isTrackable(trip) && !trip.isDeclined);
  return minBy(candidates, 'trackableSince');
}
