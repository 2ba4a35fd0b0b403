import { createFakeClock } from '../../dev/standIns/clock.js';
import { HOUR_MS } from '../../functions/contract/time.js';
import { createPhone } from './createPhone.js';
import { flushPromises } from './flushPromises.js';
import { DEFAULT_ROUTE, DISTANCE_PER_FIX_M, FIX_INTERVAL_MS, START_MS } from './geoFixtures.js';
import { createMemoryServer } from './memoryServer.js';
import { TRIP_SETTINGS } from './serverDocuments.js';

export function createTripSettings(overrides) {
  return { ...TRIP_SETTINGS, plannedStart: START_MS + HOUR_MS, ...overrides };
}

/**
 * Phones in one trip on a memory server. The first is the organizer's. By default the trip is
 * active, nobody has a position yet, and the route runs 40 km due east from ORIGIN.
 */
export async function createGroup({
  names = ['Ana', 'Ben'],
  isStarted = true,
  settings,
  route = DEFAULT_ROUTE,
  getPhoneOptions = () => ({}),
} = {}) {
  const clock = createFakeClock(START_MS);
  const server = createMemoryServer({ clock });
  const phones = [];
  for (const [index, displayName] of names.entries()) {
    phones.push(
      await createPhone({
        clock,
        backend: server.createBackend(),
        displayName,
        ...getPhoneOptions(index, { clock, server }),
      }),
    );
  }
  const [{ services }, ...teammates] = phones;
  const tripId = await services.organizer.createTrip({
    settings: createTripSettings(settings),
    route,
  });
  await flushPromises();
  const { joinCode } = services.trips.getTrip(tripId);
  for (const teammate of teammates) await teammate.services.membership.joinTrip(joinCode);
  if (isStarted) await services.organizer.startTrip(tripId);
  await flushPromises();

  const eastMByPhone = new Map(phones.map((phone) => [phone, 0]));

  /**
   * Lets `durationMs` pass. Every 30 s the `walking` phones report a fix 30 m further east, and the
   * `standing` phones one where they are. `northM` moves all of these fixes off the route.
   */
  async function simulate(durationMs, { walking = [], standing = [], northM = 0 } = {}) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FIX_INTERVAL_MS) {
      await clock.advance(FIX_INTERVAL_MS);
      for (const phone of walking) {
        eastMByPhone.set(phone, eastMByPhone.get(phone) + DISTANCE_PER_FIX_M);
      }
      for (const phone of [...walking, ...standing]) {
        await phone.reportFix({ eastM: eastMByPhone.get(phone), northM });
      }
    }
    await flushPromises();
  }

  return { clock, server, phones, tripId, joinCode, simulate };
}
