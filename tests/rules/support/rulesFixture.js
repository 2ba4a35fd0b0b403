import { randomUUID } from 'node:crypto';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { serverTimestamp, setLogLevel } from 'firebase/firestore';

import { firestore } from '../../../functions/firestore.js';
import { createMemberDocument } from '../../../functions/trips/members.js';
import '../../support/requireEmulators.js';
import { TRIP_SETTINGS } from '../../support/serverDocuments.js';

export const LEFT_AT = 5000;

const MEMBER_FIELDS_BY_ACTOR = {
  organizer: { role: 'organizer' },
  teammate: {},
  formerMember: { leftAt: LEFT_AT },
  removedMember: { leftAt: LEFT_AT, isRemoved: true },
};

/** Each actor is `{ uid, memberId, client }`. `client` exists once the file's tests run. */
export const actors = Object.fromEntries(
  [...Object.keys(MEMBER_FIELDS_BY_ACTOR), 'outsider', 'signedOut'].map((name) => [
    name,
    { uid: randomUUID(), memberId: randomUUID() },
  ]),
);

let environment;

beforeAll(async () => {
  // The SDK logs every denied write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({});
  for (const [name, actor] of Object.entries(actors)) {
    const context =
      name === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(actor.uid);
    actor.client = context.firestore();
  }
});

afterAll(() => Promise.all([environment.cleanup(), firestore.terminate()]));

/** Writes a document as the server, bypassing the rules, and returns `path`. */
export async function seedDocument(path, data) {
  await firestore.doc(path).set(data);
  return path;
}

/** Creates an active trip with the four member actors, and returns its path. */
export async function seedTrip(overrides) {
  const tripPath = `trips/${randomUUID()}`;
  const batch = firestore.batch().set(firestore.doc(tripPath), {
    ...TRIP_SETTINGS,
    joinCode: 'K7M4QX',
    organizerId: actors.organizer.memberId,
    state: 'active',
    startedAt: 1000,
    endedAt: null,
    groupBreak: null,
    sharedUntil: null,
    revision: 1,
    ...overrides,
  });
  for (const [name, fields] of Object.entries(MEMBER_FIELDS_BY_ACTOR)) {
    const { uid, memberId } = actors[name];
    const member = createMemberDocument(
      { memberId, displayName: name, color: '#3D4FE6' },
      { uid, role: 'teammate', now: 500 },
    );
    batch.set(firestore.doc(`${tripPath}/members/${uid}`), { ...member, revision: 1, ...fields });
  }
  await batch.commit();
  return tripPath;
}

/** The fields that attribute a position or an alert event to `actor`. */
export function getAuthorFields(actor) {
  return { memberId: actor.memberId, receivedAt: serverTimestamp() };
}

/** Resolves to false only for a denial by the rules, so a broken request fails its test. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

/** Sends `sendRequest(actor)` as every actor, and returns the names of those that were allowed. */
export async function listAllowedActors(sendRequest) {
  const allowedNames = [];
  for (const [name, actor] of Object.entries(actors)) {
    if (await isAllowed(sendRequest(actor))) allowedNames.push(name);
  }
  return allowedNames;
}
