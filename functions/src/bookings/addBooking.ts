import { randomUUID } from 'node:crypto';

import {
  addBookingCharge,
  buildBooking,
  buildBookingGrant,
  buildCharge,
  calculateChargeMinutes,
  type Booking,
  type Door,
  type Grant,
  type Room,
} from '@soleira/domain';

import { createSlots } from './bookingSlots';
import { getBookingEntryFields, type CreditLedger } from '../credits/creditLedger';
import type { TransactionScope } from '../runtime/transaction';

interface NewBooking extends Pick<Booking, 'id' | 'startsAt' | 'endsAt'> {
  room: Room;
  doors: Door[];
}

/** Writes a booking for the ledger's member, with its charge, its slots and a grant per door. */
export function addBooking(
  scope: TransactionScope,
  ledger: CreditLedger,
  { room, doors, ...fields }: NewBooking
): { booking: Booking; grants: Grant[] } {
  const { transaction, collections, now } = scope;
  const membership = ledger.getMembership();
  const chargeMinutes = calculateChargeMinutes(membership, room, fields);
  const charge = buildCharge('booking_charge', membership, chargeMinutes, now);
  const unchargedBooking = buildBooking(membership, room, { ...fields, createdAt: now });
  const booking = addBookingCharge(unchargedBooking, charge, now);
  const grants = doors.map((door) =>
    buildBookingGrant(membership, door, booking, { id: randomUUID(), createdAt: now })
  );

  createSlots(scope, booking);
  transaction.create(collections.bookings.doc(booking.id), booking);
  ledger.addEntry(charge, getBookingEntryFields(booking));
  for (const grant of grants) transaction.create(collections.grants.doc(grant.id), grant);
  return { booking, grants };
}
