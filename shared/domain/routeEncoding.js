import flexpolyline from '@here/flexpolyline';
import { isValidPoint } from './geo.js';

const COORDINATE_PRECISION = 6;
const COORDINATE_FACTOR = 10 ** COORDINATE_PRECISION;

const NO_ROUTE_DOCUMENT = {
  name: '',
  polyline: '',
  segmentStartIndexes: [],
  waypoints: [],
  lengthM: 0,
  ascentM: null,
};

/** Returns the fields of `routeSchema` except `revision`. `route` may be null. */
export function encodeRoute(route) {
  if (!route) return NO_ROUTE_DOCUMENT;
  const { name, points, segmentStartIndexes, waypoints, lengthM, ascentM } = route;
  const hasElevations = points.every(({ ele }) => ele !== undefined);
  const polyline = flexpolyline.encode({
    precision: COORDINATE_PRECISION,
    thirdDim: hasElevations ? flexpolyline.ELEVATION : flexpolyline.ABSENT,
    polyline: points.map(({ lat, lon, ele }) => [lat, lon, ele]),
  });
  return { name, polyline, segmentStartIndexes, waypoints, lengthM, ascentM };
}

/** The decoder sums floating-point deltas, so its results carry rounding error. */
function roundCoordinate(valueDeg) {
  return Math.round(valueDeg * COORDINATE_FACTOR) / COORDINATE_FACTOR;
}

function decodePoint([lat, lon, ele]) {
  const point = { lat: roundCoordinate(lat), lon: roundCoordinate(lon) };
  if (!isValidPoint(point)) {
    throw new RangeError(`polyline has a point out of range: lat ${lat}, lon ${lon}`);
  }
  return ele === undefined ? point : { ...point, ele };
}

function checkSegmentStartIndexes(startIndexes, pointCount) {
  const isAscending = startIndexes.every(
    (startIndex, index) => startIndex < (startIndexes[index + 1] ?? pointCount),
  );
  if (startIndexes[0] !== 0 || !isAscending) {
    throw new RangeError(`segmentStartIndexes must ascend from 0 and stay below ${pointCount}`);
  }
}

/** Returns the Route of a route document, or null if it has none. Throws if it is malformed. */
export function decodeRoute({ name, polyline, segmentStartIndexes, waypoints, lengthM, ascentM }) {
  if (polyline === '') return null;
  const points = flexpolyline.decode(polyline).polyline.map(decodePoint);
  checkSegmentStartIndexes(segmentStartIndexes, points.length);
  return { name, points, segmentStartIndexes, waypoints, lengthM, ascentM };
}
