import { randomUUID } from 'node:crypto';

import { createSharingScenario } from './sharingScenario';
import { insertBooking } from '../../../dev/fixtures/bookings';
import { insertDoor, insertRoom } from '../../../dev/fixtures/documents';
import { insertLock } from '../../../dev/fixtures/locks';
import { openOverBluetooth } from '../../support/lockConnection';
import { parseInterval } from '../bookings/bookingScenario';

/** The member holds the entrance and has booked a room of 3 for tomorrow, 10:00–11:00. */
export async function createMeetingScenario({ entranceFields = {}, roomDoorFields = {} } = {}) {
  const scenario = await createSharingScenario({
    doorFields: { isEntrance: true, ...entranceFields },
  });
  const { server, space, member, guest } = scenario;
  const room = await insertRoom(server, space, { capacity: 3 });
  const roomDoor = await insertDoor(server, space, {
    name: 'Ipê door',
    roomId: room.id,
    ...roomDoorFields,
  });
  const lockFixtures = [scenario, await insertLock(server, roomDoor)];
  const { booking } = await insertBooking(server, member, room, parseInterval('10:00-11:00'));

  return {
    ...scenario,
    roomDoor,
    booking,
    listGuestGrants: () => scenario.listUserDocuments('grants', guest),

    async inviteGuest(fields = {}) {
      const request = {
        requestId: randomUUID(),
        bookingId: booking.id,
        inviteePhone: guest.phone,
        ...fields,
      };
      return (await server.callAs(member, 'inviteBookingGuest', request)).grantId;
    },

    /** The caller's keys to the entrance and to the room, each with its lock's simulator. */
    async fetchMeetingKeys(caller) {
      const { tokens, locks } = await server.callAs(caller, 'issueOpenTokens');
      return lockFixtures.map(({ lock, simulator }) => ({
        ...locks.find(({ lockId }) => lockId === lock.id),
        token: tokens.find(({ lockId }) => lockId === lock.id),
        simulator,
      }));
    },
  };
}

/** Returns `opened` or the denial reason for each key. */
export async function openEachDoor(keys) {
  const results = await Promise.all(keys.map((key) => openOverBluetooth(key.simulator, key)));
  return results.map(({ status, reason }) => reason ?? status);
}
