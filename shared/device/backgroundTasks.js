import { defineTask } from 'expo-task-manager';

import { LOCATION_TASK_NAME } from './location.js';
import { NOTIFICATION_TASK_NAME } from './notifications.js';

/**
 * An entry point must call this at module scope: the system can launch the bundle for a task alone,
 * with no React tree, and expo-task-manager unregisters a task that it finds undefined.
 */
export function defineBackgroundTasks({ location, notifications }, services) {
  defineTask(LOCATION_TASK_NAME, async (taskBody) => {
    await services.start();
    await location.runTask(taskBody);
  });

  defineTask(NOTIFICATION_TASK_NAME, async (taskBody) => {
    await services.start();
    await notifications.runTask(taskBody);
  });
}
