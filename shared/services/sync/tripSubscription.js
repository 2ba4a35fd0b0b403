import { SECOND_MS } from '../../../functions/contract/time.js';
import { RefusedError } from '../../domain/errors.js';
import { STALE_AFTER_MS } from '../../domain/trip.js';
import { logError } from '../tasks.js';
import { openPositionFeed } from './positionFeed.js';

const SNAPSHOT_TIMEOUT_MS = 15 * SECOND_MS;

/** One trip's listeners. A listener that fails is closed, and the next `open` replaces it. */
export function createTripSubscription(tripId, dependencies) {
  const { backend, tripIntake, alertEvents, clock } = dependencies;
  let unsubscribeFromTrip = null;
  let hasTripListenerFailed = false;
  let positionFeed = null;
  let lastSnapshotAt = clock.now();
  let snapshotExpectedSince = null;

  function closeTripListeners() {
    unsubscribeFromTrip?.();
    unsubscribeFromTrip = null;
  }

  function closePositionFeed() {
    positionFeed?.close();
    positionFeed = null;
  }

  function logUnlessRefused(error) {
    if (!(error instanceof RefusedError)) logError(error);
  }

  function openTripListeners() {
    const createHandler = (receive) => (value) => receive(tripId, value).catch(logError);
    closeTripListeners();
    hasTripListenerFailed = false;
    unsubscribeFromTrip = backend.subscribeToTrip(tripId, {
      onTrip: createHandler(tripIntake.receiveTrip),
      onRoute: createHandler(tripIntake.receiveRoute),
      onMembers: createHandler(tripIntake.receiveMembers),
      onOwnMember: createHandler(tripIntake.receiveOwnMember),
      onReadiness: createHandler(tripIntake.receiveReadiness),
      onAlertEvents: createHandler(alertEvents.receiveEvents),
      onError(error) {
        logUnlessRefused(error);
        hasTripListenerFailed = true;
      },
    });
  }

  function recordSnapshot() {
    lastSnapshotAt = clock.now();
    snapshotExpectedSince = null;
  }

  function openFeed(trip) {
    recordSnapshot();
    const feed = openPositionFeed({ trip, onSnapshot: recordSnapshot, onError }, dependencies);
    positionFeed = feed;

    function onError(error) {
      logUnlessRefused(error);
      if (positionFeed === feed) closePositionFeed();
    }
  }

  /** Opens whatever is not open, and resolves when the positions have caught up. */
  async function open(trip) {
    if (unsubscribeFromTrip === null || hasTripListenerFailed) openTripListeners();
    if (positionFeed === null && trip.startedAt !== null) openFeed(trip);
    await positionFeed?.caughtUp;
  }

  function close() {
    closeTripListeners();
    closePositionFeed();
  }

  function expectSnapshot(sentAt) {
    if (lastSnapshotAt < sentAt) snapshotExpectedSince ??= clock.now();
  }

  /** The SDK does not notice a dead link, but a listener that stays silent shows it. */
  function isUnresponsive(trip) {
    if (!positionFeed?.isLive()) return false;
    const now = clock.now();
    const hasMissedOwnWrite = now - (snapshotExpectedSince ?? now) > SNAPSHOT_TIMEOUT_MS;
    return hasMissedOwnWrite || (trip.state === 'active' && now - lastSnapshotAt > STALE_AFTER_MS);
  }

  function isCaughtUp(trip) {
    return positionFeed !== null && positionFeed.isLive() && !isUnresponsive(trip);
  }

  return { open, close, closePositionFeed, expectSnapshot, isUnresponsive, isCaughtUp };
}
