import { browserLocalPersistence } from 'firebase/auth';

import { createDatabase } from '../../shared/device/database.js';
import { random } from '../../shared/device/random.js';
import { createDevSession } from '../createDevSession.js';
import { LOOPBACK_HOST } from '../createEmulatorBackend.js';
import { showToast } from '../panel/toast.js';
import { createBrowserMapFiles } from '../standIns/browserMapFiles.js';
import { createFakeClock } from '../standIns/clock.js';
import { createBrowserPlatform } from './browserPlatform.js';
import { claimOrigin, getPhoneIndex } from './phoneOrigins.js';

const storage = {
  getItemSync: (key) => localStorage.getItem(key),
  setItemSync: (key, value) => localStorage.setItem(key, value),
};

/** A further phone uses its own host name, because all tabs share the connection limit per host. */
function getEmulators(query) {
  const emulators = JSON.parse(query.emulators ?? process.env.EXPO_PUBLIC_EMULATORS);
  const { hostname } = window.location;
  const isFurtherPhone = emulators.host === LOOPBACK_HOST && getPhoneIndex(hostname) > 1;
  return isFurtherPhone ? { ...emulators, host: hostname } : emulators;
}

/** The session of the browser preview. docs/development.md lists its query parameters. */
export function createBrowserSession() {
  claimOrigin(window);
  const query = Object.fromEntries(new URLSearchParams(window.location.search));
  const session = createDevSession({
    adapters: {
      database: createDatabase(),
      mapFiles: createBrowserMapFiles(),
      random,
      ...(query.clock && { clock: createFakeClock(Number(query.clock)) }),
    },
    platform: createBrowserPlatform({
      initialUrl: query.link,
      onOpenSettings: () => session.panelStore.setState({ isOpen: true, tabName: 'Phone' }),
    }),
    emulators: getEmulators(query),
    authPersistence: browserLocalPersistence,
    storage,
  });

  session.notifications.subscribeToShown(showToast);
  if (query.panel === 'hidden') {
    session.panelStore.setState({ isHidden: true });
  } else if (query.panel) {
    session.panelStore.setState({ isOpen: true, tabName: query.panel });
  }
  return session;
}
