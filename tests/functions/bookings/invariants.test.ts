import fc from 'fast-check';

import { runSequence, sequenceArbitrary } from './commandSequences';

const PARAMETERS = { seed: 20270331, numRuns: 12, endOnFailure: true };
const SLOT_MS = 30 * 60_000;
const EARLY_ACCESS_MS = 10 * 60_000;

/** The seed gives every property the same sequences, so each sequence runs once. */
const stepsBySequence = new Map();

function getSteps(commands) {
  const key = JSON.stringify(commands);
  if (!stepsBySequence.has(key)) stepsBySequence.set(key, runSequence(commands));
  return stepsBySequence.get(key);
}

function assertAfterEveryCommand(assertInvariant) {
  const property = fc.asyncProperty(sequenceArbitrary, async (commands) => {
    for (const step of await getSteps(commands)) assertInvariant(step);
  });
  return fc.assert(property, PARAMETERS);
}

function sumDeltas(entries) {
  return entries.reduce((total, entry) => total + entry.deltaMinutes, 0);
}

function listUncancelled(bookings) {
  return bookings
    .filter(({ status }) => status !== 'cancelled')
    .sort((first, second) => first.startsAt - second.startsAt);
}

describe('sequences of book, cancel, retry, extend and end', () => {
  it('include a success of every command and both booking refusals', async () => {
    const outcomes = new Set();

    await assertAfterEveryCommand(({ command, outcome }) =>
      outcomes.add(`${command.type} ${outcome}`)
    );

    expect([...outcomes]).toEqual(
      expect.arrayContaining([
        ...['book', 'cancel', 'retry', 'extend', 'end'].map((type) => `${type} fulfilled`),
        'book slot_taken',
        'book insufficient_credits',
      ])
    );
  });

  it('never overlap two bookings', () =>
    assertAfterEveryCommand((step) => {
      const bookings = listUncancelled(step.bookings);
      const overlapping = bookings
        .slice(1)
        .filter((next, index) => next.startsAt < bookings[index].endsAt);
      expect(overlapping).toEqual([]);
    }));

  it('never make a balance negative', () =>
    assertAfterEveryCommand(({ memberships }) => {
      expect(memberships.filter(({ creditMinutes }) => creditMinutes < 0)).toEqual([]);
    }));

  it('keep the allowance between 0 and the balance', () =>
    assertAfterEveryCommand(({ memberships }) => {
      for (const { allowanceMinutes, creditMinutes } of memberships) {
        expect(allowanceMinutes).toBeGreaterThanOrEqual(0);
        expect(allowanceMinutes).toBeLessThanOrEqual(creditMinutes);
      }
    }));

  it('keep the sum of each ledger equal to the balance', () =>
    assertAfterEveryCommand(({ memberships, entries }) => {
      for (const { userId, creditMinutes } of memberships) {
        expect(sumDeltas(entries.filter((entry) => entry.userId === userId))).toBe(creditMinutes);
      }
    }));

  it("keep each booking's ledger entries equal to its refund minus its charge", () =>
    assertAfterEveryCommand(({ bookings, entries }) => {
      for (const { id, creditMinutesCharged, creditMinutesRefunded } of bookings) {
        const bookingEntries = entries.filter((entry) => entry.bookingId === id);
        expect(sumDeltas(bookingEntries)).toBe(creditMinutesRefunded - creditMinutesCharged);
      }
    }));

  it('keep exactly the slots of the uncancelled bookings', () =>
    assertAfterEveryCommand(({ bookings, slots }) => {
      const expected = [];
      for (const { startsAt, endsAt } of listUncancelled(bookings)) {
        for (let time = startsAt; time < endsAt; time += SLOT_MS) expected.push(time);
      }
      expect(slots.map(({ startsAt }) => startsAt).sort()).toEqual(expected);
    }));

  it('keep exactly one active grant per confirmed booking, for its access window', () =>
    assertAfterEveryCommand(({ bookings, grants }) => {
      const expected = bookings
        .filter(({ status }) => status === 'confirmed')
        .map(({ id, userId, startsAt, endsAt }) => [
          id,
          userId,
          startsAt - EARLY_ACCESS_MS,
          endsAt,
        ]);
      const actual = grants
        .filter(({ status }) => status === 'active')
        .map(({ bookingId, userId, startsAt, endsAt }) => [bookingId, userId, startsAt, endsAt]);
      expect(actual.sort()).toEqual(expected.sort());
    }));
});
