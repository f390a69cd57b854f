import { issueOpenTokens } from './issueOpenTokens';
import { openDoor } from './openDoor';
import { signLockTime } from './signLockTime';
import { uploadAccessEvents } from './uploadAccessEvents';
import type { FunctionBuilder } from '../runtime/functionBuilder';

export function createOpeningFunctions(builder: FunctionBuilder) {
  return {
    issueOpenTokens: builder.buildCallable('issueOpenTokens', issueOpenTokens),
    // A cold start would take much of the 8 s that an opening has.
    openDoor: builder.buildCallable('openDoor', openDoor, { minInstances: 1, timeoutSeconds: 30 }),
    // It is called rarely, and a lock refuses a time that a cold start has delayed by 3 s.
    signLockTime: builder.buildCallable('signLockTime', signLockTime, { minInstances: 1 }),
    uploadAccessEvents: builder.buildCallable('uploadAccessEvents', uploadAccessEvents),
  };
}
