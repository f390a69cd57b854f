import { MAX_UPLOAD_ITEM_COUNT, type CallableRequest } from '@soleira/domain';

import type { QueuedUpload } from '../../stores/uploadQueue';

/** The server attributes an event without a receipt to the caller, so it waits for its own user. */
function canUpload({ attempt, receipts }: QueuedUpload, userId: string): boolean {
  return attempt === null || receipts.length > 0 || attempt.userId === userId;
}

/** The uploads that `userId` may send, as many as fit in one request. */
export function selectUploadBatch(uploads: QueuedUpload[], userId: string): QueuedUpload[] {
  const batch: QueuedUpload[] = [];
  let itemCount = 0;
  for (const upload of uploads.filter((candidate) => canUpload(candidate, userId))) {
    itemCount += Math.max(upload.receipts.length, 1);
    if (itemCount > MAX_UPLOAD_ITEM_COUNT) break;
    batch.push(upload);
  }
  return batch;
}

export function buildUploadRequest(batch: QueuedUpload[]): CallableRequest<'uploadAccessEvents'> {
  return {
    events: batch.flatMap(({ attempt, receipts }) =>
      attempt && receipts.length === 0 ? attempt.event : []
    ),
    receipts: batch.flatMap(({ receipts }) => receipts),
    reports: batch.flatMap(({ report }) => report ?? []),
  };
}
