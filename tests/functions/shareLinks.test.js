import { MAX_ACTIVE_SHARE_LINK_COUNT } from '../../functions/contract/limits.js';
import { DAY_MS, HOUR_MS } from '../../functions/contract/time.js';
import { collections } from '../../functions/firestore.js';
import { getRefusal, readDocument, setUpSharedTrip, setUpTrip } from './support/callers.js';

describe('createShareLink', () => {
  test('gives each link its own 128-bit token', async () => {
    const { tripId, organizer, link: firstLink } = await setUpSharedTrip();

    const { link } = await organizer.createShareLink({ tripId });

    expect(link.token).toMatch(/^[0-9a-f]{32}$/);
    expect(link.token).not.toBe(firstLink.token);
  });

  test('measures durationMs from the server’s time', async () => {
    const { tripId, organizer } = await setUpSharedTrip();

    const { link } = await organizer.createShareLink({ tripId, durationMs: HOUR_MS });

    expect(link.expiresAt).toBe(link.createdAt + HOUR_MS);
  });

  test('tells teammates through sharedUntil', async () => {
    const { tripId, organizer } = await setUpTrip();
    await organizer.redeemPurchase();

    const { link } = await organizer.createShareLink({ tripId, durationMs: HOUR_MS });

    expect((await readDocument(`trips/${tripId}`)).sharedUntil).toBe(link.expiresAt);
  });

  test('a retry returns the same link', async () => {
    const { tripId, organizer, link } = await setUpSharedTrip();

    const result = await organizer.createShareLink({ tripId, linkId: link.id });

    expect(result.link).toEqual(link);
  });

  test('a late retry does not reactivate a revoked link', async () => {
    const { tripId, organizer, link } = await setUpSharedTrip();
    await organizer.revokeShareLink(link.id);

    await organizer.createShareLink({ tripId, linkId: link.id });

    expect((await readDocument(`shareLinks/${link.id}`)).revokedAt).not.toBeNull();
  });

  test('does not return another trip’s link for its id', async () => {
    const { link } = await setUpSharedTrip();
    const { tripId, organizer } = await setUpSharedTrip();

    expect(await getRefusal(organizer.createShareLink({ tripId, linkId: link.id }))).toBe(
      'invalid_request',
    );
  });

  test('refuses an unpaid organizer', async () => {
    const { tripId, organizer } = await setUpTrip();

    expect(await getRefusal(organizer.createShareLink({ tripId }))).toBe('not_paid');
  });

  test('refuses an organizer whose subscription has lapsed', async () => {
    const { tripId, organizer } = await setUpTrip();
    await organizer.redeemPurchase({ kind: 'annual', expiresAt: Date.now() });

    expect(await getRefusal(organizer.createShareLink({ tripId }))).toBe('not_paid');
  });

  test('refuses a paid teammate', async () => {
    const { tripId, teammate } = await setUpTrip();
    await teammate.redeemPurchase();

    expect(await getRefusal(teammate.createShareLink({ tripId }))).toBe('not_organizer');
  });

  test('refuses a trip that ended 24 hours ago', async () => {
    const { tripId, organizer } = await setUpTrip({ state: 'ended', endedAt: Date.now() - DAY_MS });
    await organizer.redeemPurchase();

    expect(await getRefusal(organizer.createShareLink({ tripId }))).toBe('share_window_closed');
  });

  test('refuses one link more than the limit', async () => {
    const { tripId, organizer } = await setUpTrip();
    await organizer.redeemPurchase();
    for (let index = 0; index < MAX_ACTIVE_SHARE_LINK_COUNT; index++) {
      await organizer.createShareLink({ tripId });
    }

    expect(await getRefusal(organizer.createShareLink({ tripId }))).toBe('too_many_share_links');
  });
});

describe('revokeShareLink', () => {
  test('needs no entitlement', async () => {
    const { organizer, link } = await setUpSharedTrip();
    await collections.entitlements.doc(organizer.uid).delete();

    await organizer.revokeShareLink(link.id);

    expect((await readDocument(`shareLinks/${link.id}`)).revokedAt).not.toBeNull();
  });

  test('clears sharedUntil with the last link', async () => {
    const { tripId, organizer, link } = await setUpSharedTrip();

    await organizer.revokeShareLink(link.id);

    expect((await readDocument(`trips/${tripId}`)).sharedUntil).toBeNull();
  });

  test('lowers sharedUntil to the expiry of the remaining link', async () => {
    const { tripId, organizer, link } = await setUpSharedTrip();
    const { link: remainingLink } = await organizer.createShareLink({
      tripId,
      durationMs: HOUR_MS,
    });

    await organizer.revokeShareLink(link.id);

    expect((await readDocument(`trips/${tripId}`)).sharedUntil).toBe(remainingLink.expiresAt);
  });

  test('refuses a teammate', async () => {
    const { teammate, link } = await setUpSharedTrip();

    expect(await getRefusal(teammate.revokeShareLink(link.id))).toBe('not_organizer');
  });
});
