import { DomainError } from '@soleira/domain';
import {
  decodeBase64,
  decodeMessage,
  deriveLockSecret,
  pairingOfferCodec,
  parseOrNull,
  parseSerial,
  type PairingOffer,
} from '@soleira/lock-protocol';

import type { ServerSecrets } from '../runtime/context';

export function parsePairingOffer(offerBase64: string, expectedSerial?: string): PairingOffer {
  const offer = parseOrNull(() => decodeMessage(pairingOfferCodec, decodeBase64(offerBase64)));
  if (!offer || parseSerial(offer.serial) !== offer.serial) {
    throw new DomainError('invalid_pairing_offer', 'offer must be a pairing offer in base64');
  }
  const { serial } = offer;
  if (expectedSerial !== undefined && parseSerial(expectedSerial) !== serial) {
    throw new DomainError(
      'serial_mismatch',
      `expectedSerial is ${expectedSerial}, but offer is from lock ${serial}`,
      { serial }
    );
  }
  return offer;
}

export function deriveOfferSecret(
  secrets: ServerSecrets,
  publicKey: Uint8Array,
  lockId: string
): Uint8Array {
  const privateKey = new Uint8Array(Buffer.from(secrets.getPairingPrivateKey(), 'hex'));
  const lockSecret = parseOrNull(() => deriveLockSecret(privateKey, publicKey, lockId));
  if (!lockSecret) {
    throw new DomainError('invalid_pairing_offer', 'offer does not hold a valid X25519 public key');
  }
  return lockSecret;
}
