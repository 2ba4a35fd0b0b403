const AUTH_URL_PATTERN = /\/(identitytoolkit|securetoken)\.googleapis\.com\//;
/** The status with which the Auth API refuses a deleted user or an invalid token. */
const AUTH_REFUSAL_STATUS = 400;
/** Android runs five requests per host, and the listeners' stream takes up to two. */
const MAX_REQUESTS_PER_HOST = 3;

/**
 * Wraps the global `fetch`, because the Firebase SDK accepts neither a signal nor a `fetch`.
 *
 * - A request is aborted after `longTimeoutMs`, or after `shortTimeoutMs` if a newer one needs its
 *   connection. Android's HTTP client has no timeout, so a few requests on a dead link would block
 *   every later one, including an SOS.
 * - An Auth outage is reported as a network error. After any other error at launch, the SDK deletes
 *   the anonymous user, and the new uid is a member of no trip.
 */
export function guardFetch({ shortTimeoutMs, longTimeoutMs }) {
  const platformFetch = globalThis.fetch;
  const pendingRequests = new Set();

  function abortStalledRequests(host) {
    const hostRequests = [...pendingRequests].filter((request) => request.host === host);
    if (hostRequests.length < MAX_REQUESTS_PER_HOST) return;
    for (const { startedAt, controller } of hostRequests) {
      if (Date.now() - startedAt >= shortTimeoutMs) controller.abort();
    }
  }

  async function fetchWithTimeout(url, options) {
    const controller = new AbortController();
    const request = { host: new URL(url).host, startedAt: Date.now(), controller };
    abortStalledRequests(request.host);
    pendingRequests.add(request);
    // The timer outlives the response's headers, because its body can stall too.
    setTimeout(() => controller.abort(), longTimeoutMs);
    try {
      return await platformFetch(url, { ...options, signal: controller.signal });
    } finally {
      pendingRequests.delete(request);
    }
  }

  globalThis.fetch = async (resource, options) => {
    const hasOwnSignal = Boolean(options?.signal ?? resource.signal);
    const response = hasOwnSignal
      ? await platformFetch(resource, options)
      : await fetchWithTimeout(resource, options);
    if (AUTH_URL_PATTERN.test(resource) && response.status > AUTH_REFUSAL_STATUS) {
      throw new TypeError(`The Auth API responded with status ${response.status}`);
    }
    return response;
  };
}
