import { screen } from '@testing-library/react-native';

import { readSavedKeys, waitForSavedKeys } from './savedKeys';
import { createTestPhone, press } from './testPhone';
import { emulator } from './testProject';
import { insertDoor, insertGrant, insertMember, insertSpace } from '../../dev/fixtures/documents';
import { insertLock } from '../../dev/fixtures/locks';
import { createLocalLockSite } from '../../dev/lockSite/createLocalLockSite';

/** A member with a key to "Main entrance", its simulated lock, and a phone that is not started. */
export async function createKeyScenario({ phoneState = {}, ...keyOptions } = {}) {
  const space = await insertSpace(emulator, { receptionPhone: '+551133334444' });
  const member = await insertMember(emulator, space);
  const lockSite = createLocalLockSite();
  const phone = createTestPhone({ lockSite, ...phoneState });

  async function insertKey(name, { distance = 'at_door', hasWifi = false, grantFields } = {}) {
    const door = await insertDoor(emulator, space, { name });
    const { simulator } = await insertLock(emulator, door, { hasWifi });
    lockSite.locks.push({ simulator, distance });
    return { door, simulator, grant: await insertGrant(emulator, member, door, grantFields) };
  }

  return {
    ...(await insertKey('Main entrance', keyOptions)),
    space,
    member,
    phone,
    insertKey,
    readSavedKeys: () => readSavedKeys(phone, member),
    waitForSavedKeys: (expectedState) => waitForSavedKeys(phone, member, expectedState),
    eventQuery: emulator.collections.accessEvents.where('userId', '==', member.userId),

    /** Resolves when Keys is on screen and a token for each lock is saved. */
    async startApp() {
      await phone.startAppAs(member);
      await screen.findAllByText('Main entrance');
      await waitForSavedKeys(phone, member, { tokens: lockSite.locks.map(() => ({})) });
    },
  };
}

export async function pressOpenInKeyDetail() {
  await press(/^Main entrance/);
  await press('Open');
}
