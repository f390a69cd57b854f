import { DAY_MS } from '@soleira/domain';
import { screen } from '@testing-library/react-native';

import { insertGrant, insertMember, insertShare, insertUser } from '../../dev/fixtures/documents';
import { createGuestScenario, openAccessList, revokeGuestKey } from '../support/guestScenario';
import { waitForSavedKeys } from '../support/savedKeys';
import { press } from '../support/testPhone';
import { emulator } from '../support/testProject';

describe('revoking a period share', () => {
  it('warns of offline use until the lock has received the revocation', async () => {
    const { member, guest, grant, createPhone } = await createGuestScenario();
    const phone = createPhone({ isBluetoothOn: false });
    await insertShare(emulator, grant, guest, { type: 'period', endsAt: Date.now() + 9 * DAY_MS });
    await phone.startAppAs(member);

    await revokeGuestKey();
    await press('Done');
    expect(await screen.findByText(/this key could work until tomorrow/)).toBeVisible();

    await waitForSavedKeys(phone, member, { locks: [{ stateVersion: 1 }] });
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
