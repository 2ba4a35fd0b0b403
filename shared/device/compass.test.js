import { Dimensions } from 'react-native';

import { nativeModules, resetNativeModules } from '../../tests/support/nativeModules.js';
import { subscribeToHeading } from './compass.js';

const { ExpoLocation } = nativeModules;

function readHeading(heading) {
  const headingPromise = new Promise(subscribeToHeading);
  const [watchId] = ExpoLocation.watchDeviceHeading.mock.lastCall;
  ExpoLocation.emit('Expo.headingChanged', { watchId, heading });
  return headingPromise;
}

beforeEach(resetNativeModules);

test('wraps a negative heading into 0 to 360 degrees', async () => {
  expect(await readHeading({ trueHeading: -12, accuracy: 3 })).toBe(348);
});

test('reports no heading while true north is unknown', async () => {
  expect(await readHeading({ trueHeading: -1, accuracy: 3 })).toBeNull();
});

test('reports no heading from an uncalibrated compass', async () => {
  expect(await readHeading({ trueHeading: 90, accuracy: 1 })).toBeNull();
});

test('reports no heading in landscape', async () => {
  jest.spyOn(Dimensions, 'get').mockReturnValueOnce({ width: 844, height: 390 });

  expect(await readHeading({ trueHeading: 90, accuracy: 3 })).toBeNull();
});

test('reports no heading when the compass cannot start', async () => {
  ExpoLocation.watchDeviceHeading.mockRejectedValue(new Error('Not authorized'));

  expect(await new Promise(subscribeToHeading)).toBeNull();
});
