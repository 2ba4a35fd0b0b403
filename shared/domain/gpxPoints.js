import { UserError } from './errors.js';
import { DAMAGED_FILE_MESSAGE } from './gpxDocument.js';

// Devices write values such as -32768 for an unknown elevation.
const MIN_ELEVATION_M = -500;
const MAX_ELEVATION_M = 9000;

/** Captures either what follows a point's tag name, up to the next tag, or the text of an elevation. */
const POINT_OR_ELEVATION_PATTERN =
  /<(?:[\w.-]+:)?(?:(?:trkpt|rtept|rpt)([\s/>][^<]*)|ele(?:\s[^<>]*)?>([^<]*))/g;
const LAT_PATTERN = /[\s:]lat\s*=\s*["']?([^"']*)/;
const LON_PATTERN = /[\s:]lon\s*=\s*["']?([^"']*)/;

/** Returns NaN unless `text` is a number, with a decimal point or a decimal comma. */
function parseDecimal(text) {
  const value = Number(text);
  if (value) return value;
  // `Number` returns 0 for blank text, and NaN for a decimal comma.
  return text.trim() === '' ? NaN : Number(text.replace(',', '.'));
}

function parseCoordinate(text, label, maxDeg) {
  const valueDeg = parseDecimal(text);
  if (valueDeg >= -maxDeg && valueDeg <= maxDeg) return valueDeg;
  throw new UserError(
    `This GPX file has a point with the ${label} "${text.slice(0, 20)}". ` +
      `It must be a number from -${maxDeg} to ${maxDeg}.`,
  );
}

/** Returns null without either coordinate, which is how some watches record a lost signal. */
export function parsePoint(latText = '', lonText = '') {
  if (latText === '' && lonText === '') return null;
  return {
    lat: parseCoordinate(latText, 'latitude', 90),
    lon: parseCoordinate(lonText, 'longitude', 180),
  };
}

/**
 * Returns the { lat, lon, ele? } points in the content of a `trkseg` or `rte` element, including
 * Garmin's `rpt` shaping points. An element tree of a 30 MB track would not fit a phone's heap.
 */
export function readPoints(content) {
  const points = [];
  let point = null;
  for (const match of content.matchAll(POINT_OR_ELEVATION_PATTERN)) {
    const attributes = match[1];
    if (attributes !== undefined) {
      if (!attributes.includes('>')) throw new UserError(DAMAGED_FILE_MESSAGE);
      point = parsePoint(LAT_PATTERN.exec(attributes)?.[1], LON_PATTERN.exec(attributes)?.[1]);
      if (point) points.push(point);
    } else if (point) {
      const elevationM = parseDecimal(match[2]);
      if (elevationM >= MIN_ELEVATION_M && elevationM <= MAX_ELEVATION_M) point.ele ??= elevationM;
    }
  }
  return points;
}
