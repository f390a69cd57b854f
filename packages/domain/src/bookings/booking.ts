import { object, type InferType } from 'yup';

import { createEnumField, idField, integerField, textField, timeField } from '../common/fields';

export const bookingSchema = object({
  id: idField,
  roomId: idField,
  spaceId: idField,
  userId: idField,
  startsAt: timeField,
  endsAt: timeField,
  creditMinutesCharged: integerField,
  status: createEnumField(['confirmed', 'cancelled', 'completed']),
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
});
export type BookingSlot = InferType<typeof bookingSlotSchema>;
