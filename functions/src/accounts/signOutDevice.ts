import {
  DomainError,
  groupItems,
  type CallableRequest,
  type CallableResponse,
} from '@soleira/domain';

import { queryDocuments, requireDocument, updateDocument } from '../firestore/documents';
import { createLiveGrantQuery } from '../grants/grantQueries';
import { advanceLockStates } from '../locks/lockStates';
import type { CallerContext } from '../runtime/context';
import { runTransaction } from '../runtime/transaction';

/** Callables and rules refuse the device at once; each lock does when it gets the new LockState. */
export function signOutDevice(
  context: CallerContext,
  { deviceId }: CallableRequest<'signOutDevice'>
): Promise<CallableResponse<'signOutDevice'>> {
  const { userId } = context.caller;
  const deviceReference = context.collections.devices.doc(deviceId);

  return runTransaction(context, async (scope) => {
    const device = await requireDocument(scope, deviceReference);
    if (device.userId !== userId) {
      throw new DomainError('not_owner', `Device ${deviceId} does not belong to user ${userId}`);
    }
    if (device.revokedAt !== null) return {};

    const grants = await queryDocuments(
      scope,
      createLiveGrantQuery(scope).where('userId', '==', userId)
    );
    const grantsByDoorId = groupItems(grants, (grant) => grant.doorId);
    await advanceLockStates(
      scope,
      [...grantsByDoorId].map(([doorId, [{ spaceId }]]) => ({
        doorId,
        spaceId,
        revokedDeviceIds: [deviceId],
      }))
    );
    updateDocument(scope.transaction, deviceReference, {
      revokedAt: scope.now,
      pushToken: null,
      pushPlatform: null,
    });
    return {};
  });
}
