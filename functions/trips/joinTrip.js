import * as v from 'valibot';

import { createRefusal, defineCallable } from '../callable.js';
import { isJoinCode, normalizeJoinCode } from '../contract/joinCode.js';
import { MAX_MEMBER_COUNT } from '../contract/limits.js';
import { REFUSALS } from '../contract/refusals.js';
import { newMemberSchema } from '../contract/schemas.js';
import { firestore } from '../firestore.js';
import { checkRateLimit, RATE_LIMITS } from '../rateLimits.js';
import { findTripByJoinCode } from './joinCodes.js';
import { createMemberDocument, getMembersRef } from './members.js';

const MAX_TYPED_CODE_LENGTH = 100;
// Joins to one trip conflict over the member count, and a group scans the same code at once.
const TRANSACTION_OPTIONS = { maxAttempts: 10 };

const requestSchema = v.object({
  joinCode: v.pipe(v.string(), v.maxLength(MAX_TYPED_CODE_LENGTH), v.transform(normalizeJoinCode)),
  member: newMemberSchema,
});

async function addMember(transaction, { tripId, member }, { uid, now }) {
  const membersRef = getMembersRef(tripId);
  const members = (await transaction.get(membersRef)).docs.map((snapshot) => snapshot.data());
  const ownMember = members.find((candidate) => candidate.uid === uid);
  const memberIdHolder = members.find((candidate) => candidate.memberId === member.memberId);

  if (ownMember?.isRemoved) {
    throw createRefusal(REFUSALS.memberRemoved);
  }
  // Within a trip, a uid has one member id and a member id has one uid.
  if (memberIdHolder !== ownMember) {
    throw createRefusal(REFUSALS.memberIdTaken);
  }
  if (ownMember?.leftAt === null) {
    return;
  }
  if (members.filter(({ leftAt }) => leftAt === null).length >= MAX_MEMBER_COUNT) {
    throw createRefusal(REFUSALS.tripFull);
  }

  const memberRef = membersRef.doc(uid);
  if (ownMember) {
    transaction.update(memberRef, { ...member, joinedAt: now, leftAt: null, breakEndsAt: null });
  } else {
    transaction.set(memberRef, createMemberDocument(member, { uid, role: 'teammate', now }));
  }
}

function toDocument(snapshot) {
  return snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null;
}

/** Returns the whole trip, so that a phone that loses its signal right after joining is usable. */
export const joinTrip = defineCallable(requestSchema, async ({ joinCode, member }, context) => {
  const tripSnapshot = await firestore.runTransaction(async (transaction) => {
    const countGuess = await checkRateLimit(transaction, RATE_LIMITS.codeGuess, context);
    const snapshot = isJoinCode(joinCode) ? await findTripByJoinCode(transaction, joinCode) : null;
    if (snapshot) {
      await addMember(transaction, { tripId: snapshot.id, member }, context);
    } else {
      countGuess();
    }
    return snapshot;
  }, TRANSACTION_OPTIONS);
  // Throwing inside the transaction would roll the counted guess back.
  if (!tripSnapshot) {
    throw createRefusal(REFUSALS.codeNotFound);
  }

  const tripId = tripSnapshot.id;
  const [membersSnapshot, routeSnapshot] = await Promise.all([
    getMembersRef(tripId).get(),
    tripSnapshot.ref.collection('routes').doc(tripId).get(),
  ]);
  return {
    tripId,
    trip: toDocument(tripSnapshot),
    members: membersSnapshot.docs.map(toDocument),
    route: toDocument(routeSnapshot),
  };
});
