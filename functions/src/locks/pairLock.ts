import {
  buildLock,
  DomainError,
  type CallableRequest,
  type CallableResponse,
  type Lock,
  type LockPairing,
} from '@soleira/domain';
import {
  deriveBleId,
  encodeBase64,
  pairingConfirmationFormat,
  signRecord,
  type PairingOffer,
} from '@soleira/lock-protocol';

import { buildLockSecret, getLockSecrets, requireLockCredentials } from './lockSecrets';
import { addLockAuditEntry, assertLockNotRemoved, markLockRemoved } from './managedLocks';
import { deriveOfferSecret, parsePairingOffer } from './pairingOffer';
import { buildSetupAccess, signRemovalState, type LockSigner } from './signedRecords';
import { findDocument, queryDocuments } from '../firestore/documents';
import { deriveId } from '../firestore/ids';
import { requireManager } from '../members/authorization';
import type { CallerContext } from '../runtime/context';
import { runTransaction, type TransactionScope } from '../runtime/transaction';

type PairingRequest = CallableRequest<'pairLock'>;
type PairingResponse = CallableResponse<'pairLock'>;
type PairingScope = TransactionScope<CallerContext>;

/** Starts, restarts or resumes a set-up, according to what the lock says about itself. */
export function pairLock(
  context: CallerContext,
  request: PairingRequest
): Promise<PairingResponse> {
  return runTransaction(context, async (scope) => {
    await requireManager(scope, request.spaceId);
    const offer = parsePairingOffer(request.offer, request.expectedSerial);
    switch (offer.type) {
      case 'ready':
        return startSetup(scope, request, offer);
      case 'claimed':
        return resumeSetup(scope, request.spaceId, offer.lockId);
      case 'notInPairingMode':
        throw new DomainError(
          'lock_not_in_pairing_mode',
          `Lock ${offer.serial} is not in pairing mode`
        );
    }
  });
}

async function startSetup(
  scope: PairingScope,
  { spaceId, replacesLockId }: PairingRequest,
  { serial, firmware, publicKey }: Extract<PairingOffer, { type: 'ready' }>
): Promise<LockPairing> {
  const { transaction, collections, now } = scope;
  const lockId = deriveId('lock', spaceId, encodeBase64(publicKey));
  const lockSecret = deriveOfferSecret(scope.secrets, publicKey, lockId);

  let lock = await findDocument(scope, collections.locks.doc(lockId));
  if (!lock) {
    lock = buildLock({
      id: lockId,
      spaceId,
      serial,
      bleId: deriveBleId(serial),
      firmware,
      createdAt: now,
    });
    await removeSupersededLock(scope, lock, replacesLockId);
    transaction.create(collections.locks.doc(lockId), lock);
    transaction.create(
      getLockSecrets(scope.firestore).doc(lockId),
      buildLockSecret({ lockId, lockSecret })
    );
    await addLockAuditEntry(scope, lock, 'lock_setup_started');
  }
  assertLockNotRemoved(lock);

  const confirmation = signRecord(pairingConfirmationFormat, lockSecret, { lockId, issuedAt: now });
  return buildPairing(scope, { lock, lockSecret }, encodeBase64(confirmation));
}

/** Serials are unique per space. An unfinished set-up of the same lock gives way to the new one. */
async function removeSupersededLock(
  scope: PairingScope,
  { spaceId, serial }: Lock,
  replacesLockId?: string
): Promise<void> {
  const [existingLock] = await queryDocuments(
    scope,
    scope.collections.locks
      .where('spaceId', '==', spaceId)
      .where('serial', '==', serial)
      .where('removedAt', '==', null)
      .limit(1)
  );
  if (!existingLock) return;
  if (existingLock.id !== replacesLockId) assertSetupIncomplete(existingLock);
  await markLockRemoved(scope, existingLock);
}

async function resumeSetup(
  scope: PairingScope,
  spaceId: string,
  lockId: string
): Promise<PairingResponse> {
  const lock = await findDocument(scope, scope.collections.locks.doc(lockId));
  if (!lock || (lock.spaceId !== spaceId && lock.removedAt === null)) {
    throw new DomainError('lock_claimed', `Lock ${lockId} is claimed outside space ${spaceId}`);
  }
  const { lockSecret } = await requireLockCredentials(scope, lockId);
  const signer = { lock, lockSecret };
  if (lock.removedAt !== null) return { status: 'removed', ...signRemovalState(signer, scope.now) };

  assertSetupIncomplete(lock);
  await addLockAuditEntry(scope, lock, 'lock_setup_started');
  return buildPairing(scope, signer, null);
}

function assertSetupIncomplete({ setupCompletedAt, serial, spaceId }: Lock): void {
  if (setupCompletedAt === null) return;
  throw new DomainError(
    'duplicate_serial',
    `Space ${spaceId} already has a lock with serial ${serial}`,
    { serial }
  );
}

function buildPairing(
  scope: PairingScope,
  signer: LockSigner,
  confirmation: string | null
): LockPairing {
  const { id: lockId, serial, doorId } = signer.lock;
  const setupAccess = buildSetupAccess(signer, scope.caller, scope.now);
  return { status: 'paired', lockId, serial, doorId, confirmation, setupAccess };
}
