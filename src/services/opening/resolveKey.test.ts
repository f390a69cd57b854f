import { createOpeningScenario } from '../../../tests/support/openingScenario';

it('fetches a missing token and opens with it', async () => {
  const { app, grant, openDoor } = await createOpeningScenario();
  app.keys.removeToken(grant.id);

  expect(await openDoor()).toMatchObject({ status: 'opened' });
});

it('fails with token_missing at once when offline', async () => {
  const { app, phone, grant, openDoor } = await createOpeningScenario();
  app.keys.removeToken(grant.id);
  phone.setState({ isAirplaneMode: true });

  expect(await openDoor()).toMatchObject({ reason: 'token_missing', durationMs: 0 });
});

it('fails with token_missing after 8 s when the refresh hangs', async () => {
  const { app, callables, grant, openDoor } = await createOpeningScenario();
  app.keys.removeToken(grant.id);
  callables.issueOpenTokens.mockReturnValue(new Promise(() => {}));

  expect(await openDoor()).toMatchObject({ reason: 'token_missing', durationMs: 8000 });
});

it('fails with lock_not_installed when the server lists no lock for the door', async () => {
  const { app, tokenResponse, openDoor } = await createOpeningScenario();
  Object.assign(tokenResponse, { tokens: [], locks: [] });
  await app.sync.refreshTokens();

  expect(await openDoor()).toMatchObject({ reason: 'lock_not_installed' });
});

it.each([
  ['grant_revoked', { status: 'revoked' }],
  ['membership_suspended', { suspendedUserIds: ['user-1'] }],
])('fails with %s although a token is still saved', async (reason, grantFields) => {
  const { simulator, openDoor } = await createOpeningScenario({ grantFields });

  expect(await openDoor()).toMatchObject({ reason });
  expect(simulator.actuations).toEqual([]);
});
