import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundTask } from './BackgroundTask';

const TASK_NAME = 'enxuto.refresh';
const MINIMUM_INTERVAL_MINUTES = 30;

export const nativeBackgroundTask: BackgroundTask = {
  defineTask: (runTask) =>
    TaskManager.defineTask(TASK_NAME, () =>
      runTask().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    ),
  setTaskEnabled: (isEnabled) =>
    isEnabled
      ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK_NAME),
};
