import { DAY_MS, HOUR_MS } from '@soleira/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { insertGrant, insertMember } from '../../dev/fixtures/documents';
import { pickDateTime } from '../support/dateTimePicker';
import { createGuestScenario, openAccessList, openShareForm } from '../support/guestScenario';
import { enterText, press, waitForDocuments } from '../support/testPhone';
import { emulator } from '../support/testProject';

const TUESDAY_NIGHT = { weekdays: [2], startMinute: 22 * 60, endMinute: 2 * 60 };

async function enterTuesdayNightSchedule() {
  const toggle = await screen.findByLabelText('Weekly schedule');
  await act(async () => fireEvent(toggle, 'valueChange', true));
  for (const weekday of ['Mon', 'Wed', 'Thu', 'Fri']) await press(weekday, 'checkbox');
  await pickDateTime('From, 09:00', Date.UTC(2020, 0, 1, 22));
  await pickDateTime('Until, 18:00', Date.UTC(2020, 0, 1, 2));
}

async function startShareForm({ grantFields = {}, phoneState = {} } = {}) {
  const scenario = await createGuestScenario(grantFields);
  const phone = scenario.createPhone(phoneState);
  await phone.startAppAs(scenario.member);
  await openShareForm();
  return { ...scenario, phone };
}

describe('Share key', () => {
  it('sends a period with an overnight schedule', async () => {
    const { guest, shareQuery } = await startShareForm();
    const endsAt = Date.now() + 30 * DAY_MS;
    await enterText('Guest’s mobile number', guest.phone);
    await press('Period', 'radio');
    await pickDateTime(/^Ends, Tomorrow/, endsAt);
    await enterTuesdayNightSchedule();

    await press('Send invitation');

    expect(await screen.findByText(/^Period · Tue, 22:00 – 02:00/)).toBeVisible();
    expect(await waitForDocuments(shareQuery)).toMatchObject([{ endsAt, schedule: TUESDAY_NIGHT }]);
  });

  it('refuses an end in the past', async () => {
    await startShareForm();
    await press('Period', 'radio');

    await pickDateTime(/^Ends, Tomorrow/, Date.now() - HOUR_MS);

    expect(screen.getByText(/^Choose an end that is in the future/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send invitation' })).toBeDisabled();
  });

  it('says why a key with an end cannot give a permanent one', async () => {
    await startShareForm({ grantFields: { type: 'period', endsAt: Date.now() + DAY_MS } });

    expect(await screen.findByRole('radio', { name: 'Permanent' })).toBeDisabled();
    expect(screen.getByText(/Your own key has an end date/)).toBeVisible();
  });

  it("takes a contact's only mobile number, however often it is saved", async () => {
    const contactPhones = ['(11) 3333-4444', '(31) 8765-4321', '+55 31 98765 4321'];
    await startShareForm({ phoneState: { contactPhones } });

    await press('Choose from contacts');

    expect(await screen.findByText('We’ll text +55 31 98765-4321')).toBeVisible();
  });

  it('lets the user choose among several mobile numbers', async () => {
    await startShareForm({ phoneState: { contactPhones: ['11 91234-5678', '31 98765-4321'] } });
    await press('Choose from contacts');

    await press('+55 31 98765-4321');

    expect(await screen.findByText('We’ll text +55 31 98765-4321')).toBeVisible();
  });

  it('offers typing the number when the picked contact cannot be read', async () => {
    const { phone } = await startShareForm();
    jest
      .spyOn(phone.gateways.contacts, 'pickContactPhones')
      .mockRejectedValue(new Error('Contact not found'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

    await press('Choose from contacts');

    expect(await screen.findByText(/^Soleira can’t read this contact/)).toBeVisible();
  });

  it('offers typing the number when Contacts is denied', async () => {
    await startShareForm({ phoneState: { permissions: { contacts: 'denied' } } });

    await press('Choose from contacts');

    expect(await screen.findByText(/^Allow Contacts .* or type the number/)).toBeVisible();
  });
});

describe("a member's door", () => {
  it('takes a weekly schedule from a manager', async () => {
    const { space, door, createPhone } = await createGuestScenario();
    const manager = await insertMember(emulator, space, { role: 'manager', displayName: 'Rita' });
    await insertGrant(emulator, manager, door);
    await createPhone().startAppAs(manager);
    await openAccessList();
    await press('Give a member access');
    await press(/Ana Souza/);
    await press('Set hours for Main entrance');
    await enterTuesdayNightSchedule();

    await press('Save');

    expect(await screen.findByText('Tue, 22:00 – 02:00')).toBeVisible();
  });
});
