import { UserError } from './errors.js';
import { parseGpxDocument, parseXml } from './gpxDocument.js';
import { parsePoint, readPoints } from './gpxPoints.js';
import { flattenSegments, getTotalLengthM } from './routeSegments.js';

const ROUTE_POINT_START_PATTERN = /<(?:[\w.-]+:)?rtept/;

function getText(element) {
  return element?.['#text'] ?? '';
}

/** Returns the first non-blank name among `elements`, or null. */
function findName(elements) {
  const names = elements.map((element) => getText(element.name?.[0]).replace(/\s+/g, ' ').trim());
  return names.find(Boolean) ?? null;
}

function readSegments(elements) {
  return elements.map((element) => readPoints(getText(element))).filter(({ length }) => length > 0);
}

function readTracks({ trk: tracks = [] }) {
  const segments = readSegments(tracks.flatMap((track) => track.trkseg ?? []));
  return { name: findName(tracks), segments };
}

/** Parses the children of a `rte` element that precede its first point. */
function parseRouteHeader(route) {
  const [header] = getText(route).split(ROUTE_POINT_START_PATTERN, 1);
  return parseXml(header);
}

function readRoutes({ rte: routes = [] }) {
  return {
    name: findName(routes.slice(0, 1).map(parseRouteHeader)),
    segments: readSegments(routes),
  };
}

function readWaypoints({ wpt: waypoints = [] }) {
  return waypoints.flatMap((waypoint) => {
    const point = parsePoint(waypoint['@_lat'], waypoint['@_lon']);
    return point ? [{ name: findName([waypoint]), ...point }] : [];
  });
}

function hasLine({ segments }) {
  return segments.some((segment) => segment.length >= 2);
}

function readGeometry(gpx, waypoints) {
  const tracks = readTracks(gpx);
  if (hasLine(tracks)) return tracks;
  const routes = readRoutes(gpx);
  if (hasLine(routes)) return routes;
  if (waypoints.length >= 2) {
    return { name: null, segments: [waypoints.map(({ lat, lon }) => ({ lat, lon }))] };
  }
  throw new UserError('This GPX file has no route in it. It needs at least two connected points.');
}

/**
 * Reads a file's tracks, else its routes, else its waypoints in order, without simplifying. `name`
 * is null if the file has none. Throws a UserError for an unusable file.
 */
export function parseGpx(bytes) {
  const gpx = parseGpxDocument(bytes);
  const waypoints = readWaypoints(gpx);
  const { name, segments } = readGeometry(gpx, waypoints);
  return {
    // GPX 1.1 names the file in `metadata`, and GPX 1.0 in the root element.
    name: name ?? findName([...(gpx.metadata ?? []), gpx]),
    ...flattenSegments(segments),
    waypoints: waypoints.filter((waypoint) => waypoint.name !== null),
    lengthM: getTotalLengthM(segments),
  };
}
