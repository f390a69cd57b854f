import { findExtensionViolation, listExtensionEnds, SLOT_MS, type Booking } from '@soleira/domain';
import { useMemo, useState } from 'react';

import { useFrozenValue } from './useFrozenValue';
import { useRuntime } from '../../context/RuntimeContext';
import { buildCreditQuote } from '../../utils/creditQuote';
import { getLongestBooking } from '../../utils/slotGrid';
import { useCurrentSlotStart } from '../rooms/useCurrentSlotStart';
import type { RoomWithRules } from '../rooms/useRoomWithRules';
import { useTakenSlots } from '../rooms/useTakenSlots';
import { useAction } from '../useAction';

export function useBookingExtension(
  { room, space, membership }: RoomWithRules,
  booking: Booking,
  onExtended: () => void
) {
  const { api } = useRuntime();
  const now = useCurrentSlotStart(space.timezone);
  const takenSlots = useTakenSlots(room, getLongestBooking(booking.startsAt));
  const [initialEnd] = useState(booking.endsAt);
  const [chosenEnd, selectEnd] = useState<number>();

  const ends = useMemo(
    () => takenSlots.data && listExtensionEnds(space, booking, takenSlots.data, now),
    [space, booking, takenSlots.data, now]
  );
  const endsAt = ends?.find((end) => end === chosenEnd) ?? booking.endsAt + SLOT_MS;
  const addedInterval = { startsAt: booking.endsAt, endsAt };

  const submission = useAction(async () => {
    await api.callFunction('extendBooking', { bookingId: booking.id, endsAt });
    onExtended();
  });

  const preview = useFrozenValue(
    {
      ends: { ...takenSlots, data: ends },
      addedInterval,
      quote: buildCreditQuote(membership, room, [addedInterval], now),
      violation: findExtensionViolation(space, booking, endsAt, now),
      /** True when the request succeeded but its response was lost; a retry would extend again. */
      isExtended: booking.endsAt > initialEnd,
    },
    submission.isPending
  );
  return { ...preview, selectEnd, submission };
}
