import { getOffset } from '../../shared/domain/geo.js';
import { createRoute, ORIGIN } from '../../tests/support/geoFixtures.js';
import { createWalkingPath } from './walkingPath.js';

test('reverses at the end of the route', () => {
  const path = createWalkingPath(createRoute([{ northM: 0 }, { northM: 1000 }]));

  const point = path.getPointOnRoute(1300);

  expect(getOffset(ORIGIN, point).northM).toBeCloseTo(700, 0);
});

test('leaves the route on the side away from a parallel leg', () => {
  const route = createRoute([
    { northM: 0, eastM: 0 },
    { northM: 2000, eastM: 0 },
    { northM: 2000, eastM: 250 },
    { northM: 0, eastM: 250 },
  ]);

  const point = createWalkingPath(route).getPointOffRoute(1000, 250);

  expect(getOffset(ORIGIN, point).eastM).toBeCloseTo(-250, 0);
});

test('stays on one side of the route while that side is clear', () => {
  const route = createRoute([
    { northM: 0, eastM: 250 },
    { northM: 0, eastM: 0 },
    { northM: 2000, eastM: 0 },
    { northM: 2000, eastM: -250 },
  ]);
  const path = createWalkingPath(route);

  const points = [300, 2020].map((walkedM) => path.getPointOffRoute(walkedM, 250));

  expect(points.map((point) => Math.round(getOffset(ORIGIN, point).eastM))).toEqual([-250, -250]);
});
