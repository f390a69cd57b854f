import { concatBytes } from '@noble/hashes/utils.js';

import { CIPHER_NONCE_LENGTH, decryptBytes, encryptBytes } from './cipher';
import { deriveKey } from './keys';
import { decodeMessage, encodeMessage } from '../encoding/codec';
import {
  commandCodec,
  commandResultCodec,
  type Command,
  type CommandResult,
} from '../messages/commands';

interface CommandCipherInputs {
  deviceKey: Uint8Array;
  challenge: Uint8Array;
  phoneNonce: Uint8Array;
  /** The number of the command within its connection, from 1. */
  counter: number;
}

/** Protects one command and its result, with a key for each direction. */
export function createCommandCipher({
  deviceKey,
  challenge,
  phoneNonce,
  counter,
}: CommandCipherInputs) {
  const salt = concatBytes(challenge, phoneNonce);
  const commandKey = deriveKey(deviceKey, 'command', salt);
  const resultKey = deriveKey(deviceKey, 'command-result', salt);
  const nonce = new Uint8Array(CIPHER_NONCE_LENGTH);
  new DataView(nonce.buffer).setUint16(CIPHER_NONCE_LENGTH - 2, counter);

  return {
    encryptCommand: (command: Command) =>
      encryptBytes(commandKey, nonce, encodeMessage(commandCodec, command)),
    decryptCommand: (ciphertext: Uint8Array) =>
      decodeMessage(commandCodec, decryptBytes(commandKey, nonce, ciphertext)),
    encryptResult: (result: CommandResult) =>
      encryptBytes(resultKey, nonce, encodeMessage(commandResultCodec, result)),
    decryptResult: (ciphertext: Uint8Array) =>
      decodeMessage(commandResultCodec, decryptBytes(resultKey, nonce, ciphertext)),
  };
}
