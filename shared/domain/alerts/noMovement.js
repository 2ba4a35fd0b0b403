import { MINUTE_MS } from '../../../functions/contract/time.js';
import { hasLeftCenter, isBeyondGpsError, isGap, isUsableFix, pickFix } from '../fixes.js';
import { getMedianPoint } from '../geo.js';

const INITIAL_STATE = { isAlerting: false, center: null, fixes: [] };

function isStationary(fixes, center) {
  let outsideCount = 0;
  let wasOutside = false;
  for (const fix of fixes) {
    const isOutside = isBeyondGpsError(fix, center);
    if (isOutside && wasOutside) return false;
    if (isOutside) outsideCount += 1;
    wasOutside = isOutside;
  }
  // The middle one of a walker's three fixes is their median, so no two outside are consecutive.
  return outsideCount <= fixes.length / 2;
}

/**
 * Alerts when a member's fixes stay around their median for `noMovementMin` minutes. GPS noise
 * alone exceeds the movement radius, so one fix never counts as movement.
 */
export function reduceNoMovement(state = INITIAL_STATE, position, { noMovementMin }) {
  const previousFix = state.fixes.at(-1);
  const isRepeated = previousFix && position.recordedAt <= previousFix.recordedAt;
  if (isRepeated || !isUsableFix(position)) return state;
  const fix = pickFix(position);

  if (state.isAlerting) {
    const hasMoved = hasLeftCenter([previousFix, fix], state.center);
    return { ...(hasMoved ? INITIAL_STATE : state), fixes: [fix] };
  }
  if (!previousFix || isGap(previousFix, fix)) return { ...state, fixes: [fix] };

  const allFixes = state.fixes.concat(fix);
  const windowStartAt = fix.recordedAt - noMovementMin * MINUTE_MS;
  const firstInsideIndex = allFixes.findIndex(({ recordedAt }) => recordedAt > windowStartAt);
  const isWindowCovered = firstInsideIndex > 0;
  if (!isWindowCovered) return { ...state, fixes: allFixes };

  const fixes = allFixes.slice(firstInsideIndex - 1);
  const center = getMedianPoint(fixes);
  return isStationary(fixes, center)
    ? { isAlerting: true, center, fixes: [fix] }
    : { ...state, fixes };
}
