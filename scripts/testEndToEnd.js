// Runs the e2e Jest project against a static export of the dev entry and fresh emulators.
import { once } from 'node:events';
import { createServer } from 'node:http';

import { execa } from 'execa';
import sirv from 'sirv';

import { createInterruptSignal } from './createInterruptSignal.js';
import { checkPrerequisites } from './prerequisites.js';
import { PROJECT_ID, startEmulators } from './startEmulators.js';

const HOST = '127.0.0.1';

checkPrerequisites();
await import('./buildMap.js');

const signal = createInterruptSignal();
const emulators = await startEmulators({ host: HOST, signal });
const server = createServer();
const runCommand = execa({
  env: { ...emulators.environment, EXPO_UNSTABLE_HEADLESS: '1' },
  preferLocal: true,
  stdio: 'inherit',
  cancelSignal: signal,
});

try {
  await runCommand('expo', ['export', 'dev', '--platform', 'web', '--no-minify']);
  server.on('request', sirv('dev/dist')).listen(0, HOST);
  await once(server, 'listening');

  const previewUrl = new URL(`http://${HOST}:${server.address().port}`);
  const emulatorAddress = { projectId: PROJECT_ID, host: HOST, ports: emulators.ports };
  previewUrl.searchParams.set('emulators', JSON.stringify(emulatorAddress));
  const { exitCode } = await runCommand(
    'jest',
    ['--selectProjects', 'e2e', '--runInBand', ...process.argv.slice(2)],
    { env: { PREVIEW_URL: previewUrl.href }, reject: false },
  );
  process.exitCode = exitCode ?? 1;
} finally {
  server.close();
  await emulators.stop();
}
