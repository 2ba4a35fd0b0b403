// The job changes every trip of its project, so it must not see the other test files' trips.
import './support/separateProject.js';

import { DAY_MS } from '../../functions/contract/time.js';
import { collections } from '../../functions/firestore.js';
import { purgeExpiredData } from '../../functions/retention/purgeExpiredData.js';
import {
  addPosition,
  createCaller,
  getRefusal,
  readDocument,
  setUpSharedTrip,
  setUpTrip,
} from './support/callers.js';

function getTimeAfterDays(dayCount) {
  return Date.now() + dayCount * DAY_MS;
}

function runJobAfterDays(dayCount) {
  return purgeExpiredData.run({ scheduleTime: new Date(getTimeAfterDays(dayCount)).toISOString() });
}

describe('retention', () => {
  test('keeps positions 29 days after the trip ended', async () => {
    const { tripRef } = await setUpTrip({ state: 'ended', endedAt: Date.now() });
    const positionRef = await addPosition(tripRef);

    await runJobAfterDays(29);

    expect((await positionRef.get()).exists).toBe(true);
  });

  test('deletes a trip with its subcollections 30 days after it ended', async () => {
    const { tripRef } = await setUpTrip({ state: 'ended', endedAt: Date.now() });
    for (const collectionId of ['positions', 'alerts', 'readiness', 'routes']) {
      await tripRef.collection(collectionId).add({});
    }

    await runJobAfterDays(30);

    expect((await tripRef.get()).exists).toBe(false);
    expect(await tripRef.listCollections()).toEqual([]);
  });

  test('deletes the share links and join code of a deleted trip', async () => {
    const { tripRef, link, joinCode } = await setUpSharedTrip();
    await tripRef.update({ state: 'ended', endedAt: Date.now() });

    await runJobAfterDays(30);

    expect(await readDocument(`shareLinks/${link.id}`)).toBeUndefined();
    expect(await readDocument(`joinCodes/${joinCode}`)).toBeUndefined();
  });

  test('keeps a join code that a newer trip holds', async () => {
    const { joinCode } = await setUpTrip({ state: 'ended', endedAt: getTimeAfterDays(-30) });
    await createCaller().createTrip({ joinCode });

    await runJobAfterDays(0);

    expect(await getRefusal(createCaller().joinTrip(joinCode))).toBeNull();
  });

  test('deletes more trips than fit in one page', async () => {
    await Promise.all(
      Array.from({ length: 21 }, () => collections.trips.add({ state: 'ended', endedAt: 1000 })),
    );

    await runJobAfterDays(0);

    expect((await collections.trips.where('endedAt', '==', 1000).get()).size).toBe(0);
  });

  test('deletes expired rate limit counters', async () => {
    await getRefusal(createCaller().joinTrip('ZZZZZZ'));

    await runJobAfterDays(1);

    expect((await collections.rateLimits.get()).size).toBe(0);
  });
});

describe('abandoned trips', () => {
  test('ends an active trip that has had no position for 30 days', async () => {
    const { tripRef } = await setUpTrip({ state: 'active', startedAt: Date.now() });
    await addPosition(tripRef);

    await runJobAfterDays(30);

    expect(await readDocument(tripRef.path)).toMatchObject({
      state: 'ended',
      endedAt: expect.any(Number),
    });
  });

  test('keeps a long trip active while positions arrive', async () => {
    const { tripRef } = await setUpTrip({ state: 'active', startedAt: Date.now() });
    await addPosition(tripRef, { receivedAt: new Date(getTimeAfterDays(31)) });

    await runJobAfterDays(60);

    expect((await readDocument(tripRef.path)).state).toBe('active');
  });

  test('ends a draft 30 days after its planned start', async () => {
    const { tripRef } = await setUpTrip({ plannedStart: Date.now() });

    await runJobAfterDays(30);

    expect((await readDocument(tripRef.path)).state).toBe('ended');
  });

  test('keeps a draft that is planned months ahead', async () => {
    const { tripRef } = await setUpTrip({ plannedStart: getTimeAfterDays(90) });

    await runJobAfterDays(60);

    expect((await readDocument(tripRef.path)).state).toBe('draft');
  });

  test('keeps a recently edited draft whose planned start is long past', async () => {
    const { tripRef } = await setUpTrip({ plannedStart: getTimeAfterDays(-60) });

    await runJobAfterDays(1);

    expect((await readDocument(tripRef.path)).state).toBe('draft');
  });
});
