import { DomainError, HOUR_MS } from '@soleira/domain';

import { createOpeningScenario } from '../../../tests/support/openingScenario';
import { START_TIME } from '../../../tests/support/pairedSimulator';
import { applyGrantEndings } from '../../stores/keyStore';

function createInternetScenario() {
  return createOpeningScenario({ isBluetoothOn: false, lockFields: { wifiConnected: true } });
}

it('sends an expiry in server time that precedes its own timeout', async () => {
  const { app, callables, openDoor } = await createInternetScenario();
  app.clock.setServerTime(START_TIME + HOUR_MS);

  await openDoor();

  expect(callables.openDoor.mock.calls).toMatchObject([
    [{ expiresAt: START_TIME + HOUR_MS + 7500 }],
  ]);
});

it.each([
  ['timeout', 'no_acknowledgement'],
  ['error', 'jammed'],
])('reports the result %s as %s', async (result, reason) => {
  const { callables, openDoor } = await createInternetScenario();
  callables.openDoor.mockResolvedValue({ result });

  expect(await openDoor()).toMatchObject({ status: 'failed', reason });
});

it.each([
  ['grant_revoked', 'revoked'],
  ['grant_expired', 'expired'],
  ['grant_not_started', 'active'],
  ['lock_offline', 'active'],
])('after the refusal %s treats the grant as %s', async (reason, expectedStatus) => {
  const { app, grant, callables, openDoor } = await createInternetScenario();
  callables.openDoor.mockRejectedValue(new DomainError(reason, 'Refused'));

  expect(await openDoor()).toMatchObject({ reason });
  expect(applyGrantEndings(grant, app.keys.store.getState().grantEndings).status).toBe(
    expectedStatus
  );
});

it('logs a timeout for a call that got no answer, and does not repeat it', async () => {
  const { callables, openDoor, listUploadedItems } = await createInternetScenario();
  callables.openDoor.mockRejectedValue(new DomainError('server_unreachable', 'No response'));

  await openDoor();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(callables.openDoor).toHaveBeenCalledTimes(1);
  expect(listUploadedItems('events')).toMatchObject([{ channel: 'internet', result: 'timeout' }]);
});
