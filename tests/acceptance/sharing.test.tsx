import { DAY_MS } from '@soleira/domain';
import { screen } from '@testing-library/react-native';

import { insertGrant, insertMember, insertShare, insertUser } from '../../dev/fixtures/documents';
import { createGuestScenario, openAccessList, openShareForm } from '../support/guestScenario';
import { emulator, enterText, press, waitForDocuments } from '../support/testPhone';

async function revokeGuestKey() {
  await openAccessList();
  await press('Revoke access for Gabriel Rocha');
  await press('Revoke');
  await screen.findByText('Key revoked');
}

describe('a single-use share', () => {
  it('opens once for the guest who accepts it, and then shows as used', async () => {
    const { member, guest, simulator, shareQuery, createPhone } = await createGuestScenario();
    const [memberPhone, guestPhone] = [createPhone(), createPhone()];
    await memberPhone.startAppAs(member);
    await openShareForm();
    await enterText('Guest’s mobile number', guest.phone);
    await press('Send invitation');
    await screen.findByText('Invited');
    memberPhone.stopApp();
    await guestPhone.startAppAs(guest);
    await press(/^Inbox/, 'tab');
    await press('Accept');
    await press('Keys', 'tab');
    await press(/^Main entrance/);

    await press('Open');
    await screen.findByText('Door opened');
    await press('Open');

    expect(await screen.findByText('This key was already used')).toBeVisible();
    expect(simulator.actuations).toHaveLength(1);
    await waitForDocuments(shareQuery.where('status', '==', 'used'));
    guestPhone.stopApp();
    memberPhone.startApp();
    await press(/^Inbox/, 'tab');
    await press(/Your guest arrived/);
    expect(await screen.findByText('Used')).toBeVisible();
  });
});

describe('revoking a period share', () => {
  it('removes the key and denies the opening once the guest syncs', async () => {
    const { member, guest, grant, simulator, createPhone } = await createGuestScenario();
    const [memberPhone, guestPhone] = [createPhone(), createPhone()];
    await insertShare(emulator, grant, guest, { type: 'period', endsAt: Date.now() + DAY_MS });
    await guestPhone.startAppAs(guest);
    await press(/^Main entrance/);
    await screen.findByText(/^Works offline until/);
    guestPhone.stopApp();
    await memberPhone.startAppAs(member);
    await revokeGuestKey();
    memberPhone.stopApp();
    await guestPhone.setState({ isAirplaneMode: true });
    guestPhone.startApp();
    await press(/^Main entrance/);

    await guestPhone.setState({ isAirplaneMode: false });
    await screen.findByText('Revoked');
    await press('Open');

    expect(await screen.findByText('This key was revoked')).toBeVisible();
    expect(simulator.actuations).toHaveLength(0);
    await press('Back');
    expect(await screen.findByText('No keys yet')).toBeVisible();
  });

  it('warns of offline use until the lock has received the revocation', async () => {
    const { member, guest, grant, createPhone } = await createGuestScenario();
    const phone = createPhone({ isBluetoothOn: false });
    await insertShare(emulator, grant, guest, { type: 'period', endsAt: Date.now() + 9 * DAY_MS });
    await phone.startAppAs(member);

    await revokeGuestKey();
    await press('Done');
    expect(await screen.findByText(/this key could work until tomorrow/)).toBeVisible();

    await phone.setState({ isBluetoothOn: true });
    await press('Back');
    await press('Open');
    await screen.findByText('Door opened');
    await press('Who has access');
    expect(await screen.findByText(/has received the change and refuses this key/)).toBeVisible();
  });
});

describe('the door access list', () => {
  async function startAsColleague(role) {
    const { space, guest, door, grant, createPhone } = await createGuestScenario();
    const colleague = await insertMember(emulator, space, { role, displayName: 'Marina Costa' });
    const ownGuest = await insertUser(emulator, { displayName: 'Nina Prado' });
    await insertShare(emulator, await insertGrant(emulator, colleague, door), ownGuest);
    await insertShare(emulator, grant, guest);
    await createPhone().startAppAs(colleague);
    await openAccessList();
    await screen.findByText('Nina Prado');
  }

  it('shows a member only their own shares', async () => {
    await startAsColleague('member');

    expect(screen.getAllByRole('button', { name: /^Revoke access/ })).toHaveLength(1);
  });

  it('shows a manager every grant and who shared it', async () => {
    await startAsColleague('manager');

    expect(screen.getAllByRole('button', { name: /^Revoke access/ })).toHaveLength(4);
    expect(await screen.findByText('Shared by Ana Souza')).toBeVisible();
  });
});
