import { createPosition, createWalk } from '../../../tests/support/geoFixtures.js';
import { parseGpx } from '../gpx.js';
import { createTripGpxFile } from './gpxExport.js';

function exportTrack({
  name = 'Lake loop',
  label = 'Ana',
  positions = createWalk({ toS: 60, speedMPerS: 1 }),
}) {
  const trip = { name, members: [{ memberId: 'ana', label }] };
  return createTripGpxFile(trip, [{ memberId: 'ana', positions }]);
}

test('writes only the coordinates and the UTC time of a position', () => {
  const { text } = exportTrack({ positions: [createPosition({ battery: 0.5, heartRate: 120 })] });

  expect(text).toContain(
    '<trkpt lat="46.670000" lon="8.000000"><time>2026-06-13T08:00:00.000Z</time></trkpt>',
  );
});

test('starts a new segment after a gap', () => {
  const positions = [0, 30, 60, 900, 930].map((elapsedS) => createPosition({ elapsedS }));

  const { text } = exportTrack({ positions });

  expect(parseGpx(Buffer.from(text)).segmentStartIndexes).toEqual([0, 3]);
});

test('keeps markup in a name as text', () => {
  const { text } = exportTrack({ label: '</name><b>"A" & 🥾]]>' });

  expect(parseGpx(Buffer.from(text)).name).toBe('</name><b>"A" & 🥾]]>');
});

test('replaces characters that XML does not allow', () => {
  expect(exportTrack({ label: 'A\u0000n\uD83Ea' }).text).toContain('<name>A n a</name>');
});

test.each([
  ['Höhenweg: day 2', 'Höhenweg-day-2.gpx'],
  ['../../notes', 'notes.gpx'],
  ['富士山', '富士山.gpx'],
  ['⛰️', 'Trip.gpx'],
])('names the file of the trip "%s" %s', (name, expected) => {
  expect(exportTrack({ name }).name).toBe(expected);
});

test('refuses a trip without positions', () => {
  expect(() => exportTrack({ positions: [] })).toThrow('no tracks to export');
});
