import sumBy from 'lodash/sumBy.js';

import { getDistanceM } from './geo.js';
import { splitSegments } from './routeSegments.js';

/** A rise or dip smaller than this is measurement noise. */
const ELEVATION_NOISE_M = 5;
const MIN_ELEVATION_COVERAGE = 0.8;

function hasElevation(point) {
  return point.ele !== undefined;
}

/**
 * Gives each point without `ele` that of its neighbor. If too many lack it, removes it from all,
 * since the ascent of part of a route would understate the climb.
 */
export function fillElevations(segments) {
  const points = segments.flat();
  const knownPoints = points.filter(hasElevation);
  if (knownPoints.length === 0 || knownPoints.length === points.length) return segments;
  if (knownPoints.length < points.length * MIN_ELEVATION_COVERAGE) {
    return segments.map((segment) => segment.map(({ lat, lon }) => ({ lat, lon })));
  }
  let { ele } = knownPoints[0];
  return segments.map((segment) => {
    ele = segment.find(hasElevation)?.ele ?? ele;
    return segment.map((point) => {
      ele = point.ele ?? ele;
      return { lat: point.lat, lon: point.lon, ele };
    });
  });
}

function getSegmentAscentM(segment) {
  let ascentM = 0;
  let isClimbing = false;
  // The highest elevation of the current climb, or the lowest of the current descent.
  let extremeM = segment[0].ele;
  for (const { ele } of segment) {
    const changeM = ele - extremeM;
    if (Math.abs(changeM) >= ELEVATION_NOISE_M) isClimbing = changeM > 0;
    if (isClimbing && changeM > 0) ascentM += changeM;
    extremeM = isClimbing ? Math.max(extremeM, ele) : Math.min(extremeM, ele);
  }
  return ascentM;
}

/** Returns null for segments without elevations. */
export function getAscentM(segments) {
  return hasElevation(segments[0][0]) ? Math.round(sumBy(segments, getSegmentAscentM)) : null;
}

/** Returns { distanceM, elevationM } per point, up to `route.lengthM`; null without elevations. */
export function getElevationProfile(route) {
  if (!route.points.every(hasElevation)) return null;
  let measuredM = 0;
  const profile = splitSegments(route).flatMap((segment) =>
    segment.map((point, index) => {
      if (index > 0) measuredM += getDistanceM(segment[index - 1], point);
      return { distanceM: measuredM, elevationM: point.ele };
    }),
  );
  if (measuredM === 0) return null;
  const lengthScale = route.lengthM / measuredM;
  return profile.map((sample) => ({ ...sample, distanceM: sample.distanceM * lengthScale }));
}
