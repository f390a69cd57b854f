import { concatBytes } from '@noble/hashes/utils.js';

import { createMalformedError } from '../encoding/codec';

const MAX_MESSAGE_LENGTH = 12_288;
const PREFIX_LENGTH = 2;
export const MAX_FRAME_LENGTH = PREFIX_LENGTH + MAX_MESSAGE_LENGTH;

function checkMessageLength(length: number): number {
  if (length >= 1 && length <= MAX_MESSAGE_LENGTH) return length;
  throw createMalformedError(
    `Message length must be between 1 and ${MAX_MESSAGE_LENGTH}, received ${length}`
  );
}

/** Prefixes `message` with its length and splits that frame into packets. */
export function splitIntoPackets(message: Uint8Array, maxPacketLength: number): Uint8Array[] {
  const frame = concatBytes(new Uint8Array(PREFIX_LENGTH), message);
  new DataView(frame.buffer).setUint16(0, checkMessageLength(message.length));
  return Array.from({ length: Math.ceil(frame.length / maxPacketLength) }, (_, index) =>
    frame.slice(index * maxPacketLength, (index + 1) * maxPacketLength)
  );
}

/** Returns a function that takes each packet of a stream and returns the messages it completes. */
export function createFrameParser(): (packet: Uint8Array) => Uint8Array[] {
  let pendingBytes = new Uint8Array(0);

  return (packet) => {
    pendingBytes = concatBytes(pendingBytes, packet);
    const messages: Uint8Array[] = [];
    while (pendingBytes.length >= PREFIX_LENGTH) {
      const messageLength = checkMessageLength(new DataView(pendingBytes.buffer).getUint16(0));
      const frameLength = PREFIX_LENGTH + messageLength;
      if (pendingBytes.length < frameLength) break;
      messages.push(pendingBytes.slice(PREFIX_LENGTH, frameLength));
      pendingBytes = pendingBytes.slice(frameLength);
    }
    return messages;
  };
}
