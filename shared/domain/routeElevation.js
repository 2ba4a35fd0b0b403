import sumBy from 'lodash/sumBy.js';

import { getDistanceM } from './geo.js';
import { getMedian } from './median.js';
import { splitSegments } from './routeSegments.js';

/** A rise or dip smaller than this is measurement noise. */
const ELEVATION_NOISE_M = 5;
const MIN_ELEVATION_COVERAGE = 0.8;
const MAX_SPIKE_RATIO = 0.005;
const SMOOTHING_WINDOW_M = 200;
const MAX_SMOOTHING_NEIGHBOR_COUNT = 15;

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

function getCumulativeDistancesM(segment) {
  let distanceM = 0;
  return segment.map((point, index) => {
    if (index > 0) distanceM += getDistanceM(segment[index - 1], point);
    return distanceM;
  });
}

/** A spike is a step steeper than 45°. */
function countSpikes(elevationsM, distancesM) {
  let spikeCount = 0;
  for (let index = 1; index < elevationsM.length; index += 1) {
    const riseM = Math.abs(elevationsM[index] - elevationsM[index - 1]);
    if (riseM > ELEVATION_NOISE_M + distancesM[index] - distancesM[index - 1]) spikeCount += 1;
  }
  return spikeCount;
}

/** Returns how many points on each side of `index` fit a window that is centered on it. */
function countNeighbors(distancesM, index) {
  let count = Math.min(MAX_SMOOTHING_NEIGHBOR_COUNT, index, distancesM.length - 1 - index);
  while (distancesM[index + count] - distancesM[index - count] > SMOOTHING_WINDOW_M) count -= 1;
  return count;
}

/**
 * Applies a rolling median to a segment with spikes, which can inflate a phone recording's ascent
 * tenfold. A clean segment is returned as it is, because the median also flattens real hills.
 */
export function removeElevationSpikes(segment) {
  if (!hasElevation(segment[0])) return segment;
  const elevationsM = segment.map(({ ele }) => ele);
  const distancesM = getCumulativeDistancesM(segment);
  if (countSpikes(elevationsM, distancesM) <= segment.length * MAX_SPIKE_RATIO) return segment;
  return segment.map(({ lat, lon }, index) => {
    const neighborCount = countNeighbors(distancesM, index);
    const ele = getMedian(elevationsM.slice(index - neighborCount, index + neighborCount + 1));
    return { lat, lon, ele };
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
  const profile = splitSegments(route).flatMap((segment) => {
    const distancesM = getCumulativeDistancesM(segment).map((distanceM) => measuredM + distanceM);
    measuredM = distancesM.at(-1);
    return segment.map(({ ele }, index) => ({ distanceM: distancesM[index], elevationM: ele }));
  });
  if (measuredM === 0) return null;
  const lengthScale = route.lengthM / measuredM;
  return profile.map((sample) => ({ ...sample, distanceM: sample.distanceM * lengthScale }));
}
