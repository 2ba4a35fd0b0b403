import { shouldListenToTrip } from '../../domain/trip.js';
import { logError } from '../tasks.js';
import { createTripSubscription } from './tripSubscription.js';

/** Keeps a subscription for each trip that this phone follows, and reconnects them. */
export function createReceiverService({ trips, device, ...subscriptionDependencies }) {
  const { backend, connection, clock } = subscriptionDependencies;
  const subscriptionsByTripId = new Map();
  let unansweredCountAtReconnect = 0;

  function closeSubscriptions({ exceptTripIds = [] } = {}) {
    for (const [tripId, subscription] of subscriptionsByTripId) {
      if (exceptTripIds.includes(tripId)) continue;
      subscription.close();
      subscriptionsByTripId.delete(tripId);
    }
  }

  function openSubscription(trip) {
    if (!subscriptionsByTripId.has(trip.id)) {
      subscriptionsByTripId.set(trip.id, createTripSubscription(trip.id, subscriptionDependencies));
    }
    return subscriptionsByTripId.get(trip.id).open(trip).catch(logError);
  }

  async function updateSubscriptions() {
    const followedTrips = trips
      .listTrips()
      .filter((trip) => trip.serverState !== null && shouldListenToTrip(trip, clock.now()));
    closeSubscriptions({ exceptTripIds: followedTrips.map((trip) => trip.id) });
    if (connection.isOnline()) await Promise.all(followedTrips.map(openSubscription));
  }

  /** Skips the SDK's backoff, and fetches the newest positions before the missed ones. */
  function reconnectListeners() {
    unansweredCountAtReconnect = connection.getUnansweredCount();
    if (connection.isOnline() && subscriptionsByTripId.size > 0) {
      for (const subscription of subscriptionsByTripId.values()) subscription.closePositionFeed();
      backend.reconnect().catch(logError);
    }
    return updateSubscriptions();
  }

  function runTick() {
    const hasUnresponsiveListener = [...subscriptionsByTripId].some(([tripId, subscription]) =>
      subscription.isUnresponsive(trips.getTrip(tripId)),
    );
    // An outage that was too short to change the status can still have broken the stream.
    const hasLostRequest = connection.getUnansweredCount() > unansweredCountAtReconnect;
    return hasUnresponsiveListener || hasLostRequest ? reconnectListeners() : updateSubscriptions();
  }

  /** Whether the server may hold positions that this phone is about to fetch. */
  function isAwaitingPositions(trip) {
    const isCaughtUp =
      connection.isOnline() && subscriptionsByTripId.get(trip.id)?.isCaughtUp(trip);
    return !isCaughtUp && connection.store.getState().status !== 'offline';
  }

  function subscribe() {
    return [
      trips.store.subscribe(updateSubscriptions),
      connection.store.subscribe(reconnectListeners),
      device.store.subscribe((state, previous) => {
        if (state.isForeground && !previous.isForeground) connection.retryNow();
      }),
      closeSubscriptions,
    ];
  }

  return {
    isAwaitingPositions,
    expectSnapshot: (tripId, sentAt) => subscriptionsByTripId.get(tripId)?.expectSnapshot(sentAt),
    subscribe,
    runTick,
  };
}
