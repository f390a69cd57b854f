import {
  containsTime,
  findDurationViolation,
  listSlotStarts,
  type TimeInterval,
} from '@soleira/domain';

export interface SlotSelection extends TimeInterval {
  /** Why a tap that would have extended the previous selection started this one instead. */
  restartReason?: 'unavailable' | 'too_long';
}

export function areSlotsFree(interval: TimeInterval, freeSlotStarts: ReadonlySet<number>): boolean {
  return listSlotStarts(interval).every((slotStart) => freeSlotStarts.has(slotStart));
}

/**
 * The selection after a tap on a free slot. A selected slot shrinks it, a later slot or the one
 * just before it extends it, and any other slot starts a new one.
 */
export function toggleSlot(
  selection: TimeInterval | null,
  { startsAt, endsAt }: TimeInterval,
  freeSlotStarts: ReadonlySet<number>
): SlotSelection | null {
  const slot = { startsAt, endsAt };
  if (!selection || slot.endsAt < selection.startsAt) return slot;
  if (containsTime(selection, slot.startsAt)) return shrinkSelection(selection, slot);

  const extended = {
    startsAt: Math.min(selection.startsAt, slot.startsAt),
    endsAt: Math.max(selection.endsAt, slot.endsAt),
  };
  if (findDurationViolation(extended)) return { ...slot, restartReason: 'too_long' };
  if (!areSlotsFree(extended, freeSlotStarts)) return { ...slot, restartReason: 'unavailable' };
  return extended;
}

/** Deselects a slot at either end; a slot in the middle becomes the last. */
function shrinkSelection(selection: TimeInterval, slot: TimeInterval): TimeInterval | null {
  const isFirst = slot.startsAt === selection.startsAt;
  const isLast = slot.endsAt === selection.endsAt;
  if (isFirst && isLast) return null;
  if (isFirst) return { startsAt: slot.endsAt, endsAt: selection.endsAt };
  return { startsAt: selection.startsAt, endsAt: isLast ? slot.startsAt : slot.endsAt };
}
