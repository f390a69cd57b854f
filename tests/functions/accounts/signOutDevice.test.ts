import {
  insertDevice,
  insertDoor,
  insertGrant,
  insertMember,
  insertSpace,
} from '../../../dev/fixtures/documents';
import { createTestServer, expectRefusal } from '../../support/testServer';

async function setUpTwoDevices() {
  const server = createTestServer();
  const space = await insertSpace(server);
  const member = await insertMember(server, space);
  const lostDevice = await insertDevice(server, member.userId);
  return { server, space, member, lostDevice };
}

describe('signOutDevice', () => {
  it('makes callables refuse the device', async () => {
    const { server, member, lostDevice } = await setUpTwoDevices();

    await server.callAs(member, 'signOutDevice', { deviceId: lostDevice.deviceId });

    const result = server.callAs(lostDevice, 'signOutDevice', { deviceId: member.deviceId });
    await expectRefusal(result, 'unauthenticated', 'device_revoked');
  });

  it("adds the device to the LockState of the user's doors", async () => {
    const { server, space, member, lostDevice } = await setUpTwoDevices();
    const door = await insertDoor(server, space);
    await insertGrant(server, member, door);

    await server.callAs(member, 'signOutDevice', { deviceId: lostDevice.deviceId });

    expect(await server.readDocument('lockStates', door.id)).toMatchObject({
      version: 1,
      revokedDevices: [{ deviceId: lostDevice.deviceId }],
    });
  });
});
