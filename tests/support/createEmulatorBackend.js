import { randomUUID } from 'node:crypto';

import { createFirebaseBackend } from '../../shared/firebase/createFirebaseBackend.js';

/** The options of createFirebaseBackend for the emulators that scripts/withEmulators.js starts. */
export function getEmulatorOptions() {
  const { env } = process;
  if (!env.FIRESTORE_EMULATOR_HOST) {
    throw new Error('FIRESTORE_EMULATOR_HOST is not set. Run under scripts/withEmulators.js.');
  }
  const parseAddress = (address) => new URL(`http://${address}`);
  const getPort = (address) => Number(parseAddress(address).port);
  return {
    config: { apiKey: 'emulator', projectId: env.GCLOUD_PROJECT },
    emulators: {
      host: parseAddress(env.FIRESTORE_EMULATOR_HOST).hostname,
      ports: {
        auth: getPort(env.FIREBASE_AUTH_EMULATOR_HOST),
        firestore: getPort(env.FIRESTORE_EMULATOR_HOST),
        functions: getPort(env.FUNCTIONS_EMULATOR_HOST),
      },
    },
  };
}

/** A new client with its own uid. The caller closes it. */
export function createEmulatorBackend(overrides = {}) {
  return createFirebaseBackend({ ...getEmulatorOptions(), appName: randomUUID(), ...overrides });
}
