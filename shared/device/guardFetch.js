const AUTH_URL_PATTERN = /\/(identitytoolkit|securetoken)\.googleapis\.com\//;
/** The status with which the Auth API refuses a deleted user or an invalid token. */
const AUTH_REFUSAL_STATUS = 400;

/**
 * Wraps the global `fetch`, because the Firebase SDK accepts neither a signal nor a `fetch`.
 *
 * - A request is aborted after `timeoutMs`. Android's HTTP client has no timeout and runs five
 *   requests per host, so five on a dead link would block every later one, including an SOS.
 * - An Auth outage is reported as a network error. After any other error at launch, the SDK deletes
 *   the anonymous user, and the new uid is a member of no trip.
 */
export function guardFetch({ timeoutMs }) {
  const platformFetch = globalThis.fetch;
  globalThis.fetch = async (url, options) => {
    const signal = options?.signal ?? AbortSignal.timeout(timeoutMs);
    const response = await platformFetch(url, { ...options, signal });
    if (AUTH_URL_PATTERN.test(url) && response.status > AUTH_REFUSAL_STATUS) {
      throw new TypeError(`The Auth API responded with status ${response.status}`);
    }
    return response;
  };
}
