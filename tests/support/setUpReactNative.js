import 'react-native-gesture-handler/jestSetup.js';

import { act } from '@testing-library/react-native';
import { Dimensions, NativeModules, Platform, ReactNativeVersion } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The Jest preset reports version 1000.0, for which React Navigation uses a deprecated module.
const { major, minor } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor });

// A screen transition updates the navigator's state when it finishes, which must happen in act().
NativeModules.NativeAnimatedModule.startAnimatingNode = (_id, _nodeTag, _config, onEnd) => {
  setTimeout(() => act(() => onEnd({ finished: true })));
};

// Hermes has no Buffer. If one exists while @exodus/bytes loads, it assumes Node and asks Expo's
// UTF-8-only TextDecoder for other encodings.
const { Buffer: NodeBuffer } = globalThis;
delete globalThis.Buffer;
jest.requireActual('@exodus/bytes/encoding.js');
globalThis.Buffer = NodeBuffer;

// Jest's default window is 750 dp wide, which the app lays out as a tablet.
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
beforeEach(() => Dimensions.set({ window: PHONE_WINDOW }));
