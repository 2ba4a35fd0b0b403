// Where a route passes the same spot twice, the nearest point does not identify the leg. This is
// online Viterbi map matching: each candidate is a distance along the route with the cost of the
// most plausible walk that leads there. Costs are in meters, and the cheapest candidate is reported.
import clamp from 'lodash/clamp.js';
import minBy from 'lodash/minBy.js';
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
// These favor the route's own direction where both fit, as on any out-and-back.
const REVERSED_INITIAL_COST = 400;
const REVERSED_COST_WEIGHT = 0.2;

const INITIAL_STATE = {
  progressM: null,
  remainingM: null,
  isOnRoute: false,
  isReversed: false,
  candidates: [
    { progressM: 0, isReversed: false, cost: 0 },
    { progressM: 0, isReversed: true, cost: REVERSED_INITIAL_COST },
  ],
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

function getMovement(earlierFix, laterFix) {
  const elapsedS = (laterFix.recordedAt - earlierFix.recordedAt) / SECOND_MS;
  return {
    displacementM: getDistanceM(earlierFix, laterFix),
    walkableM: elapsedS * MAX_WALKING_SPEED_M_PER_S,
  };
}

/** Returns the best successors of the candidates that walk the route in one direction. */
function extendCandidates(allCandidates, { isReversed, matches, movement, lengthM }) {
  const predecessors = allCandidates.filter((candidate) => candidate.isReversed === isReversed);
  const directionCost = isReversed
    ? REVERSED_COST_WEIGHT * getDistanceCost(movement.displacementM)
    : 0;
  const successors = matches.map((match) => {
    const progressM = isReversed ? lengthM - match.progressM : match.progressM;
    const pathCosts = predecessors.map(
      (previous) => previous.cost + getTransitionCost(progressM - previous.progressM, movement),
    );
    return {
      progressM,
      isReversed,
      cost: Math.min(...pathCosts) + match.distanceM + directionCost,
    };
  });
  const distinctSuccessors = uniqBy(sortBy(successors, 'cost'), ({ progressM }) =>
    Math.round(progressM / CANDIDATE_SPACING_M),
  );
  return distinctSuccessors.slice(0, MAX_CANDIDATE_COUNT);
}

/**
 * Tracks one member along the route. `progressM` and `remainingM` are null until a fix lies within
 * `deviationM` of it. While `isOnRoute` is false (too far, or too inaccurate to tell), they keep
 * their last values. If `isReversed`, the member walks from finish to start, and both count that way.
 */
export function reduceRouteProgress(state = INITIAL_STATE, position, { routeIndex, deviationM }) {
  if (!routeIndex) return INITIAL_STATE;
  const matches = isUsableFix(position) ? findRouteMatches(routeIndex, position, deviationM) : [];
  if (matches.length === 0) return { ...state, isOnRoute: false };

  const { lengthM } = routeIndex;
  const { referenceFix } = state;
  const movement = getMovement(referenceFix ?? position, position);
  const candidates = [
    ...extendCandidates(state.candidates, { isReversed: false, matches, movement, lengthM }),
    ...extendCandidates(state.candidates, { isReversed: true, matches, movement, lengthM }),
  ];
  const bestCandidate = minBy(candidates, 'cost');
  const progressM = clamp(bestCandidate.progressM, 0, lengthM);
  const { isReversed } = bestCandidate;
  const progress = { progressM, remainingM: lengthM - progressM, isOnRoute: true, isReversed };

  const isStationary =
    referenceFix && !isGap(referenceFix, position) && !isBeyondGpsError(position, referenceFix);
  if (isStationary) {
    // The fixes of a long stop repeat one observation, so their costs must not accumulate.
    const { recordedAt } = position;
    return { ...state, ...progress, referenceFix: { ...referenceFix, recordedAt } };
  }
  return { ...progress, candidates, referenceFix: pickFix(position) };
}
