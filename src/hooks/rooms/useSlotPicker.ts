import {
  containsTime,
  DomainError,
  findBookingViolation,
  getLocalDay,
  listBookingDays,
  type TimeInterval,
} from '@soleira/domain';
import { useCallback, useMemo, useState } from 'react';

import { useCurrentSlotStart } from './useCurrentSlotStart';
import type { RoomWithRules } from './useRoomWithRules';
import { useTakenSlots } from './useTakenSlots';
import { findFirstBookableDay, getLongestBooking, listGridSlots } from '../../utils/slotGrid';
import { areSlotsFree, toggleSlot, type SlotSelection } from '../../utils/slotSelection';

export type SlotPicker = ReturnType<typeof useSlotPicker>;

/** The slots of `day`, and those of the next day that a booking starting on `day` can reach. */
function useGridSlots({ room, space }: RoomWithRules, day: TimeInterval, now: number) {
  const { startsAt, endsAt } = day;
  const takenSlots = useTakenSlots(room, { startsAt, endsAt: getLongestBooking(endsAt).endsAt });
  const takenSlotStarts = takenSlots.data;

  const data = useMemo(() => {
    if (!takenSlotStarts) return undefined;
    const ranges = [{ startsAt, endsAt }, getLongestBooking(endsAt)];
    return ranges.flatMap((range) => listGridSlots(space, range, takenSlotStarts, now));
  }, [space, startsAt, endsAt, takenSlotStarts, now]);
  return { ...takenSlots, data };
}

export function useSlotPicker(roomWithRules: RoomWithRules) {
  const { space } = roomWithRules;
  const now = useCurrentSlotStart(space.timezone);
  const days = useMemo(() => listBookingDays(now, space.timezone), [now, space.timezone]);
  const today = useMemo(() => getLocalDay(now, space.timezone), [now, space.timezone]);
  const [chosenDay, setChosenDay] = useState(() => findFirstBookableDay(space, days, now) ?? today);
  const [chosenSlots, setChosenSlots] = useState<SlotSelection | null>(null);

  const day = chosenDay.endsAt > now ? chosenDay : today;
  const grid = useGridSlots(roomWithRules, day, now);
  const slots = grid.data ?? [];
  const freeSlotStarts = new Set(
    slots.filter((slot) => !slot.isTaken).map((slot) => slot.startsAt)
  );

  function findViolation(interval: TimeInterval): DomainError | null {
    if (areSlotsFree(interval, freeSlotStarts)) return null;
    const message = `A slot between ${interval.startsAt} and ${interval.endsAt} is taken`;
    return findBookingViolation(space, interval, now) ?? new DomainError('slot_taken', message);
  }

  const violation = chosenSlots && findViolation(chosenSlots);
  const selection = violation ? null : chosenSlots;
  const reachesMidnight = selection !== null && selection.endsAt >= day.endsAt;
  const nextDayRange = {
    startsAt: day.endsAt,
    endsAt: reachesMidnight ? getLongestBooking(selection.startsAt).endsAt : day.endsAt,
  };

  const selectDay = useCallback((nextDay: TimeInterval) => {
    setChosenDay(nextDay);
    setChosenSlots(null);
  }, []);

  return {
    days,
    day,
    selectDay,
    daySlots: { ...grid, data: grid.data?.filter(({ startsAt }) => containsTime(day, startsAt)) },
    /** Empty until the selection reaches midnight. */
    nextDaySlots: slots.filter(({ startsAt }) => containsTime(nextDayRange, startsAt)),
    selection,
    /** Why the chosen slots can no longer be booked; `selection` is then null. */
    violation,
    toggleSlot: (slot: TimeInterval) => setChosenSlots(toggleSlot(selection, slot, freeSlotStarts)),
    clearSelection: () => setChosenSlots(null),
  };
}
