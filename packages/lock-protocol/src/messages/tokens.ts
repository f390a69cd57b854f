import { concatBytes } from '@noble/hashes/utils.js';

import { SIGNATURE_LENGTH, signRecord } from '../crypto/signedRecord';
import { encodeMessage, type CodecValue } from '../encoding/codec';
import { createListCodec, createStructCodec } from '../encoding/composites';
import { boolean, createStringCodec, nonce, time, uint32, uuid } from '../encoding/scalars';
import { decodeBase64, encodeBase64 } from '../encoding/text';

const MAX_WINDOW_COUNT = 4;

export const openTokenFormat = {
  purpose: 'open-token',
  codec: createStructCodec({
    lockId: uuid,
    grantId: uuid,
    userId: uuid,
    deviceId: uuid,
    nonce: createStringCodec(nonce, decodeBase64, encodeBase64),
    issuedAt: time,
    expiresAt: time,
    grantRevision: uint32,
    isSingleUse: boolean,
    validWindows: createListCodec(
      createStructCodec({ startsAt: time, endsAt: time }),
      MAX_WINDOW_COUNT
    ),
  }),
} as const;
export type OpenTokenClaims = CodecValue<typeof openTokenFormat.codec>;
export type SignedOpenToken = OpenTokenClaims & { signature: string };

export const setupTokenFormat = {
  purpose: 'setup-token',
  codec: createStructCodec({
    lockId: uuid,
    userId: uuid,
    deviceId: uuid,
    issuedAt: time,
    expiresAt: time,
  }),
} as const;
export type SetupTokenClaims = CodecValue<typeof setupTokenFormat.codec>;

/** An OpenToken travels to the phone as JSON, because the app reads its claims. */
export function signOpenToken(lockSecret: Uint8Array, claims: OpenTokenClaims): SignedOpenToken {
  const record = signRecord(openTokenFormat, lockSecret, claims);
  return { ...claims, signature: encodeBase64(record.subarray(-SIGNATURE_LENGTH)) };
}

/** Returns the signed record that `signOpenToken` computed. */
export function encodeOpenToken(token: SignedOpenToken): Uint8Array {
  return concatBytes(encodeMessage(openTokenFormat.codec, token), decodeBase64(token.signature));
}

/** Returns why a lock whose clock shows `clockTime` refuses `token`, or null if it does not. */
export function getTokenTimeDenial(
  token: Pick<OpenTokenClaims, 'issuedAt' | 'expiresAt' | 'validWindows'>,
  clockTime: number
): 'token_expired' | 'outside_window' | null {
  const now = Math.max(clockTime, token.issuedAt);
  if (now >= token.expiresAt) return 'token_expired';
  const isInWindow = token.validWindows.some(
    ({ startsAt, endsAt }) => startsAt <= now && now < endsAt
  );
  return isInWindow ? null : 'outside_window';
}
