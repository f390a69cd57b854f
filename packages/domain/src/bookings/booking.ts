import { object, type InferType } from 'yup';

import {
  createEnumField,
  createListField,
  idField,
  integerField,
  textField,
  timeField,
} from '../common/fields';
import type { Membership } from '../members/membership';
import type { Room } from '../rooms/room';

const BOOKING_STATUSES = ['confirmed', 'cancelled', 'completed'] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export const bookingSchema = object({
  id: idField,
  roomId: idField,
  spaceId: idField,
  userId: idField,
  startsAt: timeField,
  /** For a booking that was ended early, the time of that request. */
  endsAt: timeField,
  /** Extensions included. */
  creditMinutesCharged: integerField,
  /** The parts of `creditMinutesCharged` that a monthly allowance paid. */
  allowanceCharges: createListField(object({ minutes: integerField, expiresAt: timeField })),
  creditMinutesRefunded: integerField,
  status: createEnumField(BOOKING_STATUSES),
  cancelledAt: timeField.nullable(),
  cancelledBy: idField.nullable(),
  /** A manager's text; empty if there is none. */
  cancellationReason: textField,
  roomName: textField,
  spaceName: textField,
  timezone: textField,
  createdAt: timeField,
});
export type Booking = InferType<typeof bookingSchema>;

/** One taken half hour of a room. Every member reads it, so it names no person. */
export const bookingSlotSchema = object({
  id: idField,
  roomId: idField,
  spaceId: idField,
  startsAt: timeField,
  /** TTL field. */
  expiresAt: timeField,
});
export type BookingSlot = InferType<typeof bookingSlotSchema>;

/** Builds a confirmed booking with no charge; `fields` override the defaults. */
export function buildBooking(
  membership: Membership,
  room: Pick<Room, 'id' | 'name'>,
  fields: Pick<Booking, 'id' | 'startsAt' | 'endsAt' | 'createdAt'> & Partial<Booking>
): Booking {
  return {
    roomId: room.id,
    spaceId: membership.spaceId,
    userId: membership.userId,
    creditMinutesCharged: 0,
    allowanceCharges: [],
    creditMinutesRefunded: 0,
    status: 'confirmed',
    cancelledAt: null,
    cancelledBy: null,
    cancellationReason: '',
    roomName: room.name,
    spaceName: membership.spaceName,
    timezone: membership.timezone,
    ...fields,
  };
}
