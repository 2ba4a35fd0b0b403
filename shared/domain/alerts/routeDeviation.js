import { getDistanceToRouteM } from '../routeIndex.js';

const MAX_DEVIATION_ACCURACY_M = 50;
const REQUIRED_FIX_COUNT = 2;

const INITIAL_STATE = { isAlerting: false, offRouteFixCount: 0 };

/**
 * Alerts on two consecutive accurate fixes beyond `deviationM`, and resolves on one within it. An
 * inaccurate fix changes nothing. `routeIndex` is null for a trip without a route.
 */
export function reduceRouteDeviation(state = INITIAL_STATE, position, { deviationM, routeIndex }) {
  if (!routeIndex) return INITIAL_STATE;
  if (position.accuracyM > MAX_DEVIATION_ACCURACY_M) return state;
  if (getDistanceToRouteM(routeIndex, position) <= deviationM) return INITIAL_STATE;

  const offRouteFixCount = state.offRouteFixCount + 1;
  return { isAlerting: offRouteFixCount >= REQUIRED_FIX_COUNT, offRouteFixCount };
}
