import { randomUUID } from 'node:crypto';

import { createFakeAppState } from '../../dev/standIns/appState.js';
import { createFakeSecureStore } from '../../dev/standIns/secureStore.js';
import { createFakeWatchLink } from '../../dev/watch/fakeWatchLink.js';
import { createPhoneClient } from '../../watch/phoneClient.js';
import { createGroup } from './createGroup.js';
import { flushPromises } from './flushPromises.js';

/** The watch's real client on stand-in hardware, connected to `link`. */
export async function createWatch({ link, clock }) {
  const vibrations = [];
  const adapters = {
    link: link.watchEnd,
    clock,
    appState: createFakeAppState(),
    secureStore: createFakeSecureStore(),
    random: { createUuid: randomUUID },
    vibrate: (effectName) => vibrations.push(effectName),
  };
  let stopClient = null;

  const watch = {
    ...adapters,
    vibrations,
    getState: () => watch.client.store.getState(),

    async restart() {
      stopClient?.();
      watch.client = createPhoneClient(adapters);
      stopClient = watch.client.start();
      await flushPromises();
    },
  };

  await watch.restart();
  return watch;
}

/** `createGroup`, with a watch paired to the first phone. */
export async function createGroupWithWatch(groupOptions) {
  const link = createFakeWatchLink();
  const group = await createGroup({
    getPhoneOptions: (index) => (index === 0 ? { watchLink: link.phoneEnd } : {}),
    ...groupOptions,
  });
  return { ...group, link, watch: await createWatch({ link, clock: group.clock }) };
}
