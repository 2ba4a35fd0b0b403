import { DAY_MS, MINUTE_MS } from '../../../functions/contract/time.js';
import { createGroup, createTripSettings } from '../../../tests/support/createGroup.js';
import { createSinglePhone } from '../../../tests/support/createSinglePhone.js';
import { flushPromises } from '../../../tests/support/flushPromises.js';
import { getCurrentMembers, getPendingAction } from '../../domain/trip.js';

let ana, ben, clock, server, tripId, joinCode, simulate;

beforeEach(async () => {
  const group = await createGroup({ isStarted: false });
  [ana, ben] = group.phones;
  ({ clock, server, tripId, joinCode, simulate } = group);
});

const addPhone = (displayName) => createSinglePhone({ group: { clock, server }, displayName });
const getLabels = () =>
  getCurrentMembers(ana.services.trips.getTrip(tripId)).map(({ label }) => label);

async function startTrip() {
  await ana.services.organizer.startTrip(tripId);
  await flushPromises();
}

describe('joining', () => {
  test('accepts a code in lower case with a dash', async () => {
    const chloe = await addPhone('Chloe');
    const typedCode = `${joinCode.slice(0, 3)}-${joinCode.slice(3)}`.toLowerCase();

    expect(await chloe.services.membership.joinTrip(typedCode)).toBe(tripId);
  });

  test('an unknown code says "Code not found"', async () => {
    await expect(ben.services.membership.joinTrip('ZZZZZZ')).rejects.toThrow('Code not found');
  });

  test('offline keeps the code for a retry', async () => {
    await ben.setIsOnline(false);

    await expect(ben.services.membership.joinTrip('K7M4QX')).rejects.toThrow(
      'Joining needs a connection',
    );

    expect(ben.services.settings.store.getState().savedJoinCode).toBe('K7M4QX');
  });

  test('with a name that is taken gets a numbered label', async () => {
    await clock.advance(MINUTE_MS);

    await (await addPhone('ben')).services.membership.joinTrip(joinCode);
    await flushPromises();

    expect(getLabels()).toEqual(['Ana', 'Ben', 'ben (2)']);
  });

  test('again after leaving resumes sharing', async () => {
    await startTrip();
    await ben.services.membership.leaveTrip(tripId);
    await simulate(MINUTE_MS);

    await ben.services.membership.joinTrip(joinCode);
    await simulate(MINUTE_MS, { walking: [ben] });

    expect(ana.getNewestPosition(ben).recordedAt).toBe(clock.now());
  });
});

test('a new display name reaches the teammates', async () => {
  await ben.services.profile.saveProfile({ displayName: 'Benedikt', color: '#0E7490' });
  await flushPromises();

  expect(getLabels()).toEqual(['Ana', 'Benedikt']);
});

describe('leaving', () => {
  test('offline is pending', async () => {
    await ben.setIsOnline(false);

    await ben.services.membership.leaveTrip(tripId);

    expect(getPendingAction(ben.services.trips.getTrip(tripId))).toBe('leave');
  });

  test('is refused while the own SOS is on', async () => {
    await startTrip();
    await ben.services.alertActions.raiseSos();

    await expect(ben.services.membership.leaveTrip(tripId)).rejects.toThrow('Your SOS is on');
  });

  test('keeps the trip among the past trips', async () => {
    await ben.services.membership.leaveTrip(tripId);
    await flushPromises();
    clock.setTime(clock.now() + 2 * DAY_MS);
    await ben.restart();

    await ben.services.trips.loadPastTrips();

    expect(ben.services.trips.listTrips()).toMatchObject([{ id: tripId }]);
  });
});

describe('when a second trip starts', () => {
  let secondTripId;

  beforeEach(async () => {
    await startTrip();
    await clock.advance(MINUTE_MS);
    secondTripId = await ben.services.organizer.createTrip({
      settings: createTripSettings(),
      route: null,
    });
    await ben.services.organizer.startTrip(secondTripId);
    await flushPromises();
  });

  test('the phone keeps sharing with the first', async () => {
    await ben.reportFix();

    expect([
      server.listPositions(tripId).length,
      server.listPositions(secondTripId).length,
    ]).toEqual([1, 0]);
  });

  test('the member can choose the second', async () => {
    await ben.services.membership.selectTrip(secondTripId);

    await ben.reportFix();

    expect([
      server.listPositions(tripId).length,
      server.listPositions(secondTripId).length,
    ]).toEqual([0, 1]);
  });

  test('the end of the chosen trip does not resume sharing with the other', async () => {
    await ben.services.membership.selectTrip(secondTripId);

    await ben.services.organizer.endTrip(secondTripId);
    await flushPromises();

    expect(ben.location.getMode()).toBe('off');
  });

  test('without a choice, the end of the first says that the second takes over', async () => {
    await ana.services.organizer.endTrip(tripId);
    await flushPromises();

    expect(ben.notifications.history.at(-1).body).toBe(
      'You now share your position with Lake loop.',
    );
  });
});

describe('tracking ahead of the organizer’s start', () => {
  beforeEach(async () => {
    await ben.setIsOnline(false);
    await ben.services.membership.startTrackingEarly(tripId);
    await simulate(2 * MINUTE_MS, { walking: [ben] });
  });

  test('uploads nothing while the trip is a draft', async () => {
    await ben.setIsOnline(true);

    expect(server.listPositions(tripId)).toEqual([]);
  });

  test('uploads only the fixes after startedAt', async () => {
    await clock.advance(MINUTE_MS);
    await startTrip();
    await simulate(MINUTE_MS, { walking: [ben] });

    await ben.setIsOnline(true);

    expect(server.listPositions(tripId)).toHaveLength(2);
  });
});

test('a leave that commits after a rejoin notifies the member', async () => {
  await startTrip();
  ben.backend.setTimeoutMode('commitLate');
  await ben.services.membership.leaveTrip(tripId);
  await flushPromises();
  ben.backend.setTimeoutMode(null);
  await ben.services.membership.joinTrip(joinCode);

  for (const deliverRequest of ben.backend.takeLateRequests()) await deliverRequest();
  await flushPromises();

  expect(ben.getSoundedTitles()).toEqual(['You are no longer in Lake loop']);
});
