import { MINUTE_MS, SECOND_MS } from '../../../functions/contract/time.js';
import { createGroup } from '../../../tests/support/createGroup.js';
import { flushPromises } from '../../../tests/support/flushPromises.js';

let ana, ben, clock, server, tripId, simulate;

beforeEach(async () => {
  ({
    phones: [ana, ben],
    clock,
    server,
    tripId,
    simulate,
  } = await createGroup());
});

test('a failed write is reported until the disk has space again', async () => {
  const { store } = ben.services.storage;
  ben.database.setIsDiskFull(true);
  await ben.reportFix();
  expect(store.getState().hasWriteFailure).toBe(true);

  ben.database.setIsDiskFull(false);
  await clock.advance(10 * SECOND_MS);

  expect(store.getState().hasWriteFailure).toBe(false);
});

test('an SOS is sent from a phone with a full disk', async () => {
  ben.database.setIsDiskFull(true);

  await ben.services.alertActions.raiseSos();
  await flushPromises();

  expect(ana.getSoundedTitles()).toContain('SOS from Ben');
});

test('an SOS sounds on a phone with a full disk', async () => {
  ana.database.setIsDiskFull(true);

  await ben.services.alertActions.raiseSos();
  await flushPromises();

  expect(ana.getSoundedTitles()).toContain('SOS from Ben');
});

test('an SOS raised offline with a full disk is sent when the link returns', async () => {
  ben.database.setIsDiskFull(true);
  await ben.setIsOnline(false);
  await ben.services.alertActions.raiseSos();
  await clock.advance(MINUTE_MS);

  await ben.setIsOnline(true);

  expect(ana.getOpenAlerts({ type: 'sos' })).toHaveLength(1);
});

test('the whole backlog is sent although its rows cannot be deleted', async () => {
  await ben.setIsOnline(false);
  await simulate(5 * MINUTE_MS, { walking: [ben] });
  ben.database.setIsDiskFull(true);

  await ben.setIsOnline(true);

  expect(server.listPositions(tripId)).toHaveLength(10);
});

test('a row that could not be deleted is not sent again', async () => {
  await ben.setIsOnline(false);
  await ben.reportFix();
  ben.database.setIsDiskFull(true);
  await ben.setIsOnline(true);
  const commitWrites = jest.spyOn(ben.backend, 'commitWrites');

  await clock.advance(MINUTE_MS);

  expect(commitWrites).not.toHaveBeenCalled();
});

test('a walking member with a full disk raises no alert on either phone', async () => {
  ben.database.setIsDiskFull(true);

  await simulate(20 * MINUTE_MS, { walking: [ana, ben] });

  expect([...ana.getAlerts(), ...ben.getAlerts()]).toEqual([]);
});

test('a late backlog does not move a marker back on a phone with a full disk', async () => {
  await ben.reportFix();
  ana.database.setIsDiskFull(true);
  await ben.setIsOnline(false);
  await simulate(2 * MINUTE_MS, { walking: [ben] });

  await ben.setIsOnline(true);

  expect(ana.getNewestPosition(ben)).toMatchObject({ recordedAt: clock.now() });
});

test('positions recorded with a full disk are stored once there is space', async () => {
  ben.database.setIsDiskFull(true);
  await ben.setIsOnline(false);
  await simulate(2 * MINUTE_MS, { walking: [ben] });

  ben.database.setIsDiskFull(false);
  await clock.advance(10 * SECOND_MS);
  await ben.restart();

  expect(await ben.listStoredPositions()).toHaveLength(4);
});

test('an unsaved position recorded after the end leaves the outbox', async () => {
  ben.database.setIsDiskFull(true);
  await ben.setIsOnline(false);
  await ana.services.organizer.endTrip(tripId);
  await simulate(MINUTE_MS, { walking: [ben] });
  await ben.setIsOnline(true);

  ben.database.setIsDiskFull(false);
  await clock.advance(20 * SECOND_MS);

  expect(ben.services.outbox.store.getState().pendingCount).toBe(0);
});
