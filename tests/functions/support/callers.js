// Runs the callables in this process against the emulators, which avoids a cold start for each.
import { randomBytes, randomUUID } from 'node:crypto';

import { createFakeReceipt, verifyFakeReceipt } from '../../../dev/standIns/fakeReceipt.js';
import { createJoinCode } from '../../../functions/contract/joinCode.js';
import { collections, firestore } from '../../../functions/firestore.js';
import { defineRedeemPurchase } from '../../../functions/plus/redeemPurchase.js';
import { deleteMyData } from '../../../functions/retention/deleteMyData.js';
import { createShareLink, revokeShareLink } from '../../../functions/share/shareLinks.js';
import { createTrip } from '../../../functions/trips/createTrip.js';
import { joinTrip } from '../../../functions/trips/joinTrip.js';
import { leaveTrip } from '../../../functions/trips/leaveTrip.js';
import { removeMember } from '../../../functions/trips/removeMember.js';
import '../../support/requireEmulators.js';
import { createPositionDocument, TRIP_SETTINGS } from '../../support/serverDocuments.js';

const redeemPurchase = defineRedeemPurchase(verifyFakeReceipt);

afterAll(() => firestore.terminate());

/** A client with a fresh uid. Each method is a callable, with valid defaults for its request. */
export function createCaller({ displayName = 'Ana', memberId = randomUUID(), forwardedFor } = {}) {
  const uid = randomUUID();
  const member = { memberId, displayName, color: '#3D4FE6' };
  const rawRequest = { headers: { 'x-forwarded-for': forwardedFor } };
  const runCallable = (callable, data) => callable.run({ auth: { uid }, data, rawRequest });

  return {
    uid,
    memberId,
    createTrip: (request) =>
      runCallable(createTrip, {
        tripId: randomUUID(),
        joinCode: createJoinCode(randomBytes),
        settings: TRIP_SETTINGS,
        member,
        ...request,
      }),
    joinTrip: (joinCode) => runCallable(joinTrip, { joinCode, member }),
    leaveTrip: (request) => runCallable(leaveTrip, { leftAt: Date.now(), ...request }),
    removeMember: (request) => runCallable(removeMember, request),
    redeemPurchase: (purchase) =>
      runCallable(redeemPurchase, {
        receipt: createFakeReceipt({ purchaseId: randomUUID(), kind: 'lifetime', ...purchase }),
      }),
    createShareLink: (request) =>
      runCallable(createShareLink, { linkId: randomUUID(), durationMs: null, ...request }),
    revokeShareLink: (linkId) => runCallable(revokeShareLink, { linkId }),
    deleteMyData: () => runCallable(deleteMyData, null),
  };
}

/** Creates a draft of organizer Ana and teammate Ben, then applies `tripFields` to it. */
export async function setUpTrip(tripFields) {
  const organizer = createCaller({ displayName: 'Ana' });
  const teammate = createCaller({ displayName: 'Ben' });
  const tripId = randomUUID();
  const tripRef = collections.trips.doc(tripId);
  const { joinCode } = await organizer.createTrip({ tripId });
  await teammate.joinTrip(joinCode);
  if (tripFields) await tripRef.update(tripFields);
  return { tripId, tripRef, joinCode, organizer, teammate };
}

/** Like setUpTrip, with a paid organizer who has created `link`. */
export async function setUpSharedTrip() {
  const trip = await setUpTrip();
  await trip.organizer.redeemPurchase();
  const { link } = await trip.organizer.createShareLink({ tripId: trip.tripId });
  return { ...trip, link };
}

export function getShareViewUrl(path) {
  const origin = `http://${process.env.FUNCTIONS_EMULATOR_HOST}`;
  return `${origin}/${process.env.GCLOUD_PROJECT}/us-central1/shareView/${path}`;
}

export function addPosition(tripRef, overrides) {
  return tripRef
    .collection('positions')
    .add(createPositionDocument({ receivedAt: new Date(), ...overrides }));
}

export async function readDocument(path) {
  return (await firestore.doc(path).get()).data();
}

/** Resolves to the `details.reason` that `call` is refused with, or to null if it succeeds. */
export async function getRefusal(call) {
  try {
    await call;
    return null;
  } catch (error) {
    if (!error.details?.reason) throw error;
    return error.details.reason;
  }
}
