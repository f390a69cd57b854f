import {
  getOccurrenceStatus,
  listWeeklyOccurrences,
  type OccurrenceStatus,
  type TimeInterval,
  type WeeklyOccurrence,
} from '@soleira/domain';
import { useMemo, useState } from 'react';

import { useFrozenValue } from './useFrozenValue';
import { useOwnBookingCheck } from './useOwnBookings';
import { useRuntime } from '../../context/RuntimeContext';
import { buildCreditQuote } from '../../utils/creditQuote';
import { useCurrentSlotStart } from '../rooms/useCurrentSlotStart';
import type { RoomWithRules } from '../rooms/useRoomWithRules';
import { useTakenSlots } from '../rooms/useTakenSlots';
import { useAction } from '../useAction';

export interface OccurrencePreview extends WeeklyOccurrence {
  /** `booked` is taken by the user's own booking of the same time. */
  status: OccurrenceStatus | 'booked';
  isSelected: boolean;
}

export function useWeeklyBooking(
  { room, space, membership }: RoomWithRules,
  { startsAt, endsAt }: TimeInterval,
  onBooked: (bookingCount: number) => void
) {
  const { api } = useRuntime();
  const now = useCurrentSlotStart(space.timezone);
  const hasOwnBooking = useOwnBookingCheck(room.id);
  const [skippedOffsets, setSkippedOffsets] = useState<number[]>([]);
  const weeks = useMemo(
    () => listWeeklyOccurrences({ startsAt, endsAt }, space.timezone, now),
    [startsAt, endsAt, space.timezone, now]
  );
  const takenSlots = useTakenSlots(room, { startsAt, endsAt: weeks.at(-1)?.endsAt ?? endsAt });
  const takenSlotStarts = takenSlots.data;

  const occurrences =
    takenSlotStarts &&
    weeks.map((week): OccurrencePreview => {
      const status = hasOwnBooking(week)
        ? 'booked'
        : getOccurrenceStatus(space, week, takenSlotStarts);
      const isSelected = status === 'free' && !skippedOffsets.includes(week.weekOffset);
      return { ...week, status, isSelected };
    });
  const selectedOccurrences = occurrences?.filter(({ isSelected }) => isSelected) ?? [];

  const submission = useAction(async () => {
    const weekOffsets = selectedOccurrences.map(({ weekOffset }) => weekOffset);
    await api.callWithRequestId('createWeeklyBookings', {
      roomId: room.id,
      startsAt,
      endsAt,
      weekOffsets,
    });
    onBooked(weekOffsets.length);
  });

  function toggleWeek(weekOffset: number) {
    submission.clearError();
    setSkippedOffsets((offsets) =>
      offsets.includes(weekOffset)
        ? offsets.filter((offset) => offset !== weekOffset)
        : [...offsets, weekOffset]
    );
  }

  const preview = useFrozenValue(
    {
      occurrences: { ...takenSlots, data: occurrences },
      selectedCount: selectedOccurrences.length,
      quote: buildCreditQuote(membership, room, selectedOccurrences, now),
    },
    submission.isPending
  );
  return { ...preview, toggleWeek, submission };
}
