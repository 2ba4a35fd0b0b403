export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The latest time that a `Date` can hold. */
export const MAX_DATE_MS = 8.64e15;

/** How far a phone's time may be ahead of the server's and still count as the present. */
export const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;
