import {
  getTokenValidity,
  isInternetOpeningAllowed,
  type CallableResponse,
  type Door,
  type Grant,
  type LockState,
  type OpenToken,
  type Space,
} from '@soleira/domain';
import { deriveDeviceKey, encodeBase64, NONCE_LENGTH, signOpenToken } from '@soleira/lock-protocol';

import { findDocumentsByIds, queryDocuments } from '../firestore/documents';
import { createActiveGrantQuery } from '../grants/grantQueries';
import { findLockCredentials } from '../locks/lockSecrets';
import { generateRandomBytes } from '../locks/randomBytes';
import { buildReceiptCursor, signLockState, type LockSigner } from '../locks/signedRecords';
import type { Caller, CallerContext } from '../runtime/context';

const MAX_GRANT_COUNT = 2000;

type TokenResponse = CallableResponse<'issueOpenTokens'>;

interface InstalledLock extends LockSigner {
  door: Door;
  state: LockState;
  space: Space;
}

export async function issueOpenTokens(context: CallerContext): Promise<TokenResponse> {
  const { caller } = context;
  // Taken before the read, so that no token outlives the LockState entry of a concurrent revocation.
  const now = context.getTime();
  const activeGrants = await queryDocuments(
    context,
    createActiveGrantQuery(context, caller.userId).limit(MAX_GRANT_COUNT)
  );
  const installedLocks = await loadInstalledLocks(context, activeGrants);

  return {
    tokens: activeGrants.flatMap((grant) => {
      const installedLock = installedLocks.find(({ door }) => door.id === grant.doorId);
      return (installedLock && buildOpenToken(installedLock, grant, caller, now)) ?? [];
    }),
    locks: installedLocks.map((installedLock) => buildLockInfo(installedLock, caller, now)),
    serverTime: context.getTime(),
  };
}

/** Two round trips. Omits the doors that have no lock. */
async function loadInstalledLocks(
  context: CallerContext,
  grants: Grant[]
): Promise<InstalledLock[]> {
  const { collections } = context;
  const doorIds = grants.map(({ doorId }) => doorId);
  const spaceIds = grants.map(({ spaceId }) => spaceId);
  const [doors, states, spaces] = await Promise.all([
    findDocumentsByIds(context, collections.doors, doorIds),
    findDocumentsByIds(context, collections.lockStates, doorIds),
    findDocumentsByIds(context, collections.spaces, spaceIds),
  ]);

  const lockIds = doors.flatMap(({ lockId }) => lockId ?? []);
  const [locks, credentialsByLockId] = await Promise.all([
    findDocumentsByIds(context, collections.locks, lockIds),
    findLockCredentials(context, lockIds),
  ]);

  return locks.flatMap((lock) => {
    const door = doors.find(({ id }) => id === lock.doorId);
    const state = states.find(({ id }) => id === lock.doorId);
    const space = spaces.find(({ id }) => id === lock.spaceId);
    const lockSecret = credentialsByLockId.get(lock.id)?.lockSecret;
    return door && state && space && lockSecret ? { lock, lockSecret, door, state, space } : [];
  });
}

function buildOpenToken(
  { lock, lockSecret, door }: InstalledLock,
  grant: Grant,
  caller: Caller,
  now: number
): OpenToken | null {
  const validity = getTokenValidity(grant, now);
  if (!validity) return null;

  const token = signOpenToken(lockSecret, {
    ...caller,
    ...validity,
    lockId: lock.id,
    grantId: grant.id,
    nonce: encodeBase64(generateRandomBytes(NONCE_LENGTH)),
    grantRevision: grant.revision,
    isSingleUse: grant.type === 'single_use',
  });
  return { ...token, allowsInternetOpening: isInternetOpeningAllowed(grant, door) };
}

function buildLockInfo(
  installedLock: InstalledLock,
  { deviceId }: Caller,
  now: number
): TokenResponse['locks'][number] {
  const { lock, lockSecret, door, state, space } = installedLock;
  const isLockCurrent = lock.reportedStateVersion >= state.version;
  return {
    ...buildReceiptCursor(installedLock),
    doorId: door.id,
    spaceId: space.id,
    bleId: lock.bleId,
    deviceKey: encodeBase64(deriveDeviceKey(lockSecret, deviceId)),
    wifiConnected: lock.wifiConnected,
    stateVersion: state.version,
    signedState: isLockCurrent ? null : signLockState(installedLock, state, now).signedState,
    receptionPhone: space.receptionPhone,
  };
}
