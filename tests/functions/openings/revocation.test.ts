import { randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS } from '@soleira/domain';

import {
  insertDevice,
  insertDoor,
  insertGrant,
  insertMember,
  insertRoom,
} from '../../../dev/fixtures/documents';
import { insertLock } from '../../../dev/fixtures/locks';
import { openOverBluetooth } from '../../support/lockConnection';
import { createLockScenario } from '../../support/lockScenario';

async function createRevokedGuestScenario() {
  const scenario = await createLockScenario();
  const { guest, share } = await scenario.insertGuest();
  const cachedKey = await scenario.fetchKey(guest);
  await scenario.revokeGrant(share);
  scenario.server.advanceTime(MINUTE_MS);
  return { ...scenario, guest, cachedKey };
}

describe('revocation at a lock without Wi-Fi', () => {
  it("denies an offline phone after another phone's visit", async () => {
    const { member, simulator, cachedKey, fetchKey, relayRecords } =
      await createRevokedGuestScenario();

    await relayRecords(member, await fetchKey(member));

    expect(await openOverBluetooth(simulator, cachedKey)).toEqual({
      status: 'denied',
      reason: 'grant_reduced',
    });
  });

  it('records that the lock has applied the state', async () => {
    const { server, member, door, fetchKey, relayRecords } = await createRevokedGuestScenario();

    await relayRecords(member, await fetchKey(member));

    expect(await server.readDocument('lockStates', door.id)).toMatchObject({
      version: 1,
      appliedVersion: 1,
    });
  });

  it('stops sending phones a state that the lock has applied', async () => {
    const { member, fetchKey, relayRecords } = await createRevokedGuestScenario();

    await relayRecords(member, await fetchKey(member));

    expect(await fetchKey(member)).toMatchObject({ stateVersion: 1, signedState: null });
  });

  it('flags an opening made before the lock had the state', async () => {
    const { member, guest, simulator, cachedKey, fetchKey, relayRecords, listEvents } =
      await createRevokedGuestScenario();
    await openOverBluetooth(simulator, cachedKey);

    await relayRecords(member, await fetchKey(member));

    expect(await listEvents()).toMatchObject([{ userId: guest.userId, isAfterRevocation: true }]);
  });

  it('denies only the signed-out device of a member', async () => {
    const { server, member, simulator, fetchKey, relayRecords } = await createLockScenario();
    const lostDevice = await insertDevice(server, member.userId);
    const [lostKey, ownKey] = await Promise.all([fetchKey(lostDevice), fetchKey(member)]);

    await server.callAs(member, 'signOutDevice', { deviceId: lostDevice.deviceId });
    await relayRecords(member, await fetchKey(member));

    expect(await openOverBluetooth(simulator, lostKey)).toMatchObject({ reason: 'device_revoked' });
    expect(await openOverBluetooth(simulator, ownKey)).toMatchObject({ status: 'opened' });
  });

  it('denies the token that a booker fetched before ending the booking early', async () => {
    const { server, space, manager, fetchKey, relayRecords } = await createLockScenario();
    const [room, booker] = await Promise.all([
      insertRoom(server, space),
      insertMember(server, space),
    ]);
    const roomDoor = await insertDoor(server, space, { roomId: room.id });
    const { simulator } = await insertLock(server, roomDoor);
    await insertGrant(server, manager, roomDoor);
    const startsAt = server.getTime() + HOUR_MS;
    const request = {
      requestId: randomUUID(),
      roomId: room.id,
      startsAt,
      endsAt: startsAt + 2 * HOUR_MS,
    };
    const { bookingId } = await server.callAs(booker, 'createBooking', request);
    const cachedKey = await fetchKey(booker);

    server.setTime(startsAt + 40 * MINUTE_MS);
    await server.callAs(booker, 'endBooking', { bookingId });
    await relayRecords(manager, await fetchKey(manager), simulator);

    expect(await openOverBluetooth(simulator, cachedKey)).toMatchObject({
      reason: 'grant_reduced',
    });
  });
});
