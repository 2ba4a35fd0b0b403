// A segment is a continuous run of points. Nothing connects one segment to the next.
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';

import { getPathLengthM } from './geo.js';

/** Returns one array of points per segment. */
export function splitSegments({ points, segmentStartIndexes }) {
  return segmentStartIndexes.map((startIndex, segmentIndex) =>
    points.slice(startIndex, segmentStartIndexes[segmentIndex + 1]),
  );
}

/** The inverse of `splitSegments`. */
export function flattenSegments(segments) {
  const segmentStartIndexes = [];
  let pointCount = 0;
  for (const segment of segments) {
    segmentStartIndexes.push(pointCount);
    pointCount += segment.length;
  }
  return { points: segments.flat(), segmentStartIndexes };
}

export function getTotalLengthM(segments) {
  return sumBy(segments, getPathLengthM);
}

/** Returns chunks of at most `edgeCount` edges. Consecutive chunks share one point. */
export function splitIntoChunks(segment, edgeCount) {
  return range(0, segment.length, edgeCount).map((startIndex) =>
    segment.slice(startIndex, startIndex + edgeCount + 1),
  );
}
