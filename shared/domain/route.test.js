import { createPoint } from '../../tests/support/geoFixtures.js';
import { createGpxBytes, createTrackXml } from '../../tests/support/gpxFixtures.js';
import { createDrawnRoute, importGpxRoute } from './route.js';

const LINE = [createPoint({ northM: 0 }), createPoint({ northM: 100 })];

function createZigzag({ pointCount, stepM, amplitudeM }) {
  return Array.from({ length: pointCount }, (_, index) =>
    createPoint({ northM: index * stepM, eastM: (index % 2) * amplitudeM }),
  );
}

function importSegments(...segments) {
  return importGpxRoute(createGpxBytes(createTrackXml(...segments)));
}

test('removes points that are within 2 m of the simplified line', () => {
  const route = importSegments(createZigzag({ pointCount: 101, stepM: 2, amplitudeM: 1.5 }));

  expect(route.points).toHaveLength(2);
});

test('keeps a point that is more than 2 m from the simplified line', () => {
  const route = importSegments(createZigzag({ pointCount: 3, stepM: 50, amplitudeM: 2.1 }));

  expect(route.points).toHaveLength(3);
});

test('measures lengthM on the original points', () => {
  const route = importSegments(createZigzag({ pointCount: 101, stepM: 2, amplitudeM: 1.5 }));

  expect(route.lengthM).toBeCloseTo(250, 1);
});

test('simplifies each segment separately', () => {
  const segment = createZigzag({ pointCount: 10, stepM: 10, amplitudeM: 0 });

  expect(importSegments(segment, [createPoint()], segment).segmentStartIndexes).toEqual([0, 2, 3]);
});

test('gives an unnamed route a default name', () => {
  expect(importSegments(LINE).name).toBe('Imported route');
});

test('truncates a long name without splitting a surrogate pair', () => {
  const bytes = createGpxBytes(`<name>${'🥾'.repeat(50)}</name>${createTrackXml(LINE)}`);

  expect(importGpxRoute(bytes).name).toBe(`${'🥾'.repeat(39)}…`);
});

test('keeps the first 500 waypoint labels', () => {
  const waypoints = '<wpt lat="1" lon="1"><name>Spring</name></wpt>'.repeat(501);

  const route = importGpxRoute(createGpxBytes(waypoints + createTrackXml(LINE)));

  expect(route.waypoints).toHaveLength(500);
});

test('refuses a route with over 50,000 points after simplification', () => {
  const segment = createZigzag({ pointCount: 20, stepM: 10, amplitudeM: 50 });

  expect(() => importSegments(...Array(2501).fill(segment))).toThrow('50,000 points');
});

test('refuses a route with over 5,000 segments', () => {
  expect(() => importSegments(...Array(5001).fill(LINE))).toThrow('5,000 sections');
});

test('refuses a route whose points are identical', () => {
  expect(() => importSegments([createPoint(), createPoint()])).toThrow('in one spot');
});

test('wraps the longitudes of a route drawn across the antimeridian', () => {
  const route = createDrawnRoute([
    { lat: 0, lon: 179.5 },
    { lat: 0, lon: 180.5 },
  ]);

  expect(route.points.map(({ lon }) => lon)).toEqual([179.5, -179.5]);
});
