import {
  DomainError,
  requireMobilePhone,
  type CallableRequest,
  type CallableResponse,
} from '@soleira/domain';

import { getMembershipReference } from './authorization';
import { enrollMember, requireEnrollmentPlan } from './enrollment';
import { findUserByPhone } from '../accounts/userRegistry';
import { findDocument } from '../firestore/documents';
import { addAuditEntry } from '../logs/addAuditEntry';
import type { CallerContext } from '../runtime/context';
import { runTransaction } from '../runtime/transaction';

export function createMembership(
  context: CallerContext,
  request: CallableRequest<'createMembership'>
): Promise<CallableResponse<'createMembership'>> {
  const { spaceId, displayName, phone: typedPhone, ...planFields } = request;

  return runTransaction(context, async (scope) => {
    const plan = await requireEnrollmentPlan(scope, request);
    const phone = requireMobilePhone('phone', typedPhone);
    const user = await findUserByPhone(scope, phone);
    const stored =
      user && (await findDocument(scope, getMembershipReference(scope, spaceId, user.id)));
    if (stored && stored.status !== 'removed') {
      throw new DomainError(
        'already_member',
        `phone belongs to a member of space ${spaceId} with status ${stored.status}`,
        { field: 'phone', displayName: stored.displayName }
      );
    }

    const membership = enrollMember(scope, plan, {
      phone,
      displayName,
      user,
      removedMembership: stored,
    });
    addAuditEntry(scope, {
      spaceId,
      action: 'member_added',
      targetId: membership.id,
      targetUserId: membership.userId,
      changes: planFields,
    });
    return { userId: membership.userId };
  });
}
