import isEqual from 'lodash/isEqual.js';
import keyBy from 'lodash/keyBy.js';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { deleteTripCheckpoints } from '../../data/checkpointRepository.js';
import { deleteObsoleteRows } from '../../data/outboxRepository.js';
import { listClosedTrips, listRecentTrips, saveTrip } from '../../data/tripRepository.js';
import { isPastTrip, LISTEN_AFTER_CLOSE_MS } from '../../domain/trip.js';
import { deriveTripFields, findCurrentTrip } from '../../domain/tripRecord.js';

/** Holds this phone's trips. Every change goes through `updateTrip` or `addTrip`, one at a time. */
export function createTripService({ storage, outbox, settings, clock }) {
  const store = createStore(() => ({ tripsById: {}, currentTripId: null }));
  const runExclusive = pLimit(1);

  const getTrip = (tripId) => store.getState().tripsById[tripId];
  const listTrips = () => Object.values(store.getState().tripsById);

  function publishTrips(tripsById) {
    const currentTripId = findCurrentTrip(Object.values(tripsById))?.id ?? null;
    store.setState({ tripsById, currentTripId });
  }

  async function commitTrip(changedTrip, { createRows, saveRelated, mustPersist }) {
    const trip = deriveTripFields(changedTrip, {
      memberId: settings.getMemberId(),
      now: clock.now(),
    });
    if (isEqual(trip, getTrip(trip.id))) return;
    await outbox.enqueue({
      rows: createRows?.(trip) ?? [],
      mustPersist,
      async saveRecords(database) {
        await saveTrip(database, trip);
        await deleteObsoleteRows(database, trip);
        if (isPastTrip(trip)) await deleteTripCheckpoints(database, trip.id);
        await saveRelated?.(database, trip);
      },
    });
    publishTrips({ ...store.getState().tripsById, [trip.id]: trip });
  }

  /**
   * Applies `getChanges(trip)`. In the same transaction it queues `options.createRows(trip)` and
   * runs `options.saveRelated(database, trip)`. See `outbox.enqueue` for `options.mustPersist`.
   */
  function updateTrip(tripId, getChanges, options = {}) {
    return runExclusive(async () => {
      const trip = getTrip(tripId);
      if (trip) await commitTrip({ ...trip, ...getChanges(trip) }, options);
    });
  }

  function addTrip(trip, options) {
    return runExclusive(() => commitTrip(trip, options));
  }

  async function load() {
    const closedAfter = clock.now() - LISTEN_AFTER_CLOSE_MS;
    const trips = await storage.read((database) => listRecentTrips(database, closedAfter));
    publishTrips(keyBy(trips, 'id'));
  }

  /** Start-up skips past trips, so that it takes the same time however many there are. */
  function loadPastTrips() {
    return runExclusive(async () => {
      const trips = await storage.read(listClosedTrips);
      if (trips.every((trip) => getTrip(trip.id))) return;
      publishTrips({ ...keyBy(trips, 'id'), ...store.getState().tripsById });
    });
  }

  return {
    store,
    getTrip,
    getCurrentTrip: () => getTrip(store.getState().currentTripId) ?? null,
    listTrips,
    listOpenTrips: () => listTrips().filter((trip) => !isPastTrip(trip)),
    addTrip,
    updateTrip,
    waitForUpdates: () => runExclusive(() => {}),
    load,
    loadPastTrips,
    eraseData: () => runExclusive(() => publishTrips({})),
  };
}
