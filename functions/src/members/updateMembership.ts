import {
  assertCoworkingSpace,
  DomainError,
  type CallableRequest,
  type CallableResponse,
  type Membership,
} from '@soleira/domain';

import { applyMembershipChanges } from './applyMembershipChanges';
import { getMembershipReference, requireManager } from './authorization';
import { runRemovalTransaction } from './removal';
import { requireDocument } from '../firestore/documents';
import { selectChangedFields } from '../firestore/selectChangedFields';
import { addAuditEntry } from '../logs/addAuditEntry';
import type { CallerContext } from '../runtime/context';
import { runTransaction, type TransactionScope } from '../runtime/transaction';

type UpdateRequest = CallableRequest<'updateMembership'>;

export async function updateMembership(
  context: CallerContext,
  request: UpdateRequest
): Promise<CallableResponse<'updateMembership'>> {
  if (request.status === 'removed') {
    const membership = await requireManagedMembership(context, request);
    await runRemovalTransaction(context, membership, (scope) => writeUpdate(scope, request));
  } else {
    await runTransaction(context, (scope) => writeUpdate(scope, request));
  }
  return {};
}

async function requireManagedMembership(
  context: CallerContext,
  { spaceId, userId }: UpdateRequest
): Promise<Membership> {
  await requireManager(context, spaceId);
  return requireDocument(context, getMembershipReference(context, spaceId, userId));
}

async function writeUpdate(
  scope: TransactionScope<CallerContext>,
  request: UpdateRequest
): Promise<void> {
  const { spaceId, userId, ...fields } = request;
  const membership = await requireManagedMembership(scope, request);

  const changes = selectChangedFields(membership, fields);
  if (Object.keys(changes).length === 0) return;
  if (membership.status === 'removed') {
    throw new DomainError(
      'member_removed',
      `User ${userId} was removed from space ${spaceId}; createMembership adds them again`
    );
  }
  if (changes.usesCredits) assertCoworkingSpace(membership);

  await applyMembershipChanges(scope, membership, changes);
  const { displayName, ...loggedChanges } = changes;
  addAuditEntry(scope, {
    spaceId,
    action: 'member_updated',
    targetId: membership.id,
    targetUserId: userId,
    changes: displayName === undefined ? loggedChanges : { ...loggedChanges, isRenamed: true },
  });
}
