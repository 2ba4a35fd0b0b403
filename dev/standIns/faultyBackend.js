import { createStore } from 'zustand/vanilla';

import { RefusedError, UnavailableError } from '../../shared/domain/errors.js';

/** Wraps a backend, real or in memory, and injects network and server faults on demand. */
export function createFaultyBackend(backend) {
  const store = createStore(() => ({ isReachable: true, isStreamDead: false, latencyMs: 0 }));
  let shouldRefuseWrite = null;
  let timeoutMode = null;
  let lateRequests = [];
  let uid = null;

  function assertReachable() {
    if (!store.getState().isReachable) throw new UnavailableError('The backend is unreachable');
  }

  async function sendRequest(request) {
    const { latencyMs } = store.getState();
    assertReachable();
    if (latencyMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, latencyMs));
      assertReachable();
    }
    return request();
  }

  function sendMutation(request) {
    return sendRequest(async () => {
      if (timeoutMode === null) return request();
      if (timeoutMode === 'commitLate') lateRequests.push(() => Promise.allSettled([request()]));
      if (timeoutMode === 'loseResponse') await Promise.allSettled([request()]);
      throw new UnavailableError('The request timed out');
    });
  }

  function wrapRead(methodName) {
    return (...args) => sendRequest(() => backend[methodName](...args));
  }

  /** Keeps `subscribe(onError)` active only while reachable. An error ends the subscription. */
  function subscribeWhileReachable(subscribe, onError) {
    let unsubscribe = null;
    const unsubscribeFromStore = store.subscribe(updateSubscription);

    function closeSubscription() {
      unsubscribe?.();
      unsubscribe = null;
    }

    function handleError(error) {
      unsubscribeFromStore();
      onError(error);
    }

    function updateSubscription({ isReachable, isStreamDead }) {
      if (isReachable && !isStreamDead) unsubscribe ??= subscribe(handleError);
      else closeSubscription();
    }

    updateSubscription(store.getState());
    return () => {
      unsubscribeFromStore();
      closeSubscription();
    };
  }

  return {
    ...backend,
    store,
    ping: wrapRead('ping'),
    fetchTripEdits: wrapRead('fetchTripEdits'),
    fetchNewestPositions: wrapRead('fetchNewestPositions'),
    fetchPositionPage: wrapRead('fetchPositionPage'),
    fetchEntitlement: wrapRead('fetchEntitlement'),
    fetchShareLinks: wrapRead('fetchShareLinks'),
    async signIn() {
      uid ??= await sendRequest(() => backend.signIn());
      return uid;
    },
    async signOut() {
      uid = null;
      // A real late request carries the old credential, which the wrapped backend no longer has.
      lateRequests = [];
      await backend.signOut();
    },
    async reconnect() {
      if (store.getState().isStreamDead) store.setState({ isStreamDead: false });
      await backend.reconnect();
    },
    callFunction: (name, data) => sendMutation(() => backend.callFunction(name, data)),
    commitWrites: (writes) =>
      sendMutation(async () => {
        if (shouldRefuseWrite && writes.some((write) => shouldRefuseWrite(write))) {
          throw new RefusedError('permission-denied');
        }
        await backend.commitWrites(writes);
      }),
    subscribeToTrip: (tripId, handlers) =>
      subscribeWhileReachable(
        (onError) => backend.subscribeToTrip(tripId, { ...handlers, onError }),
        handlers.onError,
      ),
    subscribeToPositions(tripId, startCursor, handlers) {
      let cursor = startCursor;
      function onPositions(page) {
        cursor = page.cursor;
        return handlers.onPositions(page);
      }
      return subscribeWhileReachable(
        (onError) => backend.subscribeToPositions(tripId, cursor, { onPositions, onError }),
        handlers.onError,
      );
    },

    setIsReachable: (isReachable) => store.setState({ isReachable }),
    /** Silences the listeners until the next `reconnect`, while requests still succeed. */
    killStream: () => store.setState({ isStreamDead: true }),
    /** Refuses each batch that holds a write for which `predicate(write)` is true. Null resets. */
    setWriteRefusal(predicate) {
      shouldRefuseWrite = predicate;
    },
    /**
     * Makes writes and callables time out. With 'loseResponse' they commit first; with 'commitLate'
     * they are kept for takeLateRequests. Null resets.
     */
    setTimeoutMode(mode) {
      timeoutMode = mode;
    },
    /** Returns one function per timed-out request; each call of it delivers that request. */
    takeLateRequests: () => lateRequests.splice(0),
  };
}
