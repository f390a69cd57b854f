import type { CallableRequest, CallableResponse } from '@soleira/domain';

import { requireDocument, updateDocument } from '../firestore/documents';
import { addPhoto, deletePhoto } from '../photos/photoStore';
import type { CallerContext } from '../runtime/context';
import { runTransaction } from '../runtime/transaction';

export function setProfilePhoto(
  context: CallerContext,
  { photo }: CallableRequest<'setProfilePhoto'>
): Promise<CallableResponse<'setProfilePhoto'>> {
  const userReference = context.collections.users.doc(context.caller.userId);

  return runTransaction(context, async (scope) => {
    const user = await requireDocument(scope, userReference);
    const photoUrl = addPhoto(scope, photo);
    if (user.photoUrl) deletePhoto(scope, user.photoUrl);
    updateDocument(scope.transaction, userReference, { photoUrl });
    return { photoUrl };
  });
}
