import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { DevApp } from './DevApp.js';

// A static import would also evaluate the phone's native modules in a browser, where they throw.
const session =
  Platform.OS === 'web'
    ? require('./browser/createBrowserSession.js').createBrowserSession()
    : require('./phone/createPhoneSession.js').createPhoneSession();

// For the debugger's console and the end-to-end tests.
globalThis.trailkin = session;

registerRootComponent(() => <DevApp session={session} />);
