import { Platform } from 'react-native';

import { MINUTE_MS, SECOND_MS } from '../../functions/contract/time.js';
import {
  changeAppState,
  executeTask,
  nativeModules,
  resetNativeModules,
} from '../../tests/support/nativeModules.js';
import { appState } from './appState.js';
import { defineBackgroundTasks } from './backgroundTasks.js';
import { createLocation, LOCATION_TASK_NAME } from './location.js';

const { notifyTaskFinishedAsync } = nativeModules.ExpoTaskManager;

function launchRuntime(initialState) {
  changeAppState(initialState);
  defineBackgroundTasks({ appState, location: createLocation() }, { start: async () => {} });
}

async function startLocationTask() {
  executeTask(LOCATION_TASK_NAME, { data: { locations: [] } });
  await jest.advanceTimersByTimeAsync(SECOND_MS);
}

beforeEach(() => {
  jest.useFakeTimers();
  resetNativeModules();
});

afterEach(() => jest.clearAllTimers());

test('ends a task at once after the app has been opened', async () => {
  launchRuntime('background');
  changeAppState('active');
  changeAppState('background');

  await startLocationTask();

  expect(notifyTaskFinishedAsync).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  describe('a runtime that the system started for a task', () => {
    beforeEach(() => launchRuntime('background'));

    test('keeps one of three tasks pending', async () => {
      await startLocationTask();
      await startLocationTask();
      await startLocationTask();

      expect(notifyTaskFinishedAsync).toHaveBeenCalledTimes(2);
    });

    test('ends the pending task after 3 minutes', async () => {
      await startLocationTask();

      await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);

      expect(notifyTaskFinishedAsync).toHaveBeenCalledTimes(1);
    });
  });
}
