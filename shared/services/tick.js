import { SECOND_MS } from '../../functions/contract/time.js';

/** The period of all time-driven work. */
export const TICK_INTERVAL_MS = 10 * SECOND_MS;

/** An interval that is due at every tick, even at one that comes slightly early. */
export const EVERY_TICK_MS = TICK_INTERVAL_MS - SECOND_MS;
