import type { BackgroundTaskGateway } from '../../src/gateways/backgroundTask';

interface FakeBackgroundTask extends BackgroundTaskGateway {
  /** Runs the task as the system would. */
  triggerTask(): Promise<void>;
}

export function createFakeBackgroundTask(): FakeBackgroundTask {
  let definedTask: (() => Promise<void>) | undefined;
  let isScheduled = false;
  return {
    defineTask(runTask) {
      definedTask = runTask;
    },
    async scheduleTask() {
      isScheduled = true;
    },
    async triggerTask() {
      if (!definedTask || !isScheduled)
        throw new Error('triggerTask requires defineTask and scheduleTask');
      await definedTask();
    },
  };
}
