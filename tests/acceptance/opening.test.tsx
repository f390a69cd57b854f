import { DAY_MS, HOUR_MS } from '@soleira/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createKeyScenario, pressOpenInKeyDetail } from '../support/keyScenario';
import { press, waitForDocuments } from '../support/testPhone';

describe('over Bluetooth', () => {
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
