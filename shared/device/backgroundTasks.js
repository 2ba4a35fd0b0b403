import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { MINUTE_MS } from '../../functions/contract/time.js';
import { LOCATION_TASK_NAME } from './location.js';
import { NOTIFICATION_TASK_NAME } from './notifications.js';

// expo-task-manager pauses timers once tasks have been pending for 10 minutes without a gap.
const KEEP_ALIVE_MS = 3 * MINUTE_MS;

/**
 * Android destroys a runtime that it started for a task 2 s after the last task ends, which is too
 * soon for a listener to receive an SOS. Until the app is opened, one task therefore stays pending.
 */
function createKeepAlive(appState) {
  let isHeadless = Platform.OS === 'android' && !appState.getIsForeground();
  let pendingTaskCount = 0;
  appState.subscribe((isForeground) => {
    if (isForeground) isHeadless = false;
  });

  return async function runWithKeepAlive(runTask) {
    const shouldStayPending = isHeadless && pendingTaskCount === 0;
    pendingTaskCount += 1;
    try {
      await runTask();
      if (shouldStayPending) await new Promise((resolve) => setTimeout(resolve, KEEP_ALIVE_MS));
    } finally {
      pendingTaskCount -= 1;
    }
  };
}

/**
 * An entry point must call this at module scope: the system can launch the bundle for a task alone,
 * with no React tree, and expo-task-manager unregisters a task that it finds undefined.
 */
export function defineBackgroundTasks({ appState, location, notifications }, services) {
  const runWithKeepAlive = createKeepAlive(appState);

  function defineAdapterTask(taskName, adapter) {
    defineTask(taskName, (taskBody) =>
      runWithKeepAlive(async () => {
        await services.start();
        await adapter.runTask(taskBody);
      }),
    );
  }

  defineAdapterTask(LOCATION_TASK_NAME, location);
  defineAdapterTask(NOTIFICATION_TASK_NAME, notifications);
}
