import { createStore } from 'zustand/vanilla';

import { THRESHOLDS } from '../../functions/contract/limits.js';
import { SECOND_MS } from '../../functions/contract/time.js';
import { createSampleRoute, SAMPLE_TRAILHEAD } from './sampleRoute.js';
import { createWalkingPath } from './walkingPath.js';

const FIX_INTERVAL_MS = 10 * SECOND_MS;
const DISTANCE_PER_FIX_M = 13;
const ACCURACY_M = 8;
const OFF_ROUTE_MARGIN_M = 100;
const STEP_LENGTH_M = 0.7;
const RESTING_HEART_RATE = 74;
const WALKING_HEART_RATE = 118;
const DEFAULT_ROUTE = createSampleRoute(SAMPLE_TRAILHEAD);

/**
 * Feeds a fake `device` with fixes along the current trip's route, or along the sample
 * route if there is none. `mode` is 'walking', 'stopped', 'offRoute' or 'noFixes'.
 */
export function createWalker({ services, device, walkedM = 0 }) {
  const store = createStore(() => ({ mode: 'walking', walkedM }));
  const pathsByRoute = new WeakMap();

  async function loadPath(trip) {
    const route = (trip && (await services.routes.loadRoute(trip.id))) ?? DEFAULT_ROUTE;
    if (!pathsByRoute.has(route)) {
      pathsByRoute.set(route, createWalkingPath(route));
    }
    return pathsByRoute.get(route);
  }

  async function emitFix() {
    const trip = services.trips.getCurrentTrip();
    const path = await loadPath(trip);
    const state = store.getState();
    if (state.mode === 'noFixes') {
      return;
    }
    const deviationM = trip?.deviationM ?? THRESHOLDS.deviationM.defaultValue;
    const point =
      state.mode === 'offRoute'
        ? path.getPointOffRoute(state.walkedM, deviationM + OFF_ROUTE_MARGIN_M)
        : path.getPointOnRoute(state.walkedM);
    const deviceTimeMs = services.clock.now() - services.clock.getOffsetMs();
    const beatsPerMinute = state.mode === 'stopped' ? RESTING_HEART_RATE : WALKING_HEART_RATE;
    device.health.setHeartRate({ beatsPerMinute, measuredAt: deviceTimeMs });
    device.health.setSteps(Math.round(state.walkedM / STEP_LENGTH_M));
    await device.location.emitFixes([{ ...point, accuracyM: ACCURACY_M, timestamp: deviceTimeMs }]);
  }

  async function advancePosition() {
    if (services.trips.getCurrentTrip() && store.getState().mode !== 'stopped') {
      store.setState((state) => ({ walkedM: state.walkedM + DISTANCE_PER_FIX_M }));
    }
    await emitFix();
  }

  return {
    store,
    emitFix,
    setMode: (mode) => store.setState({ mode }),

    /** Emits a fix now and every FIX_INTERVAL_MS. Resolves to a function that stops it. */
    async start() {
      await emitFix();
      return services.clock.setInterval(advancePosition, FIX_INTERVAL_MS);
    },
  };
}
