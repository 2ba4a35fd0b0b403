import isMatch from 'lodash/isMatch.js';

import { createOutboxRow } from '../../data/outboxRows.js';
import { getReadinessItems, isForegroundOnly } from '../../domain/readiness.js';
import { findMember } from '../../domain/trip.js';
import { mergeReadiness } from '../../domain/tripMerge.js';
import { coalesceTask } from '../tasks.js';

/** Keeps this member's readiness document current in every open trip. */
export function createReadinessService({
  trips,
  settings,
  device,
  entitlement,
  mapPackages,
  clock,
}) {
  function getReadinessChanges(trip) {
    const memberId = settings.getMemberId();
    const previous = trip.readinessByMemberId[memberId];
    const { joinedAt } = findMember(trip, memberId);
    // Coverage is computed after start-up. Until then the last result stands.
    const wasRouteCovered = trip.routeSummary !== null && previous?.items.map_offline === true;
    const isRouteCovered =
      mapPackages.store.getState().isCoveredByTripId[trip.id] ?? wasRouteCovered;
    const deviceState = device.store.getState();
    const checks = {
      items: getReadinessItems({ trip, device: deviceState, isRouteCovered }),
      isMapRequired: entitlement.store.getState().isPaid,
      isForegroundOnly: isForegroundOnly(deviceState.location),
    };
    // Leaving drops an unsent document, so one from before a rejoin may not be on the server.
    if (previous && previous.checkedAt >= joinedAt && isMatch(previous, checks)) return {};
    const revision = (previous?.revision ?? 0) + 1;
    const checkedAt = Math.max(clock.now(), joinedAt);
    return mergeReadiness(trip, [{ memberId, ...checks, checkedAt, revision }]);
  }

  function createRows(trip) {
    const data = trip.readinessByMemberId[settings.getMemberId()];
    return [createOutboxRow({ kind: 'readiness', tripId: trip.id, data })];
  }

  const updateReadiness = coalesceTask(async () => {
    for (const trip of trips.listOpenTrips()) {
      await trips.updateTrip(trip.id, getReadinessChanges, { createRows });
    }
  });

  return {
    subscribe: () =>
      [trips, device, entitlement, mapPackages].map(({ store }) =>
        store.subscribe(updateReadiness),
      ),
    runTick: updateReadiness,
  };
}
