import { getPathLengthM } from '../../shared/domain/geo.js';
import { importGpxRoute } from '../../shared/domain/route.js';
import { createRouteIndex } from '../../shared/domain/routeIndex.js';
import { reduceRouteProgress } from '../../shared/domain/routeProgress.js';
import { readTestFile } from './testData.js';

const POINTS_PER_FIX = 2;

test.each([
  'alltrails-route.gpx',
  'derived-antimeridian-a.gpx',
  'hike-etrex20-multiday.gpx',
  'hike-gaia-numeric-name.gpx',
  'hike-garmin-gpsmap64.gpx',
  'walk-fitotrack.gpx',
])('progress stays within 3 percent of the length when %s is walked out and back', (file) => {
  const outboundPoints = importGpxRoute(readTestFile('gpx', file)).points;
  const points = [...outboundPoints, ...outboundPoints.toReversed()];
  const routeIndex = createRouteIndex({ points, segmentStartIndexes: [0] });

  let state;
  let walkedM = 0;
  let maxErrorM = 0;
  for (let index = 0; index < points.length; index += POINTS_PER_FIX) {
    const position = { ...points[index], accuracyM: 10, recordedAt: walkedM * 1000 };
    state = reduceRouteProgress(state, position, { routeIndex, deviationM: 150 });
    maxErrorM = Math.max(maxErrorM, Math.abs(state.progressM - walkedM));
    walkedM += getPathLengthM(points.slice(index, index + POINTS_PER_FIX + 1));
  }

  expect(maxErrorM).toBeLessThan(walkedM * 0.03);
});
