import { DomainError, MINUTE_MS } from '@soleira/domain';

import type { OpeningDependencies } from './dependencies';
import type { KeySync } from './keySync';
import type { UploadQueue } from '../../stores/uploadQueue';
import { logError } from '../../utils/logError';

const SYNC_INTERVAL_MS = 30 * MINUTE_MS;
const RETRY_DELAY_MS = 15_000;

export type SyncScheduler = ReturnType<typeof createSyncScheduler>;

/** Syncs on foreground, on reconnection and periodically, and repeats a sync that failed. */
export function createSyncScheduler(
  { gateways, isOnline, watchConnectivity }: OpeningDependencies,
  sync: KeySync,
  uploadQueue: UploadQueue
) {
  let isStarted = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function runWithRetry(operation: () => Promise<void>): void {
    if (!isStarted) return;
    operation().catch((error: unknown) => {
      if (!(error instanceof DomainError)) logError(error);
      clearTimeout(retryTimer);
      if (isStarted) retryTimer = setTimeout(requestSync, RETRY_DELAY_MS);
    });
  }

  function requestSync(): void {
    runWithRetry(sync.syncAll);
  }

  return {
    requestSync,

    /** Returns a function that stops the scheduler. */
    startScheduler(): () => void {
      isStarted = true;
      let wasOnline = isOnline();
      const intervalTimer = setInterval(requestSync, SYNC_INTERVAL_MS);
      const unsubscribeFunctions = [
        gateways.system.watchForeground((isInForeground) => {
          if (isInForeground) requestSync();
        }),
        watchConnectivity(() => {
          if (isOnline() && !wasOnline) requestSync();
          wasOnline = isOnline();
        }),
        uploadQueue.store.subscribe((state, previousState) => {
          if (state.uploads.length > previousState.uploads.length) runWithRetry(sync.flushQueue);
        }),
      ];

      return () => {
        isStarted = false;
        clearInterval(intervalTimer);
        clearTimeout(retryTimer);
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      };
    },
  };
}
