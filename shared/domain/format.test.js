import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/contract/time.js';
import {
  formatAge,
  formatBearing,
  formatBytes,
  formatCoordinates,
  formatCount,
  formatDateTime,
  formatDistance,
  formatElevation,
  formatPercent,
  getInitials,
} from './format.js';

test.each([
  [620.4, 'metric', '620 m'],
  [999.6, 'metric', '1.0 km'],
  [1234, 'metric', '1.2 km'],
  [99_960, 'metric', '100 km'],
  [4_418_356, 'metric', '4,418 km'],
  [150, 'imperial', '492 ft'],
  [620, 'imperial', '0.4 mi'],
])('formats a distance of %d m in %s units as %s', (distanceM, units, expected) => {
  expect(formatDistance(distanceM, units)).toBe(expected);
});

test.each([
  [2681, 'metric', '2,681 m'],
  [2681, 'imperial', '8,796 ft'],
  [-0.2, 'metric', '0 m'],
])('formats an elevation of %d m in %s units as %s', (elevationM, units, expected) => {
  expect(formatElevation(elevationM, units)).toBe(expected);
});

test.each([
  [-DAY_MS, '0 s'],
  [MINUTE_MS - 1, '59 s'],
  [7.9 * MINUTE_MS, '7 min'],
  [HOUR_MS, '1 h'],
  [125 * MINUTE_MS, '2 h 5 min'],
  [DAY_MS, '1 d'],
  [80 * HOUR_MS, '3 d 8 h'],
])('formats an age of %d ms as %s', (ageMs, expected) => {
  expect(formatAge(ageMs)).toBe(expected);
});

test.each([
  [89.998, 'E 90°'],
  [128, 'SE 128°'],
  [359.7, 'N 0°'],
])('formats a bearing of %d as %s', (bearingDeg, expected) => {
  expect(formatBearing(bearingDeg)).toBe(expected);
});

test('formats coordinates as signed degrees with five decimals', () => {
  expect(formatCoordinates({ lat: -49.3, lon: 8.003214 })).toBe('-49.30000, 8.00321');
});

test('formats a date and time in the local time zone', () => {
  expect(formatDateTime(new Date(2027, 0, 16, 9).getTime())).toBe('Sat 16 Jan, 09:00');
});

test('formats a ratio as a whole percentage', () => {
  expect(formatPercent(0.58)).toBe('58%');
});

test.each([
  [0, '0 hikers'],
  [1, '1 hiker'],
  [1200, '1,200 hikers'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCount(count, 'hiker')).toBe(expected);
});

test.each([
  [0, '0 B'],
  [1024, '1 KB'],
  [5.14 * 1024 ** 2, '5.1 MB'],
  [1024 ** 3, '1 GB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatBytes(sizeBytes)).toBe(expected);
});

test.each([
  ['ana', 'A'],
  ['Ana Maria Kovač', 'AK'],
  ['Ana (2)', 'A2'],
  ['Ana (12)', 'A12'],
  ["Sean O'Neill", 'SO'],
  ['E\u0301mile', 'É'],
  ['𠮷田', '𠮷'],
  ['🥾', '🥾'],
  ['', '?'],
])('abbreviates "%s" as %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
