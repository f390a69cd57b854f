import {
  stateFormat,
  verifyRecord,
  type LockDenialReason,
  type Receipt,
  type RemoteCommand,
} from '@soleira/lock-protocol';

import { raiseClock, readClock } from './clock';
import { isClaimRemoved, type Claim, type LockDevice } from './lockDevice';
import { appendReceipt } from './receipts';

type GrantClaims = Pick<RemoteCommand, 'grantId' | 'grantRevision'>;
type ActuationRequest = Omit<Receipt, 'sequence' | 'at' | 'outcome'> & { isSingleUse: boolean };

export function applySignedState(device: LockDevice, claim: Claim, signedState: Uint8Array): void {
  const state = verifyRecord(stateFormat, claim, signedState);
  // A state omits the entries that had expired at `issuedAt`, so their tokens must be expired here.
  raiseClock(device, state.issuedAt);
  if (state.version > claim.state.version) claim.state = state;
}

export function getDeviceDenial(claim: Claim, deviceId: string): LockDenialReason | null {
  if (isClaimRemoved(claim)) return 'lock_removed';
  return claim.state.revokedDeviceIds.includes(deviceId) ? 'device_revoked' : null;
}

export function getGrantDenial(
  claim: Claim,
  { grantId, grantRevision }: GrantClaims
): LockDenialReason | null {
  if (claim.usedGrantIds.has(grantId)) return 'grant_used';
  const isReduced = claim.state.reducedGrants.some(
    (entry) => entry.grantId === grantId && grantRevision < entry.minRevision
  );
  return isReduced ? 'grant_reduced' : null;
}

/** Persists the receipt and the single-use mark first, so that a power loss cannot skip them. */
export function actuateBolt(
  device: LockDevice,
  claim: Claim,
  { userId, deviceId, attemptId, grantId, channel, isSingleUse }: ActuationRequest,
  settings = claim.state.settings
): Receipt {
  const fields = { at: readClock(device), userId, deviceId, attemptId, grantId, channel };
  const receipt = appendReceipt(claim, { ...fields, outcome: 'opened' });
  const consumedGrantId = isSingleUse ? grantId : null;
  if (consumedGrantId) claim.usedGrantIds.add(consumedGrantId);

  if (device.faults.isJammed) {
    receipt.outcome = 'jammed';
    if (consumedGrantId) claim.usedGrantIds.delete(consumedGrantId);
  }
  device.actuations.push({ ...fields, outcome: receipt.outcome, settings });
  return receipt;
}
