import { createStore } from 'zustand/vanilla';

import { readRouteDocument } from '../../data/routeRepository.js';
import { decodeRoute } from '../../domain/routeEncoding.js';
import { logError } from '../tasks.js';

/** Decodes routes on demand, and keeps those that were asked for current. */
export function createRouteService({ storage, trips }) {
  const store = createStore(() => ({ routesByTripId: {} }));
  const revisionsByTripId = new Map();

  async function refreshRoute(tripId) {
    const document = await storage.read((database) => readRouteDocument(database, tripId));
    const revision = document?.revision ?? 0;
    if (revisionsByTripId.get(tripId) === revision) return;
    revisionsByTripId.set(tripId, revision);
    const route = document && decodeRoute(document);
    store.setState(({ routesByTripId }) => ({
      routesByTripId: { ...routesByTripId, [tripId]: route },
    }));
  }

  async function loadRoute(tripId) {
    const isCurrent =
      revisionsByTripId.has(tripId) &&
      revisionsByTripId.get(tripId) === trips.getTrip(tripId)?.routeRevision;
    if (!isCurrent) await refreshRoute(tripId).catch(logError);
    return store.getState().routesByTripId[tripId] ?? null;
  }

  function reloadChangedRoutes() {
    for (const tripId of revisionsByTripId.keys()) {
      if (trips.getTrip(tripId)) loadRoute(tripId);
    }
  }

  function eraseData() {
    revisionsByTripId.clear();
    store.setState({ routesByTripId: {} });
  }

  return {
    store,
    loadRoute,
    subscribe: () => [trips.store.subscribe(reloadChangedRoutes)],
    eraseData,
  };
}
