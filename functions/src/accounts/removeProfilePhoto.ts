import type { CallableResponse } from '@soleira/domain';

import { requireDocument, updateDocument } from '../firestore/documents';
import { deletePhoto } from '../photos/photoStore';
import type { CallerContext } from '../runtime/context';
import { runTransaction } from '../runtime/transaction';

export function removeProfilePhoto(
  context: CallerContext
): Promise<CallableResponse<'removeProfilePhoto'>> {
  const userReference = context.collections.users.doc(context.caller.userId);

  return runTransaction(context, async (scope) => {
    const { photoUrl } = await requireDocument(scope, userReference);
    if (!photoUrl) return {};

    deletePhoto(scope, photoUrl);
    updateDocument(scope.transaction, userReference, { photoUrl: null });
    return {};
  });
}
