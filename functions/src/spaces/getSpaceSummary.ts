import { getLocalDay, type CallableRequest, type CallableResponse } from '@soleira/domain';

import { countDocuments, filterByTimeRange } from './spaceQueries';
import { queryDocuments } from '../firestore/documents';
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

  const [
    openingCount,
    bookingCount,
    activeMemberCount,
    suspendedMemberCount,
    activeShareCount,
    [lastAnnouncement],
  ] = await Promise.all([
    countDocuments(
      filterByTimeRange(accessEvents, 'at', today)
        .where('spaceId', '==', spaceId)
        .where('result', '==', 'opened')
    ),
    countDocuments(
      filterByTimeRange(bookings, 'startsAt', today)
        .where('spaceId', '==', spaceId)
        .where('status', 'in', ['confirmed', 'completed'])
    ),
    countDocuments(members.where('status', '==', 'active')),
    countDocuments(members.where('status', '==', 'suspended')),
    countDocuments(
      grants
        .where('spaceId', '==', spaceId)
        .where('status', '==', 'active')
        .where('sharedBy', '!=', null)
    ),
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
