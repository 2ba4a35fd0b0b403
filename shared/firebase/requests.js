import pTimeout from 'p-timeout';

import { SECOND_MS } from '../../functions/contract/time.js';
import { RefusedError, UnavailableError } from '../domain/errors.js';

/** Shorter than the 10 s between SOS retries, so that each retry is a fresh request. */
export const SHORT_TIMEOUT_MS = 8 * SECOND_MS;
/** For a function's cold start, and for large payloads on a slow link. */
export const LONG_TIMEOUT_MS = 30 * SECOND_MS;

// The codes of Auth and Functions errors have a prefix, so only Firestore's match.
const FIRESTORE_REFUSAL_CODES = [
  'permission-denied',
  'not-found',
  'invalid-argument',
  'failed-precondition',
  'out-of-range',
];

/** Anything but a definite refusal is worth a retry: a 5xx, a captive portal, an expired token. */
export function toBackendError(cause) {
  const reason = FIRESTORE_REFUSAL_CODES.includes(cause.code) ? cause.code : cause.details?.reason;
  return reason
    ? new RefusedError(reason, { cause })
    : new UnavailableError(cause.message, { cause });
}

/** Runs `request()` and rejects only with RefusedError or UnavailableError. */
export async function sendRequest(request, timeoutMs) {
  try {
    return await pTimeout(request(), { milliseconds: timeoutMs });
  } catch (error) {
    throw toBackendError(error);
  }
}
