import { assertMessageType, type LockConnection } from './connectToLock';
import { runAbortable } from './runAbortable';
import { decodeBase64, encodeBase64 } from '../encoding/text';
import { getTokenTimeDenial, type OpenTokenClaims } from '../messages/tokens';

const MAX_CLOCK_SKEW_MS = 30_000;

/**
 * Says when an online phone corrects the lock's clock. `serverTime` is the phone's estimate at the
 * greeting. Only a clock that would refuse a valid token is worth a delay before the command.
 */
export function planClockCorrection(
  { greeting }: LockConnection,
  token: OpenTokenClaims,
  serverTime: number
): 'before_command' | 'after_command' | 'none' {
  // The lock raises its clock to the `issuedAt` of a token that it has verified.
  const lockTime = Math.max(greeting.lockTime, token.issuedAt);
  if (getTokenTimeDenial(token, lockTime) && !getTokenTimeDenial(token, serverTime)) {
    return 'before_command';
  }
  return Math.abs(lockTime - serverTime) > MAX_CLOCK_SKEW_MS ? 'after_command' : 'none';
}

/** `signTime` calls `signLockTime`. The lock refuses its result after 3 s. */
export async function correctLockClock(
  connection: LockConnection,
  signTime: (nonce: string) => Promise<{ signedTime: string }>,
  signal: AbortSignal
): Promise<void> {
  const response = await connection.sendRequest({ type: 'getTimeNonce' }, signal);
  assertMessageType(response, 'timeNonce');
  const { signedTime } = await runAbortable(signal, () => signTime(encodeBase64(response.nonce)));
  const request = { type: 'setTime', signedTime: decodeBase64(signedTime) } as const;
  assertMessageType(await connection.sendRequest(request, signal), 'accepted');
}
