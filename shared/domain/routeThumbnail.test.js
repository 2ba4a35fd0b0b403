import { createRoute } from '../../tests/support/geoFixtures.js';
import { getRouteThumbnail } from './routeThumbnail.js';

test('draws the route north-up, centered and in proportion', () => {
  const route = createRoute([{}, { northM: 1000 }, { northM: 1000, eastM: 500 }]);

  expect(getRouteThumbnail(route)).toBe('M29 92L29 8L71 8');
});

test('draws each segment as its own subpath', () => {
  const route = createRoute([{ eastM: 0 }, { eastM: 100 }], [{ eastM: 300 }, { eastM: 400 }]);

  expect(getRouteThumbnail(route)).toBe('M8 50L29 50M71 50L92 50');
});

test('draws an eastbound route across the antimeridian from left to right', () => {
  const points = [
    { lat: 0, lon: 179.99 },
    { lat: 0, lon: -179.99 },
  ];

  expect(getRouteThumbnail({ points, segmentStartIndexes: [0] })).toBe('M8 50L92 50');
});
