import { DAY_MS, MINUTE_MS } from '../../../functions/contract/time.js';
import { createGroup } from '../../../tests/support/createGroup.js';
import { flushPromises } from '../../../tests/support/flushPromises.js';

/** Ana and Ben report 20 positions each over 600 m, and Ana ends the trip. */
async function createEndedTrip(options) {
  const group = await createGroup(options);
  await group.simulate(10 * MINUTE_MS, { walking: group.phones });
  await group.phones[0].services.organizer.endTrip(group.tripId);
  await flushPromises();
  return { ...group, ben: group.phones[1] };
}

test('loads every track offline, after a restart 60 days later', async () => {
  const { ben, clock, tripId } = await createEndedTrip();
  await ben.setIsOnline(false);
  clock.setTime(clock.now() + 60 * DAY_MS);
  await ben.restart();
  await ben.services.trips.loadPastTrips();

  const { tracks } = await ben.services.history.loadReplay(tripId);

  expect(tracks.map(({ positions }) => positions.length)).toEqual([20, 20]);
});

test('loads a trip without a route, with no progress', async () => {
  const { ben, tripId } = await createEndedTrip({ route: null });

  const { tracks } = await ben.services.history.loadReplay(tripId);

  expect(tracks[0].progressSamples.at(-1).progressM).toBeNull();
});

test('stops loading when the signal aborts', async () => {
  const { ben, tripId } = await createEndedTrip();
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  await ben.services.history.loadReplay(tripId, { signal: controller.signal, onProgress });

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});
