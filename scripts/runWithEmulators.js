import { createInterruptSignal } from './createInterruptSignal.js';
import { startEmulators } from './startEmulators.js';

/**
 * Runs `work({ emulators, signal })` with fresh emulators. Their addresses are in the environment
 * of this process and its children, and Ctrl-C aborts `signal`.
 */
export async function runWithEmulators(work) {
  const signal = createInterruptSignal();
  const emulators = await startEmulators({ signal });
  try {
    Object.assign(process.env, emulators.environment);
    return await work({ emulators, signal });
  } finally {
    await emulators.stop();
  }
}
