import { getDistanceM } from '../../shared/domain/geo.js';
import { createRoute, ORIGIN } from '../../tests/support/geoFixtures.js';
import { getDistanceLabels, getEndLabels } from './routeLabels.js';

const KILOMETER_STEP = { distanceM: 1000, value: 1, symbol: 'km' };

test('labels each whole kilometer', () => {
  const route = createRoute([{ northM: 0 }, { northM: 2500 }]);

  expect(getDistanceLabels(route, KILOMETER_STEP).map(({ text }) => text)).toEqual([
    '1 km',
    '2 km',
  ]);
});

test('does not count the distance between two segments', () => {
  const route = createRoute([{ northM: 0 }, { northM: 600 }], [{ northM: 5000 }, { northM: 5600 }]);

  const [label] = getDistanceLabels(route, KILOMETER_STEP);

  expect(getDistanceM(ORIGIN, label.point)).toBeCloseTo(5400, 0);
});

test('gives a loop one label for its start and finish', () => {
  const route = createRoute([{ northM: 0 }, { northM: 2000 }, { northM: 30 }]);

  expect(getEndLabels(route).map(({ text }) => text)).toEqual(['Start · Finish']);
});
