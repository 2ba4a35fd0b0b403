import { HOUR_MS } from '../../../functions/contract/time.js';
import { createGroup, createTripSettings } from '../../../tests/support/createGroup.js';
import { flushPromises } from '../../../tests/support/flushPromises.js';
import { START_MS } from '../../../tests/support/geoFixtures.js';

let ana, ben, tripId;

beforeEach(async () => {
  const group = await createGroup({
    isStarted: false,
    settings: { plannedStart: START_MS + HOUR_MS },
  });
  [ana, ben] = group.phones;
  tripId = group.tripId;
});

const findReminder = () =>
  ben.notifications.getScheduled().find(({ title }) => title === 'Time for Lake loop');

test('joining schedules a reminder at the planned start', () => {
  expect(findReminder().delayMs).toBe(HOUR_MS);
});

test('a new planned start moves the reminder', async () => {
  const settings = createTripSettings({ plannedStart: START_MS + 3 * HOUR_MS });

  await ana.services.organizer.editTrip(tripId, { settings });
  await flushPromises();

  expect(findReminder().delayMs).toBe(3 * HOUR_MS);
});

test('starting the trip cancels the reminder', async () => {
  await ana.services.organizer.startTrip(tripId);
  await flushPromises();

  expect(findReminder()).toBeUndefined();
});

test('the test alert uses the SOS channel', async () => {
  await ben.services.reminders.sendTestAlert();

  expect(ben.notifications.getVisible()).toMatchObject([{ title: 'Test alert', channel: 'sos' }]);
});

test('the test alert says when notifications are off', async () => {
  ben.notifications.setPermission('denied');

  await expect(ben.services.reminders.sendTestAlert()).rejects.toThrow('Notifications are off');
});

describe('leaving offline', () => {
  beforeEach(async () => {
    await ben.setIsOnline(false);
    await ben.services.membership.leaveTrip(tripId);
  });

  test('schedules a reminder to open the app', () => {
    expect(ben.notifications.getScheduled()).toMatchObject([
      { title: 'Your team does not know that you left' },
    ]);
  });

  test('cancels that reminder once the server knows', async () => {
    await ben.setIsOnline(true);

    expect(ben.notifications.getScheduled()).toEqual([]);
  });
});
