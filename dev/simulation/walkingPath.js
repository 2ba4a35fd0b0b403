import CheapRuler from 'cheap-ruler';
import maxBy from 'lodash/maxBy.js';
import range from 'lodash/range.js';

import { getPathLengthM, wrapLongitude } from '../../shared/domain/geo.js';
import { createRouteIndex, getDistanceToRouteM } from '../../shared/domain/routeIndex.js';
import { splitSegments } from '../../shared/domain/routeSegments.js';

const BEARINGS_DEG = range(0, 360, 15);
// How much nearer to the route than offsetM an off-route point may be before its bearing changes.
const OFFSET_TOLERANCE_M = 50;

function convertToPoint([lon, lat]) {
  return { lat, lon: wrapLongitude(lon) };
}

/** Maps a walked distance to a point on the route's longest segment, reversing at each end. */
export function createWalkingPath(route) {
  const line = maxBy(splitSegments(route), getPathLengthM).map(({ lat, lon }) => [lon, lat]);
  const ruler = new CheapRuler(line[0][1], 'meters');
  const lengthM = ruler.lineDistance(line);
  const routeIndex = createRouteIndex(route);
  let offRouteBearingDeg = null;

  function getCoordinates(walkedM) {
    const lapM = walkedM % (2 * lengthM);
    return ruler.along(line, Math.min(lapM, 2 * lengthM - lapM));
  }

  return {
    getPointOnRoute: (walkedM) => convertToPoint(getCoordinates(walkedM)),

    /**
     * Moves `offsetM` on the bearing that ends farthest from every part of the route. Later calls
     * keep that bearing while they can, so that the track does not alternate between both sides.
     */
    getPointOffRoute(walkedM, offsetM) {
      const origin = getCoordinates(walkedM);
      const getPoint = (bearingDeg) =>
        convertToPoint(ruler.destination(origin, offsetM, bearingDeg));
      const getDeviationM = (bearingDeg) => getDistanceToRouteM(routeIndex, getPoint(bearingDeg));
      if (
        offRouteBearingDeg === null ||
        getDeviationM(offRouteBearingDeg) < offsetM - OFFSET_TOLERANCE_M
      ) {
        offRouteBearingDeg = maxBy(BEARINGS_DEG, getDeviationM);
      }
      return getPoint(offRouteBearingDeg);
    },
  };
}
