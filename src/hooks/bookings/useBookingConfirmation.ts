import type { DomainError, TimeInterval } from '@soleira/domain';

import { useFrozenValue } from './useFrozenValue';
import { useOwnBookingCheck } from './useOwnBookings';
import { useRuntime } from '../../context/RuntimeContext';
import { buildCreditQuote } from '../../utils/creditQuote';
import type { RoomWithRules } from '../rooms/useRoomWithRules';
import { useAction } from '../useAction';
import { useNow } from '../useNow';

export interface BookingConfirmationOptions {
  roomWithRules: RoomWithRules;
  interval: TimeInterval;
  /** Why `interval` can no longer be booked, according to the live grid. */
  violation: DomainError | null;
  onBooked: () => void;
}

export function useBookingConfirmation({
  roomWithRules: { room, membership },
  interval,
  violation,
  onBooked,
}: BookingConfirmationOptions) {
  const { api } = useRuntime();
  const now = useNow();
  const hasOwnBooking = useOwnBookingCheck(room.id);

  const submission = useAction(async () => {
    const { startsAt, endsAt } = interval;
    await api.callWithRequestId('createBooking', { roomId: room.id, startsAt, endsAt });
    onBooked();
  });

  const preview = useFrozenValue(
    {
      violation,
      quote: buildCreditQuote(membership, room, [interval], now),
      /** True when the request succeeded but its response was lost. */
      isBooked: hasOwnBooking(interval),
    },
    submission.isPending
  );
  return { ...preview, submission };
}
