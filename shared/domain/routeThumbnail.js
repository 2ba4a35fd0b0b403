import max from 'lodash/max.js';
import min from 'lodash/min.js';
import uniq from 'lodash/uniq.js';
import simplify from 'simplify-js';

import { getOffset } from './geo.js';
import { splitSegments } from './routeSegments.js';

const BOX_SIZE = 100;
/** Leaves a margin for the width of the stroke. */
const DRAWING_SIZE = 84;
const TOLERANCE = 1;
const MAX_SAMPLE_COUNT = 1000;

function getExtent(values) {
  return { center: (min(values) + max(values)) / 2, size: max(values) - min(values) };
}

/** Returns SVG path data that shows the route north-up and centered in a 100 x 100 box. */
export function getRouteThumbnail(route) {
  const stride = Math.ceil(route.points.length / MAX_SAMPLE_COUNT);
  const segments = splitSegments(route).map((segment) =>
    segment
      .filter((point, index) => index % stride === 0 || index === segment.length - 1)
      .map((point) => getOffset(route.points[0], point)),
  );
  const east = getExtent(segments.flat().map(({ eastM }) => eastM));
  const north = getExtent(segments.flat().map(({ northM }) => northM));
  const scale = DRAWING_SIZE / Math.max(east.size, north.size, 1);

  const subpaths = segments.map((offsets) => {
    const boxPoints = offsets.map(({ northM, eastM }) => ({
      x: Math.round(BOX_SIZE / 2 + (eastM - east.center) * scale),
      y: Math.round(BOX_SIZE / 2 - (northM - north.center) * scale),
    }));
    const coordinates = simplify(boxPoints, TOLERANCE, true).map(({ x, y }) => `${x} ${y}`);
    return `M${coordinates.join('L')}`;
  });
  return uniq(subpaths).join('');
}
