import {
  DAY_MS,
  DomainError,
  listSlotStarts,
  type BookingSlot,
  type TimeInterval,
} from '@soleira/domain';

import { findDocumentsByIds, isAlreadyExistsError } from '../firestore/documents';
import { deriveId } from '../firestore/ids';
import type { CallerContext, ServerContext } from '../runtime/context';
import { runTransaction, type TransactionScope } from '../runtime/transaction';

const SLOT_RETENTION_MS = 7 * DAY_MS;

type RoomInterval = TimeInterval & Pick<BookingSlot, 'roomId' | 'spaceId'>;

/** Creates the slots without reading them, so a taken slot fails the commit. */
export function createSlots(scope: TransactionScope, interval: RoomInterval): void {
  for (const slot of buildSlots(interval)) {
    scope.transaction.create(scope.collections.bookingSlots.doc(slot.id), slot);
  }
}

/** For a caller whose transaction has established that no booking or block holds `interval`. */
export function overwriteSlots(scope: TransactionScope, interval: RoomInterval): void {
  for (const slot of buildSlots(interval)) {
    scope.transaction.set(scope.collections.bookingSlots.doc(slot.id), slot);
  }
}

/** Deletes the slots of `interval` that start at or after `fromTime`. */
export function deleteSlots(
  scope: TransactionScope,
  interval: RoomInterval,
  fromTime = interval.startsAt
): void {
  for (const slot of buildSlots(interval).filter(({ startsAt }) => startsAt >= fromTime)) {
    scope.transaction.delete(scope.collections.bookingSlots.doc(slot.id));
  }
}

/** Runs a transaction that calls `createSlots`, and reports a conflict as `slot_taken`. */
export async function runSlotTransaction<Result>(
  context: CallerContext,
  execute: (scope: TransactionScope<CallerContext>) => Promise<Result>
): Promise<Result> {
  try {
    return await runTransaction(context, execute);
  } catch (error) {
    throw isAlreadyExistsError(error) ? createSlotTakenError() : error;
  }
}

/** Reads outside any transaction, so it takes no locks. Throws `slot_taken`. */
export async function assertSlotsFree(
  { firestore, collections }: ServerContext,
  intervals: RoomInterval[]
): Promise<void> {
  const slotIds = intervals.flatMap(buildSlots).map(({ id }) => id);
  const takenSlots = await findDocumentsByIds({ firestore }, collections.bookingSlots, slotIds);
  if (takenSlots.length > 0) throw createSlotTakenError();
}

function createSlotTakenError(): DomainError {
  return new DomainError('slot_taken', 'Slot just taken: the interval overlaps a booking or block');
}

function buildSlots(interval: RoomInterval): BookingSlot[] {
  const { roomId, spaceId } = interval;
  return listSlotStarts(interval).map((startsAt) => ({
    id: deriveId('bookingSlot', roomId, startsAt),
    roomId,
    spaceId,
    startsAt,
    expiresAt: startsAt + SLOT_RETENTION_MS,
  }));
}
