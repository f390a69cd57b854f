import { object, type InferType } from 'yup';

import { findAlignmentViolation } from '../bookings/limits';
import { getSlotStart } from '../bookings/slots';
import { DomainError } from '../common/DomainError';
import { idField, textField, timeField } from '../common/fields';
import { addLocalDays, type TimeInterval } from '../common/time';

/** Bounds the slots that one transaction writes. */
export const MAX_BLOCK_DAYS = 14;

/** A period in which a manager has taken a room out of use. */
export const roomBlockSchema = object({
  id: idField,
  roomId: idField,
  spaceId: idField,
  startsAt: timeField,
  endsAt: timeField,
  reason: textField,
  createdAt: timeField,
});
export type RoomBlock = InferType<typeof roomBlockSchema>;

/** Unlike a booking, a block may start in the current slot, and ignores hours and the horizon. */
export function findBlockViolation(
  interval: TimeInterval,
  timezone: string,
  now: number
): DomainError | null {
  const { startsAt, endsAt } = interval;
  const currentSlotStart = getSlotStart(now, timezone);
  if (startsAt < currentSlotStart) {
    const message = `startsAt must be at least ${currentSlotStart}, received ${startsAt}`;
    return new DomainError('block_in_past', message, { field: 'startsAt' });
  }
  if (endsAt <= startsAt || endsAt > addLocalDays(startsAt, MAX_BLOCK_DAYS, timezone)) {
    return new DomainError(
      'invalid_block_duration',
      `endsAt must be up to ${MAX_BLOCK_DAYS} days after startsAt ${startsAt}, received ${endsAt}`,
      { field: 'endsAt', maxDays: MAX_BLOCK_DAYS }
    );
  }
  return findAlignmentViolation(interval, timezone);
}
