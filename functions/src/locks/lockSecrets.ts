import { decodeBase64, encodeBase64, type LockCredentials } from '@soleira/lock-protocol';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { getCollection } from '../firestore/collections';
import { findDocumentsByIds, requireDocument } from '../firestore/documents';
import type { ServerContext } from '../runtime/context';

/** Server only; the id is the lock's. It outlives a removal, so that late receipts are logged. */
interface LockSecret {
  id: string;
  secretBase64: string;
}

export function getLockSecrets(firestore: Firestore): CollectionReference<LockSecret> {
  return getCollection(firestore, 'lockSecrets');
}

export function buildLockSecret({ lockId, lockSecret }: LockCredentials): LockSecret {
  return { id: lockId, secretBase64: encodeBase64(lockSecret) };
}

function toLockCredentials({ id, secretBase64 }: LockSecret): LockCredentials {
  return { lockId: id, lockSecret: decodeBase64(secretBase64) };
}

/** A secret never changes, so this reads outside any transaction. */
export async function requireLockCredentials(
  { firestore }: ServerContext,
  lockId: string
): Promise<LockCredentials> {
  return toLockCredentials(
    await requireDocument({ firestore }, getLockSecrets(firestore).doc(lockId))
  );
}

/** Returns the credentials by lock id, and omits the locks that do not exist. */
export async function findLockCredentials(
  { firestore }: ServerContext,
  lockIds: string[]
): Promise<Map<string, LockCredentials>> {
  const secrets = await findDocumentsByIds({ firestore }, getLockSecrets(firestore), lockIds);
  return new Map(secrets.map((secret) => [secret.id, toLockCredentials(secret)]));
}
