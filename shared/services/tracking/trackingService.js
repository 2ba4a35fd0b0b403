import { createStore } from 'zustand/vanilla';

import { MINUTE_MS } from '../../../functions/contract/time.js';
import { STALE_AFTER_MS } from '../../domain/trip.js';
import { coalesceTask, logError } from '../tasks.js';

const STOPPED_NOTIFICATION_ID = 'tracking-stopped';

/** Runs the phone's location updates while there is a current trip, and says how they run. */
export function createTrackingService({ location, notifications, trips, device }) {
  const store = createStore(() => ({ mode: 'off' }));
  // Null until the first update, because a task started by an earlier process may still run.
  let runningMode = null;

  /** Postponed at each position, so it shows only if positions stop, as when the app is killed. */
  async function postponeStoppedNotification(tripId) {
    await notifications.cancel(STOPPED_NOTIFICATION_ID);
    await notifications.schedule({
      id: STOPPED_NOTIFICATION_ID,
      delayMs: STALE_AFTER_MS,
      channel: 'alerts',
      title: 'Tracking has stopped',
      body: `No position for ${STALE_AFTER_MS / MINUTE_MS} minutes. Open Trailkin so your team can see you.`,
      data: { tripId },
    });
  }

  async function stopUpdates() {
    if (runningMode === 'off') return;
    await location.stopUpdates();
    runningMode = 'off';
    await notifications.cancel(STOPPED_NOTIFICATION_ID);
  }

  /** Resolves to whether updates run in `mode`. Android cannot start its task from the background. */
  async function startUpdates(mode, tripId) {
    if (runningMode === mode) return true;
    try {
      await location.startUpdates({ isBackground: mode === 'background' });
    } catch {
      return false;
    }
    runningMode = mode;
    postponeStoppedNotification(tripId).catch(logError);
    return true;
  }

  async function applyMode() {
    const tripId = trips.store.getState().currentTripId;
    const { permission, backgroundPermission, areServicesEnabled } =
      device.store.getState().location;
    if (tripId === null || permission !== 'granted') {
      await stopUpdates();
      return tripId === null ? 'off' : 'blocked';
    }
    // Running updates stay on: they resume by themselves when location services come back.
    if (!areServicesEnabled) return 'blocked';
    const modes =
      backgroundPermission === 'granted' ? ['background', 'foreground'] : ['foreground'];
    for (const mode of modes) {
      if (await startUpdates(mode, tripId)) return mode;
    }
    return 'blocked';
  }

  const updateMode = coalesceTask(async () => {
    const mode = await applyMode();
    if (mode !== store.getState().mode) store.setState({ mode });
  });

  return {
    store,
    postponeStoppedNotification,
    subscribe: () => [trips.store.subscribe(updateMode), device.store.subscribe(updateMode)],
    runTick: updateMode,
    eraseData: updateMode,
  };
}
