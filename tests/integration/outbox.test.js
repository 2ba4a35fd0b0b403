import { randomUUID } from 'node:crypto';

import map from 'lodash/map.js';
import sortBy from 'lodash/sortBy.js';

import { MINUTE_MS, SECOND_MS } from '../../functions/contract/time.js';
import { createEmulatorBackend } from '../support/createEmulatorBackend.js';
import { waitUntil } from '../support/waitUntil.js';
import {
  createEmulatorGroup,
  getPendingCount,
  launchPhone,
  terminatePhone,
  waitUntilSent,
} from './support/createEmulatorGroup.js';

describe('when the server always refuses the third of 50 queued positions', () => {
  let ana, ben, clock, group;

  beforeEach(async () => {
    group = await createEmulatorGroup();
    ({
      phones: [ana, ben],
      clock,
    } = group);
    const refusedAt = clock.now() + 90 * SECOND_MS;
    ana.backend.setWriteRefusal(({ data }) => data.recordedAt === refusedAt);
    await ana.setIsOnline(false);
    await group.recordWalk([ana], { fixCount: 50 });
    await ana.setIsOnline(true);
  });

  test('an SOS arrives without waiting for a retry', async () => {
    await ana.services.alertActions.raiseSos();

    await waitUntil(() => expect(ben.getOpenAlerts({ type: 'sos' })).toHaveLength(1));
  });

  test('a teammate receives the other 49 and sees the current one', async () => {
    await waitUntil(async () => expect(await ben.listStoredPositions()).toHaveLength(49));

    expect(ben.getNewestPosition(ana).recordedAt).toBe(clock.now());
  });

  test('the refused position stays queued and is retried with backoff', async () => {
    await waitUntil(() => getPendingCount(ana) === 1);
    await clock.advance(10 * MINUTE_MS);
    const commitWrites = jest.spyOn(ana.backend, 'commitWrites');

    await clock.advance(10 * MINUTE_MS);

    expect(commitWrites).toHaveBeenCalledTimes(2);
    expect(getPendingCount(ana)).toBe(1);
  });
});

describe('when a phone reconnects with 600 positions from 5 hours offline', () => {
  const markerTimes = [];
  let reconnectedAt, serverPositions, soundedTitles;

  beforeAll(async () => {
    const {
      phones: [ana, ben],
      clock,
      recordWalk,
      listServerDocuments,
    } = await createEmulatorGroup();
    const { positions } = ben.services;
    await ana.setIsOnline(false);
    await recordWalk([ana], { fixCount: 40 });
    // Ben has been notified by now. Offline, he makes no requests during the remaining hours.
    await ben.setIsOnline(false);
    await recordWalk([ana], { fixCount: 560 });
    await ben.setIsOnline(true);
    positions.store.subscribe(() => markerTimes.push(ben.getNewestPosition(ana).recordedAt));

    reconnectedAt = clock.now();
    await ana.setIsOnline(true);
    await waitUntilSent(ana);
    await waitUntil(async () => (await ben.listStoredPositions()).length === 600);

    serverPositions = await listServerDocuments('positions');
    soundedTitles = ben.getSoundedTitles();
  }, 2 * MINUTE_MS);

  test('the newest position is sent first, and the rest once and in order', () => {
    const recordedTimes = sortBy(map(serverPositions, 'recordedAt'));
    const uploadOrder = sortBy(serverPositions, [
      ({ receivedAt }) => receivedAt.toMillis(),
      'recordedAt',
    ]);

    expect(map(uploadOrder, 'recordedAt')).toEqual([reconnectedAt, ...recordedTimes.slice(0, 599)]);
  });

  test("a teammate's marker moves once, to the newest position", () => {
    expect(markerTimes).toEqual([reconnectedAt]);
  });

  test('a teammate is not notified of lost contact a second time', () => {
    expect(soundedTitles.filter((title) => title.includes('Ana'))).toEqual([
      'Lost contact with Ana',
    ]);
  });
});

test('100 positions and an SOS queued offline are sent after the process is killed', async () => {
  const launchId = randomUUID();
  const createBackend = (displayName) => createEmulatorBackend({ appName: launchId + displayName });
  const {
    phones: [ana],
    clock,
    recordWalk,
    listServerDocuments,
  } = await createEmulatorGroup({
    getPhoneOptions: (displayName) => ({ backend: createBackend(displayName) }),
  });
  const { uid } = ana.services.connection.store.getState();
  await ana.setIsOnline(false);
  await recordWalk([ana], { fixCount: 100 });
  await ana.services.alertActions.raiseSos();

  await terminatePhone(ana);
  const relaunched = await launchPhone({
    clock,
    database: ana.database,
    backend: createBackend('Ana'),
    displayName: null,
  });
  await waitUntilSent(relaunched);

  expect(relaunched.services.connection.store.getState().uid).toBe(uid);
  expect(await listServerDocuments('positions')).toHaveLength(100);
  expect(await listServerDocuments('alerts')).toMatchObject([{ kind: 'sos' }]);
});
