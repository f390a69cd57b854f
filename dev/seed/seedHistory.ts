import {
  addLocalDays,
  HOUR_MS,
  MINUTE_MS,
  setLocalMinute,
  type Grant,
  type Lock,
  type Room,
} from '@soleira/domain';

import type { SeededPeople } from './seedPeople';
import type { ServerContext } from '../../functions/src/runtime/context';
import { insertAccessEvents } from '../fixtures/accessEvents';
import { insertAllowance, insertBooking, insertCredits } from '../fixtures/bookings';

const PAST_OPENINGS = [
  { minutesAgo: 25, channel: 'ble', result: 'opened' },
  { minutesAgo: 1_310, channel: 'internet', result: 'opened' },
  { minutesAgo: 1_311, channel: 'ble', result: 'timeout' },
  { minutesAgo: 2_950, channel: 'ble', result: 'opened' },
] as const;

export async function seedOpenings(
  context: ServerContext,
  grants: Grant[],
  lock: Lock
): Promise<void> {
  for (const [grantIndex, grant] of grants.entries()) {
    const fieldsList = PAST_OPENINGS.map(({ minutesAgo, channel, result }) => ({
      lockId: lock.id,
      channel,
      result,
      confirmed: result === 'opened',
      at: context.getTime() - (minutesAgo + grantIndex * 17) * MINUTE_MS,
    }));
    await insertAccessEvents(context, grant, fieldsList);
  }
}

export async function seedBookings(
  context: ServerContext,
  { member, manager, lowCreditMember }: SeededPeople,
  rooms: { ipe: Room; jatoba: Room }
): Promise<void> {
  const { timezone } = member.membership;
  function getInterval(dayOffset: number, startHour: number, hourCount: number) {
    const startsAt = setLocalMinute(
      addLocalDays(context.getTime(), dayOffset, timezone),
      startHour * 60,
      timezone
    );
    return { startsAt, endsAt: startsAt + hourCount * HOUR_MS };
  }

  await insertCredits(context, lowCreditMember, 60);
  await insertAllowance(context, member, 600);
  await insertCredits(context, member, 390);
  await insertBooking(context, member, rooms.ipe, getInterval(-3, 10, 1));
  await insertBooking(context, member, rooms.jatoba, getInterval(2, 9, 2));
  await insertBooking(context, member, rooms.ipe, getInterval(7, 14, 1.5));
  await insertBooking(context, manager, rooms.ipe, getInterval(0, 16, 1));
  await insertBooking(context, manager, rooms.ipe, getInterval(1, 10, 1.5));
  await insertBooking(context, manager, rooms.ipe, getInterval(1, 16, 1));
}
