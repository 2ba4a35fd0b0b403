import { SECOND_MS } from '../../functions/contract/time.js';

const FIRST_DELAY_MS = 2 * SECOND_MS;

export function getBackoffDelayMs(failureCount, maxDelayMs) {
  return failureCount === 0 ? 0 : Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs);
}

/** Also true when the clock was set back, so that a clock change cannot postpone periodic work. */
export function isDue({ lastAt, intervalMs, now }) {
  return now - lastAt >= intervalMs || now < lastAt;
}
