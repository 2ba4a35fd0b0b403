import * as fc from 'fast-check';

import { createPoint, createRoute } from '../../tests/support/geoFixtures.js';
import { createRouteIndex, findRouteMatches, getDistanceToRouteM } from './routeIndex.js';

test('measures to the line between two distant points', () => {
  const routeIndex = createRouteIndex(createRoute([{ northM: 0 }, { northM: 20_000 }]));

  const distanceM = getDistanceToRouteM(routeIndex, createPoint({ northM: 7300, eastM: 200 }));

  expect(distanceM).toBeCloseTo(200, 0);
});

test('measures to the last point from beyond the finish', () => {
  const routeIndex = createRouteIndex(createRoute([{ northM: 0 }, { northM: 1000 }]));

  const distanceM = getDistanceToRouteM(routeIndex, createPoint({ northM: 1300, eastM: 400 }));

  expect(distanceM).toBeCloseTo(500, 0);
});

test('does not connect separate segments', () => {
  const route = createRoute([{ eastM: 0 }, { eastM: 100 }], [{ eastM: 900 }, { eastM: 1000 }]);

  const distanceM = getDistanceToRouteM(createRouteIndex(route), createPoint({ eastM: 500 }));

  expect(distanceM).toBeCloseTo(400, 0);
});

test('measures to a segment of one point', () => {
  const route = createRoute([{ eastM: 0 }, { eastM: 100 }], [{ eastM: 900 }]);

  const distanceM = getDistanceToRouteM(createRouteIndex(route), createPoint({ eastM: 930 }));

  expect(distanceM).toBeCloseTo(30, 0);
});

test('measures to a line that crosses the antimeridian', () => {
  const points = [
    { lat: 0, lon: 179.99 },
    { lat: 0, lon: -179.99 },
  ];
  const routeIndex = createRouteIndex({ points, segmentStartIndexes: [0] });

  expect(getDistanceToRouteM(routeIndex, { lat: 0.001, lon: 180 })).toBeCloseTo(110.6, 0);
});

test('gives the least of the distances to the individual lines of any route', () => {
  const offsetM = fc.integer({ min: -5000, max: 5000 });
  const offset = fc.record({ northM: offsetM, eastM: offsetM });
  const property = fc.property(fc.array(offset, { minLength: 2 }), offset, (offsets, target) => {
    const measureM = (segment) =>
      getDistanceToRouteM(createRouteIndex(createRoute(segment)), createPoint(target));
    const lineDistancesM = offsets.slice(1).map((end, index) => measureM([offsets[index], end]));

    expect(measureM(offsets)).toBeCloseTo(Math.min(...lineDistancesM));
  });

  fc.assert(property, { seed: 1 });
});

test('matches a position once on each leg of an out-and-back route', () => {
  const routeIndex = createRouteIndex(createRoute([{ eastM: 0 }, { eastM: 500 }, { eastM: 0 }]));

  const matches = findRouteMatches(routeIndex, createPoint({ eastM: 400, northM: 20 }), 150);

  expect(matches.map(({ progressM }) => Math.round(progressM))).toEqual([400, 600]);
});
