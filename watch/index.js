import { registerRootComponent } from 'expo';

import { appState } from '../shared/device/appState.js';
import { random } from '../shared/device/random.js';
import { secureStore } from '../shared/device/secureStore.js';
import { wearLink } from '../shared/device/wearLink.js';
import { KeepAwake } from './components/KeepAwake.js';
import { deviceClock } from './deviceClock.js';
import { createPhoneClient } from './phoneClient.js';
import { vibrate } from './vibration.js';
import { WatchApp } from './WatchApp.js';

const client = createPhoneClient({
  link: wearLink,
  clock: deviceClock,
  appState,
  secureStore,
  random,
  vibrate,
});
const platform = { KeepAwake, vibrate };

client.start();
registerRootComponent(() => <WatchApp client={client} platform={platform} />);
