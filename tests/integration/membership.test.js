import filter from 'lodash/filter.js';

import { MINUTE_MS } from '../../functions/contract/time.js';
import { waitUntil } from '../support/waitUntil.js';
import {
  createEmulatorGroup,
  getPendingCount,
  waitUntilSent,
  waitWithReconnect,
} from './support/createEmulatorGroup.js';

let ana, ben, clock, tripId, joinCode, recordWalk, listServerDocuments;

// Each test begins with two of Ben's positions on the server and an open alert about him.
beforeEach(async () => {
  ({
    phones: [ana, ben],
    clock,
    tripId,
    joinCode,
    recordWalk,
    listServerDocuments,
  } = await createEmulatorGroup());
  await recordWalk([ben], { fixCount: 2, northM: 300 });
  await waitUntil(() => expect(ana.getOpenAlerts()).toHaveLength(1));
  await waitUntilSent(ben);
});

async function reportDistantFix(phone) {
  await clock.advance(MINUTE_MS);
  await phone.reportFix({ northM: 40_000 });
}

describe('leaving offline', () => {
  beforeEach(async () => {
    await ben.setIsOnline(false);
    await ben.services.membership.leaveTrip(tripId);
  });

  test('stops location updates without a connection', async () => {
    await waitUntil(() => expect(ben.location.getMode()).toBe('off'));
  });

  test('stores and uploads nothing that is recorded afterwards', async () => {
    await reportDistantFix(ben);

    await ben.setIsOnline(true);
    await waitUntilSent(ben);

    expect(await ben.listStoredPositions()).toHaveLength(2);
    expect(await listServerDocuments('positions')).toHaveLength(2);
  });

  test("resolves a teammate's alerts about the member as of the tap", async () => {
    const expected = { resolution: 'member_left', resolvedAt: clock.now() };
    await clock.advance(MINUTE_MS);

    await ben.setIsOnline(true);

    await waitWithReconnect(() => expect(ana.getAlerts()).toMatchObject([expected]));
  });
});

describe('deleting all data', () => {
  function waitUntilDeleted(phone) {
    return waitUntil(() => !phone.services.settings.store.getState().isDeletionPending);
  }

  async function listMemberDocuments(memberId) {
    const collectionIds = ['members', 'readiness', 'positions', 'alerts'];
    const documents = await Promise.all(collectionIds.map(listServerDocuments));
    return filter(documents.flat(), { memberId });
  }

  test.each([
    ['online', true],
    ['offline', false],
  ])('%s leaves no document of the member on the server', async (_, isOnline) => {
    const { memberId } = ben;
    await ben.services.alertActions.acknowledgeAlert(ben.getOpenAlerts()[0].id);
    await waitUntil(async () => expect(await listMemberDocuments(memberId)).toHaveLength(5));
    await ben.setIsOnline(isOnline);
    await recordWalk([ben], { fixCount: 1 });

    await ben.services.deletion.deleteAllData();
    await reportDistantFix(ben);
    await ben.setIsOnline(true);
    await ben.restart();
    await waitUntilDeleted(ben);

    expect(await listMemberDocuments(memberId)).toEqual([]);
  });

  test('offline stops location updates and erases the stored positions at once', async () => {
    await ben.setIsOnline(false);

    await ben.services.deletion.deleteAllData();
    await reportDistantFix(ben);

    expect(ben.location.getMode()).toBe('off');
    expect(await ben.listStoredPositions()).toEqual([]);
  });

  test('takes a new uid once the server has confirmed', async () => {
    const uid = await ben.backend.signIn();

    await ben.services.deletion.deleteAllData();
    await waitUntilDeleted(ben);

    expect(await ben.backend.signIn()).not.toBe(uid);
  });

  test('appears to a teammate as leaving, and the history on their phone stays', async () => {
    await ben.services.deletion.deleteAllData();

    await waitWithReconnect(() =>
      expect(ana.getAlerts()).toMatchObject([{ resolution: 'member_left' }]),
    );
    expect(await ana.listStoredPositions()).toHaveLength(2);
  });

  test("as the organizer ends the trip on a teammate's phone", async () => {
    await ana.services.deletion.deleteAllData();

    await waitWithReconnect(() => expect(ben.services.trips.getTrip(tripId).state).toBe('ended'));
  });
});

describe('a removed member', () => {
  const removeBen = () => ana.services.organizer.removeMember(tripId, ben.memberId);

  test('learns of the removal and stops location updates', async () => {
    await removeBen();

    await waitWithReconnect(() => expect(ben.location.getMode()).toBe('off'));
    expect(ben.services.trips.getTrip(tripId).isRemoved).toBe(true);
  });

  test('who was offline drops the positions that the server no longer accepts', async () => {
    await ben.setIsOnline(false);
    await removeBen();
    await recordWalk([ben], { fixCount: 3 });
    expect(getPendingCount(ben)).toBe(3);

    await ben.setIsOnline(true);
    await waitUntilSent(ben);

    expect(await listServerDocuments('positions')).toHaveLength(2);
  });

  test('cannot join again with the old code', async () => {
    await removeBen();

    await expect(ben.services.membership.joinTrip(joinCode)).rejects.toThrow('Code not found');
  });
});
