import { createHash } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

const DELETE_PAGE_SIZE = 500;

export const firestore = getFirestore(initializeApp());

export const collections = {
  trips: firestore.collection('trips'),
  joinCodes: firestore.collection('joinCodes'),
  rateLimits: firestore.collection('rateLimits'),
  purchases: firestore.collection('purchases'),
  entitlements: firestore.collection('entitlements'),
  shareLinks: firestore.collection('shareLinks'),
};

/** Turns any string into a valid document id. */
export function hashToDocumentId(text) {
  return createHash('sha256').update(text).digest('hex');
}

/** Deletes every document that `query` matches, one page in memory at a time. */
export async function deleteDocuments(query) {
  let page;
  do {
    page = await query.limit(DELETE_PAGE_SIZE).get();
    const batch = firestore.batch();
    page.forEach((snapshot) => batch.delete(snapshot.ref));
    await batch.commit();
  } while (page.size === DELETE_PAGE_SIZE);
}
