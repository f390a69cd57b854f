import type { AccessResult, Channel } from '@soleira/domain';

import type { BluetoothMonitor } from './bluetoothMonitor';
import type { OpeningDependencies } from './dependencies';
import type { KeySync } from './keySync';
import type { LockScanner } from './lockScanner';
import type { Attempt } from './outcome';
import type { SyncScheduler } from './syncScheduler';
import type { KeyStore } from '../../stores/keyStore';
import type { UploadQueue } from '../../stores/uploadQueue';
import { logError } from '../../utils/logError';

export interface AttemptContext extends OpeningDependencies {
  keys: KeyStore;
  uploadQueue: UploadQueue;
  bluetoothMonitor: BluetoothMonitor;
  scanner: LockScanner;
  sync: KeySync;
  syncScheduler: SyncScheduler;
}

/** Does not wait for the storage, whose delay or failure must not change the result on screen. */
export function logAttempt(
  { uploadQueue, userId, clock }: AttemptContext,
  { attemptId, grant, lock }: Attempt,
  { channel, result, receipt }: { channel: Channel; result: AccessResult; receipt?: string }
): void {
  const event = {
    attemptId,
    grantId: grant.id,
    lockId: lock.lockId,
    channel,
    result,
    at: clock.getTime(),
  };
  uploadQueue.addAttempt({ userId, doorId: grant.doorId, event }, receipt).catch(logError);
}
