import { LIVE_GRANT_STATUSES, type Grant, type Invitation } from '@soleira/domain';
import type { Query } from 'firebase-admin/firestore';

import { queryDocuments } from '../firestore/documents';
import type { ServerContext } from '../runtime/context';

/** Grants stored as pending or active. Some may be past `endsAt` and not yet marked `expired`. */
export function createLiveGrantQuery(context: ServerContext): Query<Grant> {
  return context.collections.grants.where('status', 'in', LIVE_GRANT_STATUSES);
}

/** The grants of a user that are stored as active. */
export function createActiveGrantQuery(context: ServerContext, userId: string): Query<Grant> {
  return context.collections.grants.where('userId', '==', userId).where('status', '==', 'active');
}

export function listActiveDoorGrants(
  context: ServerContext,
  doorId: string,
  userId: string
): Promise<Grant[]> {
  const query = createActiveGrantQuery(context, userId).where('doorId', '==', doorId);
  return queryDocuments(context, query);
}

/** The shares that derive from a grant, at any depth. */
export function listDescendantGrants(context: ServerContext, grantId: string): Promise<Grant[]> {
  const query = createLiveGrantQuery(context).where('ancestorGrantIds', 'array-contains', grantId);
  return queryDocuments(context, query);
}

/** The grants that a user holds in a space, and the shares that derive from them. */
export function listUserChainGrants(
  context: ServerContext,
  spaceId: string,
  userId: string
): Promise<Grant[]> {
  const query = createLiveGrantQuery(context)
    .where('spaceId', '==', spaceId)
    .where('chainUserIds', 'array-contains', userId);
  return queryDocuments(context, query);
}

/** The booker's and the guests' grants, and their shares, which inherit `bookingId`. */
export function listBookingGrants(context: ServerContext, bookingId: string): Promise<Grant[]> {
  return queryDocuments(context, createLiveGrantQuery(context).where('bookingId', '==', bookingId));
}

/** Returns `grant`, followed by the same guest's other grants if it is a meeting guest's. */
export async function listInvitationGrants(
  context: ServerContext,
  grant: Grant
): Promise<Invitation> {
  if (!grant.isMeetingGuest) return [grant];
  const query = createLiveGrantQuery(context)
    .where('bookingId', '==', grant.bookingId)
    .where('userId', '==', grant.userId)
    .where('isMeetingGuest', '==', true);
  const meetingGrants = await queryDocuments(context, query);
  return [grant, ...meetingGrants.filter(({ id }) => id !== grant.id)];
}
