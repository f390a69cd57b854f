import {
  MAX_SYNC_COMMAND_COUNT,
  type LockDenialReason,
  type Receipt,
  type RemoteCommand,
  type RemoteDenial,
} from '@soleira/lock-protocol';
import type { CollectionReference, DocumentReference, Query } from 'firebase-admin/firestore';

import { deriveAttemptDocumentId } from './attemptIds';
import { getCollection, toTimestamp } from '../firestore/collections';
import { findDocuments, updateDocument } from '../firestore/documents';
import type { ServerContext } from '../runtime/context';
import { runTransaction } from '../runtime/transaction';

export type CommandOutcome = Receipt['outcome'] | LockDenialReason;

/** Server only: one opening over the internet, between `openDoor` and `syncLock`. */
export interface LockCommand extends RemoteCommand {
  id: string;
  lockId: string;
  outcome: CommandOutcome | null;
  /** The TTL field. Until then a repeated `requestId` gets the same result. */
  purgeAt: number;
}

function getLockCommands({ firestore }: ServerContext): CollectionReference<LockCommand> {
  return getCollection(firestore, 'lockCommands');
}

export function getCommandReference(
  context: ServerContext,
  attempt: Pick<RemoteCommand, 'userId' | 'attemptId'>
): DocumentReference<LockCommand> {
  return getLockCommands(context).doc(deriveAttemptDocumentId(attempt));
}

export function createPendingCommandQuery(
  context: ServerContext,
  lockId: string
): Query<LockCommand> {
  return getLockCommands(context)
    .where('lockId', '==', lockId)
    .where('outcome', '==', null)
    .where('expiresAt', '>', toTimestamp(context.getTime()))
    .orderBy('expiresAt')
    .limit(MAX_SYNC_COMMAND_COUNT);
}

export async function storeCommandDenials(
  context: ServerContext,
  lockId: string,
  denials: RemoteDenial[]
): Promise<void> {
  if (denials.length === 0) return;
  const reasonsById = new Map(
    denials.map((denial) => [deriveAttemptDocumentId(denial), denial.reason])
  );

  await runTransaction(context, async (scope) => {
    const references = denials.map((denial) => getCommandReference(scope, denial));
    for (const command of await findDocuments(scope, references)) {
      if (command.lockId !== lockId || command.outcome !== null) continue;
      updateDocument(scope.transaction, getCommandReference(scope, command), {
        outcome: reasonsById.get(command.id),
      });
    }
  });
}
