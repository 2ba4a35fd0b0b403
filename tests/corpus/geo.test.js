import { getBearingDeg, getDistanceM } from '../../shared/domain/geo.js';
import { parseGpx } from '../../shared/domain/gpx.js';
import { createRouteIndex, getDistanceToRouteM } from '../../shared/domain/routeIndex.js';
import { readTestFile, readTestJson } from './testData.js';

const pairs = readTestJson('geo', 'distance-bearing.json');

test.each(pairs)(
  'distance $# ($category) is within 0.1 percent',
  ({ from, to, expectedDistanceM }) => {
    const errorM = Math.abs(getDistanceM(from, to) - expectedDistanceM);

    expect(errorM).toBeLessThanOrEqual(expectedDistanceM * 0.001);
  },
);

test.each(pairs.filter(({ expectedBearingDeg }) => expectedBearingDeg !== null))(
  'bearing $# ($category) is within 0.05 degrees',
  ({ from, to, expectedBearingDeg }) => {
    expect(getBearingDeg(from, to)).toBeCloseTo(expectedBearingDeg, 1);
  },
);

test.each(readTestJson('geo', 'distance-to-route.json'))(
  'distance to route $# ($category) is within 1 m',
  ({ file, points, lat, lon, expectedDistanceM }) => {
    const route = file ? parseGpx(readTestFile('gpx', file)) : { points, segmentStartIndexes: [0] };

    const distanceM = getDistanceToRouteM(createRouteIndex(route), { lat, lon });

    expect(Math.abs(distanceM - expectedDistanceM)).toBeLessThan(1);
  },
);
