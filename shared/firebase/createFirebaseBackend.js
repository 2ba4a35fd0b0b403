import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, inMemoryPersistence } from 'firebase/auth';
import * as full from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import once from 'lodash/once.js';

import { createListeners } from './listeners.js';
import { createReads } from './reads.js';
import { LONG_TIMEOUT_MS } from './requests.js';
import { createServerTimeSampler } from './serverTimeSampler.js';
import { createSession } from './session.js';
import { toDocument } from './snapshots.js';
import { createWrites } from './writes.js';

const FUNCTIONS_REGION = 'us-central1';

/**
 * Creates the backend adapter that docs/sync.md describes.
 *
 * - `config`: `{ apiKey, projectId, appId }`.
 * - `persistence`: where firebase/auth keeps the anonymous user.
 * - `appName`: distinguishes the instances in one process, and is part of the stored user's key.
 * - `emulators`: `{ host, ports: { auth, firestore, functions } }`, in place of the hosted services.
 */
export function createFirebaseBackend({
  config,
  persistence = inMemoryPersistence,
  appName,
  emulators,
}) {
  const app = initializeApp(config, appName);
  const auth = initializeAuth(app, { persistence });
  const functions = getFunctions(app, FUNCTIONS_REGION);
  const liteFirestore = lite.getFirestore(app);
  const fullFirestore = full.initializeFirestore(app, {
    localCache: full.memoryLocalCache({ garbageCollector: full.memoryEagerGarbageCollector() }),
  });
  // Callers receive every failure as an error. The SDK would also log the request's coordinates.
  lite.setLogLevel('silent');
  full.setLogLevel('silent');

  let functionsUrl = `https://${FUNCTIONS_REGION}-${config.projectId}.cloudfunctions.net`;
  if (emulators) {
    const { host, ports } = emulators;
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
    connectFunctionsEmulator(functions, host, ports.functions);
    lite.connectFirestoreEmulator(liteFirestore, host, ports.firestore);
    full.connectFirestoreEmulator(fullFirestore, host, ports.firestore);
    functionsUrl = `http://${host}:${ports.functions}/${config.projectId}/${FUNCTIONS_REGION}`;
  }

  const session = createSession(auth);
  const serverTime = createServerTimeSampler();
  const { fetchOwnMember, ...reads } = createReads({
    firestore: liteFirestore,
    session,
    readSnapshot,
  });

  function readSnapshot(snapshot) {
    const document = toDocument(snapshot);
    if (document) serverTime.sampleDocument(document);
    return document;
  }

  async function callFunction(name, data) {
    const callable = httpsCallable(functions, name, { timeout: LONG_TIMEOUT_MS });
    const finishSample = serverTime.startSample();
    const response = await session.sendRequest(() => callable(data), LONG_TIMEOUT_MS);
    finishSample(response.data.serverTime);
    return response.data;
  }

  return {
    ...reads,
    ...createWrites({ firestore: liteFirestore, session, serverTime }),
    ...createListeners({ firestore: fullFirestore, session, readSnapshot, fetchOwnMember }),
    callFunction,
    signIn: session.signIn,
    signOut: session.signOut,
    subscribeToServerTime: serverTime.subscribe,
    getShareUrl: (token) => `${functionsUrl}/shareView/${token}`,
    close: once(() => deleteApp(app)),
  };
}
