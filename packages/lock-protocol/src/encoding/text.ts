import { base64, hex, utf8 } from '@scure/base';

import { createMalformedError } from './codec';

function convertText<Result>(formatName: string, convert: () => Result): Result {
  try {
    return convert();
  } catch {
    throw createMalformedError(`The value is not valid ${formatName}`);
  }
}

export function encodeBase64(bytes: Uint8Array): string {
  return base64.encode(bytes);
}

export function decodeBase64(text: string): Uint8Array {
  return convertText('base64', () => base64.decode(text));
}

export function encodeUtf8(text: string): Uint8Array {
  return convertText('Unicode', () => utf8.decode(text));
}

export function decodeUtf8(bytes: Uint8Array): string {
  return convertText('UTF-8', () => utf8.encode(bytes));
}

export function parseUuid(uuid: string): Uint8Array {
  return convertText('UUID text', () => hex.decode(uuid.replace(/-/g, '')));
}

export function formatUuid(bytes: Uint8Array): string {
  return hex.encode(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
