import { isWithinBookingHorizon } from './limits';
import {
  getSlotStart,
  isLocalMidnight,
  isSlotInBookableHours,
  listSlotStarts,
  SLOT_MS,
  type SpaceHours,
} from './slots';
import { DAY_MS, getLocalDay, type TimeInterval } from '../common/time';

/** The `startsAt` of one room's `bookingSlots` documents. */
export type TakenSlotStarts = ReadonlySet<number>;

/** `closed` is outside the bookable hours or beyond the booking horizon. */
type SlotStatus = 'free' | 'taken' | 'past' | 'closed';

interface DaySlot extends TimeInterval {
  status: SlotStatus;
}

/** A null time is later than the end of `getAvailabilityRange`. */
export type RoomAvailability =
  | { status: 'free'; freeUntil: number | null }
  | { status: 'taken' | 'closed'; freeAt: number | null };

/** Zone lookups are slow on the phone, so only a day that is not 24 h long uses `getLocalDay`. */
function getNextDay(day: TimeInterval, timezone: string): TimeInterval {
  const startsAt = day.endsAt;
  const endsAt = startsAt + DAY_MS;
  return isLocalMidnight(endsAt, timezone) ? { startsAt, endsAt } : getLocalDay(startsAt, timezone);
}

/** The local days on which a booking can start, from today on. */
export function listBookingDays(now: number, timezone: string): TimeInterval[] {
  const days: TimeInterval[] = [];
  let day = getLocalDay(now, timezone);
  while (isWithinBookingHorizon(day.startsAt, now)) {
    days.push(day);
    day = getNextDay(day, timezone);
  }
  return days;
}

/** Every slot of a local day: 48, or fewer or more on a daylight-saving change day. */
export function listDaySlots(
  space: SpaceHours,
  day: TimeInterval,
  takenSlotStarts: TakenSlotStarts,
  now: number
): DaySlot[] {
  function getStatus(slotStart: number): SlotStatus {
    if (!isSlotInBookableHours(space, slotStart)) return 'closed';
    if (!isWithinBookingHorizon(slotStart, now)) return 'closed';
    if (slotStart <= now) return 'past';
    return takenSlotStarts.has(slotStart) ? 'taken' : 'free';
  }

  return listSlotStarts(day).map((startsAt) => ({
    startsAt,
    endsAt: startsAt + SLOT_MS,
    status: getStatus(startsAt),
  }));
}

export function hasTakenSlot(interval: TimeInterval, takenSlotStarts: TakenSlotStarts): boolean {
  return listSlotStarts(interval).some((slotStart) => takenSlotStarts.has(slotStart));
}

/** Today and tomorrow: the slots that `getRoomAvailability` needs. */
export function getAvailabilityRange(now: number, timezone: string): TimeInterval {
  const today = getLocalDay(now, timezone);
  return { startsAt: today.startsAt, endsAt: getNextDay(today, timezone).endsAt };
}

export function getRoomAvailability(
  space: SpaceHours,
  takenSlotStarts: TakenSlotStarts,
  now: number
): RoomAvailability {
  const currentSlotStart = getSlotStart(now, space.timezone);
  const { endsAt } = getAvailabilityRange(now, space.timezone);
  const slotStarts = listSlotStarts({ startsAt: currentSlotStart, endsAt });
  const isFree = (slotStart: number) =>
    !takenSlotStarts.has(slotStart) && isSlotInBookableHours(space, slotStart);

  if (isFree(currentSlotStart)) {
    return { status: 'free', freeUntil: slotStarts.find((start) => !isFree(start)) ?? null };
  }
  return {
    status: takenSlotStarts.has(currentSlotStart) ? 'taken' : 'closed',
    freeAt: slotStarts.find(isFree) ?? null,
  };
}
