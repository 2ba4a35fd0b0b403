// Runs the emulators and the dev entry until Ctrl-C.
import path from 'node:path';

import { execa } from 'execa';
import getPort from 'get-port';

import { createInterruptSignal } from './createInterruptSignal.js';
import { checkPrerequisites } from './prerequisites.js';
import { PROJECT_ID, startEmulators } from './startEmulators.js';

const lanHost = process.env.DEV_HOST;
const host = lanHost ?? '127.0.0.1';

async function runMetro(emulators, cancelSignal) {
  const port = await getPort({ port: 8081 });
  console.log(`Browser preview: http://localhost:${port}`);
  const hostFlag = lanHost ? '--lan' : '--localhost';
  const { exitCode } = await execa('expo', ['start', 'dev', hostFlag, '--port', String(port)], {
    env: {
      ...emulators.environment,
      EXPO_PUBLIC_EMULATORS: JSON.stringify({
        projectId: PROJECT_ID,
        host,
        ports: emulators.ports,
      }),
      REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
    },
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
    cancelSignal,
  });
  return exitCode;
}

checkPrerequisites();
await import('./buildMap.js');

const signal = createInterruptSignal();
console.log(`Starting the Firebase emulators on ${host}`);
let emulators;
try {
  emulators = await startEmulators({
    host,
    // Stable ports let an open preview and its share links outlive a restart.
    ports: {
      auth: await getPort({ host, port: 9099 }),
      firestore: await getPort({ host, port: 8080 }),
      functions: await getPort({ host, port: 5001 }),
    },
    dataDirectory: path.resolve('.firebase/emulatorData'),
    signal,
  });
  process.exitCode = await runMetro(emulators, signal);
} catch (error) {
  if (!signal.aborted) throw error;
} finally {
  await emulators?.stop();
}
