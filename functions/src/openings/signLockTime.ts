import type { CallableRequest, CallableResponse } from '@soleira/domain';
import { decodeBase64, encodeBase64, signRecord, timeFormat } from '@soleira/lock-protocol';

import { queryDocuments, requireDocument } from '../firestore/documents';
import { createLiveGrantQuery } from '../grants/grantQueries';
import { requireLockCredentials } from '../locks/lockSecrets';
import { requireActiveMember } from '../members/authorization';
import type { CallerContext } from '../runtime/context';

/** For the members of the lock's space and the guests of its door. */
export async function signLockTime(
  context: CallerContext,
  { lockId, nonce }: CallableRequest<'signLockTime'>
): Promise<CallableResponse<'signLockTime'>> {
  const [lock, { lockSecret }] = await Promise.all([
    requireDocument(context, context.collections.locks.doc(lockId)),
    requireLockCredentials(context, lockId),
  ]);
  const grants = await queryDocuments(
    context,
    createLiveGrantQuery(context)
      .where('userId', '==', context.caller.userId)
      .where('doorId', '==', lock.doorId)
      .limit(1)
  );
  if (grants.length === 0) await requireActiveMember(context, lock.spaceId);

  const record = { lockId, nonce: decodeBase64(nonce), serverTime: context.getTime() };
  return { signedTime: encodeBase64(signRecord(timeFormat, lockSecret, record)) };
}
