import { createFakeClock } from '../../../dev/standIns/clock.js';
import { HOUR_MS, SECOND_MS } from '../../../functions/contract/time.js';
import { collections, firestore } from '../../../functions/firestore.js';
import { createEmulatorBackend } from '../../support/createEmulatorBackend.js';
import { createTripSettings } from '../../support/createGroup.js';
import { createPhone } from '../../support/createPhone.js';
import { DEFAULT_ROUTE, FIX_INTERVAL_MS } from '../../support/geoFixtures.js';
import { waitUntil } from '../../support/waitUntil.js';

const runningPhones = [];

afterEach(() => Promise.all(runningPhones.splice(0).map(terminatePhone)));
afterAll(() => firestore.terminate());

/** Like createPhone, and terminated after the test. */
export async function launchPhone({ backend = createEmulatorBackend(), ...options }) {
  const phone = await createPhone({ backend, ...options });
  runningPhones.push(phone);
  return phone;
}

export async function terminatePhone(phone) {
  phone.services.stop();
  await phone.backend.close();
}

export function getPendingCount(phone) {
  return phone.services.outbox.store.getState().pendingCount;
}

export function waitUntilSent(phone) {
  return waitUntil(() => expect(getPendingCount(phone)).toBe(0));
}

/**
 * Like waitUntil, but reconnects every phone once if `check` keeps failing. The emulator notifies no
 * listener of a commit that ends the access of a stream that has been closed.
 */
export function waitWithReconnect(check) {
  return waitUntil(check, { timeoutMs: 3 * SECOND_MS }).catch(async () => {
    await Promise.all(runningPhones.map(({ services }) => services.retryNow()));
    await waitUntil(check);
  });
}

/**
 * Phones in an active trip on the emulators, with a route due east from ORIGIN. The first is the
 * organizer's. Their clock starts 12 hours ago, because readers clamp times to the server's.
 */
export async function createEmulatorGroup({ names = ['Ana', 'Ben'], getPhoneOptions } = {}) {
  const clock = createFakeClock(Date.now() - 12 * HOUR_MS);
  const startedAt = clock.now();
  const phones = [];
  for (const displayName of names) {
    phones.push(await launchPhone({ clock, displayName, ...getPhoneOptions?.(displayName) }));
  }

  const [organizerPhone, ...teammates] = phones;
  const { organizer, trips } = organizerPhone.services;
  const tripId = await organizer.createTrip({
    settings: createTripSettings(),
    route: DEFAULT_ROUTE,
  });
  await organizer.startTrip(tripId);
  await waitUntilSent(organizerPhone);
  const { joinCode } = trips.getTrip(tripId);
  for (const teammate of teammates) await teammate.services.membership.joinTrip(joinCode);
  for (const phone of phones) {
    const getTrip = () => phone.services.trips.getTrip(tripId);
    await waitWithReconnect(() => getTrip().members.length === names.length);
    await waitWithReconnect(
      () => Object.keys(getTrip().readinessByMemberId).length === names.length,
    );
    await waitUntilSent(phone);
  }

  /** Every 30 s each of `walkers` reports a fix 30 m further along, `northM` off the route. */
  async function recordWalk(walkers, { fixCount, northM = 0 }) {
    for (let fixIndex = 0; fixIndex < fixCount; fixIndex += 1) {
      await clock.advance(FIX_INTERVAL_MS);
      const eastM = (clock.now() - startedAt) / SECOND_MS;
      for (const phone of walkers) await phone.reportFix({ eastM, northM });
    }
  }

  /** Reads a subcollection of the trip, bypassing the rules. */
  async function listServerDocuments(collectionId) {
    const { docs } = await collections.trips.doc(tripId).collection(collectionId).get();
    return docs.map((snapshot) => snapshot.data());
  }

  return { clock, phones, tripId, joinCode, recordWalk, listServerDocuments };
}
