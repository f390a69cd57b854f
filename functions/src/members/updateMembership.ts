import {
  assertCoworkingSpace,
  DomainError,
  type CallableRequest,
  type CallableResponse,
  type Membership,
} from '@soleira/domain';

import { applyMembershipChanges, type MembershipChanges } from './applyMembershipChanges';
import { getMembershipReference, requireManager } from './authorization';
import { runRemovalTransaction } from './removal';
import { requireDocument } from '../firestore/documents';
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
  const { spaceId, userId } = request;
  const membership = await requireManagedMembership(scope, request);

  const changes = selectChanges(membership, request);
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

function selectChanges(membership: Membership, request: UpdateRequest): MembershipChanges {
  const changedFields = (['role', 'status', 'usesCredits', 'displayName'] as const).filter(
    (field) => request[field] !== undefined && request[field] !== membership[field]
  );
  return Object.fromEntries(changedFields.map((field) => [field, request[field]]));
}
