/** An error whose `message` is written for the app's users and may be shown as it is. */
export class UserError extends Error {
  name = 'UserError';
}

/** The server did not answer. A request that timed out may still commit later. */
export class UnavailableError extends Error {
  name = 'UnavailableError';
}

/** The server answered and declined. `reason` is a value of REFUSALS or a Firestore error code. */
export class RefusedError extends Error {
  name = 'RefusedError';

  constructor(reason, options) {
    super(`The server refused the request with reason "${reason}"`, options);
    this.reason = reason;
  }
}

/** Returns null if there is no `error`. */
export function getUserMessage(error) {
  if (!error) return null;
  return error instanceof UserError ? error.message : 'Something went wrong. Please try again.';
}
