import * as v from 'valibot';

import { routeSchema } from '../../functions/contract/schemas.js';
import { parseGpx } from '../../shared/domain/gpx.js';
import { importGpxRoute } from '../../shared/domain/route.js';
import { decodeRoute, encodeRoute } from '../../shared/domain/routeEncoding.js';
import { createRouteIndex, getDistanceToRouteM } from '../../shared/domain/routeIndex.js';
import { readTestFile, readTestJson } from './testData.js';

const entries = readTestJson('gpx', 'manifest.json').map((entry) => ({
  file: entry.file,
  name: entry.name,
  pointCount:
    entry.trackPointCount ||
    entry.routePointCount + (entry.rptPointCount ?? 0) ||
    entry.waypointCount,
  lengthM: entry.trackLengthM || (entry.routeLengthWithRptM ?? entry.routeLengthM),
}));

describe.each(entries.filter(({ pointCount }) => pointCount >= 2))('$file', (entry) => {
  const bytes = readTestFile('gpx', entry.file);

  test('has the point count of the manifest', () => {
    expect(parseGpx(bytes).points).toHaveLength(entry.pointCount);
  });

  test('has the name of the manifest', () => {
    expect(parseGpx(bytes).name).toBe(entry.name);
  });

  test('encodes to a valid route document', () => {
    const document = { ...encodeRoute(importGpxRoute(bytes)), revision: 0 };

    expect(v.safeParse(routeSchema, document).issues).toBeUndefined();
  });

  test('is stored within 2 m of every original point', () => {
    const routeIndex = createRouteIndex(decodeRoute(encodeRoute(importGpxRoute(bytes))));

    const errorsM = parseGpx(bytes).points.map((point) => getDistanceToRouteM(routeIndex, point));

    expect(Math.max(...errorsM)).toBeLessThanOrEqual(2);
  });
});

test.each(entries.filter(({ lengthM }) => lengthM > 0))(
  '$file is within 0.5 percent of the length of the manifest',
  ({ file, lengthM }) => {
    const gpx = parseGpx(readTestFile('gpx', file));

    expect(Math.abs(gpx.lengthM / lengthM - 1)).toBeLessThan(0.005);
  },
);

test.each(entries.filter(({ pointCount }) => pointCount < 2))('$file is refused', ({ file }) => {
  expect(() => parseGpx(readTestFile('gpx', file))).toThrow('has no route in it');
});

test('elevation spikes do not inflate the ascent of a recording that climbs about 1,400 m', () => {
  const { ascentM } = importGpxRoute(readTestFile('gpx', 'hike-gaia-numeric-name.gpx'));

  expect(Math.abs(ascentM - 1400)).toBeLessThan(300);
});
