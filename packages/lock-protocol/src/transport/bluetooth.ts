import { sha256 } from '@noble/hashes/sha2.js';
import { hex } from '@scure/base';

import { decodeMessage, encodeMessage, type CodecValue } from '../encoding/codec';
import { createStructCodec } from '../encoding/composites';
import { boolean, createBytesCodec, createStringCodec, text } from '../encoding/scalars';
import { encodeUtf8 } from '../encoding/text';
import { parseOrNull } from '../LockProtocolError';

export const LOCK_SERVICE_UUID = '8d1c0001-6b7a-4f0e-9c53-2e5a7d41b9f6';
/** The phone writes packets to it, with response. */
export const REQUEST_CHARACTERISTIC_UUID = '8d1c0002-6b7a-4f0e-9c53-2e5a7d41b9f6';
/** The lock notifies packets on it, starting with its greeting when the phone subscribes. */
export const RESPONSE_CHARACTERISTIC_UUID = '8d1c0003-6b7a-4f0e-9c53-2e5a7d41b9f6';

const MIN_MTU = 23;
export const PREFERRED_MTU = 247;
const ATT_HEADER_LENGTH = 3;
const BLE_ID_LENGTH = 6;
const SERIAL_SUFFIX_LENGTH = 4;

const advertisementCodec = createStructCodec({
  bleId: createStringCodec(createBytesCodec(BLE_ID_LENGTH), hex.decode, hex.encode),
  isPairing: boolean,
  /** The end of the serial, by which a manager tells nearby locks apart. */
  serialSuffix: text,
});
export type LockAdvertisement = CodecValue<typeof advertisementCodec>;

export function getMaxPacketLength(mtu: number): number {
  return Math.min(Math.max(mtu, MIN_MTU), PREFERRED_MTU) - ATT_HEADER_LENGTH;
}

/** A function of the serial, so that a scanned QR code identifies the lock's advertisement. */
export function deriveBleId(serial: string): string {
  return hex.encode(sha256(encodeUtf8(serial)).subarray(0, BLE_ID_LENGTH));
}

export function encodeAdvertisement(serial: string, isPairing: boolean): Uint8Array {
  const serialSuffix = serial.slice(-SERIAL_SUFFIX_LENGTH);
  return encodeMessage(advertisementCodec, { bleId: deriveBleId(serial), isPairing, serialSuffix });
}

/** Takes the service data of `LOCK_SERVICE_UUID`. Returns null if it is not a lock's. */
export function parseAdvertisement(serviceData: Uint8Array): LockAdvertisement | null {
  return parseOrNull(() => decodeMessage(advertisementCodec, serviceData));
}
