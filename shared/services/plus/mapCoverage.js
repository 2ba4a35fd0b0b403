import { getCoverageZoom, hasHikingDetail } from '../../domain/mapPackage.js';
import { isRouteCovered } from '../../domain/routeCoverage.js';
import { isPastTrip } from '../../domain/trip.js';

/** Returns the route revision of each trip whose readiness depends on map coverage. */
export function getRouteRevisionsByTripId({ tripsById }) {
  const openTrips = Object.values(tripsById).filter(
    (trip) => trip.routeSummary && !isPastTrip(trip),
  );
  return Object.fromEntries(openTrips.map((trip) => [trip.id, trip.routeSummary.revision]));
}

/** Reads through the tile service, so a locked or unreadable package covers nothing. */
export async function isTripCovered({ tiles, routes }, tripId) {
  const sources = tiles.store
    .getState()
    .packages.filter(hasHikingDetail)
    .map((mapPackage) => ({
      zoom: getCoverageZoom(mapPackage),
      hasTile: (tile) => tiles.readTile(mapPackage.id, tile).then(Boolean, () => false),
    }));
  if (sources.length === 0) return false;

  const route = await routes.loadRoute(tripId);
  return route !== null && isRouteCovered(route, sources);
}
