import { getDistanceM, offsetPoint } from '../../shared/domain/geo.js';
import { createDrawnRoute } from '../../shared/domain/route.js';
import { getDistanceLabels, getEndLabels } from './routeLabels.js';

const START = { lat: 46.6, lon: 8 };
const KILOMETER_STEP = { distanceM: 1000, value: 1, symbol: 'km' };

function createPoints(northingsM) {
  return northingsM.map((northM) => offsetPoint(START, { northM }));
}

test('labels each whole kilometer', () => {
  const route = createDrawnRoute(createPoints([0, 2500]));

  expect(getDistanceLabels(route, KILOMETER_STEP).map(({ text }) => text)).toEqual([
    '1 km',
    '2 km',
  ]);
});

test('does not count the distance between two segments', () => {
  const points = createPoints([0, 600, 5000, 5600]);
  const route = { points, segmentStartIndexes: [0, 2], lengthM: 1200 };

  const [label] = getDistanceLabels(route, KILOMETER_STEP);

  expect(getDistanceM(START, label.point)).toBeCloseTo(5400, 0);
});

test('gives a loop one label for its start and finish', () => {
  const route = createDrawnRoute(createPoints([0, 2000, 30]));

  expect(getEndLabels(route).map(({ text }) => text)).toEqual(['Start · Finish']);
});
