import type { LockPairing } from '@soleira/domain';
import { deriveBleId } from '@soleira/lock-protocol/phone';
import { useState } from 'react';

import { useLockAction } from './useLockAction';
import type { LockSession } from '../../services/lockSetup/lockSession';
import {
  pairOverAccessPoint,
  pairOverBluetooth,
  type PairingPeer,
} from '../../services/lockSetup/pairing';

export type PairingTransport = 'bluetooth' | 'accessPoint';

/** A lock that the manager has chosen. An advertisement reveals only the end of the serial. */
export type LockCandidate =
  { serial: string } | { serial?: never; serialSuffix: string; bleId: string };

export interface LockPairingOptions {
  session: LockSession;
  spaceId: string;
  candidate: LockCandidate;
  replacesLockId: string | undefined;
  onPaired: (pairing: LockPairing) => void;
}

export function useLockPairing(options: LockPairingOptions) {
  const { session, spaceId, candidate, replacesLockId, onPaired } = options;
  const [unreachablePeer, setUnreachablePeer] = useState<PairingPeer | null>(null);
  const request = { spaceId, replacesLockId, expectedSerial: candidate.serial };
  const bleId = candidate.serial === undefined ? candidate.bleId : deriveBleId(candidate.serial);

  async function pairLock(signal: AbortSignal, transport: PairingTransport): Promise<void> {
    setUnreachablePeer(null);
    const pairing = await (transport === 'bluetooth'
      ? pairOverBluetooth(session, bleId, request)
      : pairOverAccessPoint(session.runtime, request, setUnreachablePeer, signal));
    session.setupAccessByLockId.set(pairing.lockId, pairing.setupAccess);
    onPaired(pairing);
  }

  const action = useLockAction(candidate.serial ?? '', pairLock);
  return { ...action, unreachablePeer: action.isPending ? unreachablePeer : null };
}
