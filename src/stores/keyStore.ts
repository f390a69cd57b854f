import {
  createEnumField,
  createListField,
  ENDED_GRANT_VISIBILITY_MS,
  idField,
  integerField,
  lockInfoSchema,
  openTokenSchema,
  timeField,
  type CallableResponse,
  type Grant,
  type OpenToken,
} from '@soleira/domain';
import { object, type InferType } from 'yup';

import { createPersistedStore } from './persistedStore';
import type { ScopedStorage } from './scopedStorage';

/** What an opening revealed about a grant before the grant's document shows it. */
const grantEndingSchema = object({
  grantId: idField,
  grantRevision: integerField,
  status: createEnumField(['used', 'expired', 'revoked'] as const),
  endedAt: timeField,
});
type GrantEnding = InferType<typeof grantEndingSchema>;

const keyStateSchema = object({
  tokens: createListField(openTokenSchema),
  locks: createListField(lockInfoSchema),
  grantEndings: createListField(grantEndingSchema),
  /** These outlast the locks of a guest, who needs the number most when the last key has ended. */
  receptions: createListField(lockInfoSchema.pick(['spaceId', 'receptionPhone'])),
});
type KeyState = InferType<typeof keyStateSchema>;

export function selectKey({ tokens, locks }: KeyState, grant: Grant) {
  return {
    token: tokens.find(({ grantId }) => grantId === grant.id),
    lock: locks.find(({ doorId }) => doorId === grant.doorId),
  };
}

/** A use is final. A refusal may have been a suspension, so a later revision supersedes it. */
export function applyGrantEndings(grant: Grant, endings: GrantEnding[]): Grant {
  const ending = endings.find(
    ({ grantId, grantRevision, status }) =>
      grantId === grant.id && (status === 'used' || grantRevision === grant.revision)
  );
  if (!ending || grant.status !== 'active') return grant;
  return { ...grant, status: ending.status, endedAt: ending.endedAt };
}

function selectLastPerSpace(receptions: KeyState['receptions']): KeyState['receptions'] {
  const phonesBySpaceId = new Map(receptions.map((item) => [item.spaceId, item.receptionPhone]));
  return [...phonesBySpaceId].map(([spaceId, receptionPhone]) => ({ spaceId, receptionPhone }));
}

export type KeyStore = ReturnType<typeof createKeyStore>;

/** What the phone needs to open doors offline. Device keys go to secure storage. */
export function createKeyStore(accountStorage: ScopedStorage) {
  const store = createPersistedStore(accountStorage, {
    key: 'keys',
    schema: keyStateSchema,
    defaultState: { tokens: [], locks: [], grantEndings: [], receptions: [] },
  });

  const getSecretName = ({ deviceId, lockId }: OpenToken) => `deviceKey.${deviceId}.${lockId}`;
  const readDeviceKey = (token: OpenToken) => accountStorage.readSecret(getSecretName(token));

  function removeToken(grantId: string): void {
    store.setState(({ tokens }) => ({
      tokens: tokens.filter((token) => token.grantId !== grantId),
    }));
  }

  return {
    store,
    readDeviceKey,
    removeToken,

    /** Saves the device keys first, so that a saved token always has its key. */
    async replaceTokens({
      tokens,
      locks,
      serverTime,
    }: CallableResponse<'issueOpenTokens'>): Promise<void> {
      const lockInfos = await Promise.all(
        locks.map(async ({ deviceKey, ...lockInfo }) => {
          const token = tokens.find(({ lockId }) => lockId === lockInfo.lockId);
          if (token && (await readDeviceKey(token)) !== deviceKey) {
            await accountStorage.writeSecret(getSecretName(token), deviceKey);
          }
          return lockInfo;
        })
      );
      const isStillNeeded = ({ grantId, endedAt }: GrantEnding) =>
        serverTime - endedAt < ENDED_GRANT_VISIBILITY_MS ||
        tokens.some((token) => token.grantId === grantId);
      store.setState(({ grantEndings, receptions }) => ({
        tokens,
        locks: lockInfos,
        grantEndings: grantEndings.filter(isStillNeeded),
        receptions: selectLastPerSpace([...receptions, ...lockInfos]),
      }));
    },

    endGrant(grant: Grant, status: GrantEnding['status'], endedAt: number): void {
      const ending = { grantId: grant.id, grantRevision: grant.revision, status, endedAt };
      removeToken(grant.id);
      store.setState(({ grantEndings }) => ({ grantEndings: [...grantEndings, ending] }));
    },

    updateReceiptCursors(cursors: CallableResponse<'uploadAccessEvents'>['locks']): void {
      store.setState(({ locks }) => ({
        locks: locks.map((lock) => ({
          ...lock,
          ...cursors.find(({ lockId }) => lockId === lock.lockId),
        })),
      }));
    },
  };
}
