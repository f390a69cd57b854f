import {
  getLocalDay,
  SHARE_TYPES,
  type CallableRequest,
  type CallableResponse,
} from '@soleira/domain';

import { countDocuments, queryDocuments } from '../firestore/documents';
import { selectTimeRange } from '../firestore/selectTimeRange';
import { requireManager } from '../members/authorization';
import type { CallerContext } from '../runtime/context';

export async function getSpaceSummary(
  context: CallerContext,
  { spaceId }: CallableRequest<'getSpaceSummary'>
): Promise<CallableResponse<'getSpaceSummary'>> {
  const { timezone } = await requireManager(context, spaceId);
  const today = getLocalDay(context.getTime(), timezone);
  const { accessEvents, announcements, bookings, grants, memberships } = context.collections;
  const members = memberships.where('spaceId', '==', spaceId);
  const openings = accessEvents.where('spaceId', '==', spaceId).where('result', '==', 'opened');
  const uncancelledBookings = bookings
    .where('spaceId', '==', spaceId)
    .where('status', 'in', ['confirmed', 'completed']);
  const activeShares = grants
    .where('spaceId', '==', spaceId)
    .where('status', '==', 'active')
    .where('type', 'in', SHARE_TYPES)
    .where('bookingId', '==', null);

  const [
    openingCount,
    bookingCount,
    activeMemberCount,
    suspendedMemberCount,
    activeShareCount,
    [lastAnnouncement],
  ] = await Promise.all([
    countDocuments(context, selectTimeRange(openings, 'at', today)),
    countDocuments(context, selectTimeRange(uncancelledBookings, 'startsAt', today)),
    countDocuments(context, members.where('status', '==', 'active')),
    countDocuments(context, members.where('status', '==', 'suspended')),
    countDocuments(context, activeShares),
    queryDocuments(
      context,
      announcements.where('spaceId', '==', spaceId).orderBy('createdAt', 'desc').limit(1)
    ),
  ]);

  return {
    dayEndsAt: today.endsAt,
    openingCount,
    bookingCount,
    activeMemberCount,
    suspendedMemberCount,
    activeShareCount,
    lastAnnouncementAt: lastAnnouncement?.createdAt ?? null,
  };
}
