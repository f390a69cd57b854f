import { isGrantLive, type CallableRequest, type CallableResponse } from '@soleira/domain';

import { addGrantAuditEntry } from './addGrantAuditEntry';
import { buildRevocationContent, notifyHolders } from './grantNotifications';
import { listDescendantGrants, listInvitationGrants } from './grantQueries';
import { revokeGrants } from './reduceGrants';
import { requireDocument } from '../firestore/documents';
import { requireManager } from '../members/authorization';
import type { CallerContext } from '../runtime/context';
import { runTransaction } from '../runtime/transaction';

/** The sharer, even while suspended, or a manager revokes a grant and all that derives from it. */
export function revokeGrant(
  context: CallerContext,
  { grantId }: CallableRequest<'revokeGrant'>
): Promise<CallableResponse<'revokeGrant'>> {
  return runTransaction(context, async (scope) => {
    const grant = await requireDocument(scope, scope.collections.grants.doc(grantId));
    const isManagerAction = grant.sharedBy !== scope.caller.userId;
    if (isManagerAction) await requireManager(scope, grant.spaceId);
    if (!isGrantLive(grant, scope.now)) return {};

    const holderGrants = await listInvitationGrants(scope, grant);
    const descendantsPerGrant = await Promise.all(
      holderGrants.map(({ id }) => listDescendantGrants(scope, id))
    );
    const revokedGrants = [...holderGrants, ...descendantsPerGrant.flat()];

    await revokeGrants(scope, revokedGrants);
    if (isManagerAction) addGrantAuditEntry(scope, grant, 'grant_revoked');
    await notifyHolders(scope, revokedGrants, buildRevocationContent);
    return {};
  });
}
