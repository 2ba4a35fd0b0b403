import { randomBytes } from 'node:crypto';

import * as v from 'valibot';

import { createRefusal, defineCallable } from '../callable.js';
import { getExpiryTime, isEntitlementActive, isShareWindowOpen } from '../contract/expiry.js';
import { MAX_ACTIVE_SHARE_LINK_COUNT } from '../contract/limits.js';
import { REFUSALS } from '../contract/refusals.js';
import { uuidSchema } from '../contract/schemas.js';
import { DAY_MS } from '../contract/time.js';
import { collections, firestore } from '../firestore.js';
import { getOrganizedTrip } from '../trips/members.js';

const TOKEN_BYTE_COUNT = 16;

const durationSchema = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(365 * DAY_MS));

async function listActiveLinks(transaction, tripId, now) {
  const query = collections.shareLinks.where('tripId', '==', tripId).where('revokedAt', '==', null);
  const links = (await transaction.get(query)).docs.map((snapshot) => snapshot.data());
  return links.filter((link) => now < getExpiryTime(link));
}

/** Teammates cannot read the links, so the trip tells them that one is active. */
function writeSharedUntil(transaction, tripId, activeLinks) {
  const sharedUntil = activeLinks.length > 0 ? Math.max(...activeLinks.map(getExpiryTime)) : null;
  transaction.update(collections.trips.doc(tripId), { sharedUntil });
}

/** Takes a duration, not an expiry time, so that a wrong phone clock cannot extend a link. */
export const createShareLink = defineCallable(
  v.object({ linkId: uuidSchema, tripId: uuidSchema, durationMs: v.nullable(durationSchema) }),
  ({ linkId, tripId, durationMs }, { uid, now }) =>
    firestore.runTransaction(async (transaction) => {
      const trip = (await getOrganizedTrip(transaction, tripId, uid)).data();
      const [linkSnapshot, entitlementSnapshot] = await transaction.getAll(
        collections.shareLinks.doc(linkId),
        collections.entitlements.doc(uid),
      );
      if (linkSnapshot.exists) {
        if (linkSnapshot.get('tripId') !== tripId) {
          throw createRefusal(REFUSALS.invalidRequest, `linkId ${linkId} belongs to another trip`);
        }
        return { link: linkSnapshot.data() };
      }
      if (!isEntitlementActive(entitlementSnapshot.data(), now)) {
        throw createRefusal(REFUSALS.notPaid);
      }
      if (!isShareWindowOpen(trip, now)) {
        throw createRefusal(REFUSALS.shareWindowClosed);
      }
      const activeLinks = await listActiveLinks(transaction, tripId, now);
      if (activeLinks.length >= MAX_ACTIVE_SHARE_LINK_COUNT) {
        throw createRefusal(REFUSALS.tooManyShareLinks);
      }

      const link = {
        id: linkId,
        tripId,
        ownerUid: uid,
        // Hexadecimal, because messaging apps cut a trailing "-" or "_" off a link.
        token: randomBytes(TOKEN_BYTE_COUNT).toString('hex'),
        createdAt: now,
        expiresAt: durationMs === null ? null : now + durationMs,
        revokedAt: null,
      };
      transaction.set(linkSnapshot.ref, link);
      writeSharedUntil(transaction, tripId, [...activeLinks, link]);
      return { link };
    }),
);

/** Needs no entitlement: a lapsed subscriber can always stop sharing. */
export const revokeShareLink = defineCallable(
  v.object({ linkId: uuidSchema }),
  ({ linkId }, { uid, now }) =>
    firestore.runTransaction(async (transaction) => {
      const linkRef = collections.shareLinks.doc(linkId);
      const link = (await transaction.get(linkRef)).data();
      if (!link || link.revokedAt !== null) {
        return;
      }
      if (link.ownerUid !== uid) {
        throw createRefusal(REFUSALS.notOrganizer);
      }
      const activeLinks = await listActiveLinks(transaction, link.tripId, now);
      const remainingLinks = activeLinks.filter(({ id }) => id !== linkId);
      transaction.update(linkRef, { revokedAt: now });
      writeSharedUntil(transaction, link.tripId, remainingLinks);
    }),
);
