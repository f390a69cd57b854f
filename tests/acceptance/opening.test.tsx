import { DAY_MS, HOUR_MS } from '@soleira/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { httpsCallable } from 'firebase/functions';

import { getFunctionsUrl } from '../../dev/emulatorConfig';
import { postSyncRequest } from '../../dev/lockSimulator/syncLoop';
import { registerCleanup } from '../support/cleanup';
import { createKeyScenario, pressOpenInKeyDetail } from '../support/keyScenario';
import { press, setSwitch, waitForDocuments } from '../support/testPhone';

/** Calls both functions once, so that the start of their processes is not part of the 8 s. */
async function startInternetChannel({ phone, simulator }) {
  const syncUrl = `${getFunctionsUrl()}/syncLock`;
  await Promise.allSettled([httpsCallable(phone.firebase.functions, 'openDoor')({})]);
  await simulator.pollOnce((body) => postSyncRequest(syncUrl, body));
  simulator.startSync(syncUrl);
  registerCleanup(() => simulator.stopSync());
}

async function enableConfirmation() {
  await press('Settings', 'tab');
  await setSwitch('Confirm each opening', true);
  await press('Keys', 'tab');
}

describe('over Bluetooth', () => {
  it('opens in airplane mode, and logs the event after reconnecting', async () => {
    const { phone, eventQuery, startApp } = await createKeyScenario();
    await startApp();
    await phone.setState({ isAirplaneMode: true });

    await pressOpenInKeyDetail();

    expect(await screen.findByText('Door opened')).toBeVisible();
    expect(screen.getByText('Bluetooth · Not synced yet')).toBeVisible();
    await phone.setState({ isAirplaneMode: false });
    expect(await waitForDocuments(eventQuery)).toMatchObject([
      { channel: 'ble', result: 'opened', confirmed: true },
    ]);
  });

  it('sends and logs nothing when the biometric prompt is cancelled', async () => {
    const { phone, eventQuery, startApp } = await createKeyScenario();
    const { biometrics, bluetooth, storage } = phone.gateways;
    const authenticateUser = jest.spyOn(biometrics, 'authenticateUser');
    const createTransport = jest.spyOn(bluetooth, 'createTransport');
    await startApp();
    await enableConfirmation();
    await phone.setState({ biometricResult: 'cancelled' });

    await pressOpenInKeyDetail();

    await screen.findByRole('button', { name: 'Open', disabled: false });
    expect(authenticateUser).toHaveBeenLastCalledWith('Confirm to open Main entrance');
    expect(createTransport).not.toHaveBeenCalled();
    expect(await storage.readEntries('soleira.device.upload.')).toEqual(new Map());
    expect((await eventQuery.get()).size).toBe(0);
  });

  it('actuates once for three quick taps', async () => {
    const { simulator, startApp } = await createKeyScenario();
    await startApp();
    const button = await screen.findByRole('button', { name: 'Open Main entrance' });

    await act(async () => [1, 2, 3].forEach(() => fireEvent.press(button)));

    await screen.findByText('Door opened');
    expect(simulator.actuations).toHaveLength(1);
  });

  it('logs a timeout and does not resend when the acknowledgement is lost', async () => {
    const { simulator, eventQuery, startApp } = await createKeyScenario();
    simulator.faults.dropsAcknowledgement = true;
    await startApp();

    await pressOpenInKeyDetail();

    expect(await screen.findByText('The lock didn’t answer')).toBeVisible();
    expect(await waitForDocuments(eventQuery)).toMatchObject([
      { result: 'timeout', confirmed: false },
    ]);
    expect(simulator.actuations).toHaveLength(1);
  });

  it('names a jam, and leaves a single-use key unused', async () => {
    const grantFields = { type: 'single_use', usesLeft: 1 };
    const { simulator, eventQuery, startApp } = await createKeyScenario({ grantFields });
    simulator.faults.isJammed = true;
    await startApp();
    await pressOpenInKeyDetail();
    expect(await screen.findByText('The lock is jammed')).toBeVisible();
    await waitForDocuments(eventQuery);

    simulator.faults.isJammed = false;
    await press('Open');

    expect(await screen.findByText('Door opened')).toBeVisible();
  });
});

describe('over the internet', () => {
  it('opens a lock on Wi-Fi that is out of Bluetooth range', async () => {
    const scenario = await createKeyScenario({ hasWifi: true, distance: 'out_of_range' });
    await scenario.startApp();
    await startInternetChannel(scenario);

    await pressOpenInKeyDetail();

    expect(await screen.findByText('Door opened')).toBeVisible();
    expect(screen.getAllByText('Internet')[0]).toBeVisible();
    expect(scenario.simulator.actuations).toMatchObject([{ channel: 'internet' }]);
  });

  it('is offered when Bluetooth is off', async () => {
    const { startApp } = await createKeyScenario({
      hasWifi: true,
      phoneState: { isBluetoothOn: false },
    });
    await startApp();

    await press(/^Main entrance/);

    expect(await screen.findByText(/This door also opens over the internet/)).toBeVisible();
  });
});

describe('a door that does not open', () => {
  it("says to move closer, and offers the reception's number offline", async () => {
    const { phone, startApp } = await createKeyScenario({ distance: 'out_of_range' });
    await startApp();
    await phone.setState({ isAirplaneMode: true });

    await pressOpenInKeyDetail();
    await press('Call reception');

    expect(screen.getByText('Move closer to the door')).toBeVisible();
    expect(phone.getState().openedUrls).toEqual(['tel:+551133334444']);
  });

  it('says when a key with a weekly schedule next works', async () => {
    const laterWeekday = new Date(Date.now() + 3 * DAY_MS - 3 * HOUR_MS).getUTCDay();
    const schedule = { weekdays: [laterWeekday], startMinute: 7 * 60, endMinute: 11 * 60 };
    const { phone, member } = await createKeyScenario({ grantFields: { schedule } });
    await phone.startAppAs(member);
    expect(await screen.findByText(/Next works .+, 07:00/)).toBeVisible();

    await pressOpenInKeyDetail();

    expect(await screen.findByText(/^It next works .+, 07:00\.$/)).toBeVisible();
  });
});
