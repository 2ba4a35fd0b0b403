import { createPoint, createRoute } from '../../tests/support/geoFixtures.js';
import {
  fillElevations,
  getAscentM,
  getElevationProfile,
  removeElevationSpikes,
} from './routeElevation.js';

/** Returns one point per elevation, 20 m apart. */
function createSegment(elevationsM) {
  return elevationsM.map((ele, index) => createPoint({ eastM: index * 20, ele }));
}

test('ascent sums every climb', () => {
  expect(getAscentM([createSegment([100, 102, 104, 106, 108, 90, 120])])).toBe(38);
});

test('ascent ignores fluctuations under 5 m', () => {
  expect(getAscentM([createSegment([100, 104, 100, 104, 100, 104])])).toBe(0);
});

test('ascent excludes the rise between two segments', () => {
  expect(getAscentM([createSegment([100, 110]), createSegment([900, 910])])).toBe(20);
});

test('an elevation spike is removed', () => {
  const segment = removeElevationSpikes(createSegment([500, 500, 250, 500, 500]));

  expect(segment.map(({ ele }) => ele)).toEqual([500, 500, 500, 500, 500]);
});

test('the summit of a segment without spikes is preserved', () => {
  const segment = removeElevationSpikes(createSegment([500, 510, 520, 510, 500]));

  expect(segment[2].ele).toBe(520);
});

test('a missing elevation is copied from the previous point', () => {
  const [segment] = fillElevations([createSegment([100, 110, undefined, 130, 140])]);

  expect(segment[2].ele).toBe(110);
});

test('ascent is unknown when most points have no elevation', () => {
  const segments = fillElevations([createSegment([100, 110, undefined, undefined, undefined])]);

  expect(getAscentM(segments)).toBeNull();
});

test('the profile excludes the distance between segments', () => {
  const route = createRoute(
    [
      { eastM: 0, ele: 10 },
      { eastM: 100, ele: 20 },
    ],
    [
      { eastM: 900, ele: 30 },
      { eastM: 1000, ele: 40 },
    ],
  );

  const profile = getElevationProfile(route);

  expect(profile.map(({ distanceM }) => Math.round(distanceM))).toEqual([0, 100, 100, 200]);
});

test('a route without elevations has no profile', () => {
  expect(getElevationProfile(createRoute([{ eastM: 0 }, { eastM: 100 }]))).toBeNull();
});
