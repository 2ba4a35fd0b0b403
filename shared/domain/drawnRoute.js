import { getDistanceM } from './geo.js';

/** A trail rarely stays within the default deviationM of a straight line that is longer than this. */
const MAX_STRAIGHT_LINE_M = 500;

/** Returns the `[from, to]` pairs of consecutive points that are too far apart to follow a trail. */
export function getLongLines(points) {
  return points
    .slice(1)
    .map((point, index) => [points[index], point])
    .filter(([from, to]) => getDistanceM(from, to) > MAX_STRAIGHT_LINE_M);
}
