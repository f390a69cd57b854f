import { coalesceCalls } from './coalesceCalls';
import type { OpeningDependencies } from './dependencies';
import { buildUploadRequest, selectUploadBatch } from './uploadBatch';
import type { KeyStore } from '../../stores/keyStore';
import type { UploadQueue } from '../../stores/uploadQueue';

/** A slower response may have waited while the app was suspended, so its `serverTime` is stale. */
const MAX_CLOCK_ROUND_TRIP_MS = 10_000;

export type KeySync = ReturnType<typeof createKeySync>;

/** Exchanges tokens and events with the server. Offline, each function does nothing. */
export function createKeySync(
  { api, clock, userId, canSendCalls }: OpeningDependencies,
  keys: KeyStore,
  uploadQueue: UploadQueue
) {
  const refreshTokens = coalesceCalls(async () => {
    if (!canSendCalls()) return;
    const requestedAt = Date.now();
    const response = await api.callFunction('issueOpenTokens', {});
    if (Date.now() - requestedAt <= MAX_CLOCK_ROUND_TRIP_MS)
      clock.setServerTime(response.serverTime);
    await keys.replaceTokens(response);
  });

  const flushQueue = coalesceCalls(async () => {
    while (canSendCalls()) {
      const batch = selectUploadBatch(uploadQueue.store.getState().uploads, userId);
      if (batch.length === 0) return;
      const { locks } = await api.callFunction('uploadAccessEvents', buildUploadRequest(batch));
      keys.updateReceiptCursors(locks);
      await uploadQueue.removeUploads(batch);
    }
  });

  return {
    refreshTokens,
    flushQueue,
    async syncAll(): Promise<void> {
      await Promise.all([refreshTokens(), flushQueue()]);
    },
  };
}
