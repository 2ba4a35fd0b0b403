import { SECOND_MS } from '../../functions/contract/time.js';

const POLL_INTERVAL_MS = 15 * SECOND_MS;
const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;
const INACTIVE_STATUS = 410;

/**
 * Fetches `url` repeatedly while the page is visible. Only status 410 means an inactive link: any
 * other failure, such as a hotel's sign-in page, is a connection failure.
 */
export function pollView(url, { onView, onInactive, onFailure }) {
  let isRequestPending = false;

  async function fetchView() {
    if (isRequestPending || document.hidden) {
      return;
    }
    isRequestPending = true;
    try {
      const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
      if (response.status === INACTIVE_STATUS) {
        onInactive();
      } else if (response.ok) {
        onView(await response.json());
      } else {
        onFailure();
      }
    } catch {
      onFailure();
    } finally {
      isRequestPending = false;
    }
  }

  setInterval(fetchView, POLL_INTERVAL_MS);
  document.addEventListener('visibilitychange', fetchView);
  window.addEventListener('online', fetchView);
  window.addEventListener('offline', onFailure);
  fetchView();
}
