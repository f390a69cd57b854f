import {
  formatTime,
  listDaySlots,
  MAX_BOOKING_MINUTES,
  MINUTE_MS,
  type SpaceHours,
  type TakenSlotStarts,
  type TimeInterval,
} from '@soleira/domain';

export const GRID_COLUMN_COUNT = 4;
const WORKDAY_START_CLOCK = '08:00';

export interface GridSlot extends TimeInterval {
  isTaken: boolean;
  /** `14:30`, in the space's zone. */
  clock: string;
  /** True for the second slot with this `clock` on the day that daylight saving ends. */
  isRepeated: boolean;
}

export function getLongestBooking(startsAt: number): TimeInterval {
  return { startsAt, endsAt: startsAt + MAX_BOOKING_MINUTES * MINUTE_MS };
}

/** The first of `days` that has a future slot within the bookable hours. */
export function findFirstBookableDay(
  space: SpaceHours,
  days: TimeInterval[],
  now: number
): TimeInterval | undefined {
  return days.find((day) =>
    listDaySlots(space, day, new Set(), now).some(({ status }) => status === 'free')
  );
}

/** The free and taken slots of `range`, which lies within one local day. */
export function listGridSlots(
  space: SpaceHours,
  range: TimeInterval,
  takenSlotStarts: TakenSlotStarts,
  now: number
): GridSlot[] {
  const slots = listDaySlots(space, range, takenSlotStarts, now).map((slot) => ({
    ...slot,
    clock: formatTime(slot.startsAt, 'clock', { locale: 'en', timezone: space.timezone }),
  }));

  return slots
    .filter(({ status }) => status === 'free' || status === 'taken')
    .map(({ startsAt, endsAt, status, clock }) => ({
      startsAt,
      endsAt,
      clock,
      isTaken: status === 'taken',
      isRepeated: slots.some((other) => other.clock === clock && other.startsAt < startsAt),
    }));
}

/** How many leading slots to collapse: those before the workday, unless they fit one row. */
export function countEarlySlots(slots: GridSlot[]): number {
  const workdayIndex = slots.findIndex(({ clock }) => clock >= WORKDAY_START_CLOCK);
  return workdayIndex > GRID_COLUMN_COUNT ? workdayIndex : 0;
}
