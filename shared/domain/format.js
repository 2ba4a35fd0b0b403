import { format } from 'date-fns/format';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../functions/contract/time.js';

export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_MILE = 1609.344;

export const UNIT_SYSTEMS = {
  metric: { short: { symbol: 'm', sizeM: 1 }, long: { symbol: 'km', sizeM: 1000 } },
  imperial: {
    short: { symbol: 'ft', sizeM: METERS_PER_FOOT },
    long: { symbol: 'mi', sizeM: METERS_PER_MILE },
  },
};
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

const integerFormat = new Intl.NumberFormat('en-US');

function formatInteger(value) {
  // `|| 0` replaces -0, which Intl prints with its sign.
  return integerFormat.format(Math.round(value) || 0);
}

/** Returns '620 m', '1.2 km' or '134 km'. `units` is 'metric' or 'imperial'. */
export function formatDistance(distanceM, units) {
  const { short, long } = UNIT_SYSTEMS[units];
  const shortValue = Math.round(distanceM / short.sizeM);
  if (shortValue < 1000) return `${shortValue} ${short.symbol}`;
  const longValue = distanceM / long.sizeM;
  return `${longValue < 99.95 ? longValue.toFixed(1) : formatInteger(longValue)} ${long.symbol}`;
}

export function formatElevation(elevationM, units) {
  const { short } = UNIT_SYSTEMS[units];
  return `${formatInteger(elevationM / short.sizeM)} ${short.symbol}`;
}

/** Returns '40 s', '7 min', '2 h 5 min' or '3 d 8 h'. A negative `ageMs` counts as 0. */
export function formatAge(ageMs) {
  if (ageMs < MINUTE_MS) return `${Math.max(0, Math.floor(ageMs / SECOND_MS))} s`;
  const days = Math.floor(ageMs / DAY_MS);
  const hours = Math.floor((ageMs % DAY_MS) / HOUR_MS);
  const minutes = Math.floor((ageMs % HOUR_MS) / MINUTE_MS);
  if (days > 0) return hours > 0 ? `${days} d ${hours} h` : `${days} d`;
  if (hours > 0) return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  return `${minutes} min`;
}

/** Returns 'SE 128°' for a `bearingDeg` from 0 to 360. */
export function formatBearing(bearingDeg) {
  const compassPoint = COMPASS_POINTS[Math.round(bearingDeg / 45) % COMPASS_POINTS.length];
  return `${compassPoint} ${Math.round(bearingDeg) % 360}°`;
}

/** Returns '46.67492, 8.00321', which any map app accepts when pasted. */
export function formatCoordinates({ lat, lon }) {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

export function formatTime(timeMs) {
  return format(timeMs, 'HH:mm');
}

export function formatDate(timeMs) {
  return format(timeMs, 'EEE d MMM');
}

export function formatDateTime(timeMs) {
  return `${formatDate(timeMs)}, ${formatTime(timeMs)}`;
}

export function formatPercent(ratio) {
  return `${Math.round(ratio * 100)}%`;
}

/** Returns '1 member' or '1,200 members'. */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatBytes(sizeBytes) {
  const unitIndex = Math.floor(Math.log2(Math.max(1, sizeBytes)) / 10);
  return `${Number((sizeBytes / 1024 ** unitIndex).toFixed(1))} ${BYTE_UNITS[unitIndex]}`;
}

/** Returns 'AK' for 'Ana Kovač', 'A' for 'Ana' and 'A2' for 'Ana (2)'. */
export function getInitials(name) {
  const words = name.normalize().match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu) ?? [name.trim()];
  // Destructuring iterates by code point, so it does not split a surrogate pair.
  const [firstInitial = '?'] = words[0];
  const [lastInitial = ''] = words.length > 1 ? words[words.length - 1] : '';
  const labelNumber = name.match(/ \((\d{1,2})\)$/)?.[1];
  return (firstInitial + (labelNumber ?? lastInitial)).toUpperCase();
}
