import { DAY_MS, type Door } from '@soleira/domain';

import type { ServerContext } from '../../functions/src/runtime/context';
import { getFunctionsUrl } from '../emulatorConfig';
import { seedBookings, seedOpenings } from './seedHistory';
import { seedInbox } from './seedInbox';
import { listTestLogins, seedPeople, type SeededPeople } from './seedPeople';
import { seedRooms } from './seedRooms';
import { insertDoor, insertGrant, insertShare, insertSpace } from '../fixtures/documents';
import { insertLock } from '../fixtures/locks';
import { LockSimulator } from '../lockSimulator';
import { createLocalLockSite } from '../lockSite/createLocalLockSite';
import type { Distance } from '../lockSite/LockSite';

type SeededDoors = Record<'entrance' | 'secondFloor' | 'ipe' | 'studio' | 'apartment', Door>;
export type Seed = Awaited<ReturnType<typeof seedEmulators>>;

function getTestPhone(loginNumber: number): string {
  return `+55119${String(loginNumber).padStart(8, '0')}`;
}

/** Covers every type and status of grant. */
async function seedGrants(context: ServerContext, people: SeededPeople, doors: SeededDoors) {
  const now = context.getTime();
  const { manager, member, lowCreditMember, guest, userWithoutAccess } = people;
  const entrance = await insertGrant(context, member, doors.entrance);
  const secondFloor = await insertGrant(context, member, doors.secondFloor);
  const endedAt = now - 3 * DAY_MS;

  await Promise.all([
    insertGrant(context, people.resident, doors.apartment),
    insertGrant(context, people.residentialManager, doors.apartment),
    ...[doors.secondFloor, doors.ipe, doors.studio].map((door) =>
      insertGrant(context, manager, door)
    ),
    insertShare(context, entrance, userWithoutAccess, {
      type: 'single_use',
      status: 'used',
      usesLeft: 0,
      endedAt,
      firstOpenedAt: endedAt,
    }),
    insertShare(context, secondFloor, userWithoutAccess, { status: 'revoked', endedAt }),
    insertShare(context, secondFloor, userWithoutAccess, {
      status: 'declined',
      endedAt,
      holderName: '',
    }),
  ]);

  return {
    entrance,
    secondFloor,
    guestEntrance: await insertShare(context, entrance, guest, {
      type: 'period',
      startsAt: endedAt,
      endsAt: now + 7 * DAY_MS,
    }),
    otherEntrances: await Promise.all(
      [manager, lowCreditMember, ...people.otherMembers].map((holder) =>
        insertGrant(context, holder, doors.entrance)
      )
    ),
  };
}

/** Writes two sample spaces and starts their simulated locks. */
export async function seedEmulators(context: ServerContext, getPhone = getTestPhone) {
  const coworking = await insertSpace(context, { receptionPhone: '+551130000000' });
  const residential = await insertSpace(context, { name: 'Edifício Aurora', kind: 'residential' });
  const spaces = { coworking, residential };
  const people = await seedPeople(context, spaces, getPhone);
  const rooms = await seedRooms(context, coworking);
  const doors = {
    entrance: await insertDoor(context, coworking, { isEntrance: true }),
    secondFloor: await insertDoor(context, coworking, { name: 'Second floor' }),
    ipe: await insertDoor(context, coworking, { name: rooms.ipe.name, roomId: rooms.ipe.id }),
    studio: await insertDoor(context, coworking, {
      name: rooms.studio.name,
      roomId: rooms.studio.id,
    }),
    apartment: await insertDoor(context, residential, { name: 'Apartment 52' }),
  };

  const lockSite = createLocalLockSite();
  async function installLock(door: Door, hasWifi: boolean, distance: Distance) {
    const { lock, simulator } = await insertLock(context, door, { hasWifi });
    lockSite.locks.push({ simulator, label: door.name, distance });
    return lock;
  }
  const locks = {
    entrance: await installLock(doors.entrance, true, 'at_door'),
    secondFloor: await installLock(doors.secondFloor, true, 'out_of_range'),
    ipe: await installLock(doors.ipe, false, 'near'),
    studio: await installLock(doors.studio, false, 'far'),
    apartment: await installLock(doors.apartment, false, 'out_of_range'),
  };
  const unclaimedLock = new LockSimulator();
  lockSite.locks.push({ simulator: unclaimedLock, label: 'New lock', distance: 'near' });

  const grants = await seedGrants(context, people, doors);
  await seedBookings(context, people, rooms);
  await seedInbox(context, people, doors.secondFloor);
  await seedOpenings(
    context,
    [grants.entrance, grants.guestEntrance, ...grants.otherEntrances],
    locks.entrance
  );
  for (const { simulator } of lockSite.locks) simulator.startSync(`${getFunctionsUrl()}/syncLock`);

  return {
    spaces,
    people,
    rooms,
    doors,
    grants,
    locks,
    unclaimedLock,
    lockSite,
    logins: listTestLogins(people),
  };
}
