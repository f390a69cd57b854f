import { idField } from '@soleira/domain';
import { object, type InferType } from 'yup';

import type { Gateways } from '../gateways';
import { createLiveDataCache } from './liveDataCache';
import { createPersistedStore } from './persistedStore';
import { openScopedStorage } from './scopedStorage';

export const SESSION_STORAGE_KEY = 'session';
export const sessionSchema = object({ userId: idField, deviceId: idField });
export type Session = InferType<typeof sessionSchema>;

/** The signed-in user's state on this phone. Sign-out erases its storage. */
export type Account = Awaited<ReturnType<typeof openAccount>>;

export async function openAccount(gateways: Gateways, session: Session) {
  const storage = await openScopedStorage(gateways, `account.${session.userId}`);
  return {
    ...session,
    storage,
    liveData: createLiveDataCache(storage),
    spaceSelection: createPersistedStore(storage, {
      key: 'spaceSelection',
      schema: object({ spaceId: idField.nullable() }),
      defaultState: { spaceId: null },
    }),
  };
}
