import CheapRuler from 'cheap-ruler';
import maxBy from 'lodash/maxBy.js';
import range from 'lodash/range.js';

import { getPathLengthM, wrapLongitude } from '../../shared/domain/geo.js';
import { createRouteIndex, getDistanceToRouteM } from '../../shared/domain/routeIndex.js';
import { splitSegments } from '../../shared/domain/routeSegments.js';

const BEARINGS_DEG = range(0, 360, 15);

function convertToPoint([lon, lat]) {
  return { lat, lon: wrapLongitude(lon) };
}

/** Maps a walked distance to a point on the route's longest segment, reversing at each end. */
export function createWalkingPath(route) {
  const line = maxBy(splitSegments(route), getPathLengthM).map(({ lat, lon }) => [lon, lat]);
  const ruler = new CheapRuler(line[0][1], 'meters');
  const lengthM = ruler.lineDistance(line);
  const routeIndex = createRouteIndex(route);

  function getCoordinates(walkedM) {
    const lapM = walkedM % (2 * lengthM);
    return ruler.along(line, Math.min(lapM, 2 * lengthM - lapM));
  }

  return {
    getPointOnRoute: (walkedM) => convertToPoint(getCoordinates(walkedM)),

    /** Moves `offsetM` in the direction that ends farthest from every part of the route. */
    getPointOffRoute(walkedM, offsetM) {
      const origin = getCoordinates(walkedM);
      const candidates = BEARINGS_DEG.map((bearingDeg) =>
        convertToPoint(ruler.destination(origin, offsetM, bearingDeg)),
      );
      return maxBy(candidates, (point) => getDistanceToRouteM(routeIndex, point));
    },
  };
}
