import { randomUUID } from 'node:crypto';

import { actors, listAllowedActors, seedDocument } from './support/rulesFixture.js';

const { organizer } = actors;

describe('entitlements', () => {
  test('only its owner reads an entitlement', async () => {
    const path = await seedDocument(`entitlements/${organizer.uid}`, {
      kind: 'annual',
      expiresAt: 1000,
    });

    expect(await listAllowedActors(({ client }) => client.doc(path).get())).toEqual(['organizer']);
  });

  test('no client lists entitlements', async () => {
    expect(
      await listAllowedActors(({ client }) => client.collection('entitlements').get()),
    ).toEqual([]);
  });

  test('no client writes itself an entitlement', async () => {
    const allowedActors = await listAllowedActors(({ client, uid }) =>
      client.doc(`entitlements/${uid}`).set({ kind: 'lifetime', expiresAt: null }),
    );

    expect(allowedActors).toEqual([]);
  });

  test('no client extends an entitlement', async () => {
    const path = await seedDocument(`entitlements/${organizer.uid}`, {
      kind: 'annual',
      expiresAt: 1000,
    });

    expect(
      await listAllowedActors(({ client }) => client.doc(path).update({ expiresAt: null })),
    ).toEqual([]);
  });
});

describe('shareLinks', () => {
  test('only their owner lists share links', async () => {
    const allowedActors = await listAllowedActors(({ client }) =>
      client.collection('shareLinks').where('ownerUid', '==', organizer.uid).get(),
    );

    expect(allowedActors).toEqual(['organizer']);
  });

  test('only its owner reads a share link', async () => {
    const path = await seedDocument(`shareLinks/${randomUUID()}`, { ownerUid: organizer.uid });

    expect(await listAllowedActors(({ client }) => client.doc(path).get())).toEqual(['organizer']);
  });

  test('no client creates a share link', async () => {
    const allowedActors = await listAllowedActors(({ client, uid }) =>
      client.collection('shareLinks').add({ ownerUid: uid, revokedAt: null }),
    );

    expect(allowedActors).toEqual([]);
  });

  test('no client reactivates a revoked share link', async () => {
    const path = await seedDocument(`shareLinks/${randomUUID()}`, {
      ownerUid: organizer.uid,
      revokedAt: 1000,
    });

    expect(
      await listAllowedActors(({ client }) => client.doc(path).update({ revokedAt: null })),
    ).toEqual([]);
  });
});

describe.each(['joinCodes', 'rateLimits', 'purchases'])('%s', (collectionId) => {
  test.each([
    ['lists the collection', (collectionRef) => collectionRef.get()],
    ['reads a document', (collectionRef, uid) => collectionRef.doc(uid).get()],
    ['writes a document', (collectionRef, uid) => collectionRef.doc(uid).set({ uids: [uid] })],
    ['deletes a document', (collectionRef, uid) => collectionRef.doc(uid).delete()],
  ])('no client %s', async (_description, sendRequest) => {
    const allowedActors = await listAllowedActors(({ client, uid }) =>
      sendRequest(client.collection(collectionId), uid),
    );

    expect(allowedActors).toEqual([]);
  });
});
