import { randomUUID } from 'node:crypto';

import { countOutcomes, createBookingScenario, parseClock, parseInterval } from './bookingScenario';
import { insertMember } from '../../../dev/fixtures/documents';

function repeatCall(callCount, startCall) {
  return Array.from({ length: callCount }, (_, index) => startCall(index));
}

async function countWrites(server) {
  const entries = await server.listDocuments('creditEntries');
  return {
    bookingCount: (await server.listDocuments('bookings')).length,
    debitCount: entries.filter((entry) => entry.deltaMinutes < 0).length,
  };
}

describe('a request that loses a slot', () => {
  it('is refused for the slot when the balance is also too low', async () => {
    const { bookRoom } = await createBookingScenario({ creditMinutes: 60 });
    await bookRoom('10:00-11:00');

    expect(await countOutcomes([bookRoom('10:00-11:00')])).toEqual({ slot_taken: 1 });
  });
});

describe('simultaneous requests', () => {
  it('give one slot to exactly one of 100 members', async () => {
    const { server, space, bookRoom } = await createBookingScenario();
    const callers = await Promise.all(
      repeatCall(100, () => insertMember(server, space, { usesCredits: true, creditMinutes: 600 }))
    );

    const outcomes = await countOutcomes(
      callers.map((caller) => bookRoom('10:00-11:00', { caller }))
    );

    expect(outcomes).toEqual({ fulfilled: 1, slot_taken: 99 });
    expect(await countWrites(server)).toEqual({ bookingCount: 1, debitCount: 1 });
  });

  it('give one slot once to a member who requests it ten times', async () => {
    const { server, bookRoom } = await createBookingScenario({ creditMinutes: 60 });

    const outcomes = await countOutcomes(repeatCall(10, () => bookRoom('10:00-11:00')));

    expect(outcomes).toEqual({ fulfilled: 1, slot_taken: 9 });
    expect(await countWrites(server)).toEqual({ bookingCount: 1, debitCount: 1 });
  });

  it('with one requestId all succeed with one booking', async () => {
    const { server, requestBooking } = await createBookingScenario();
    const request = { requestId: randomUUID(), ...parseInterval('10:00-11:00') };

    const outcomes = await countOutcomes(repeatCall(3, () => requestBooking(request)));

    expect(outcomes).toEqual({ fulfilled: 3 });
    expect(await countWrites(server)).toEqual({ bookingCount: 1, debitCount: 1 });
  });

  it('cannot spend the same credits twice', async () => {
    const { bookRoom } = await createBookingScenario({ creditMinutes: 60 });

    const outcomes = await countOutcomes([bookRoom('10:00-11:00'), bookRoom('14:00-15:00')]);

    expect(outcomes).toEqual({ fulfilled: 1, insufficient_credits: 1 });
  });

  it('give a slot to either an extension or a new booking', async () => {
    const { server, member, manager, bookRoom } = await createBookingScenario();
    const bookingId = await bookRoom('10:00-11:00');

    const outcomes = await countOutcomes([
      server.callAs(member, 'extendBooking', { bookingId, endsAt: parseClock('11:30') }),
      bookRoom('11:00-12:00', { caller: manager }),
    ]);

    expect(outcomes).toEqual({ fulfilled: 1, slot_taken: 1 });
  });

  it('refund a cancellation once', async () => {
    const { server, member, manager, bookRoom, readBalance } = await createBookingScenario();
    const bookingId = await bookRoom('10:00-11:00');

    await Promise.all(
      [member, manager].map((caller) => server.callAs(caller, 'cancelBooking', { bookingId }))
    );

    expect(await readBalance()).toBe(600);
  });
});
