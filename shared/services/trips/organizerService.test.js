import { createFakeClock } from '../../../dev/standIns/clock.js';
import { HOUR_MS, MINUTE_MS } from '../../../functions/contract/time.js';
import { createGroup, createTripSettings } from '../../../tests/support/createGroup.js';
import { flushPromises } from '../../../tests/support/flushPromises.js';
import { START_MS } from '../../../tests/support/geoFixtures.js';
import { getPendingAction } from '../../domain/trip.js';

let ana, ben, clock, server, tripId;

beforeEach(async () => {
  const group = await createGroup({ isStarted: false });
  [ana, ben] = group.phones;
  ({ clock, server, tripId } = group);
});

const createTrip = (overrides) =>
  ana.services.organizer.createTrip({ settings: createTripSettings(overrides), route: null });

test('a trip made offline has its code at once and is pending', async () => {
  await ana.setIsOnline(false);

  const trip = ana.services.trips.getTrip(await createTrip());

  expect(trip.joinCode).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
  expect(getPendingAction(trip)).toBe('create');
});

test('the organizer is told when a collision changes the code', async () => {
  ana.random.getRandomBytes = (byteCount) => new Uint8Array(byteCount);
  await createTrip();

  const secondTripId = await createTrip({ name: 'Ridge' });
  await flushPromises();

  expect(ana.notifications.getVisible()).toMatchObject([
    {
      title: 'Ridge has a new code',
      body: expect.stringContaining(server.getTrip(secondTripId).joinCode),
    },
  ]);
});

test('an emergency note over the limit is refused with the limit', async () => {
  await expect(createTrip({ emergencyNote: 'x'.repeat(1001) })).rejects.toThrow('1000 characters');
});

test('a trip that cannot be saved is not created', async () => {
  ana.database.setIsDiskFull(true);

  await expect(createTrip()).rejects.toThrow('Free up some storage');

  expect(ana.services.trips.listTrips()).toHaveLength(1);
});

test('a start and an end made offline reach the server with the times of the taps', async () => {
  await ana.setIsOnline(false);
  await ana.services.organizer.startTrip(tripId);
  await clock.advance(MINUTE_MS);
  await ana.services.organizer.endTrip(tripId);
  await clock.advance(MINUTE_MS);

  await ana.setIsOnline(true);

  expect(server.getTrip(tripId)).toMatchObject({
    startedAt: START_MS,
    endedAt: START_MS + MINUTE_MS,
  });
});

test('a start tapped while the clock was ahead is accepted once the clock is corrected', async () => {
  const fastClock = createFakeClock(START_MS + HOUR_MS);
  const group = await createGroup({
    names: ['Ana'],
    getPhoneOptions: () => ({ clock: fastClock }),
  });

  fastClock.setTime(START_MS);
  await group.phones[0].services.runTick();
  await flushPromises();

  expect(group.server.getTrip(group.tripId)).toMatchObject({
    state: 'active',
    startedAt: START_MS,
  });
});

test('an edit made offline survives the server’s older snapshot', async () => {
  await ana.setIsOnline(false);
  await ana.services.organizer.editTrip(tripId, {
    settings: createTripSettings({ name: 'Ridge' }),
  });
  ana.backend.setWriteRefusal(() => true);

  await ana.setIsOnline(true);
  await ana.restart();

  expect(ana.services.trips.getTrip(tripId).name).toBe('Ridge');
});

test('removing the route removes it on a teammate’s phone', async () => {
  await ana.services.organizer.editTrip(tripId, { settings: createTripSettings(), route: null });
  await flushPromises();

  expect(await ben.services.routes.loadRoute(tripId)).toBeNull();
});

test('ending the trip notifies a teammate with sound', async () => {
  await ana.services.organizer.startTrip(tripId);

  await ana.services.organizer.endTrip(tripId);
  await flushPromises();

  expect(ben.getSoundedTitles()).toEqual(['Lake loop has ended']);
});

test('a teammate cannot start the trip', async () => {
  await expect(ben.services.organizer.startTrip(tripId)).rejects.toThrow('Only the organizer');
});

test('a removed member is told so', async () => {
  await ana.services.organizer.removeMember(tripId, ben.memberId);
  await flushPromises();

  expect(ben.getSoundedTitles()).toEqual(['You were removed from Lake loop']);
});

test('a member with an open SOS cannot be removed', async () => {
  await ana.services.organizer.startTrip(tripId);
  await flushPromises();
  await ben.services.alertActions.raiseSos();
  await flushPromises();

  await expect(ana.services.organizer.removeMember(tripId, ben.memberId)).rejects.toThrow(
    'has an SOS on',
  );
});
