import { spawn } from 'node:child_process';
import { addAbortListener } from 'node:events';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import getPort from 'get-port';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
const LOOPBACK_HOST = '127.0.0.1';
const READY_MESSAGE = 'All emulators ready';
const PUBLIC_EMULATORS = ['auth', 'firestore', 'functions'];
const INTERNAL_EMULATORS = ['hub', 'logging', 'eventarc', 'tasks'];

/** The `demo-` prefix keeps the Firebase CLI and SDKs away from any real project. */
export const PROJECT_ID = 'demo-trailkin';

const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

/** The CLI reads addresses only from its configuration file. */
async function createConfig(host, ports) {
  const config = JSON.parse(await readFile(path.join(ROOT_DIRECTORY, 'firebase.dev.json'), 'utf8'));
  for (const name of PUBLIC_EMULATORS) {
    config.emulators[name] = { host, port: ports[name] ?? (await getPort({ host })) };
  }
  for (const name of INTERNAL_EMULATORS) {
    config.emulators[name] = { host: LOOPBACK_HOST, port: await getPort({ host: LOOPBACK_HOST }) };
  }
  config.emulators.firestore.websocketPort = await getPort({ host });
  return config;
}

function waitUntilReady(cli, onOutput) {
  return new Promise((resolve, reject) => {
    const startupLines = [];
    let isReady = false;
    for (const input of [cli.stdout, cli.stderr]) {
      createInterface({ input }).on('line', (line) => {
        onOutput?.(line);
        if (line.includes(READY_MESSAGE)) {
          isReady = true;
          resolve();
        } else if (!isReady) {
          startupLines.push(line);
        }
      });
    }
    cli.once('error', (cause) => {
      reject(new Error('Cannot run "firebase". The Firebase CLI must be on PATH.', { cause }));
    });
    cli.once('close', (exitCode) => {
      reject(new Error(`The emulators exited with code ${exitCode}:\n${startupLines.join('\n')}`));
    });
  });
}

/**
 * Starts the Auth, Firestore and Functions emulators and resolves when they accept requests.
 * `ports` may name `auth`, `firestore` and `functions`; every other port is a free one.
 * With `dataDirectory`, an absolute path, users and documents persist between runs.
 * `onOutput(line)` receives the CLI's output, and aborting `signal` stops the emulators.
 */
export async function startEmulators({
  host = LOOPBACK_HOST,
  ports = {},
  dataDirectory,
  onOutput,
  signal,
} = {}) {
  const config = await createConfig(host, ports);
  const { auth, firestore, functions, hub } = config.emulators;
  // Paths in the file are relative to it and may not leave its directory.
  const configPath = path.join(ROOT_DIRECTORY, `firebase.generated-${hub.port}.json`);
  await writeFile(configPath, JSON.stringify(config));
  // The CLI's logs and hub locator have fixed names, so concurrent runs need separate directories.
  const runDirectory = await mkdtemp(path.join(tmpdir(), 'trailkin-'));
  if (dataDirectory) {
    await mkdir(dataDirectory, { recursive: true });
  }

  const cli = spawn(
    'firebase',
    [
      'emulators:start',
      `--only=${PUBLIC_EMULATORS.join(',')}`,
      '--project',
      PROJECT_ID,
      '--config',
      configPath,
      ...(dataDirectory ? ['--import', dataDirectory, '--export-on-exit'] : []),
    ],
    {
      cwd: runDirectory,
      env: {
        ...process.env,
        ...OFFLINE_ENVIRONMENT,
        TMPDIR: runDirectory,
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
      stdio: ['ignore', 'pipe', 'pipe'],
      // A second SIGINT makes the CLI exit without stopping Java, so Ctrl-C must not reach it too.
      detached: true,
    },
  );
  const cleanup = new Promise((resolve) => cli.once('close', resolve)).then(() =>
    Promise.all([rm(configPath), rm(runDirectory, { recursive: true, force: true })]),
  );

  async function stop() {
    if (!cli.killed) {
      cli.kill('SIGINT');
    }
    await cleanup;
  }

  process.once('exit', stop);
  if (signal) {
    addAbortListener(signal, stop);
  }
  try {
    await waitUntilReady(cli, onOutput);
  } catch (error) {
    await stop();
    throw error;
  }

  return {
    ports: { auth: auth.port, firestore: firestore.port, functions: functions.port },
    environment: {
      ...OFFLINE_ENVIRONMENT,
      GCLOUD_PROJECT: PROJECT_ID,
      FIREBASE_AUTH_EMULATOR_HOST: `${host}:${auth.port}`,
      FIRESTORE_EMULATOR_HOST: `${host}:${firestore.port}`,
      FUNCTIONS_EMULATOR_HOST: `${host}:${functions.port}`,
    },
    stop,
  };
}
