import { hasLeftCenter, isUsableFix, pickFix } from '../fixes.js';
import { getMedianPoint } from '../geo.js';

/** The median of fewer fixes is not robust against an outlier. */
const MIN_FIX_COUNT = 3;
/** Bounds the state of an overnight break. */
const MAX_FIX_COUNT = 40;

const INITIAL_STATE = { hasDeparted: false, fixes: [] };

/** Takes a member's positions since their break began. `hasDeparted` stays true once it is set. */
export function reduceDeparture(state = INITIAL_STATE, position) {
  if (state.hasDeparted || !isUsableFix(position)) return state;

  const fixes = state.fixes.concat(pickFix(position)).slice(-MAX_FIX_COUNT);
  const hasDeparted = fixes.length >= MIN_FIX_COUNT && hasLeftCenter(fixes, getMedianPoint(fixes));
  return { hasDeparted, fixes };
}
