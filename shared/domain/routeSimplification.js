import simplify from 'simplify-js';

import { MAX_ROUTE_POINT_COUNT } from '../../functions/contract/limits.js';
import { UserError } from './errors.js';
import { formatCount } from './format.js';
import { getOffset } from './geo.js';
import { splitIntoChunks } from './routeSegments.js';

/** With the rounding of the encoded polyline, the stored route is within 2 m of the original. */
const TOLERANCE_M = 1.9;
/** Douglas-Peucker is recursive and quadratic at worst, so it runs on chunks of this many edges. */
const CHUNK_EDGE_COUNT = 128;

function simplifyChunk(points) {
  const projectedPoints = points.map((point) => {
    const { northM, eastM } = getOffset(points[0], point);
    return { x: eastM, y: northM, point };
  });
  return simplify(projectedPoints, TOLERANCE_M, true).map(({ point }) => point);
}

/** Throws a UserError as soon as the result exceeds MAX_ROUTE_POINT_COUNT. */
export function simplifySegments(segments) {
  let pointCount = 0;
  return segments.map((segment) => {
    const keptPoints = [segment[0]];
    for (const chunk of splitIntoChunks(segment, CHUNK_EDGE_COUNT)) {
      keptPoints.push(...simplifyChunk(chunk).slice(1));
      if (pointCount + keptPoints.length > MAX_ROUTE_POINT_COUNT) {
        const limit = formatCount(MAX_ROUTE_POINT_COUNT, 'point');
        throw new UserError(`This route is too detailed. The limit is ${limit} after simplifying.`);
      }
    }
    pointCount += keptPoints.length;
    return keptPoints;
  });
}
