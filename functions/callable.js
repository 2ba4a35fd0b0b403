import { HttpsError, onCall } from 'firebase-functions/https';
import * as v from 'valibot';

import { REFUSALS } from './contract/refusals.js';

const ERROR_CODE_BY_REASON = {
  [REFUSALS.invalidRequest]: 'invalid-argument',
  [REFUSALS.codeNotFound]: 'not-found',
  [REFUSALS.rateLimited]: 'resource-exhausted',
  [REFUSALS.tripFull]: 'failed-precondition',
  [REFUSALS.tripNotFound]: 'not-found',
  [REFUSALS.tripIdTaken]: 'already-exists',
  [REFUSALS.memberIdTaken]: 'already-exists',
  [REFUSALS.memberRemoved]: 'permission-denied',
  [REFUSALS.notOrganizer]: 'permission-denied',
  [REFUSALS.organizerCannotLeave]: 'failed-precondition',
  [REFUSALS.notPaid]: 'permission-denied',
  [REFUSALS.invalidReceipt]: 'invalid-argument',
  [REFUSALS.tooManyShareLinks]: 'failed-precondition',
  [REFUSALS.shareWindowClosed]: 'failed-precondition',
};

export function createRefusal(reason, message = `The request was refused with reason "${reason}"`) {
  return new HttpsError(ERROR_CODE_BY_REASON[reason], message, { reason });
}

/**
 * Returns a callable function that requires a signed-in caller and data that match `requestSchema`,
 * then runs `handleRequest(data, { uid, forwardedFor, now })` and adds `serverTime` to its result.
 * A client's timeout does not abort the call, so `handleRequest` must be idempotent.
 */
export function defineCallable(requestSchema, handleRequest) {
  return onCall(async ({ auth, data, rawRequest }) => {
    if (!auth) {
      throw new HttpsError('unauthenticated', 'The request has no valid ID token');
    }
    const { success, output, issues } = v.safeParse(requestSchema, data, { abortEarly: true });
    if (!success) {
      const fieldPath = v.getDotPath(issues[0]) ?? 'data';
      throw createRefusal(REFUSALS.invalidRequest, `The value of "${fieldPath}" is invalid`);
    }
    const result = await handleRequest(output, {
      uid: auth.uid,
      forwardedFor: rawRequest.headers['x-forwarded-for'],
      now: Date.now(),
    });
    return { ...result, serverTime: Date.now() };
  });
}
