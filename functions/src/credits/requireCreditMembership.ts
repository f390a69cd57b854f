import { assertCoworkingSpace, DomainError, type Membership } from '@soleira/domain';

import { requireDocument } from '../firestore/documents';
import { getMembershipReference, requireManager } from '../members/authorization';
import type { CallerContext } from '../runtime/context';

/** Returns the membership whose credits the caller, who must manage the space, is changing. */
export async function requireCreditMembership(
  context: CallerContext,
  spaceId: string,
  userId: string
): Promise<Membership> {
  assertCoworkingSpace(await requireManager(context, spaceId));

  const reference = getMembershipReference(context, spaceId, userId);
  const membership = await requireDocument(context, reference);
  if (membership.status === 'removed') {
    throw new DomainError('not_found', `User ${userId} was removed from space ${spaceId}`);
  }
  return membership;
}
