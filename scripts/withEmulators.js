// Runs a command with the addresses of fresh emulators in its environment, then stops them.
import { execa } from 'execa';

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
  const { exitCode, failed, shortMessage } = await execa(command, commandArguments, {
    env: { ...emulators.environment, EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: 'inherit',
    preferLocal: true,
    cancelSignal: signal,
    reject: false,
  });
  if (failed) {
    console.error(shortMessage);
    process.exitCode = exitCode || 1;
  }
} finally {
  await emulators.stop();
}
