import { createFirebaseBackend } from '../shared/firebase/createFirebaseBackend.js';
import { createFaultyBackend } from './standIns/faultyBackend.js';

export const LOOPBACK_HOST = '127.0.0.1';

/** `emulators` is `{ projectId, host, ports }`. The Auth emulator accepts any API key. */
export function createEmulatorBackend({ emulators, persistence, appName }) {
  const config = { apiKey: 'emulator', projectId: emulators.projectId };
  return createFaultyBackend(createFirebaseBackend({ config, emulators, persistence, appName }));
}
