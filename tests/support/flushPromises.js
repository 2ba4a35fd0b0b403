import { setImmediate } from 'node:timers/promises';

/** With the memory server and test database all work is microtasks, so this waits for all of it. */
export function flushPromises() {
  return setImmediate();
}
