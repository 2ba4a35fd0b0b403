import 'react-native-gesture-handler/jestSetup.js';

import { Platform, ReactNativeVersion } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The Jest preset reports version 1000.0, for which React Navigation uses a deprecated module.
const { major, minor } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor });

// Hermes has no Buffer. If one exists while @exodus/bytes loads, it assumes Node and asks Expo's
// UTF-8-only TextDecoder for other encodings.
const { Buffer: NodeBuffer } = globalThis;
delete globalThis.Buffer;
jest.requireActual('@exodus/bytes/encoding.js');
globalThis.Buffer = NodeBuffer;
