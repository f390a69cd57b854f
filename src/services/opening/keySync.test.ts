import { DomainError, HOUR_MS, MINUTE_MS } from '@soleira/domain';

import { createOpeningScenario } from '../../../tests/support/openingScenario';
import { START_TIME } from '../../../tests/support/pairedSimulator';

const NETWORK_ERROR = new DomainError('server_unreachable', 'No response');

describe('token refresh', () => {
  it.each([
    ['on return to the foreground', { isInForeground: false }, { isInForeground: true }],
    ['on reconnection', { isAirplaneMode: true }, { isAirplaneMode: false }],
  ])('runs %s', async (_, firstState, secondState) => {
    const { phone, callables } = await createOpeningScenario();
    callables.issueOpenTokens.mockClear();

    phone.setState(firstState);
    phone.setState(secondState);
    await jest.advanceTimersByTimeAsync(0);

    expect(callables.issueOpenTokens).toHaveBeenCalledTimes(1);
  });

  it('runs every 30 min', async () => {
    const { callables } = await createOpeningScenario();
    callables.issueOpenTokens.mockClear();

    await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);

    expect(callables.issueOpenTokens).toHaveBeenCalledTimes(2);
  });

  it('makes one call for simultaneous requests', async () => {
    const { app, callables } = await createOpeningScenario();
    callables.issueOpenTokens.mockClear();

    await Promise.all([app.sync.refreshTokens(), app.sync.refreshTokens()]);

    expect(callables.issueOpenTokens).toHaveBeenCalledTimes(1);
  });

  it("sets the clock to the server's time", async () => {
    const { app, callables, tokenResponse } = await createOpeningScenario();
    callables.issueOpenTokens.mockResolvedValue({
      ...tokenResponse,
      serverTime: START_TIME + HOUR_MS,
    });

    await app.sync.refreshTokens();

    expect(app.clock.getTime()).toBe(START_TIME + HOUR_MS);
  });

  it('keeps the reception number of a space whose last key has ended', async () => {
    const receptionPhone = '+551133334444';
    const { app, tokenResponse } = await createOpeningScenario({ lockFields: { receptionPhone } });
    Object.assign(tokenResponse, { tokens: [], locks: [] });

    await app.sync.refreshTokens();

    expect(app.keys.store.getState()).toMatchObject({
      tokens: [],
      receptions: [{ receptionPhone }],
    });
  });
});

describe('upload queue', () => {
  async function openOfflineAndTerminate({ dropsAcknowledgement = false, openingCount = 1 } = {}) {
    const scenario = await createOpeningScenario();
    scenario.simulator.faults.dropsAcknowledgement = dropsAcknowledgement;
    scenario.phone.setState({ isAirplaneMode: true });
    for (let index = 0; index < openingCount; index += 1) await scenario.openDoor();
    scenario.phone.terminateApp();
    scenario.phone.setState({ isAirplaneMode: false });
    return scenario;
  }

  it('uploads an event after a restart', async () => {
    const scenario = await openOfflineAndTerminate({ dropsAcknowledgement: true });

    await scenario.startApp();

    expect(scenario.listUploadedItems('events')).toMatchObject([{ result: 'timeout' }]);
  });

  it("does not upload one user's event as another user", async () => {
    const scenario = await openOfflineAndTerminate({ dropsAcknowledgement: true });

    await scenario.startApp('other-user');

    expect(scenario.listUploadedItems('events')).toEqual([]);
  });

  it("uploads one user's receipts as another user", async () => {
    const scenario = await openOfflineAndTerminate();

    await scenario.startApp('other-user');

    expect(scenario.listUploadedItems('receipts')).not.toEqual([]);
  });

  it('repeats a failed upload after 15 s', async () => {
    const { callables, startApp } = await openOfflineAndTerminate();
    callables.uploadAccessEvents.mockRejectedValueOnce(NETWORK_ERROR);

    await startApp();
    await jest.advanceTimersByTimeAsync(15_000);

    const [failedCall, repeatedCall] = callables.uploadAccessEvents.mock.calls;
    expect(repeatedCall).toEqual(failedCall);
  });

  it('sends a long queue in requests of at most 100 receipts', async () => {
    const { callables, startApp } = await openOfflineAndTerminate({ openingCount: 60 });

    const app = await startApp();

    const receiptCounts = callables.uploadAccessEvents.mock.calls.map(
      ([{ receipts }]) => receipts.length
    );
    expect(receiptCounts).toEqual([60, 60]);
    expect(app.uploadQueue.store.getState().uploads).toEqual([]);
  });

  it('uploads the other entries when one is corrupt', async () => {
    const scenario = await openOfflineAndTerminate({ dropsAcknowledgement: true });
    await scenario.phone.gateways.storage.writeEntry('soleira.device.upload.corrupt', '{"versi');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    await scenario.startApp();

    expect(scenario.listUploadedItems('events')).toHaveLength(1);
  });
});
