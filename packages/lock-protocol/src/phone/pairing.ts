import { assertMessageType, type LockConnection } from './connectToLock';
import { deliverLockState, type StateDelivery } from './relay';
import { runAbortable } from './runAbortable';
import { decodeBase64, encodeBase64 } from '../encoding/text';
import { LockProtocolError } from '../LockProtocolError';

interface AcceptedOffer {
  status: 'paired';
  lockId: string;
  /** Null when the lock was claimed by an earlier, unfinished set-up. */
  confirmation: string | null;
}

/** The lock still holds a claim that the server has removed. */
interface RemovedClaim extends StateDelivery {
  status: 'removed';
}

/**
 * Relays the pairing between lock and server. `submitOffer` calls `pairLock`, whose refusals
 * propagate. After an interruption at any point, calling this again resumes or restarts.
 */
export async function relayPairing<Accepted extends AcceptedOffer>(
  connection: LockConnection,
  submitOffer: (offer: string) => Promise<Accepted | RemovedClaim>,
  signal: AbortSignal
): Promise<Accepted> {
  async function relayOffer(): Promise<Accepted | RemovedClaim> {
    const response = await connection.sendRequest({ type: 'getPairingOffer' }, signal);
    assertMessageType(response, 'pairingOffer');
    return runAbortable(signal, () => submitOffer(encodeBase64(response.offer)));
  }

  let result = await relayOffer();
  if (result.status === 'removed') {
    await deliverLockState(connection, result, signal);
    result = await relayOffer();
  }
  if (result.status === 'removed') {
    throw new LockProtocolError('unexpected_response', 'The lock kept a claim that was removed');
  }

  if (result.confirmation !== null) {
    const confirmation = decodeBase64(result.confirmation);
    const request = { type: 'confirmPairing', lockId: result.lockId, confirmation } as const;
    assertMessageType(await connection.sendRequest(request, signal), 'accepted');
  }
  return result;
}
