import { createOpeningScenario } from '../../../tests/support/openingScenario';

it('does not use the adapter, which prompts on iOS, before the user is asked', async () => {
  const { phone, startApp } = await createOpeningScenario({
    permissions: { bluetooth: 'undetermined' },
  });
  const watchState = jest.spyOn(phone.gateways.bluetooth, 'watchState');

  await startApp();

  expect(watchState).not.toHaveBeenCalled();
});

it('notices a permission that was granted in the system settings', async () => {
  const { app, phone } = await createOpeningScenario({ permissions: { bluetooth: 'denied' } });

  phone.setState({ isInForeground: false, permissions: { bluetooth: 'granted' } });
  phone.setState({ isInForeground: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(app.bluetoothMonitor.store.getState().status).toBe('ready');
});

describe('on a phone that scans only with location', () => {
  it.each([
    ['ready', { permissions: { location: 'undetermined' } }],
    ['location_denied', { permissions: { location: 'denied' } }],
    ['location_off', { isLocationOn: false }],
  ])('requestAccess returns %s given %j', async (expectedStatus, phoneState) => {
    const { phone, startApp } = await createOpeningScenario(phoneState);
    phone.gateways.bluetooth.requiresLocation = true;
    const { bluetoothMonitor } = await startApp();

    expect(await bluetoothMonitor.requestAccess()).toBe(expectedStatus);
  });
});
