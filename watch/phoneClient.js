import differenceBy from 'lodash/differenceBy.js';
import { createStore } from 'zustand/vanilla';

import { DAY_MS, SECOND_MS } from '../functions/contract/time.js';
import { parseWatchResponse } from '../shared/domain/watchProtocol.js';

const POLL_INTERVAL_MS = 2 * SECOND_MS;
const RESPONSE_TIMEOUT_MS = 8 * SECOND_MS;
const PENDING_SOS_KEY = 'pendingSos';
// Without a limit, opening the app on a later trip would raise an SOS from an earlier one.
const MAX_PENDING_SOS_AGE_MS = DAY_MS;
const EXPIRED_SOS_MESSAGE = 'Your phone did not confirm it within a day.';

function listVibratingAlerts(summary) {
  return summary?.alerts.filter((alert) => alert.shouldVibrate) ?? [];
}

/** Returns 'connected', 'connecting' or 'unreachable' for a state of the client's store. */
export function getLinkStatus({ now, updatedAt, pollingStartedAt }) {
  if (updatedAt !== null && now - updatedAt < RESPONSE_TIMEOUT_MS) return 'connected';
  return now - pollingStartedAt < RESPONSE_TIMEOUT_MS ? 'connecting' : 'unreachable';
}

/** The watch's side of the protocol: it polls the phone while the app is in the foreground. */
export function createPhoneClient({ link, clock, appState, secureStore, random, vibrate }) {
  const store = createStore(() => ({
    now: clock.now(),
    pollingStartedAt: clock.now(),
    summary: null,
    /** When `summary` was requested, so that a delayed response does not appear fresh. */
    updatedAt: null,
    /** { id, heldAt } of an SOS that the phone has not confirmed. */
    pendingSos: null,
    sosRefusalMessage: null,
  }));
  let cancelPolling = null;

  function updateTime(now) {
    const { pendingSos, updatedAt } = store.getState();
    // After the clock is set back, the age of the summary is unknown.
    if (updatedAt !== null && now < updatedAt) {
      store.setState({ summary: null, updatedAt: null, pollingStartedAt: now });
    }
    if (pendingSos && now - pendingSos.heldAt > MAX_PENDING_SOS_AGE_MS) {
      applySosResult({ id: pendingSos.id, refusalMessage: EXPIRED_SOS_MESSAGE });
    }
    store.setState({ now });
  }

  function sendRequest() {
    updateTime(clock.now());
    const { now, pendingSos } = store.getState();
    return link.send(JSON.stringify({ requestedAt: now, sosId: pendingSos?.id ?? null }));
  }

  function setIsPolling(isPolling) {
    cancelPolling?.();
    cancelPolling = null;
    if (!isPolling) return;
    store.setState({ pollingStartedAt: clock.now() });
    cancelPolling = clock.setInterval(sendRequest, POLL_INTERVAL_MS);
    sendRequest();
  }

  function applySummary(summary, requestedAt) {
    const { summary: previousSummary, updatedAt } = store.getState();
    if (updatedAt !== null && requestedAt < updatedAt) return;
    store.setState({ summary, updatedAt: requestedAt });

    const newAlerts = differenceBy(
      listVibratingAlerts(summary),
      listVibratingAlerts(previousSummary),
      'id',
    );
    const isSosNewlyAcknowledged =
      summary?.ownSos?.isAcknowledged && !previousSummary?.ownSos?.isAcknowledged;
    if (newAlerts.length > 0) vibrate('warning');
    else if (isSosNewlyAcknowledged) vibrate('success');
  }

  function applySosResult({ id, refusalMessage }) {
    if (id !== store.getState().pendingSos?.id) return;
    store.setState({ pendingSos: null, sosRefusalMessage: refusalMessage });
    secureStore.deleteItem(PENDING_SOS_KEY).catch(console.error);
    if (refusalMessage !== null) vibrate('warning');
  }

  function handleMessage(text) {
    const response = parseWatchResponse(text);
    if (!response) return;
    applySummary(response.summary, response.requestedAt);
    if (response.sosResult) applySosResult(response.sosResult);
  }

  async function restorePendingSos() {
    const savedSos = JSON.parse(await secureStore.getItem(PENDING_SOS_KEY));
    store.setState(({ pendingSos }) => ({ pendingSos: pendingSos ?? savedSos }));
  }

  return {
    store,

    /** Returns a function that stops the client. */
    start() {
      const unsubscribers = [link.subscribe(handleMessage), appState.subscribe(setIsPolling)];
      restorePendingSos().catch(console.error);
      setIsPolling(appState.getIsForeground());
      return () => {
        unsubscribers.forEach((unsubscribe) => unsubscribe());
        setIsPolling(false);
      };
    },

    async raiseSos() {
      const pendingSos = store.getState().pendingSos ?? {
        id: random.createUuid(),
        heldAt: clock.now(),
      };
      store.setState({ pendingSos, sosRefusalMessage: null });
      // A slow or failed write must not delay the request.
      secureStore.setItem(PENDING_SOS_KEY, JSON.stringify(pendingSos)).catch(console.error);
      await sendRequest();
    },

    dismissSosRefusal: () => store.setState({ sosRefusalMessage: null }),
  };
}
