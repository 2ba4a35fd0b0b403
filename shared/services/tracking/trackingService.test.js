import { createGroup } from '../../../tests/support/createGroup.js';
import { flushPromises } from '../../../tests/support/flushPromises.js';
import { createPoint } from '../../../tests/support/geoFixtures.js';

let ana, ben, tripId;

beforeEach(async () => {
  const group = await createGroup({ isStarted: false });
  [ana, ben] = group.phones;
  tripId = group.tripId;
});

async function startTrip() {
  await ana.services.organizer.startTrip(tripId);
  await flushPromises();
}

async function setLocationStatus(status) {
  ben.location.setStatus(status);
  await ben.services.runTick();
}

const getMode = () => ben.services.tracking.store.getState().mode;

test('location is off before the trip starts', () => {
  expect(ben.location.getMode()).toBe('off');
});

test('the background task starts with the trip', async () => {
  await startTrip();

  expect(ben.location.getMode()).toBe('background');
});

test.each([
  [{ backgroundPermission: 'denied' }, 'foreground'],
  [{ permission: 'denied' }, 'blocked'],
  [{ areServicesEnabled: false }, 'blocked'],
])('with %j the mode is %s', async (status, expectedMode) => {
  await startTrip();

  await setLocationStatus(status);

  expect(getMode()).toBe(expectedMode);
});

test('the task keeps running while location services are off, so that it can resume', async () => {
  await startTrip();

  await setLocationStatus({ areServicesEnabled: false });

  expect(ben.location.getMode()).toBe('background');
});

test('the mode is foreground when the system refuses to start the task', async () => {
  ben.location.startUpdates = async ({ isBackground }) => {
    if (isBackground) throw new Error('Cannot start a foreground service from the background');
  };

  await startTrip();

  expect(getMode()).toBe('foreground');
});

test('location stops when the trip ends', async () => {
  await startTrip();

  await ana.services.organizer.endTrip(tripId);
  await flushPromises();

  expect(ben.location.getMode()).toBe('off');
});

test('each position schedules "Tracking has stopped" 5 minutes ahead', async () => {
  await startTrip();
  await ben.notifications.cancelAll();

  await ben.reportFix();

  expect(ben.notifications.getScheduled()).toMatchObject([
    { title: 'Tracking has stopped', delayMs: 300_000 },
  ]);
});

test('leaving cancels the scheduled "Tracking has stopped"', async () => {
  await startTrip();
  await ben.reportFix();

  await ben.services.membership.leaveTrip(tripId);
  await flushPromises();

  expect(ben.notifications.getScheduled()).toEqual([]);
});

test('a position dismisses a "Tracking has stopped" that is showing', async () => {
  await startTrip();
  await ben.notifications.showScheduled('tracking-stopped');

  await ben.reportFix();

  expect(ben.notifications.getVisible().map(({ id }) => id)).not.toContain('tracking-stopped');
});

test('a fix that the system delivers after leaving is not stored', async () => {
  const subscribeToFixes = jest.spyOn(ben.location, 'subscribeToFixes');
  await ben.restart();
  const [deliverFixes] = subscribeToFixes.mock.lastCall;
  await startTrip();
  await ben.services.membership.leaveTrip(tripId);

  await deliverFixes([createPoint({ accuracyM: 10, timestamp: ben.clock.now() })]);

  expect(await ben.listStoredPositions()).toEqual([]);
});
