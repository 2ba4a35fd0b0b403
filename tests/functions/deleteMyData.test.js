import { randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';

import { collections, firestore } from '../../functions/firestore.js';
import { ROUTE_DOCUMENT } from '../support/serverDocuments.js';
import {
  createCaller,
  getRefusal,
  readDocument,
  setUpSharedTrip,
  setUpTrip,
} from './support/callers.js';

async function listMemberIds(collectionRef) {
  return (await collectionRef.get()).docs.map((snapshot) => snapshot.get('memberId'));
}

test.each(['positions', 'alerts', 'readiness'])(
  'deletes only the caller’s %s',
  async (collectionId) => {
    const { tripRef, organizer, teammate } = await setUpTrip();
    const collectionRef = tripRef.collection(collectionId);
    await collectionRef.add({ memberId: organizer.memberId });
    await collectionRef.add({ memberId: teammate.memberId });

    await teammate.deleteMyData();

    expect(await listMemberIds(collectionRef)).toEqual([organizer.memberId]);
  },
);

test('deletes more positions than fit in one page', async () => {
  const { tripRef, teammate } = await setUpTrip();
  const batch = firestore.batch();
  for (let index = 0; index < 501; index++) {
    batch.set(tripRef.collection('positions').doc(), { memberId: teammate.memberId });
  }
  await batch.commit();

  await teammate.deleteMyData();

  expect(await listMemberIds(tripRef.collection('positions'))).toEqual([]);
});

test('deletes the member document in a trip that the caller has left', async () => {
  const { tripId, tripRef, organizer, teammate } = await setUpTrip();
  await teammate.leaveTrip({ tripId });

  await teammate.deleteMyData();

  expect(await listMemberIds(tripRef.collection('members'))).toEqual([organizer.memberId]);
});

test('does not end a trip in which the caller is a teammate', async () => {
  const { tripId, teammate } = await setUpTrip({ state: 'active' });

  await teammate.deleteMyData();

  expect((await readDocument(`trips/${tripId}`)).state).toBe('active');
});

test('ends a trip that the caller organizes', async () => {
  const { tripId, organizer } = await setUpTrip({ state: 'active', revision: 3 });

  await organizer.deleteMyData();

  expect(await readDocument(`trips/${tripId}`)).toMatchObject({
    state: 'ended',
    endedAt: expect.any(Number),
    revision: 4,
  });
});

test('erases the organizer’s route and emergency note', async () => {
  const { tripId, tripRef, organizer } = await setUpTrip({ emergencyNote: 'Call my sister' });
  await tripRef.collection('routes').doc(tripId).set(ROUTE_DOCUMENT);

  await organizer.deleteMyData();

  expect((await readDocument(`trips/${tripId}`)).emergencyNote).toBe('');
  expect(await readDocument(`trips/${tripId}/routes/${tripId}`)).toBeUndefined();
});

test('deletes the caller’s share links', async () => {
  const { organizer, link } = await setUpSharedTrip();

  await organizer.deleteMyData();

  expect(await readDocument(`shareLinks/${link.id}`)).toBeUndefined();
});

test('detaches the uid from its purchase', async () => {
  const caller = createCaller();
  await caller.redeemPurchase();

  await caller.deleteMyData();

  const purchases = await collections.purchases.where('uids', 'array-contains', caller.uid).get();
  expect(purchases.size).toBe(0);
  expect(await readDocument(`entitlements/${caller.uid}`)).toBeUndefined();
});

test('the purchase can be restored under a new uid', async () => {
  const caller = createCaller();
  const purchaseId = randomUUID();
  await caller.redeemPurchase({ purchaseId });
  await caller.deleteMyData();

  const { entitlement } = await createCaller().redeemPurchase({ purchaseId });

  expect(entitlement).toEqual({ kind: 'lifetime', expiresAt: null });
});

test('deletes the anonymous user', async () => {
  const caller = createCaller();
  await getAuth().createUser({ uid: caller.uid });

  await caller.deleteMyData();

  await expect(getAuth().getUser(caller.uid)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('a retry succeeds', async () => {
  const { organizer } = await setUpSharedTrip();
  await organizer.deleteMyData();

  expect(await getRefusal(organizer.deleteMyData())).toBeNull();
});
