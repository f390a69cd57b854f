import { attachLock } from './attachLock';
import { issueSetupToken } from './issueSetupToken';
import { markOfflineLocks } from './markOfflineLocks';
import { pairLock } from './pairLock';
import { removeLock } from './removeLock';
import { syncLock } from './syncLock';
import { updateLockSettings } from './updateLockSettings';
import type { FunctionBuilder } from '../runtime/functionBuilder';

export function createLockFunctions(builder: FunctionBuilder) {
  return {
    attachLock: builder.buildCallable('attachLock', attachLock),
    issueSetupToken: builder.buildCallable('issueSetupToken', issueSetupToken),
    pairLock: builder.buildCallable('pairLock', pairLock),
    removeLock: builder.buildCallable('removeLock', removeLock),
    updateLockSettings: builder.buildCallable('updateLockSettings', updateLockSettings),
    // A held poll is idle, so one instance serves many locks.
    syncLock: builder.buildHttpFunction(syncLock, {
      concurrency: 500,
      maxInstances: 40,
      memory: '1GiB',
      timeoutSeconds: 60,
    }),
    markOfflineLocks: builder.buildScheduledJob(markOfflineLocks, {
      schedule: '*/2 * * * *',
      timeoutSeconds: 110,
    }),
  };
}
