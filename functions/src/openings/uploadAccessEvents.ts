import type { CallableRequest, CallableResponse, UploadStatus } from '@soleira/domain';
import {
  decodeBase64,
  parseOrNull,
  readSealedLockId,
  receiptFormat,
  reportFormat,
  unsealRecord,
  type LockCredentials,
  type RecordFormat,
} from '@soleira/lock-protocol';

import { storeUnconfirmedEvents } from './unconfirmedEvents';
import { findLockCredentials } from '../locks/lockSecrets';
import { buildReceiptCursor } from '../locks/signedRecords';
import { storeLockRecords } from '../locks/storeLockRecords';
import type { CallerContext } from '../runtime/context';

const MAX_RECORD_BASE64_LENGTH = 512;

interface SealedItem {
  lockId: string;
  bytes: Uint8Array;
  /** The position in the request's list. */
  index: number;
}

/** Anyone signed in may carry a lock's records: they are authenticated by the lock, not the caller. */
export async function uploadAccessEvents(
  context: CallerContext,
  { events, receipts, reports = [] }: CallableRequest<'uploadAccessEvents'>
): Promise<CallableResponse<'uploadAccessEvents'>> {
  const sealedReceipts = parseSealedItems(receipts);
  const sealedReports = parseSealedItems(reports);
  const lockIds = [...sealedReceipts, ...sealedReports].map(({ lockId }) => lockId);
  const [credentialsByLockId, eventStatuses] = await Promise.all([
    findLockCredentials(context, lockIds),
    storeUnconfirmedEvents(context, events),
  ]);

  const results = await Promise.all(
    [...credentialsByLockId.values()].map((credentials) =>
      storeSealedItems(context, credentials, sealedReceipts, sealedReports)
    )
  );
  const uploads = results.filter((result) => result !== null);
  return {
    events: eventStatuses,
    receipts: listStatuses(
      receipts,
      uploads.flatMap(({ storedReceipts }) => storedReceipts)
    ),
    reports: listStatuses(
      reports,
      uploads.flatMap(({ storedReports }) => storedReports)
    ),
    locks: uploads.map(({ cursor }) => cursor),
  };
}

/** Omits the items that are not sealed records. */
function parseSealedItems(items: string[]): SealedItem[] {
  return items.flatMap((item, index) => {
    if (item.length > MAX_RECORD_BASE64_LENGTH) return [];
    const bytes = parseOrNull(() => decodeBase64(item));
    const lockId = bytes && parseOrNull(() => readSealedLockId(bytes));
    return lockId ? { lockId, bytes, index } : [];
  });
}

/** Returns null if no item is an authentic record of this lock. */
async function storeSealedItems(
  context: CallerContext,
  credentials: LockCredentials,
  sealedReceipts: SealedItem[],
  sealedReports: SealedItem[]
) {
  const receipts = unsealItems(receiptFormat, credentials, sealedReceipts);
  const reports = unsealItems(reportFormat, credentials, sealedReports);
  const [latestReport] = reports.sort((first, second) => second.counter - first.counter);
  if (receipts.length === 0 && !latestReport) return null;

  const contact = latestReport ? { report: latestReport, isPoll: false } : null;
  const lock = await storeLockRecords(context, credentials.lockId, receipts, contact);
  return {
    storedReceipts: lock.doorId === null ? [] : receipts,
    storedReports: reports,
    cursor: buildReceiptCursor({ lock, lockSecret: credentials.lockSecret }),
  };
}

function unsealItems<Value extends object>(
  format: RecordFormat<Value>,
  { lockId, lockSecret }: LockCredentials,
  items: SealedItem[]
): (Value & { index: number })[] {
  return items
    .filter((item) => item.lockId === lockId)
    .flatMap(({ bytes, index }) => {
      const value = parseOrNull(() => unsealRecord(format, lockSecret, bytes));
      return value ? [{ ...value, index }] : [];
    });
}

function listStatuses(items: string[], storedItems: { index: number }[]): UploadStatus[] {
  const storedIndexes = new Set(storedItems.map(({ index }) => index));
  return items.map((_, index) => (storedIndexes.has(index) ? 'stored' : 'rejected'));
}
