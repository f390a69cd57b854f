import { getAcknowledgedSequence, type Lock, type LockState } from '@soleira/domain';
import {
  decodeBase64,
  parseOrNull,
  readSealedLockId,
  RECEIPT_BATCH_SIZE,
  sealRecord,
  SYNC_CONTENT_TYPE,
  syncRequestFormat,
  syncResponseFormat,
  unsealRecord,
  type LockCredentials,
  type SyncRequest,
  type SyncResponse,
} from '@soleira/lock-protocol';

import { holdPoll } from './holdPoll';
import { findLockCredentials } from './lockSecrets';
import { generateRandomBytes } from './randomBytes';
import { signLockState, signRemovalState, type LockSigner } from './signedRecords';
import { storeLockRecords } from './storeLockRecords';
import { requireDocument } from '../firestore/documents';
import { storeCommandDenials } from '../openings/lockCommands';
import type { ServerContext } from '../runtime/context';
import type { HttpRequest, HttpResponse } from '../runtime/functionBuilder';

/** The long poll of a lock on Wi-Fi. */
export async function syncLock(
  context: ServerContext,
  httpRequest: HttpRequest,
  httpResponse: HttpResponse
): Promise<void> {
  const receivedAt = context.getTime();
  const poll = await authenticatePoll(context, httpRequest.rawBody);
  if (!poll) {
    httpResponse.status(401).type('text').send('The body must be a sync request of a paired lock');
    return;
  }

  const { credentials, request } = poll;
  const { lockId, lockSecret } = credentials;
  const { report, receipts } = request;
  const lock = await storeLockRecords(context, lockId, receipts, { report, isPoll: true });
  if (report.counter < lock.reportCounter) {
    httpResponse.status(409).type('text').send('report.counter is below the stored counter');
    return;
  }
  await storeCommandDenials(context, lockId, request.denials);

  const { commands = [], state } = shouldHoldPoll(lock, request)
    ? await holdPoll(context, lock, httpResponse)
    : {};
  const response: SyncResponse = {
    requestCounter: report.counter,
    receivedAt,
    acknowledgedSequence: getPollAcknowledgement(lock, request),
    signedState: await signPendingState(context, { lock, lockSecret }, state),
    commands,
  };
  const body = sealRecord(syncResponseFormat, credentials, response, generateRandomBytes);
  httpResponse.type(SYNC_CONTENT_TYPE).send(Buffer.from(body));
}

async function authenticatePoll(
  context: ServerContext,
  rawBody: Buffer | undefined
): Promise<{ credentials: LockCredentials; request: SyncRequest } | null> {
  const body = new Uint8Array(rawBody ?? []);
  const lockId = parseOrNull(() => readSealedLockId(body));
  if (!lockId) return null;
  const credentials = (await findLockCredentials(context, [lockId])).get(lockId);
  if (!credentials) return null;
  const request = parseOrNull(() => unsealRecord(syncRequestFormat, credentials.lockSecret, body));
  return request && { credentials, request };
}

/** A backlog drains first, because the receipt of a pending command may be at its end. */
function shouldHoldPoll(lock: Lock, { canHold, receipts }: SyncRequest): boolean {
  const hasBacklog = lock.doorId !== null && receipts.length === RECEIPT_BATCH_SIZE;
  return canHold && !hasBacklog && lock.removedAt === null;
}

/** A lock that was removed before it had a door may hold receipts that will never become events. */
function getPollAcknowledgement(lock: Lock, { receipts }: SyncRequest): number {
  const discardedSequence = lock.removedAt === null ? 0 : (receipts.at(-1)?.sequence ?? 0);
  return Math.max(getAcknowledgedSequence(lock), discardedSequence);
}

async function signPendingState(
  context: ServerContext,
  signer: LockSigner,
  state: LockState | undefined
): Promise<Uint8Array | null> {
  // The change that advanced the state during the poll may have changed the lock too.
  const lock = state
    ? await requireDocument(context, context.collections.locks.doc(signer.lock.id))
    : signer.lock;
  const currentSigner = { ...signer, lock };
  const now = context.getTime();
  if (lock.removedAt !== null)
    return decodeBase64(signRemovalState(currentSigner, now).signedState);
  return state ? decodeBase64(signLockState(currentSigner, state, now).signedState) : null;
}
