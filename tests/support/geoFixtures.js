// Geometry for tests, given in meters north and east of ORIGIN.
import { SECOND_MS } from '../../functions/contract/time.js';
import { offsetPoint } from '../../shared/domain/geo.js';
import { flattenSegments, getTotalLengthM } from '../../shared/domain/routeSegments.js';

export const ORIGIN = { lat: 46.67, lon: 8 };
export const START_MS = Date.UTC(2026, 5, 13, 8);

// A simulated hiker walks 1 m/s along DEFAULT_ROUTE.
export const FIX_INTERVAL_MS = 30 * SECOND_MS;
export const DISTANCE_PER_FIX_M = 30;
export const DEFAULT_ROUTE = createRoute([{ eastM: 0 }, { eastM: 40_000 }]);

export function createPoint({ northM = 0, eastM = 0, ...otherFields } = {}) {
  return { ...offsetPoint(ORIGIN, { northM, eastM }), ...otherFields };
}

export function createPosition({ elapsedS = 0, ...fields } = {}) {
  return createPoint({ accuracyM: 10, recordedAt: START_MS + elapsedS * SECOND_MS, ...fields });
}

/** Returns a position every `intervalS`, from `fromS` to `toS` inclusive, moving due east. */
export function createWalk({ fromS = 0, toS, intervalS = 30, eastM = 0, speedMPerS, ...fields }) {
  return Array.from({ length: Math.floor((toS - fromS) / intervalS) + 1 }, (_, index) =>
    createPosition({
      elapsedS: fromS + index * intervalS,
      eastM: eastM + index * intervalS * speedMPerS,
      ...fields,
    }),
  );
}

/** Each argument is a segment: an array of { northM, eastM, ele }. */
export function createRoute(...offsetSegments) {
  const segments = offsetSegments.map((offsets) => offsets.map(createPoint));
  return {
    name: 'Test route',
    ...flattenSegments(segments),
    waypoints: [],
    lengthM: getTotalLengthM(segments),
    ascentM: null,
  };
}

export function reducePositions(reducer, positions, options) {
  return positions.reduce((state, position) => reducer(state, position, options), undefined);
}
