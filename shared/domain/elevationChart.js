import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import simplify from 'simplify-js';

/** A smaller range is not stretched to the full height, so a flat walk looks flat. */
const MIN_ELEVATION_RANGE_M = 150;

/** Scales an elevation profile into a `width` by `height` box, with y counted from the top. */
export function getElevationChart(profile, { width, height }) {
  const lowestM = minBy(profile, 'elevationM').elevationM;
  const highestM = maxBy(profile, 'elevationM').elevationM;
  const rangeM = Math.max(highestM - lowestM, MIN_ELEVATION_RANGE_M);
  const lengthM = profile.at(-1).distanceM;

  const points = profile.map(({ distanceM, elevationM }) => ({
    x: (distanceM / lengthM) * width,
    y: (1 - (elevationM - lowestM) / rangeM) * height,
  }));
  return { lowestM, highestM, lengthM, points: simplify(points, 0.25) };
}
