import { MAX_POLYLINE_LENGTH, MAX_ROUTE_POINT_COUNT } from '../../functions/contract/limits.js';
import { decodeRoute, encodeRoute } from './routeEncoding.js';

const ROUTE = {
  name: 'Taveuni ridge',
  points: [
    { lat: -16.800389, lon: 179.995846, ele: 120 },
    { lat: -16.798882, lon: 180, ele: 95 },
    { lat: -16.799715, lon: -179.995181, ele: -3 },
  ],
  segmentStartIndexes: [0, 2],
  waypoints: [{ name: 'Falls', lat: -16.8, lon: 179.99 }],
  lengthM: 473.2,
  ascentM: 0,
};

test('a route survives encoding and decoding', () => {
  expect(decodeRoute(encodeRoute(ROUTE))).toEqual(ROUTE);
});

test('points without elevations decode without elevations', () => {
  const points = ROUTE.points.map(({ lat, lon }) => ({ lat, lon }));

  expect(decodeRoute(encodeRoute({ ...ROUTE, points })).points).toStrictEqual(points);
});

test('the absence of a route survives encoding and decoding', () => {
  expect(decodeRoute(encodeRoute(null))).toBeNull();
});

test('the largest possible route fits MAX_POLYLINE_LENGTH', () => {
  const extremes = [
    { lat: -90, lon: -180, ele: -500 },
    { lat: 90, lon: 180, ele: 9000 },
  ];
  const points = Array.from({ length: MAX_ROUTE_POINT_COUNT }, (_, index) => extremes[index % 2]);

  const { polyline } = encodeRoute({ ...ROUTE, points });

  expect(polyline.length).toBeLessThanOrEqual(MAX_POLYLINE_LENGTH);
});

test.each([[[]], [[1]], [[0, 3]], [[0, 2, 1]]])(
  'decoding throws for the segmentStartIndexes %j of three points',
  (segmentStartIndexes) => {
    const document = { ...encodeRoute(ROUTE), segmentStartIndexes };

    expect(() => decodeRoute(document)).toThrow('segmentStartIndexes must ascend');
  },
);

test('decoding throws for a latitude out of range', () => {
  const document = encodeRoute({ ...ROUTE, points: [...ROUTE.points, { lat: 91, lon: 0 }] });

  expect(() => decodeRoute(document)).toThrow('out of range');
});
