// Runs a command with the addresses of fresh emulators in its environment, then stops them.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startEmulators } from './startEmulators.js';

const [command, ...commandArguments] = process.argv.slice(2);
if (!command) {
  console.error('Usage: node scripts/withEmulators.js <command> [argument...]');
  process.exit(2);
}

const interruption = new AbortController();
for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signalName, () => interruption.abort());
}

const emulators = await startEmulators({ signal: interruption.signal });
try {
  const child = spawn(command, commandArguments, {
    env: { ...process.env, ...emulators.environment, EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: 'inherit',
    signal: interruption.signal,
  });
  const [exitCode] = await once(child, 'exit');
  process.exitCode = exitCode ?? 1;
} finally {
  await emulators.stop();
}
