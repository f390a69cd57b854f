import { randomUUID } from 'node:crypto';

import {
  applyCreditChange,
  buildPlanChange,
  listRenewalChanges,
  type Booking,
  type CreditChange,
  type CreditEntry,
  type Membership,
  type TimeInterval,
} from '@soleira/domain';

import { updateDocument } from '../firestore/documents';
import type { TransactionScope } from '../runtime/transaction';

type BookingEntryFields = Pick<
  CreditEntry,
  'bookingId' | 'roomName' | 'bookingStartsAt' | 'bookingEndsAt'
>;
type EntryFields = Partial<BookingEntryFields & Pick<CreditEntry, 'id' | 'note'>>;

/** One member's credits within one transaction. */
export interface CreditLedger {
  /** The membership with every change so far. */
  getMembership(): Membership;
  /** A change of 0 minutes writes no entry. */
  addEntry(change: CreditChange, fields?: EntryFields): void;
  setMonthlyAllowance(monthlyAllowanceMinutes: number): void;
  /** Writes the credit fields to the membership document. */
  saveBalance(): void;
}

/**
 * The only way to change a balance. It first records a renewal that is due, so call it after the
 * transaction's reads.
 */
export function openCreditLedger(scope: TransactionScope, stored: Membership): CreditLedger {
  const { transaction, collections, now } = scope;
  let membership = stored;
  let entryCount = 0;

  function addEntry(change: CreditChange, fields: EntryFields = {}): void {
    membership = applyCreditChange(membership, change, now);
    if (change.deltaMinutes === 0) return;

    const entry: CreditEntry = {
      id: randomUUID(),
      spaceId: membership.spaceId,
      userId: membership.userId,
      kind: change.kind,
      deltaMinutes: change.deltaMinutes,
      balanceMinutes: membership.creditMinutes,
      bookingId: null,
      roomName: null,
      bookingStartsAt: null,
      bookingEndsAt: null,
      note: '',
      // The entries of one transaction are 1 ms apart, so that createdAt orders the statement.
      createdAt: now + entryCount,
      ...fields,
    };
    transaction.create(collections.creditEntries.doc(entry.id), entry);
    entryCount += 1;
  }

  function setMonthlyAllowance(monthlyAllowanceMinutes: number): void {
    const change = buildPlanChange(membership, monthlyAllowanceMinutes, now);
    membership = { ...membership, monthlyAllowanceMinutes };
    addEntry(change);
  }

  function saveBalance(): void {
    updateDocument(transaction, collections.memberships.doc(membership.id), {
      creditMinutes: membership.creditMinutes,
      monthlyAllowanceMinutes: membership.monthlyAllowanceMinutes,
      allowanceMinutes: membership.allowanceMinutes,
      allowanceRenewsAt: membership.allowanceRenewsAt,
    });
  }

  for (const change of listRenewalChanges(stored, now)) addEntry(change);
  return { getMembership: () => membership, addEntry, setMonthlyAllowance, saveBalance };
}

/** Writes the ledger entries of a joining member and returns the membership for the caller to store. */
export function startAllowance(
  scope: TransactionScope,
  membership: Membership,
  monthlyAllowanceMinutes: number
): Membership {
  const ledger = openCreditLedger(scope, membership);
  ledger.setMonthlyAllowance(monthlyAllowanceMinutes);
  return ledger.getMembership();
}

export function getBookingEntryFields(
  booking: Booking,
  interval: TimeInterval = booking
): BookingEntryFields {
  return {
    bookingId: booking.id,
    roomName: booking.roomName,
    bookingStartsAt: interval.startsAt,
    bookingEndsAt: interval.endsAt,
  };
}
