import { waitFor } from '@testing-library/react-native';

import { createKeyStore } from '../../src/stores/keyStore';
import { openScopedStorage } from '../../src/stores/scopedStorage';

export async function readSavedKeys({ gateways }, { userId }) {
  return createKeyStore(await openScopedStorage(gateways, `account.${userId}`)).store.getState();
}

export function waitForSavedKeys(phone, user, expectedState) {
  return waitFor(async () => expect(await readSavedKeys(phone, user)).toMatchObject(expectedState));
}
