import { createStore } from 'zustand/vanilla';

import { MINUTE_MS } from '../../../functions/contract/time.js';
import { getBackoffDelayMs, isDue } from '../../domain/backoff.js';
import { RefusedError, UnavailableError } from '../../domain/errors.js';

const MAX_RETRY_DELAY_MS = MINUTE_MS;
// Longer than the stationary cadence, so a phone that sends positions never needs a heartbeat.
const HEARTBEAT_INTERVAL_MS = 2.5 * MINUTE_MS;

/** Signs in, and derives the connection status from whether the server answers. */
export function createConnectionService({ backend, network, settings, clock }) {
  const store = createStore(() => ({ status: 'connecting', uid: null }));
  let failureCount = 0;
  let answerCount = 0;
  let unansweredCount = 0;
  let lastOutcomeAt = -Infinity;
  let pendingPing = null;
  let isStopped = false;

  function setIfChanged(changes) {
    const state = store.getState();
    if (Object.keys(changes).some((key) => changes[key] !== state[key])) store.setState(changes);
  }

  function recordOutcome({ hasAnswered }) {
    failureCount = hasAnswered ? 0 : failureCount + 1;
    if (hasAnswered) answerCount += 1;
    lastOutcomeAt = clock.now();
    setIfChanged({ status: hasAnswered ? 'online' : 'offline' });
  }

  function isOnline() {
    return store.getState().status === 'online';
  }

  async function signIn() {
    if (isStopped || settings.store.getState().isDeletionPending) {
      throw new UnavailableError('The connection is stopped or waits for deleteMyData');
    }
    try {
      setIfChanged({ uid: await backend.signIn() });
    } catch (cause) {
      throw new UnavailableError('Anonymous sign-in failed', { cause });
    }
  }

  async function sendAsUser(sendRequest) {
    try {
      await signIn();
      const result = await sendRequest();
      recordOutcome({ hasAnswered: true });
      return result;
    } catch (error) {
      if (error instanceof RefusedError) recordOutcome({ hasAnswered: true });
      throw error;
    }
  }

  /**
   * A failure only prompts a ping, which decides the status. Otherwise one kind of request that
   * keeps failing would flap the status, and each return to 'online' would retry it without delay.
   */
  async function request(sendRequest) {
    try {
      return await sendAsUser(sendRequest);
    } catch (error) {
      if (!(error instanceof RefusedError)) {
        unansweredCount += 1;
        if (store.getState().status === 'offline') recordOutcome({ hasAnswered: false });
        else pingServer();
      }
      throw error;
    }
  }

  function startPing() {
    const initialAnswerCount = answerCount;
    function handleFailure() {
      // A ping sent during an outage can time out after a later request has succeeded.
      if (answerCount === initialAnswerCount) recordOutcome({ hasAnswered: false });
    }
    const ping = sendAsUser(() => backend.ping())
      .catch(handleFailure)
      .then(isOnline);
    pendingPing = ping;
    return ping.finally(() => {
      if (pendingPing === ping) pendingPing = null;
    });
  }

  /** Resolves to whether the server answers now. */
  function pingServer() {
    return pendingPing ?? startPing();
  }

  /** Resolves to whether the server is reachable. While it is not, this pings with backoff. */
  async function checkOnline(maxDelayMs) {
    if (isOnline()) return true;
    if (pendingPing) return pendingPing;
    const intervalMs = getBackoffDelayMs(failureCount, maxDelayMs);
    return isDue({ lastAt: lastOutcomeAt, intervalMs, now: clock.now() }) && pingServer();
  }

  function retryNow() {
    failureCount = 0;
    setIfChanged({ status: 'connecting' });
    return startPing();
  }

  function handleNetworkChange(isConnected) {
    return isConnected ? retryNow() : recordOutcome({ hasAnswered: false });
  }

  function runTick() {
    const intervalMs = HEARTBEAT_INTERVAL_MS;
    const isHeartbeatDue = isDue({ lastAt: lastOutcomeAt, intervalMs, now: clock.now() });
    return isOnline() && isHeartbeatDue ? pingServer() : checkOnline(MAX_RETRY_DELAY_MS);
  }

  function stopRequests() {
    isStopped = true;
  }

  function subscribe() {
    isStopped = false;
    return [network.subscribe(handleNetworkChange), stopRequests];
  }

  return {
    store,
    isOnline,
    request,
    callFunction: (name, data) => request(() => backend.callFunction(name, data)),
    getUnansweredCount: () => unansweredCount,
    pingServer,
    checkOnline,
    retryNow,
    subscribe,
    runTick,
    eraseData: () => store.setState({ status: 'connecting', uid: null }),
  };
}
