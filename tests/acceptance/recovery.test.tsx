import { HOUR_MS } from '@soleira/domain';
import { screen } from '@testing-library/react-native';

import { createKeyScenario, pressOpenInKeyDetail } from '../support/keyScenario';
import { press } from '../support/testPhone';

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

async function restartWithEntries({ phone, startApp }, keyPrefix, json) {
  await startApp();
  phone.stopApp();
  const { storage } = phone.gateways;
  for (const key of (await storage.readEntries(keyPrefix)).keys()) {
    await storage.writeEntry(key, json);
  }
  phone.startApp();
}

describe('corrupt saved data', () => {
  it.each([
    ['truncated JSON', '{"version":1,"val'],
    ['values of the wrong shape', '{"version":1,"value":[{"id":7}]}'],
  ])('is fetched again when the account holds %s', async (_description, json) => {
    await restartWithEntries(await createKeyScenario(), 'soleira.account.', json);

    await pressOpenInKeyDetail();

    expect(await screen.findByText('Door opened')).toBeVisible();
  });

  it('leads to sign-in when the session is unreadable', async () => {
    await restartWithEntries(await createKeyScenario(), 'soleira.', 'not JSON');

    expect(await screen.findByLabelText('Phone number')).toBeVisible();
  });
});

describe('an app that was closed offline', () => {
  it('loads new keys when it is opened online in the same process', async () => {
    const { phone, startApp, insertKey } = await createKeyScenario();
    await startApp();
    await phone.setState({ isAirplaneMode: true });
    phone.stopApp();
    await insertKey('Garage');
    await phone.setState({ isAirplaneMode: false });

    phone.startApp();

    expect(await screen.findAllByText('Garage')).not.toHaveLength(0);
  });
});

describe('a render error', () => {
  it('offers a restart that brings the keys back', async () => {
    // Rendering a key's end time reads the phone's time zone.
    const grantFields = { type: 'period', endsAt: Date.now() + HOUR_MS };
    const { phone, member } = await createKeyScenario({ grantFields });
    const getTimezone = jest.spyOn(phone.gateways.system, 'getTimezone').mockImplementation(() => {
      throw new Error('getTimezone failed');
    });
    await phone.startAppAs(member);
    await screen.findByText('Something went wrong');

    getTimezone.mockRestore();
    await press('Restart Soleira');

    expect(await screen.findAllByText('Main entrance')).not.toHaveLength(0);
  });
});
