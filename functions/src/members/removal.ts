import type { Membership } from '@soleira/domain';

import { applyMembershipChanges } from './applyMembershipChanges';
import { assertNotLastManager } from './assertNotLastManager';
import { cancelUserBookings } from '../bookings/cancelUserBookings';
import { requireDocument } from '../firestore/documents';
import type { CallerContext } from '../runtime/context';
import { runTransaction, type TransactionScope } from '../runtime/transaction';

/** Cancels the member's upcoming bookings and runs `writeRemoval`. Safe to repeat after a failure. */
export async function runRemovalTransaction(
  context: CallerContext,
  membership: Membership,
  writeRemoval: (scope: TransactionScope<CallerContext>) => Promise<void>
): Promise<void> {
  await assertNotLastManager(context, membership);
  // First, because a cancellation notifies only the guests whose grants are still live.
  await cancelUserBookings(context, membership);
  await runTransaction(context, writeRemoval);
  // The member could still book until that commit.
  await cancelUserBookings(context, membership);
}

/** Ends a membership of the caller, with its bookings and grants. Throws `last_manager`. */
export function removeOwnMembership(context: CallerContext, membership: Membership): Promise<void> {
  return runRemovalTransaction(context, membership, async (scope) => {
    const stored = await requireDocument(scope, scope.collections.memberships.doc(membership.id));
    await applyMembershipChanges(scope, stored, { status: 'removed' });
  });
}
