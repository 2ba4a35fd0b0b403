import { isRouteCovered } from './routeCoverage.js';

// At zoom 14 these longitudes lie in the tile columns 8556 and 8558.
const WEST = { lat: 46.675, lon: 8.0 };
const EAST = { lat: 46.675, lon: 8.05 };

function createSource(columns) {
  return { zoom: 14, hasTile: async ({ x }) => columns.includes(x) };
}

test('covers a route when each of its tiles exists', async () => {
  const route = { points: [WEST, EAST], segmentStartIndexes: [0] };

  expect(await isRouteCovered(route, [createSource([8556, 8557, 8558])])).toBe(true);
});

test('does not cover a route when a tile between two points is missing', async () => {
  const route = { points: [WEST, EAST], segmentStartIndexes: [0] };

  expect(await isRouteCovered(route, [createSource([8556, 8558])])).toBe(false);
});

test('needs no tile between two separate segments', async () => {
  const route = { points: [WEST, EAST], segmentStartIndexes: [0, 1] };

  expect(await isRouteCovered(route, [createSource([8556, 8558])])).toBe(true);
});

test('combines the tiles of several sources', async () => {
  const route = { points: [WEST, EAST], segmentStartIndexes: [0] };
  const sources = [createSource([8556]), createSource([8557, 8558])];

  expect(await isRouteCovered(route, sources)).toBe(true);
});

test('needs only the first and last tile column across the antimeridian', async () => {
  const points = [
    { lat: -16.8, lon: 179.99 },
    { lat: -16.8, lon: -179.99 },
  ];

  const isCovered = await isRouteCovered({ points, segmentStartIndexes: [0] }, [
    createSource([16_383, 0]),
  ]);

  expect(isCovered).toBe(true);
});
