import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { logError } from '../utils/logError';

export interface BackgroundTaskGateway {
  /** Call it while the bundle loads, because a background launch renders nothing. */
  defineTask(runTask: () => Promise<void>): void;
  /** The system decides when the task runs. Scheduling it again changes nothing. */
  scheduleTask(minimumIntervalMinutes: number): Promise<void>;
}

const TASK_NAME = 'soleira.sync';

export const nativeBackgroundTask: BackgroundTaskGateway = {
  defineTask(runTask) {
    defineTask(TASK_NAME, async () => {
      try {
        await runTask();
        return BackgroundTaskResult.Success;
      } catch (error) {
        logError(error);
        return BackgroundTaskResult.Failed;
      }
    });
  },
  scheduleTask: (minimumInterval) => registerTaskAsync(TASK_NAME, { minimumInterval }),
};
