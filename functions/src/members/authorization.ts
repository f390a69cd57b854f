import { DomainError, getMembershipId, isActiveManager, type Membership } from '@soleira/domain';
import type { DocumentReference, Query } from 'firebase-admin/firestore';

import { findDocument } from '../firestore/documents';
import type { CallerContext, ServerContext } from '../runtime/context';

export function getMembershipReference(
  context: ServerContext,
  spaceId: string,
  userId: string
): DocumentReference<Membership> {
  return context.collections.memberships.doc(getMembershipId(spaceId, userId));
}

export function createActiveManagerQuery(
  context: ServerContext,
  spaceId: string
): Query<Membership> {
  return context.collections.memberships
    .where('spaceId', '==', spaceId)
    .where('role', '==', 'manager')
    .where('status', '==', 'active');
}

export function findCallerMembership(
  context: CallerContext,
  spaceId: string
): Promise<Membership | undefined> {
  return findDocument(context, getMembershipReference(context, spaceId, context.caller.userId));
}

export function assertActiveMember(
  membership: Membership | undefined,
  spaceId: string,
  userId: string
): asserts membership is Membership {
  if (!membership || membership.status === 'removed') {
    throw new DomainError('not_member', `User ${userId} is not a member of space ${spaceId}`);
  }
  if (membership.status === 'suspended') {
    throw new DomainError(
      'membership_suspended',
      `User ${userId} is suspended in space ${spaceId}`
    );
  }
}

export async function requireActiveMember(
  context: CallerContext,
  spaceId: string
): Promise<Membership> {
  const membership = await findCallerMembership(context, spaceId);
  assertActiveMember(membership, spaceId, context.caller.userId);
  return membership;
}

/** Pass the transaction scope, so that a concurrent demotion conflicts with the action. */
export async function requireManager(context: CallerContext, spaceId: string): Promise<Membership> {
  const membership = await findCallerMembership(context, spaceId);
  if (!membership || !isActiveManager(membership)) {
    throw new DomainError(
      'not_manager',
      `User ${context.caller.userId} is not an active manager of space ${spaceId}`
    );
  }
  return membership;
}
