import { createListField, idField, textField, unconfirmedEventSchema } from '@soleira/domain';
import { object, type InferType } from 'yup';
import { createStore } from 'zustand/vanilla';

import type { ScopedStorage } from './scopedStorage';

const KEY_PREFIX = 'upload.';

const queuedAttemptSchema = object({
  userId: idField,
  doorId: idField,
  event: unconfirmedEventSchema,
});
type QueuedAttempt = InferType<typeof queuedAttemptSchema>;

const queuedUploadSchema = object({
  id: idField,
  lockId: idField,
  /** Null for records that this phone only carries. */
  attempt: queuedAttemptSchema.nullable(),
  receipts: createListField(textField),
  report: textField.nullable(),
});
export type QueuedUpload = InferType<typeof queuedUploadSchema>;

export type UploadQueue = ReturnType<typeof createUploadQueue>;

/**
 * Belongs to the device, so it outlives a sign-out. Each upload has its own storage entry: neither
 * a corrupt entry nor the background task's copy of the queue can then erase another.
 */
export function createUploadQueue(deviceStorage: ScopedStorage, generateUuid: () => string) {
  const store = createStore(() => ({
    uploads: deviceStorage
      .listKeys(KEY_PREFIX)
      .flatMap((key) => deviceStorage.readValue(key, queuedUploadSchema) ?? []),
  }));

  async function addUpload(fields: Omit<QueuedUpload, 'id'>): Promise<void> {
    const upload = { ...fields, id: generateUuid() };
    store.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
    await deviceStorage.writeValue(KEY_PREFIX + upload.id, upload);
  }

  async function removeUploads(removedUploads: QueuedUpload[]): Promise<void> {
    store.setState(({ uploads }) => ({
      uploads: uploads.filter((upload) => !removedUploads.includes(upload)),
    }));
    await deviceStorage.deleteValues(removedUploads.map(({ id }) => KEY_PREFIX + id));
  }

  return {
    store,
    removeUploads,

    addAttempt: (attempt: QueuedAttempt, receipt?: string) =>
      addUpload({
        lockId: attempt.event.lockId,
        attempt,
        receipts: receipt ? [receipt] : [],
        report: null,
      }),

    /**
     * Records with a report replace the lock's previous ones. A lock repeats every receipt until the
     * server acknowledges it, so this loses nothing and bounds the queue of a phone that is offline.
     */
    async addLockRecords({
      lockId,
      receipts,
      report,
    }: Pick<QueuedUpload, 'lockId' | 'receipts' | 'report'>): Promise<void> {
      const previousUploads = store
        .getState()
        .uploads.filter((upload) => upload.lockId === lockId && upload.report !== null);
      await addUpload({ lockId, receipts, report, attempt: null });
      if (report !== null) await removeUploads(previousUploads);
    },
  };
}
