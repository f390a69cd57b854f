import { randomUUID } from 'node:crypto';

import { formatTime } from '@soleira/domain';

import { insertCredits } from '../../../dev/fixtures/bookings';
import {
  insertDoor,
  insertGrant,
  insertMember,
  insertRoom,
  insertShare,
  insertSpace,
  insertUser,
} from '../../../dev/fixtures/documents';
import { parseSaoPauloTime } from '../../support/builders';
import { createTestServer } from '../../support/testServer';

/** The day after the test server's initial time. */
const DEFAULT_DATE = '2027-03-02';

export function parseClock(clock, date = DEFAULT_DATE) {
  return parseSaoPauloTime(`${date}T${clock}`);
}

/** Parses `10:00-11:00`. */
export function parseInterval(clockRange, date = DEFAULT_DATE) {
  const [startsAt, endsAt] = clockRange.split('-').map((clock) => parseClock(clock, date));
  return { startsAt, endsAt };
}

/** A coworking space with a manager, a member on a credit plan and a room with one door. */
export async function createBookingScenario({ creditMinutes = 600, spaceFields, roomFields } = {}) {
  const server = createTestServer();
  const space = await insertSpace(server, spaceFields);
  const room = await insertRoom(server, space, roomFields);

  async function insertPayingMember(fields = {}) {
    const payingMember = await insertMember(server, space, { usesCredits: true, ...fields });
    await insertCredits(server, payingMember, creditMinutes);
    return payingMember;
  }

  const [door, manager, member] = await Promise.all([
    insertDoor(server, space, { name: 'Ipê door', roomId: room.id }),
    insertMember(server, space, { role: 'manager' }),
    insertPayingMember(),
  ]);
  // Keeps the opening ledger entry before those of the test.
  server.advanceTime(1000);

  function requestBooking(fields, caller = member) {
    const request = { requestId: randomUUID(), roomId: room.id, ...fields };
    return server.callAs(caller, 'createBooking', request);
  }

  async function listUserDocuments(collectionName, user = member) {
    return (await server.listDocuments(collectionName))
      .filter(({ userId }) => userId === user.userId)
      .sort((first, second) => first.createdAt - second.createdAt);
  }

  const readMembership = (user = member) => server.readDocument('memberships', user.membership.id);

  return {
    server,
    space,
    room,
    door,
    manager,
    member,
    insertPayingMember,
    requestBooking,
    listUserDocuments,
    readMembership,
    readBalance: async (user = member) => (await readMembership(user)).creditMinutes,
    updateMembership: (changes) =>
      server.collections.memberships.doc(member.membership.id).update(changes),
    async bookRoom(clockRange, { caller, date } = {}) {
      return (await requestBooking(parseInterval(clockRange, date), caller)).bookingId;
    },
    async listTakenClocks() {
      const format = { locale: 'en', timezone: space.timezone };
      const slots = await server.listDocuments('bookingSlots');
      return slots.map(({ startsAt }) => formatTime(startsAt, 'clock', format)).sort();
    },
  };
}

/** Gives a new guest the room's door and an entrance for the member's only booking. */
export async function insertMeetingGuest(scenario, entranceGrantFields = {}) {
  const { server, space, member } = scenario;
  const [bookerGrant] = await scenario.listUserDocuments('grants');
  const entrance = await insertDoor(server, space, { isEntrance: true });
  const entranceGrant = await insertGrant(server, member, entrance, entranceGrantFields);
  const guest = await insertUser(server);
  const { startsAt, endsAt, bookingId } = bookerGrant;
  const fields = { type: 'period', startsAt, endsAt, bookingId, isMeetingGuest: true };
  return {
    guest,
    bookerGrant,
    roomShare: await insertShare(server, bookerGrant, guest, fields),
    entranceShare: await insertShare(server, entranceGrant, guest, fields),
  };
}

/** Counts settled calls by error reason; a success counts as `fulfilled`. */
export async function countOutcomes(calls) {
  const counts = {};
  for (const { status, reason: error } of await Promise.allSettled(calls)) {
    const outcome = error ? (error.details?.reason ?? error.code) : status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
