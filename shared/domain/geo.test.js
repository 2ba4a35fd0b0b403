import {
  getBearingDeg,
  getDistanceM,
  getMedianPoint,
  getOffset,
  interpolatePoint,
  offsetPoint,
} from './geo.js';

test.each([
  ['latitude at the equator', { lat: 0, lon: 0 }, { lat: 1, lon: 0 }, 110_574.4],
  ['latitude at the pole', { lat: 89, lon: 0 }, { lat: 90, lon: 0 }, 111_693.9],
  ['longitude across the antimeridian', { lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }, 111_319.5],
])('measures one degree of %s', (_, from, to, expectedM) => {
  expect(getDistanceM(from, to)).toBeCloseTo(expectedM, 0);
});

test('measures about 20,000 km between antipodes', () => {
  expect(getDistanceM({ lat: 0, lon: 0 }, { lat: 0, lon: 180 }) / 1e6).toBeCloseTo(20, 1);
});

test.each([
  [{ lat: 1, lon: 180 }, 0],
  [{ lat: 0, lon: -179 }, 90],
  [{ lat: -1, lon: 180 }, 180],
  [{ lat: 0, lon: 179 }, 270],
])('the bearing from 0, 180 to %j is %d', (to, expectedDeg) => {
  expect(getBearingDeg({ lat: 0, lon: 180 }, to)).toBeCloseTo(expectedDeg);
});

test('getOffset inverts offsetPoint', () => {
  const origin = { lat: 46.67, lon: 8 };

  const offset = getOffset(origin, offsetPoint(origin, { northM: 300, eastM: -400 }));

  expect(offset).toEqual({ northM: expect.closeTo(300, 1), eastM: expect.closeTo(-400, 1) });
});

test('offsetPoint wraps a longitude beyond 180', () => {
  expect(offsetPoint({ lat: 0, lon: 180 }, { eastM: 1113.2 }).lon).toBeCloseTo(-179.99, 5);
});

test('interpolatePoint follows the great circle, which bends toward the pole', () => {
  const midpoint = interpolatePoint({ lat: 60, lon: -10 }, { lat: 60, lon: 10 }, 0.5);

  expect(midpoint).toEqual({ lat: expect.closeTo(60.378), lon: expect.closeTo(0) });
});

test('the median of points on both sides of the antimeridian lies among them', () => {
  const points = [179.7, 179.8, -179.9, -179.8].map((lon) => ({ lat: 1, lon }));

  expect(getMedianPoint(points).lon).toBeCloseTo(179.95);
});
