import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../functions/contract/time.js';
import { createGroup } from '../../../tests/support/createGroup.js';
import { flushPromises } from '../../../tests/support/flushPromises.js';

let ana, ben, clock, server, tripId;

beforeEach(async () => {
  const group = await createGroup();
  [ana, ben] = group.phones;
  ({ clock, server, tripId } = group);
});

async function raiseAcknowledgedSos() {
  const sosId = await ben.services.alertActions.raiseSos();
  await flushPromises();
  await ana.services.alertActions.acknowledgeAlert(sosId);
  await flushPromises();
  return sosId;
}

async function advanceClock(durationMs) {
  await clock.advance(durationMs);
  await flushPromises();
}

test('raising SOS twice makes one SOS', async () => {
  await Promise.all([ben.services.alertActions.raiseSos(), ben.services.alertActions.raiseSos()]);
  await flushPromises();

  expect(server.listAlertEvents(tripId)).toHaveLength(1);
});

test('an SOS carries the latest fix, even one that the cadence skipped', async () => {
  await ben.reportFix();
  await advanceClock(10 * SECOND_MS);
  await ben.reportFix({ accuracyM: 4 });

  await ben.services.alertActions.raiseSos();

  expect(ben.getOpenAlerts()).toMatchObject([{ accuracyM: 4, fixRecordedAt: clock.now() }]);
});

test('a delivered SOS is sent again after 10 s while nobody has seen it', async () => {
  await ben.services.alertActions.raiseSos();
  await flushPromises();

  await advanceClock(10 * SECOND_MS);

  expect(server.listAlertEvents(tripId)).toMatchObject([{ receivedAt: clock.now() }]);
});

test('an acknowledgement stops the repeats', async () => {
  const sosId = await raiseAcknowledgedSos();
  const acknowledgedAt = clock.now();

  await advanceClock(MINUTE_MS);

  expect(server.listAlertEvents(tripId).find(({ id }) => id === sosId).receivedAt).toBe(
    acknowledgedAt,
  );
});

test('acknowledging twice writes one acknowledgement', async () => {
  const sosId = await raiseAcknowledgedSos();

  await ana.services.alertActions.acknowledgeAlert(sosId);
  await flushPromises();

  expect(server.listAlertEvents(tripId).map(({ kind }) => kind)).toEqual([
    'sos',
    'acknowledgement',
  ]);
});

test('ending the trip resolves an SOS that had arrived', async () => {
  await raiseAcknowledgedSos();
  await advanceClock(MINUTE_MS);

  await ana.services.organizer.endTrip(tripId);
  await flushPromises();

  expect(ben.getAlerts()).toMatchObject([{ type: 'sos', resolution: 'trip_ended' }]);
});

test('a late repeat does not reopen an SOS that was acknowledged before the end', async () => {
  const sosId = await ben.services.alertActions.raiseSos();
  await flushPromises();
  await ben.setIsOnline(false);
  await ana.services.alertActions.acknowledgeAlert(sosId);
  await ana.services.organizer.endTrip(tripId);
  await advanceClock(MINUTE_MS);

  await ben.setIsOnline(true);

  expect([ana.getOpenAlerts(), ben.getOpenAlerts()]).toEqual([[], []]);
});

describe('an SOS that arrives after the end of the trip', () => {
  let sosId;

  beforeEach(async () => {
    await ben.setIsOnline(false);
    sosId = await ben.services.alertActions.raiseSos();
    await advanceClock(MINUTE_MS);
    await ana.services.organizer.endTrip(tripId);
    await advanceClock(MINUTE_MS);
    await ben.setIsOnline(true);
  });

  test('stays open on both phones', () => {
    expect([ana.getOpenAlerts(), ben.getOpenAlerts()]).toMatchObject([
      [{ id: sosId }],
      [{ id: sosId }],
    ]);
  });

  test('is still open at a launch two days later', async () => {
    clock.setTime(clock.now() + 2 * DAY_MS);

    await ana.restart();

    expect(ana.getOpenAlerts()).toMatchObject([{ id: sosId }]);
  });

  test('resolves when its sender cancels it', async () => {
    await ben.services.alertActions.cancelSos(sosId);
    await flushPromises();

    expect(ana.getAlerts()).toMatchObject([{ id: sosId, resolution: 'cancelled' }]);
  });
});

test('SOS without a trip is refused with the reason', async () => {
  await ben.services.membership.leaveTrip(tripId);

  await expect(ben.services.alertActions.raiseSos()).rejects.toThrow('You are not on a trip');
});

test('an SOS stays open when an offline organizer ends the trip unaware of it', async () => {
  await ana.setIsOnline(false);
  const sosId = await ben.services.alertActions.raiseSos();
  await flushPromises();
  await ben.setIsOnline(false);
  await advanceClock(MINUTE_MS);
  await ana.services.organizer.endTrip(tripId);

  await ana.setIsOnline(true);

  expect(ana.getOpenAlerts()).toMatchObject([{ id: sosId }]);
});

test('ending the trip resolves an unacknowledged SOS that the organizer has received', async () => {
  await ben.services.alertActions.raiseSos();
  await flushPromises();

  await ana.services.organizer.endTrip(tripId);
  await flushPromises();

  expect(ben.getAlerts()).toMatchObject([{ resolution: 'trip_ended' }]);
});
