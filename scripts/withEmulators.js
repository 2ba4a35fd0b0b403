// Runs a command with the addresses of fresh emulators in its environment, then stops them.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { createInterruptSignal } from './createInterruptSignal.js';
import { startEmulators } from './startEmulators.js';

const [command, ...commandArguments] = process.argv.slice(2);
if (!command) {
  console.error('Usage: node scripts/withEmulators.js <command> [argument...]');
  process.exit(2);
}

const signal = createInterruptSignal();
const emulators = await startEmulators({ signal });
try {
  const child = spawn(command, commandArguments, {
    env: { ...process.env, ...emulators.environment, EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: 'inherit',
    signal,
  });
  const [exitCode] = await once(child, 'exit');
  process.exitCode = exitCode ?? 1;
} finally {
  await emulators.stop();
}
