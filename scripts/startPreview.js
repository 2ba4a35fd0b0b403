import { once } from 'node:events';
import { createServer } from 'node:http';

import { execa } from 'execa';
import sirv from 'sirv';

import { PROJECT_ID } from './startEmulators.js';

const HOST = '127.0.0.1';

/** Serves a static export of the dev entry. Its `url` connects the page to `emulators`. */
export async function startPreview({ emulators, signal }) {
  await execa('expo', ['export', '--platform', 'web', '--no-minify'], {
    env: { ...emulators.environment, EXPO_UNSTABLE_HEADLESS: '1' },
    cwd: 'dev',
    preferLocal: true,
    cancelSignal: signal,
  });
  const server = createServer(sirv('dev/dist')).listen(0, HOST);
  await once(server, 'listening');

  const url = new URL(`http://${HOST}:${server.address().port}`);
  const emulatorAddress = { projectId: PROJECT_ID, host: HOST, ports: emulators.ports };
  url.searchParams.set('emulators', JSON.stringify(emulatorAddress));
  return { url: url.href, stop: () => server.close() };
}
