import { wasAccessWithdrawn, type AccessEvent, type Device, type Grant } from '@soleira/domain';
import type { Receipt } from '@soleira/lock-protocol';

import { deriveAttemptDocumentId } from './attemptIds';
import { getCommandReference, type LockCommand } from './lockCommands';
import { findDocuments, findDocumentsByIds, updateDocument } from '../firestore/documents';
import { deriveId } from '../firestore/ids';
import type { TransactionScope } from '../runtime/transaction';

type EventLocation = Pick<AccessEvent, 'lockId' | 'doorId' | 'spaceId'>;

/** The stored documents that a batch of receipts refers to. */
interface ReceiptDocuments {
  grants: Grant[];
  devices: Device[];
  events: AccessEvent[];
  commands: LockCommand[];
}

export async function loadReceiptDocuments(
  scope: TransactionScope,
  receipts: Receipt[]
): Promise<ReceiptDocuments> {
  const { firestore, collections } = scope;
  const grantIds = receipts.flatMap(({ grantId }) => grantId ?? []);
  const deviceIds = receipts.map(({ deviceId }) => deviceId);
  const eventIds = receipts.map(deriveAttemptDocumentId);
  const remoteReceipts = receipts.filter(({ channel }) => channel === 'internet');

  const [grants, events, devices, commands] = await Promise.all([
    findDocumentsByIds(scope, collections.grants, grantIds),
    findDocumentsByIds(scope, collections.accessEvents, eventIds),
    findDocumentsByIds({ firestore }, collections.devices, deviceIds),
    findDocuments(
      { firestore },
      remoteReceipts.map((receipt) => getCommandReference(scope, receipt))
    ),
  ]);
  return { grants, devices, events, commands };
}

/** Writes one confirmed event per receipt, over the unconfirmed event of the same attempt. */
export function addReceiptEvents(
  scope: TransactionScope,
  location: EventLocation,
  receipts: Receipt[],
  documents: ReceiptDocuments
): void {
  const confirmedIds = new Set(
    documents.events.filter(({ confirmed }) => confirmed).map(({ id }) => id)
  );

  for (const receipt of receipts) {
    const attemptDocumentId = deriveAttemptDocumentId(receipt);
    // The phone chooses `attemptId`, and reusing one must not overwrite an earlier opening.
    const id = confirmedIds.has(attemptDocumentId)
      ? deriveId('receipt', location.lockId, receipt.sequence)
      : attemptDocumentId;
    confirmedIds.add(id);
    const event = { id, ...location, ...describeReceipt(receipt, documents) };
    scope.transaction.set(scope.collections.accessEvents.doc(id), event);

    const command = documents.commands.find((candidate) => candidate.id === attemptDocumentId);
    if (command?.lockId === location.lockId) {
      updateDocument(scope.transaction, getCommandReference(scope, command), {
        outcome: receipt.outcome,
      });
    }
  }
}

function describeReceipt(
  { userId, deviceId, grantId, attemptId, channel, outcome, sequence, at }: Receipt,
  { grants, devices }: ReceiptDocuments
): Omit<AccessEvent, 'id' | keyof EventLocation> {
  const grant = grants.find(({ id }) => id === grantId);
  const deviceRevokedAt = devices.find(({ id }) => id === deviceId)?.revokedAt ?? Infinity;
  return {
    userId,
    grantId,
    attemptId,
    sharedBy: grant?.sharedBy ?? null,
    channel,
    result: outcome === 'opened' ? 'opened' : 'error',
    confirmed: true,
    sequence,
    isAfterRevocation:
      deviceRevokedAt < at || (grant !== undefined && wasAccessWithdrawn(grant, at)),
    at,
  };
}
