import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { createTestPhone, press } from './testPhone';
import { emulator } from './testProject';
import {
  insertDoor,
  insertGrant,
  insertMember,
  insertSpace,
  insertUser,
} from '../../dev/fixtures/documents';
import { insertLock } from '../../dev/fixtures/locks';
import { createLocalLockSite } from '../../dev/lockSite/createLocalLockSite';
import { createShare } from '../../functions/src/grants/createShare';

/** A member who holds "Main entrance", its simulated lock, and a registered guest with no key. */
export async function createGuestScenario(grantFields = {}) {
  const space = await insertSpace(emulator);
  const member = await insertMember(emulator, space);
  const guest = await insertUser(emulator, { displayName: 'Gabriel Rocha' });
  const door = await insertDoor(emulator, space, { isEntrance: true });
  const grant = await insertGrant(emulator, member, door, grantFields);
  const { simulator } = await insertLock(emulator, door);
  const lockSite = createLocalLockSite([{ simulator, distance: 'at_door' }]);

  return {
    space,
    member,
    guest,
    door,
    grant,
    simulator,
    shareQuery: emulator.collections.grants.where('sharedBy', '==', member.userId),
    createPhone: (initialState = {}) => createTestPhone({ lockSite, ...initialState }),

    /** Sends the guest a permanent key without the member's app. */
    inviteGuest: (inviteePhone = guest.phone) =>
      createShare(
        { ...emulator, caller: member },
        { requestId: randomUUID(), doorId: door.id, inviteePhone, type: 'permanent' }
      ),
  };
}

export async function openShareForm() {
  await press(/^Main entrance/);
  await press('Share');
}

export async function openAccessList() {
  await press(/^Main entrance/);
  await press('Who has access');
}

export async function revokeGuestKey() {
  await openAccessList();
  await press('Revoke access for Gabriel Rocha');
  await press('Revoke');
  await screen.findByText('Key revoked');
}
