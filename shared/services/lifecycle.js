import { createStore } from 'zustand/vanilla';

import { isDue } from '../domain/backoff.js';
import { logError, runIsolated } from './tasks.js';
import { TICK_INTERVAL_MS } from './tick.js';

/**
 * Starts, ticks and stops the services. Each may have any of:
 * - `load()`: reads its state from the phone, in list order.
 * - `subscribe()`: attaches its listeners once all have loaded, and returns their unsubscribes.
 * - `runTick()`: its time-driven work. `localServices` run in order; `remoteServices` wait for a
 *   server or a peer, so they run concurrently and delay nothing else.
 */
export function createLifecycle({
  localServices,
  remoteServices,
  storage,
  fixRecorder,
  location,
  clock,
}) {
  const store = createStore(() => ({ status: 'loading' }));
  const services = [...localServices, ...remoteServices];
  let startPromise = null;
  let unsubscribes = [];
  let lastTickAt = -Infinity;

  function runLocalTick() {
    return runIsolated(localServices.map((service) => () => service.runTick?.()));
  }

  function runRemoteTick() {
    return Promise.all(remoteServices.map((service) => runIsolated([() => service.runTick?.()])));
  }

  async function runTick() {
    lastTickAt = clock.now();
    await Promise.all([runRemoteTick(), runLocalTick()]);
  }

  // Android runs no timers between background tasks, so fixes drive the tick too.
  async function handleFixes(fixes) {
    await runIsolated([() => fixRecorder.recordFixes(fixes)]);
    const intervalMs = TICK_INTERVAL_MS / 2;
    if (isDue({ lastAt: lastTickAt, intervalMs, now: clock.now() })) await runTick();
  }

  async function startServices() {
    store.setState({ status: 'loading' });
    await storage.open();
    for (const service of services) await service.load?.();
    unsubscribes = [
      ...services.flatMap((service) => service.subscribe?.() ?? []),
      location.subscribeToFixes(handleFixes),
      clock.setInterval(runTick, TICK_INTERVAL_MS),
    ];
    runRemoteTick();
    await runLocalTick();
    store.setState({ status: 'ready' });
  }

  /** Idempotent, and never waits for the network. A failed start can be tried again. */
  function start() {
    startPromise ??= startServices().catch((error) => {
      logError(error);
      stop();
      store.setState({ status: 'failed' });
    });
    return startPromise;
  }

  function stop() {
    for (const unsubscribe of unsubscribes.splice(0)) unsubscribe();
    startPromise = null;
  }

  return { store, start, stop, runTick };
}
