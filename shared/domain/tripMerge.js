// Each function returns the changes that a received document makes to the local trip.
import keyBy from 'lodash/keyBy.js';
import pick from 'lodash/pick.js';
import unionBy from 'lodash/unionBy.js';

import {
  memberEditSchema,
  memberSchema,
  tripEditSchema,
} from '../../functions/contract/schemas.js';
import { CLOCK_TOLERANCE_MS } from '../../functions/contract/time.js';
import { parseDocuments } from './documents.js';
import { decodeRoute } from './routeEncoding.js';
import { getRouteThumbnail } from './routeThumbnail.js';
import { findMember } from './trip.js';

const STATE_ORDER = [null, 'draft', 'active', 'ended'];

export function getLaterState(state, otherState) {
  return STATE_ORDER.indexOf(otherState) > STATE_ORDER.indexOf(state) ? otherState : state;
}

export function getTripEdit(trip) {
  return pick(trip, Object.keys(tripEditSchema.entries));
}

export function getMemberEdit(member) {
  return pick(member, Object.keys(memberEditSchema.entries));
}

/** The check that the rules make on the server, for an edit that arrives on the nearby path. */
export function hasValidTimes({ state, startedAt, endedAt }, now) {
  const matchesState = {
    draft: startedAt === null && endedAt === null,
    active: startedAt !== null && endedAt === null,
    ended: endedAt !== null,
  };
  return matchesState[state] && Math.max(startedAt ?? 0, endedAt ?? 0) <= now + CLOCK_TOLERANCE_MS;
}

/** The higher revision wins, except that `state` only moves forward and its times are set once. */
export function mergeTripEdit(trip, edit) {
  const newer = edit.revision >= trip.revision ? edit : trip;
  return {
    ...getTripEdit(newer),
    state: getLaterState(trip.state, edit.state),
    startedAt: trip.startedAt ?? edit.startedAt,
    endedAt: trip.endedAt ?? edit.endedAt,
  };
}

export function mergeJoinCode(trip, joinCode) {
  const hadCollision = trip.serverState === null && joinCode !== trip.joinCode;
  return {
    joinCode,
    hasCodeChanged: trip.hasCodeChanged || hadCollision,
    serverState: getLaterState(trip.serverState, 'draft'),
  };
}

export function mergeTripDocument(trip, document) {
  return {
    ...mergeTripEdit(trip, document),
    ...mergeJoinCode(trip, document.joinCode),
    sharedUntil: document.sharedUntil,
    serverState: getLaterState(trip.serverState, document.state),
  };
}

function mergeMember(member, document, now) {
  const latestJoinedAt = member?.leftAt === null ? member.joinedAt : now;
  const merged = { ...document, joinedAt: Math.min(document.joinedAt, latestJoinedAt) };
  const hasUnsentEdit = member !== undefined && member.revision > document.revision;
  return hasUnsentEdit ? { ...merged, ...getMemberEdit(member) } : merged;
}

/** A member missing from the server's whole list has left, and stays in the trip's history. */
export function mergeMembers(trip, rawDocuments, now) {
  // The server writes `memberId`, so it identifies a member whose own fields are malformed.
  const listedIds = rawDocuments.map((document) => document.memberId);
  const receivedMembers = parseDocuments(memberSchema, rawDocuments).map((document) =>
    mergeMember(findMember(trip, document.memberId), document, now),
  );
  const knownMembers = trip.members.map((member) =>
    listedIds.includes(member.memberId) ? member : { ...member, leftAt: member.leftAt ?? now },
  );
  return { members: unionBy(receivedMembers, knownMembers, 'memberId') };
}

/** Takes only the fields that have a revision, so `rawDocuments` may be older than the trip. */
export function mergeMemberEdits(trip, rawDocuments) {
  const documentsByMemberId = keyBy(parseDocuments(memberSchema, rawDocuments), 'memberId');
  const members = trip.members.map((member) => {
    const document = documentsByMemberId[member.memberId];
    const isNewer = document !== undefined && document.revision > member.revision;
    return isNewer ? { ...member, ...getMemberEdit(document) } : member;
  });
  return { members };
}

export function mergeReadiness(trip, documents) {
  const readinessByMemberId = { ...trip.readinessByMemberId };
  for (const document of documents) {
    if (document.revision >= (readinessByMemberId[document.memberId]?.revision ?? 0)) {
      readinessByMemberId[document.memberId] = document;
    }
  }
  return { readinessByMemberId };
}

/** Throws if `document.polyline` cannot be decoded. */
export function summarizeRoute(document) {
  const route = decodeRoute(document);
  const routeSummary = route && {
    ...pick(document, ['name', 'lengthM', 'ascentM', 'revision']),
    thumbnailPath: getRouteThumbnail(route),
  };
  return { routeRevision: document.revision, routeSummary };
}
