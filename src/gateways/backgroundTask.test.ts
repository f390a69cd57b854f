import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { nativeBackgroundTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/src/BackgroundTask.types'),
  registerTaskAsync: jest.fn(),
}));

function runAsBackgroundTask(task) {
  nativeBackgroundTask.defineTask(task);
  const [, executeTask] = defineTask.mock.lastCall;
  return executeTask();
}

it('registers the task that it defined, with the interval in minutes', async () => {
  nativeBackgroundTask.defineTask(jest.fn());

  await nativeBackgroundTask.scheduleTask(240);

  const [taskName] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 240 });
});

it('reports Success when the task resolves', async () => {
  expect(await runAsBackgroundTask(async () => {})).toBe(BackgroundTaskResult.Success);
});

it('reports Failed when the task rejects', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  const result = await runAsBackgroundTask(() => Promise.reject(new Error('No network')));

  expect(result).toBe(BackgroundTaskResult.Failed);
});
