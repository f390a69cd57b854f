import { insertUser } from '../../../dev/fixtures/documents';
import { createTestServer, expectRefusal } from '../../support/testServer';

const REGISTRATION = { token: 'fcm:token-1', platform: 'android' };

describe('registerPushToken', () => {
  it('stores the token on the calling device, also when repeated', async () => {
    const server = createTestServer();
    const user = await insertUser(server);

    await server.callAs(user, 'registerPushToken', REGISTRATION);
    await server.callAs(user, 'registerPushToken', REGISTRATION);

    expect(await server.readDocument('devices', user.deviceId)).toMatchObject({
      pushToken: 'fcm:token-1',
      pushPlatform: 'android',
    });
  });

  it("takes the token from the phone's previous user", async () => {
    const server = createTestServer();
    const [previousUser, nextUser] = await Promise.all([insertUser(server), insertUser(server)]);
    await server.callAs(previousUser, 'registerPushToken', REGISTRATION);

    await server.callAs(nextUser, 'registerPushToken', REGISTRATION);

    expect(await server.readDocument('devices', previousUser.deviceId)).toMatchObject({
      pushToken: null,
    });
  });

  it.each([
    ['an empty token', { token: '' }],
    ['a token with a line break', { token: 'token\r\nheader' }],
    ['a token of 1,025 characters', { token: 'a'.repeat(1025) }],
    ['an unknown platform', { platform: 'web' }],
  ])('refuses %s', async (_label, fields) => {
    const server = createTestServer();

    const response = server.callAs(await insertUser(server), 'registerPushToken', {
      ...REGISTRATION,
      ...fields,
    });

    await expectRefusal(response, 'invalid-argument', 'invalid_request');
  });
});
