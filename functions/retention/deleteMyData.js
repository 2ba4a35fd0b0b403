import { getAuth } from 'firebase-admin/auth';
import { FieldValue } from 'firebase-admin/firestore';
import * as v from 'valibot';

import { defineCallable } from '../callable.js';
import { collections, deleteDocuments, firestore } from '../firestore.js';
import { getTripEndFields } from '../trips/tripEnd.js';

/** The trip document stays until the daily purge, so that teammates learn of the end. */
function closeOrganizedTrip(tripRef, now) {
  return firestore.runTransaction(async (transaction) => {
    const trip = (await transaction.get(tripRef)).data();
    transaction.update(tripRef, {
      ...getTripEndFields(trip, now),
      emergencyNote: '',
      sharedUntil: null,
    });
    transaction.delete(tripRef.collection('routes').doc(tripRef.id));
  });
}

function deleteAuthoredDocuments(tripRef, memberId) {
  return Promise.all(
    ['positions', 'alerts', 'readiness'].map((collectionId) =>
      deleteDocuments(tripRef.collection(collectionId).where('memberId', '==', memberId)),
    ),
  );
}

async function deleteMembership(memberSnapshot, now) {
  const tripRef = memberSnapshot.ref.parent.parent;
  const { memberId, role } = memberSnapshot.data();
  if (role === 'organizer') {
    await closeOrganizedTrip(tripRef, now);
  }
  // A retry finds the trip through the member document, so that outlives the first pass. It also
  // authorizes writes, so the second pass removes any that committed meanwhile.
  await deleteAuthoredDocuments(tripRef, memberId);
  await memberSnapshot.ref.delete();
  await deleteAuthoredDocuments(tripRef, memberId);
}

/** The purchase itself belongs to the store account, and can be restored under a new uid. */
async function deleteEntitlement(uid) {
  const { docs } = await collections.purchases.where('uids', 'array-contains', uid).get();
  await Promise.all(docs.map(({ ref }) => ref.update({ uids: FieldValue.arrayRemove(uid) })));
  await collections.entitlements.doc(uid).delete();
}

export const deleteMyData = defineCallable(v.unknown(), async (_request, { uid, now }) => {
  await deleteDocuments(collections.shareLinks.where('ownerUid', '==', uid));
  const memberships = await firestore.collectionGroup('members').where('uid', '==', uid).get();
  for (const memberSnapshot of memberships.docs) {
    await deleteMembership(memberSnapshot, now);
  }
  await deleteEntitlement(uid);
  // Unlike deleteUser, deleteUsers succeeds for a uid that an earlier call has deleted.
  const { errors } = await getAuth().deleteUsers([uid]);
  if (errors.length > 0) {
    throw errors[0].error;
  }
});
