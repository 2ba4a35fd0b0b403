import orderBy from 'lodash/orderBy.js';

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
    /** When this member chose this trip over another active one. */
    selectedAt: null,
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

/** A phone shares with one trip: the one that its member chose last, or else the first to start. */
export function findCurrentTrip(trips) {
  const criteria = [(trip) => trip.selectedAt ?? 0, 'trackableSince'];
  return orderBy(trips.filter(isTrackable), criteria, ['desc', 'asc'])[0];
}
