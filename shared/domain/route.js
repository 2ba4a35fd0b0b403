// A Route is { name, points, segmentStartIndexes, waypoints, lengthM, ascentM }. Either every point
// has `ele`, or none has and `ascentM` is null.
import {
  MAX_ROUTE_LABEL_LENGTH,
  MAX_ROUTE_SEGMENT_COUNT,
  MAX_ROUTE_WAYPOINT_COUNT,
} from '../../functions/contract/limits.js';
import { UserError } from './errors.js';
import { formatCount } from './format.js';
import { getPathLengthM, wrapLongitude } from './geo.js';
import { parseGpx } from './gpx.js';
import { fillElevations, getAscentM, removeElevationSpikes } from './routeElevation.js';
import { flattenSegments, splitSegments } from './routeSegments.js';
import { simplifySegments } from './routeSimplification.js';

export { checkGpxSize } from './gpxDocument.js';

const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;

function truncateLabel(label) {
  if (label.length <= MAX_ROUTE_LABEL_LENGTH) return label;
  const prefix = label.slice(0, MAX_ROUTE_LABEL_LENGTH - 1);
  return `${prefix.replace(TRAILING_HIGH_SURROGATE_PATTERN, '')}…`;
}

/** Length and ascent come from the original points. Throws a UserError for an unusable file. */
export function importGpxRoute(bytes) {
  const gpx = parseGpx(bytes);
  if (gpx.lengthM === 0) {
    throw new UserError('This GPX file has no route in it. All of its points are in one spot.');
  }
  if (gpx.segmentStartIndexes.length > MAX_ROUTE_SEGMENT_COUNT) {
    const limit = formatCount(MAX_ROUTE_SEGMENT_COUNT, 'section');
    throw new UserError(`This route has too many separate sections. The limit is ${limit}.`);
  }
  const segments = fillElevations(splitSegments(gpx)).map(removeElevationSpikes);
  return {
    name: truncateLabel(gpx.name ?? 'Imported route'),
    ...flattenSegments(simplifySegments(segments)),
    waypoints: gpx.waypoints
      .slice(0, MAX_ROUTE_WAYPOINT_COUNT)
      .map((waypoint) => ({ ...waypoint, name: truncateLabel(waypoint.name) })),
    lengthM: gpx.lengthM,
    ascentM: getAscentM(segments),
  };
}

/** `points` may have longitudes beyond ±180°, as a map reports them across the antimeridian. */
export function createDrawnRoute(points) {
  return {
    name: 'Drawn route',
    points: points.map(({ lat, lon }) => ({ lat, lon: wrapLongitude(lon) })),
    segmentStartIndexes: [0],
    waypoints: [],
    lengthM: getPathLengthM(points),
    ascentM: null,
  };
}
