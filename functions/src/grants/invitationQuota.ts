import { DAY_MS, DomainError } from '@soleira/domain';
import type { DocumentReference } from 'firebase-admin/firestore';

import { getCollection } from '../firestore/collections';
import { findDocument } from '../firestore/documents';
import type { CallerContext } from '../runtime/context';
import type { TransactionScope } from '../runtime/transaction';

const MAX_INVITATIONS_PER_DAY = 30;

/** The id is the sharer's user id. */
interface InvitationQuota {
  id: string;
  /** Oldest first. */
  invitationTimes: number[];
  /** TTL field. */
  expiresAt: number;
}

function getQuotaReference(context: CallerContext): DocumentReference<InvitationQuota> {
  const quotas = getCollection<InvitationQuota>(context.firestore, 'invitationQuotas');
  return quotas.doc(context.caller.userId);
}

/** The times of the caller's invitations in the last 24 h. */
export async function listRecentInvitationTimes(
  scope: TransactionScope<CallerContext>
): Promise<number[]> {
  const quota = await findDocument(scope, getQuotaReference(scope));
  return quota?.invitationTimes.filter((time) => scope.now - time < DAY_MS) ?? [];
}

export function consumeInvitationQuota(
  scope: TransactionScope<CallerContext>,
  recentInvitationTimes: number[]
): void {
  const { caller, now } = scope;
  const limitingTime = recentInvitationTimes.at(-MAX_INVITATIONS_PER_DAY);
  if (limitingTime !== undefined) {
    throw new DomainError(
      'invitation_limit_reached',
      `User ${caller.userId} has sent ${MAX_INVITATIONS_PER_DAY} invitations in the last 24 h`,
      { maxCount: MAX_INVITATIONS_PER_DAY, retryAfterMs: limitingTime + DAY_MS - now }
    );
  }
  scope.transaction.set(getQuotaReference(scope), {
    id: caller.userId,
    invitationTimes: [...recentInvitationTimes, now],
    expiresAt: now + DAY_MS,
  });
}
