import { LockProtocolError } from '../LockProtocolError';

export const PROTOCOL_VERSION = 1;

/** Returns the next `byteCount` bytes of the input. */
type ReadBytes = (byteCount: number) => Uint8Array;

/** The binary format of one value. */
export interface Codec<Value> {
  write(value: Value, output: number[]): void;
  read(readBytes: ReadBytes): Value;
}

export type CodecValue<Format> = Format extends Codec<infer Value> ? Value : never;

export function createMalformedError(message: string): LockProtocolError {
  return new LockProtocolError('malformed_message', message);
}

/** A message is the protocol version followed by one value. */
export function encodeMessage<Value>(codec: Codec<Value>, value: NoInfer<Value>): Uint8Array {
  const output = [PROTOCOL_VERSION];
  codec.write(value, output);
  return new Uint8Array(output);
}

export function decodeMessage<Value>(codec: Codec<Value>, message: Uint8Array): Value {
  let offset = 0;

  function readBytes(byteCount: number): Uint8Array {
    offset += byteCount;
    if (offset > message.length) {
      throw createMalformedError(`Expected at least ${offset} bytes, received ${message.length}`);
    }
    return message.subarray(offset - byteCount, offset);
  }

  const [version] = readBytes(1);
  if (version !== PROTOCOL_VERSION) {
    throw new LockProtocolError(
      'unsupported_version',
      `version must be ${PROTOCOL_VERSION}, received ${version}`
    );
  }
  const value = codec.read(readBytes);
  if (offset < message.length) {
    throw createMalformedError(`Expected ${offset} bytes, received ${message.length}`);
  }
  return value;
}
