// Geometry on the WGS 84 ellipsoid. A point is { lat, lon } in degrees.
import CheapRuler from 'cheap-ruler';

import { getMedian } from './median.js';

export const RADIANS_PER_DEGREE = Math.PI / 180;

const EQUATORIAL_RADIUS_M = 6_378_137;
const MEAN_DIAMETER_M = 12_742_018;
const ECCENTRICITY_SQUARED = 0.00669437999014;

/** Returns Earth-centered coordinates in meters, with the x axis through `referenceLon`. */
function getCartesian({ lat, lon }, referenceLon) {
  const sinLat = Math.sin(lat * RADIANS_PER_DEGREE);
  const normalRadiusM = EQUATORIAL_RADIUS_M / Math.sqrt(1 - ECCENTRICITY_SQUARED * sinLat * sinLat);
  const axisDistanceM = normalRadiusM * Math.cos(lat * RADIANS_PER_DEGREE);
  const lonRad = (lon - referenceLon) * RADIANS_PER_DEGREE;
  return {
    x: axisDistanceM * Math.cos(lonRad),
    y: axisDistanceM * Math.sin(lonRad),
    z: normalRadiusM * (1 - ECCENTRICITY_SQUARED) * sinLat,
  };
}

function getChord(from, to) {
  const start = getCartesian(from, from.lon);
  const end = getCartesian(to, from.lon);
  return { x: end.x - start.x, y: end.y - start.y, z: end.z - start.z };
}

export function getDistanceM(from, to) {
  const { x, y, z } = getChord(from, to);
  const chordLengthM = Math.sqrt(x * x + y * y + z * z);
  return MEAN_DIAMETER_M * Math.asin(Math.min(1, chordLengthM / MEAN_DIAMETER_M));
}

/** Projects `to` onto the plane that touches the Earth at `from`. */
export function getOffset(from, to) {
  const { x, y, z } = getChord(from, to);
  const latRad = from.lat * RADIANS_PER_DEGREE;
  return { northM: z * Math.cos(latRad) - x * Math.sin(latRad), eastM: y };
}

/** Returns the initial bearing, clockwise from true north, in [0, 360). */
export function getBearingDeg(from, to) {
  const { northM, eastM } = getOffset(from, to);
  return (Math.atan2(eastM, northM) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Also false if a coordinate is NaN. */
export function isValidPoint({ lat, lon }) {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/** Returns the equivalent of `lon` within 180° of `referenceLon`. */
export function wrapLongitude(lon, referenceLon = 0) {
  return lon - 360 * Math.round((lon - referenceLon) / 360);
}

/** Returns `point` moved by an offset of up to a few kilometers. */
export function offsetPoint(point, { northM = 0, eastM = 0 }) {
  const ruler = new CheapRuler(point.lat, 'meters');
  const [lon, lat] = ruler.offset([point.lon, point.lat], eastM, northM);
  return { lat, lon: wrapLongitude(lon) };
}

/** Returns the point on the great circle at `ratio` (0 to 1) of the way from `from` to `to`. */
export function interpolatePoint(from, to, ratio) {
  const start = getCartesian(from, from.lon);
  const chord = getChord(from, to);
  const x = start.x + chord.x * ratio;
  const y = start.y + chord.y * ratio;
  const z = start.z + chord.z * ratio;
  return {
    lat: Math.atan2(z, (1 - ECCENTRICITY_SQUARED) * Math.hypot(x, y)) / RADIANS_PER_DEGREE,
    lon: wrapLongitude(from.lon + Math.atan2(y, x) / RADIANS_PER_DEGREE),
  };
}

export function getPathLengthM(points) {
  let lengthM = 0;
  for (let index = 1; index < points.length; index += 1) {
    lengthM += getDistanceM(points[index - 1], points[index]);
  }
  return lengthM;
}

/** Returns the median latitude and the median longitude of one or more points. */
export function getMedianPoint(points) {
  const referenceLon = points[0].lon;
  return {
    lat: getMedian(points.map(({ lat }) => lat)),
    lon: wrapLongitude(getMedian(points.map(({ lon }) => wrapLongitude(lon, referenceLon)))),
  };
}
