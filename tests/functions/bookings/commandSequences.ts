import { randomUUID } from 'node:crypto';

import { MINUTE_MS, SLOT_MS } from '@soleira/domain';
import fc from 'fast-check';

import { createBookingScenario, parseClock } from './bookingScenario';
import { insertAllowance } from '../../../dev/fixtures/bookings';

/** The slots span midnight at the end of a month, so sequences include an allowance renewal. */
const FIRST_SLOT_START = parseClock('22:00', '2027-03-31');
const START_TIME = parseClock('19:30', '2027-03-31');

const indexArbitrary = fc.nat(20);
const bookArbitrary = fc.record({
  type: fc.constant('book'),
  memberIndex: fc.nat(1),
  slotIndex: fc.nat(14),
  slotCount: fc.integer({ min: 1, max: 4 }),
});
const commandArbitrary = fc.oneof(
  { weight: 2, arbitrary: bookArbitrary },
  fc.record({ type: fc.constant('cancel'), index: indexArbitrary, isByManager: fc.boolean() }),
  fc.record({
    type: fc.constant('extend'),
    index: indexArbitrary,
    slotCount: fc.integer({ min: 1, max: 3 }),
  }),
  fc.record({ type: fc.constant('end'), index: indexArbitrary, elapsedMinutes: fc.nat(45) }),
  fc.record({ type: fc.constant('retry'), index: indexArbitrary })
);

/** Starts with a booking, so every later command has a target. */
export const sequenceArbitrary = fc
  .tuple(bookArbitrary, fc.array(commandArbitrary, { minLength: 14, maxLength: 14 }))
  .map(([firstCommand, commands]) => [firstCommand, ...commands]);

/** Runs `commands` on a new server and returns the outcome and the stored state after each. */
export async function runSequence(commands) {
  const scenario = await createBookingScenario({ creditMinutes: 90 });
  const { server, room, manager } = scenario;
  const members = [scenario.member, await scenario.insertPayingMember()];
  await Promise.all(members.map((member) => insertAllowance(server, member, 90)));
  server.setTime(START_TIME);
  const calls = [];
  const bookingIds = [];
  const steps = [];

  function buildCall(command) {
    if (command.type === 'retry') return calls[command.index % calls.length];
    if (command.type === 'book') {
      const startsAt = FIRST_SLOT_START + command.slotIndex * SLOT_MS;
      const endsAt = startsAt + command.slotCount * SLOT_MS;
      const request = { requestId: randomUUID(), roomId: room.id, startsAt, endsAt };
      return { caller: members[command.memberIndex], name: 'createBooking', request };
    }

    const bookingId = bookingIds[command.index % bookingIds.length];
    const booking = steps.at(-1).bookings.find(({ id }) => id === bookingId);
    const booker = members.find(({ userId }) => userId === booking.userId);
    if (command.type === 'cancel') {
      const caller = command.isByManager ? manager : booker;
      return { caller, name: 'cancelBooking', request: { bookingId } };
    }
    if (command.type === 'extend') {
      const endsAt = booking.endsAt + command.slotCount * SLOT_MS;
      return { caller: booker, name: 'extendBooking', request: { bookingId, endsAt } };
    }
    const earliestTime = booking.startsAt + command.elapsedMinutes * MINUTE_MS;
    return { caller: booker, name: 'endBooking', request: { bookingId }, earliestTime };
  }

  async function executeCall({ caller, name, request, earliestTime = 0 }) {
    server.setTime(Math.max(server.getTime(), earliestTime));
    try {
      const { bookingId } = await server.callAs(caller, name, request);
      if (bookingId) bookingIds.push(bookingId);
      return 'fulfilled';
    } catch (error) {
      if (!error.details?.reason) throw error;
      return error.details.reason;
    }
  }

  for (const command of commands) {
    calls.push(buildCall(command));
    const outcome = await executeCall(calls.at(-1));
    steps.push({ command, outcome, ...(await readState(server)) });
  }
  return steps;
}

async function readState(server) {
  const [bookings, slots, grants, memberships, entries] = await Promise.all(
    ['bookings', 'bookingSlots', 'grants', 'memberships', 'creditEntries'].map(server.listDocuments)
  );
  return { bookings, slots, grants, memberships, entries };
}
