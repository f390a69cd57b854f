import { createMalformedError, type Codec } from './codec';
import { decodeUtf8, encodeUtf8, formatUuid, parseUuid } from './text';

/** Big-endian. Uses arithmetic, because bitwise operators truncate to 32 bits. */
function createUintCodec(byteCount: number): Codec<number> {
  const maxValue = 256 ** byteCount - 1;
  return {
    write(value, output) {
      if (!Number.isInteger(value) || value < 0 || value > maxValue) {
        throw createMalformedError(`Expected an integer from 0 to ${maxValue}, received ${value}`);
      }
      for (let exponent = byteCount - 1; exponent >= 0; exponent--) {
        output.push(Math.floor(value / 256 ** exponent) % 256);
      }
    },
    read: (readBytes) => readBytes(byteCount).reduce((value, byte) => value * 256 + byte, 0),
  };
}

export const uint8 = createUintCodec(1);
export const uint16 = createUintCodec(2);
export const uint32 = createUintCodec(4);
/** Epoch milliseconds. */
export const time = createUintCodec(6);

export function createBytesCodec(byteCount: number): Codec<Uint8Array> {
  return {
    write(value, output) {
      if (value.length !== byteCount) {
        throw createMalformedError(`Expected ${byteCount} bytes, received ${value.length}`);
      }
      value.forEach((byte) => output.push(byte));
    },
    read: (readBytes) => readBytes(byteCount),
  };
}

function createPrefixedBytesCodec(lengthCodec: Codec<number>): Codec<Uint8Array> {
  return {
    write(value, output) {
      lengthCodec.write(value.length, output);
      value.forEach((byte) => output.push(byte));
    },
    read: (readBytes) => readBytes(lengthCodec.read(readBytes)),
  };
}

/** Presents the bytes of `codec` as a string. */
export function createStringCodec(
  codec: Codec<Uint8Array>,
  parse: (value: string) => Uint8Array,
  format: (bytes: Uint8Array) => string
): Codec<string> {
  return {
    write: (value, output) => codec.write(parse(value), output),
    read: (readBytes) => format(codec.read(readBytes)),
  };
}

/** One byte, the index in `values`. Their order is part of the protocol. */
export function createEnumCodec<const Value>(values: readonly Value[]): Codec<Value> {
  return {
    write: (value, output) => uint8.write(values.indexOf(value), output),
    read(readBytes) {
      const index = uint8.read(readBytes);
      const value = values[index];
      if (value === undefined) {
        throw createMalformedError(`Expected an index below ${values.length}, received ${index}`);
      }
      return value;
    },
  };
}

export const NONCE_LENGTH = 16;

export const boolean = createEnumCodec([false, true]);
export const blob = createPrefixedBytesCodec(uint16);
export const nonce = createBytesCodec(NONCE_LENGTH);
export const text = createStringCodec(createPrefixedBytesCodec(uint8), encodeUtf8, decodeUtf8);
export const uuid = createStringCodec(createBytesCodec(16), parseUuid, formatUuid);
