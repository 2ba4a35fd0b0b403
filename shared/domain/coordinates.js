// Reads coordinates in the forms that guidebooks, GPS units and map apps use.
import { isValidPoint } from './geo.js';

const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;
/** A dropped pin comes before the center of the view in links that hold both. */
const LINK_PATTERNS = [
  new RegExp(`!3d${DECIMAL}!4d${DECIMAL}`),
  new RegExp(`mlat=${DECIMAL}&mlon=${DECIMAL}`),
  new RegExp(`[?&](?:q|ll|query|coordinate)=${DECIMAL}(?:,|%2C)\\+?${DECIMAL}`, 'i'),
  new RegExp(`(?:@|geo:)${DECIMAL},${DECIMAL}`, 'i'),
  new RegExp(`#map=[\\d.]+/${DECIMAL}/${DECIMAL}`),
];
const UNIT_PATTERN = /[°'"′″‘’“”´`]/g;

function normalizeText(text) {
  return (
    text
      // NFKC would turn these degree look-alikes into a letter and a combining mark.
      .replace(/[º˚]/g, '°')
      .replace(UNIT_PATTERN, ' ')
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[\p{Pd}\u2212]/gu, '-')
      .replace(/[\p{Cf}()[\]+:=]/gu, ' ')
  );
}

/** With no point in the text, "46,5 8,25" has decimal commas and "46,8" is a pair of integers. */
function replaceDecimalCommas(text) {
  const digitGroups = text.match(/\d+/g) ?? [];
  const hasDecimalCommas = !text.includes('.') && digitGroups.length > 2;
  return hasDecimalCommas ? text.replace(/(\d+),(\d+)/g, '$1.$2') : text;
}

/** Returns the texts of the latitude and the longitude, or null. */
function splitAngles(text) {
  const latLabelMatch = text.match(/LAT(?:ITUDE)?\.?([^L]+)/);
  const lonLabelMatch = text.match(/(?:LONGITUDE|LONG|LON|LNG)\.?([^L]+)/);
  if (latLabelMatch && lonLabelMatch) return [latLabelMatch[1], lonLabelMatch[1]];

  const hemisphereMatch =
    text.match(/^([NSEW][^A-Z]+)([NSEW][^A-Z]+)$/) ??
    text.match(/^([^A-Z]+[NSEW])([^A-Z]+[NSEW])$/);
  if (hemisphereMatch) {
    const [, first, second] = hemisphereMatch;
    return /[NS]/.test(first) ? [first, second] : [second, first];
  }

  const numbers = text.split(/\s+/);
  const middleIndex = numbers.length / 2;
  if (!Number.isInteger(middleIndex)) return null;
  return [numbers.slice(0, middleIndex).join(' '), numbers.slice(middleIndex).join(' ')];
}

/** Parses degrees with optional minutes and seconds. Returns null for anything else. */
function parseAngleDeg(text, [positiveLetter, negativeLetter]) {
  const parts = text.replace(positiveLetter, '').replace(negativeLetter, '').trim().split(/\s+/);
  // Only the last part may have a fraction.
  if (!/^-?(\d+ ){0,2}\d+(\.\d+)?$/.test(parts.join(' '))) return null;

  const hasMinusSign = parts[0].startsWith('-');
  const [degrees, minutes = 0, seconds = 0] = parts.map((part) => Math.abs(Number(part)));
  if (minutes >= 60 || seconds >= 60 || (hasMinusSign && text.includes(positiveLetter)))
    return null;
  const sign = hasMinusSign || text.includes(negativeLetter) ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

function parseMapLink(text) {
  const match = LINK_PATTERNS.map((pattern) => text.match(pattern)).find(Boolean);
  return match ? { lat: Number(match[1]), lon: Number(match[2]) } : null;
}

function parseAnglePair(text) {
  const angles = splitAngles(
    replaceDecimalCommas(normalizeText(text)).replace(/[,;/]/g, ' ').trim(),
  );
  if (!angles) return null;
  const lat = parseAngleDeg(angles[0], 'NS');
  const lon = parseAngleDeg(angles[1], 'EW');
  return lat === null || lon === null ? null : { lat, lon };
}

/** Returns `{ lat, lon }`, or null when `text` is not a pair of coordinates within range. */
export function parseCoordinates(text) {
  const point = parseMapLink(text) ?? parseAnglePair(text);
  return point && isValidPoint(point) ? point : null;
}
