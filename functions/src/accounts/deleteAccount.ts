import type { CallableResponse } from '@soleira/domain';

import {
  deleteAuthUser,
  deleteNotifications,
  eraseGrants,
  eraseProfile,
  listUserMemberships,
} from './accountErasure';
import { requireDocument } from '../firestore/documents';
import { assertNotLastManager } from '../members/assertNotLastManager';
import { removeOwnMembership } from '../members/removal';
import type { CallerContext } from '../runtime/context';

/**
 * Every step is repeatable, and the user stays signed in until the last one commits, so calling
 * again completes an interrupted deletion. Logs, bookings and ledgers keep the user id.
 */
export async function deleteAccount(
  context: CallerContext
): Promise<CallableResponse<'deleteAccount'>> {
  const { userId } = context.caller;
  const [user, memberships] = await Promise.all([
    requireDocument(context, context.collections.users.doc(userId)),
    listUserMemberships(context, userId),
  ]);
  await Promise.all(memberships.map((membership) => assertNotLastManager(context, membership)));

  for (const membership of memberships) await removeOwnMembership(context, membership);
  await eraseGrants(context, user);
  await deleteNotifications(context);
  await deleteAuthUser(context);
  await eraseProfile(context);
  return {};
}
