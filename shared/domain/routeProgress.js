// Where a route passes the same spot twice, the nearest point does not identify the leg. This is
// online Viterbi map matching: each candidate is a distance along the route with the cost of the
// most plausible walk that leads there. Costs are in meters, and the cheapest candidate is reported.
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';

import { SECOND_MS } from '../../functions/contract/time.js';
import { isBeyondGpsError, isGap, isUsableFix, pickFix } from './fixes.js';
import { getDistanceM } from './geo.js';
import { findRouteMatches } from './routeIndex.js';

const MAX_WALKING_SPEED_M_PER_S = 2;
const MAX_CANDIDATE_COUNT = 8;
const CANDIDATE_SPACING_M = 25;
const LINEAR_COST_RANGE_M = 100;
const DETOUR_COST_WEIGHT = 0.2;

const INITIAL_STATE = {
  progressM: null,
  remainingM: null,
  isOnRoute: false,
  candidates: [{ progressM: 0, cost: 0 }],
  /** The fix at which `candidates` were computed. */
  referenceFix: null,
};

/** Logarithmic, so that a few hundred meters of contrary evidence outweigh a jump of any size. */
function getDistanceCost(distanceM) {
  return distanceM > 0 ? LINEAR_COST_RANGE_M * Math.log1p(distanceM / LINEAR_COST_RANGE_M) : 0;
}

function getTransitionCost(advanceM, { displacementM, walkableM }) {
  const detourM = Math.abs(advanceM) - displacementM;
  const backwardCost = getDistanceCost(-advanceM);
  const detourCost = DETOUR_COST_WEIGHT * getDistanceCost(detourM);
  const excessSpeedCost = getDistanceCost(detourM - walkableM);
  return backwardCost + detourCost + excessSpeedCost;
}

/** Returns the candidates at `position`, cheapest first. */
function rankCandidates(state, position, matches) {
  const referenceFix = state.referenceFix ?? position;
  const elapsedS = (position.recordedAt - referenceFix.recordedAt) / SECOND_MS;
  const movement = {
    displacementM: getDistanceM(referenceFix, position),
    walkableM: elapsedS * MAX_WALKING_SPEED_M_PER_S,
  };
  const candidates = matches.map(({ progressM, distanceM }) => {
    const pathCosts = state.candidates.map(
      (previous) => previous.cost + getTransitionCost(progressM - previous.progressM, movement),
    );
    return { progressM, cost: Math.min(...pathCosts) + distanceM };
  });
  const distinctCandidates = uniqBy(sortBy(candidates, 'cost'), ({ progressM }) =>
    Math.round(progressM / CANDIDATE_SPACING_M),
  );
  return distinctCandidates.slice(0, MAX_CANDIDATE_COUNT);
}

/**
 * Tracks one member along the route. `progressM` and `remainingM` are null until a fix lies within
 * `deviationM` of it. While `isOnRoute` is false (too far, or too inaccurate to tell), they keep
 * their last values.
 */
export function reduceRouteProgress(state = INITIAL_STATE, position, { routeIndex, deviationM }) {
  if (!routeIndex) return INITIAL_STATE;
  const matches = isUsableFix(position) ? findRouteMatches(routeIndex, position, deviationM) : [];
  if (matches.length === 0) return { ...state, isOnRoute: false };

  const candidates = rankCandidates(state, position, matches);
  const progressM = Math.min(candidates[0].progressM, routeIndex.lengthM);
  const progress = { progressM, remainingM: routeIndex.lengthM - progressM, isOnRoute: true };

  const { referenceFix } = state;
  const isStationary =
    referenceFix && !isGap(referenceFix, position) && !isBeyondGpsError(position, referenceFix);
  if (isStationary) {
    // The fixes of a long stop repeat one observation, so their costs must not accumulate.
    const { recordedAt } = position;
    return { ...state, ...progress, referenceFix: { ...referenceFix, recordedAt } };
  }
  return { ...progress, candidates, referenceFix: pickFix(position) };
}
