import { AppState, Platform } from 'react-native';

import { flushPromises } from '../../tests/support/flushPromises.js';
import {
  changeAppState,
  createNativeLocation,
  nativeModules,
  resetNativeModules,
} from '../../tests/support/nativeModules.js';
import { createLocation, LOCATION_TASK_NAME } from './location.js';

const { ExpoLocation } = nativeModules;

function subscribeListener(location) {
  const listener = jest.fn();
  location.subscribeToFixes(listener);
  return listener;
}

beforeEach(resetNativeModules);

describe('a locked, motionless phone', () => {
  test('requests fixes with no distance filter', async () => {
    await createLocation().startUpdates({ isBackground: true });

    expect(ExpoLocation.startLocationUpdatesAsync).toHaveBeenCalledWith(
      LOCATION_TASK_NAME,
      expect.objectContaining({ distanceInterval: 0, timeInterval: 10_000 }),
    );
  });

  test('requests the options that stop the system from suspending updates', async () => {
    await createLocation().startUpdates({ isBackground: true });

    const [, options] = ExpoLocation.startLocationUpdatesAsync.mock.lastCall;
    expect(options).toMatchObject(
      Platform.select({
        android: { foregroundService: { killServiceOnDestroy: false } },
        ios: { pausesUpdatesAutomatically: false, showsBackgroundLocationIndicator: true },
      }),
    );
  });
});

describe('the background task', () => {
  test('delivers a late batch of ten fixes with their original timestamps', async () => {
    const location = createLocation();
    const listener = subscribeListener(location);
    const timestamps = Array.from({ length: 10 }, (_, index) => 1_700_000_000_000 + index * 30_000);

    await location.runTask({
      data: { locations: timestamps.map((timestamp) => createNativeLocation({ timestamp })) },
    });

    const [fixes] = listener.mock.lastCall;
    expect(fixes.map((fix) => fix.timestamp)).toEqual(timestamps);
  });

  test('rounds a fractional timestamp, which the position schema would refuse', async () => {
    const location = createLocation();
    const listener = subscribeListener(location);

    await location.runTask({ data: { locations: [createNativeLocation({ timestamp: 1000.62 })] } });

    expect(listener).toHaveBeenCalledWith([expect.objectContaining({ timestamp: 1001 })]);
  });

  test('drops a location that a negative accuracy marks as invalid', async () => {
    const location = createLocation();
    const listener = subscribeListener(location);

    await location.runTask({ data: { locations: [createNativeLocation({ accuracy: -1 })] } });

    expect(listener).toHaveBeenCalledWith([]);
  });

  test('calls the listener with no fixes after a location error', async () => {
    const location = createLocation();
    const listener = subscribeListener(location);

    await location.runTask({ data: null, error: { code: 0, message: 'Location unknown' } });

    expect(listener).toHaveBeenCalledWith([]);
  });
});

describe('starting and stopping', () => {
  test('adopts a running task in the background without registering it again', async () => {
    AppState.currentState = 'background';
    ExpoLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

    await createLocation().startUpdates({ isBackground: true });

    expect(ExpoLocation.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test('registers an adopted task again when the app is opened', async () => {
    AppState.currentState = 'background';
    ExpoLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
    await createLocation().startUpdates({ isBackground: true });

    changeAppState('active');
    await flushPromises();

    expect(ExpoLocation.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });

  test('does not start the task when the app is opened with tracking off', async () => {
    await createLocation().stopUpdates();

    changeAppState('active');
    await flushPromises();

    expect(ExpoLocation.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test('registers the task once for two concurrent calls', async () => {
    const location = createLocation();

    await Promise.all([
      location.startUpdates({ isBackground: true }),
      location.startUpdates({ isBackground: true }),
    ]);

    expect(ExpoLocation.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });

  test('keeps foreground updates running when the task cannot start', async () => {
    const location = createLocation();
    const listener = subscribeListener(location);
    await location.startUpdates({ isBackground: false });
    const [watchId] = ExpoLocation.watchPositionImplAsync.mock.lastCall;
    ExpoLocation.startLocationUpdatesAsync.mockRejectedValue(new Error('Not in the foreground'));

    await expect(location.startUpdates({ isBackground: true })).rejects.toThrow();
    ExpoLocation.emit('Expo.locationChanged', {
      watchId,
      location: createNativeLocation({ latitude: 47 }),
    });

    expect(listener).toHaveBeenCalledWith([expect.objectContaining({ lat: 47 })]);
  });

  test('stops a task that an earlier process started', async () => {
    ExpoLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

    await createLocation().stopUpdates();

    expect(ExpoLocation.stopLocationUpdatesAsync).toHaveBeenCalledWith(LOCATION_TASK_NAME);
  });

  test('stops foreground updates that are still starting', async () => {
    const location = createLocation();

    await Promise.all([location.startUpdates({ isBackground: false }), location.stopUpdates()]);

    const [watchId] = ExpoLocation.watchPositionImplAsync.mock.lastCall;
    expect(ExpoLocation.removeWatchAsync).toHaveBeenCalledWith(watchId);
  });
});

describe('status', () => {
  test('reports a full grant', async () => {
    expect(await createLocation().getStatus()).toEqual({
      permission: 'granted',
      backgroundPermission: 'granted',
      isPrecise: true,
      areServicesEnabled: true,
    });
  });

  test('reports location services as off although the permission is granted', async () => {
    ExpoLocation.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await createLocation().getStatus()).toMatchObject({
      permission: 'granted',
      areServicesEnabled: false,
    });
  });

  test('reports an approximate grant as not precise', async () => {
    ExpoLocation.getForegroundPermissionsAsync.mockResolvedValue({
      status: 'granted',
      granted: true,
      [Platform.OS]: { accuracy: Platform.select({ android: 'coarse', ios: 'reduced' }) },
    });

    expect(await createLocation().getStatus()).toMatchObject({
      permission: 'granted',
      isPrecise: false,
    });
  });

  test('has no last known fix while the permission is denied', async () => {
    ExpoLocation.getForegroundPermissionsAsync.mockResolvedValue({
      status: 'denied',
      granted: false,
    });
    ExpoLocation.getLastKnownPositionAsync.mockRejectedValue(new Error('Not authorized'));

    expect(await createLocation().getLastKnownFix()).toBeNull();
  });
});
