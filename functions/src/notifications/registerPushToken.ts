import type { CallableRequest, CallableResponse } from '@soleira/domain';

import { queryDocuments, updateDocument } from '../firestore/documents';
import type { CallerContext } from '../runtime/context';
import { runTransaction } from '../runtime/transaction';

/** Takes the token from any other device, so a phone gets no push for a user who left it. */
export function registerPushToken(
  context: CallerContext,
  { token, platform }: CallableRequest<'registerPushToken'>
): Promise<CallableResponse<'registerPushToken'>> {
  const { deviceId } = context.caller;
  const { devices } = context.collections;

  return runTransaction(context, async (scope) => {
    const tokenHolders = await queryDocuments(scope, devices.where('pushToken', '==', token));
    for (const { id } of tokenHolders.filter((device) => device.id !== deviceId)) {
      updateDocument(scope.transaction, devices.doc(id), { pushToken: null, pushPlatform: null });
    }
    updateDocument(scope.transaction, devices.doc(deviceId), {
      pushToken: token,
      pushPlatform: platform,
    });
    return {};
  });
}
