import { DomainError, type CallableRequest, type CallableResponse } from '@soleira/domain';

import { changeGrantSchedule } from './changeGrantSchedule';
import { requireDocument } from '../firestore/documents';
import { requireManager } from '../members/authorization';
import type { CallerContext } from '../runtime/context';
import { runTransaction } from '../runtime/transaction';

export function setGrantSchedule(
  context: CallerContext,
  { grantId, schedule }: CallableRequest<'setGrantSchedule'>
): Promise<CallableResponse<'setGrantSchedule'>> {
  return runTransaction(context, async (scope) => {
    const grant = await requireDocument(scope, scope.collections.grants.doc(grantId));
    await requireManager(scope, grant.spaceId);
    if (grant.type !== 'membership') {
      const message = `grantId must identify a membership grant, received one of type ${grant.type}`;
      throw new DomainError('invalid_request', message, { field: 'grantId' });
    }
    if (grant.status !== 'active') {
      throw new DomainError(`grant_${grant.status}`, `Grant ${grantId} has status ${grant.status}`);
    }

    await changeGrantSchedule(scope, grant, schedule);
    return {};
  });
}
