// Runs a command with the addresses of fresh emulators in its environment, then stops them.
import { execa } from 'execa';

import { runWithEmulators } from './runWithEmulators.js';

const [command, ...commandArguments] = process.argv.slice(2);
if (!command) {
  console.error('Usage: node scripts/withEmulators.js <command> [argument...]');
  process.exit(2);
}

await runWithEmulators(async ({ signal }) => {
  const { exitCode, failed, shortMessage } = await execa(command, commandArguments, {
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: 'inherit',
    preferLocal: true,
    cancelSignal: signal,
    reject: false,
  });
  if (failed) {
    console.error(shortMessage);
    process.exitCode = exitCode || 1;
  }
});
