import { DAY_MS, formatTime } from '@soleira/domain';
import { screen } from '@testing-library/react-native';

import { parseSaoPauloTime } from './builders';
import { startClockedServer } from './clockedServer';
import { createTestPhone, press } from './testPhone';
import { insertBooking, insertCredits } from '../../dev/fixtures/bookings';
import { insertDoor, insertMember, insertRoom, insertSpace } from '../../dev/fixtures/documents';
import { insertLock } from '../../dev/fixtures/locks';
import { createLocalLockSite } from '../../dev/lockSite/createLocalLockSite';
import { openScopedStorage } from '../../src/stores/scopedStorage';
import { createServerClock } from '../../src/stores/serverClock';

/** Ipê Room at 1 credit/h, a nearby simulated lock on its door, and a member who pays in credits. */
export async function createRoomScenario(
  server,
  { creditMinutes = 600, spaceFields = {}, roomFields = {} } = {}
) {
  const space = await insertSpace(server, spaceFields);
  const [room, member, otherMember] = await Promise.all([
    insertRoom(server, space, roomFields),
    insertMember(server, space, { usesCredits: true }),
    insertMember(server, space, { displayName: 'Bruno Lima' }),
  ]);
  const door = await insertDoor(server, space, { name: 'Meeting door', roomId: room.id });
  const { simulator } = await insertLock(server, door);
  await insertCredits(server, member, creditMinutes);

  /** `date` is `2027-03-02`, and the clocks are `14:00` in São Paulo. */
  async function bookRoom(date, startClock, endClock, booker = member) {
    const { booking } = await insertBooking(server, booker, room, {
      startsAt: parseSaoPauloTime(`${date}T${startClock}`),
      endsAt: parseSaoPauloTime(`${date}T${endClock}`),
    });
    return booking;
  }

  /** Starts a phone that has synchronized its clock with `server` before. */
  async function startPhone({ user = member, ...phoneState } = {}) {
    const lockSite = createLocalLockSite([{ simulator, label: door.name, distance: 'near' }]);
    const phone = createTestPhone({ lockSite, ports: server.ports, ...phoneState });
    const deviceStorage = await openScopedStorage(phone.gateways, 'device');
    createServerClock(deviceStorage).setServerTime(server.getTime());
    await phone.startAppAs(user);
    return phone;
  }

  async function listBookings() {
    const { docs } = await server.collections.bookings.where('roomId', '==', room.id).get();
    return docs
      .map((document) => document.data())
      .sort((first, second) => first.startsAt - second.startsAt);
  }

  async function readBalanceMinutes() {
    const membership = await server.collections.memberships.doc(member.membership.id).get();
    return membership.get('creditMinutes');
  }

  return {
    server,
    space,
    room,
    member,
    otherMember,
    simulator,
    bookRoom,
    startPhone,
    listBookings,
    readBalanceMinutes,
  };
}

/** `localTime` is the server's time in São Paulo, such as `2027-03-02T09:00`. */
export async function createRoomScenarioAt(localTime, options) {
  return createRoomScenario(await startClockedServer(parseSaoPauloTime(localTime)), options);
}

export async function openRoom() {
  await press('Rooms', 'tab');
  await press(/Ipê Room/);
}

export async function pressSlots(...clocks) {
  for (const clock of clocks) await press(clock, 'checkbox');
}

/** Selects slots two days ahead, which are in the future at any time of day. */
export async function openConfirmSheet({ server, space }, ...clocks) {
  const formatOptions = { locale: 'en', timezone: space.timezone };
  await openRoom();
  await press(formatTime(server.getTime() + 2 * DAY_MS, 'longDate', formatOptions), 'radio');
  await pressSlots(...clocks);
  await press('Continue');
}

export async function openBooking() {
  await press('Bookings', 'tab');
  await press(/Ipê/);
  await screen.findByText('Add to calendar');
}
