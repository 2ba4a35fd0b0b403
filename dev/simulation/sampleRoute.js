import { offsetPoint } from '../../shared/domain/geo.js';
import { createDrawnRoute } from '../../shared/domain/route.js';

export const SAMPLE_TRAILHEAD = { lat: 46.6555, lon: 7.9115 };

const POINT_COUNT = 241;
const TRAILHEAD_ELEVATION_M = 1970;
const ASCENT_M = 710;
const WAYPOINT_NAMES_BY_INDEX = { 70: 'Spring', 150: 'Saddle hut', 220: 'Viewpoint' };

/** Generates a winding ascent of about 6 km to the north-east of `trailhead`. */
export function createSampleRoute(trailhead) {
  const points = Array.from({ length: POINT_COUNT }, (_, index) => {
    const ratio = index / (POINT_COUNT - 1);
    const eastM = 3800 * ratio + 180 * Math.sin(ratio * 17);
    const northM = 2400 * ratio + 420 * Math.sin(ratio * 11) + 60 * Math.sin(ratio * 43);
    const climbRatio = ratio + 0.06 * Math.sin(ratio * 4 * Math.PI);
    return {
      ...offsetPoint(trailhead, { northM, eastM }),
      ele: TRAILHEAD_ELEVATION_M + ASCENT_M * climbRatio,
    };
  });
  const waypoints = Object.entries(WAYPOINT_NAMES_BY_INDEX).map(([index, name]) => ({
    name,
    lat: points[index].lat,
    lon: points[index].lon,
  }));
  return {
    ...createDrawnRoute(points),
    name: 'Sample ridge',
    points,
    waypoints,
    ascentM: ASCENT_M,
  };
}
