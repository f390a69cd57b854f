import { assertMessageType, type LockConnection } from './connectToLock';
import { createCommandCipher } from '../crypto/commandCipher';
import { NONCE_LENGTH } from '../encoding/scalars';
import { decodeBase64, encodeBase64 } from '../encoding/text';
import type { Command, CommandResult, LockDenialReason, WifiStatus } from '../messages/commands';
import type { Settings } from '../messages/settings';
import { encodeOpenToken, type SignedOpenToken } from '../messages/tokens';

interface OpenCredentials {
  token: SignedOpenToken;
  deviceKey: string;
}

interface SetupCredentials {
  setupToken: string;
  deviceKey: string;
}

export interface LockDenial {
  status: 'denied';
  reason: LockDenialReason;
}

/** Authenticated by the lock. `receipt` is for `uploadAccessEvents`. */
export type ActuationResult = { status: 'opened' | 'jammed'; receipt: string } | LockDenial;

async function sendCommand(
  connection: LockConnection,
  credentials: OpenCredentials | SetupCredentials,
  command: Command,
  signal: AbortSignal
): Promise<CommandResult> {
  const phoneNonce = connection.getRandomBytes(NONCE_LENGTH);
  const counter = connection.incrementCommandCounter();
  const cipher = createCommandCipher({
    deviceKey: decodeBase64(credentials.deviceKey),
    challenge: connection.greeting.challenge,
    phoneNonce,
    counter,
  });
  const tokenFields =
    'token' in credentials
      ? ({ tokenKind: 'open', token: encodeOpenToken(credentials.token) } as const)
      : ({ tokenKind: 'setup', token: decodeBase64(credentials.setupToken) } as const);
  const ciphertext = cipher.encryptCommand(command);

  const response = await connection.sendRequest(
    { type: 'command', ...tokenFields, phoneNonce, counter, ciphertext },
    signal
  );
  assertMessageType(response, 'commandResult');
  return cipher.decryptResult(response.ciphertext);
}

function toActuationResult(result: CommandResult): ActuationResult {
  if (result.type === 'opened' || result.type === 'jammed') {
    return { status: result.type, receipt: encodeBase64(result.receipt) };
  }
  assertMessageType(result, 'denied');
  return { status: 'denied', reason: result.reason };
}

/** One request and one response. The command is written once, whatever happens to the response. */
export async function openLock(
  connection: LockConnection,
  { attemptId, ...credentials }: OpenCredentials & { attemptId: string },
  signal: AbortSignal
): Promise<ActuationResult> {
  const command = { type: 'open', attemptId } as const;
  return toActuationResult(await sendCommand(connection, credentials, command, signal));
}

/** Actuates once with `settings`, which the lock does not store. */
export async function testActuation(
  connection: LockConnection,
  credentials: SetupCredentials,
  parameters: { attemptId: string; settings: Settings },
  signal: AbortSignal
): Promise<ActuationResult> {
  const command = { type: 'testActuation', ...parameters } as const;
  return toActuationResult(await sendCommand(connection, credentials, command, signal));
}

/** Lists the networks that the lock receives, strongest first. */
export async function scanWifiNetworks(
  connection: LockConnection,
  credentials: SetupCredentials,
  signal: AbortSignal
): Promise<{ status: 'scanned'; ssids: string[] } | LockDenial> {
  const result = await sendCommand(connection, credentials, { type: 'scanWifi' }, signal);
  if (result.type === 'denied') return { status: 'denied', reason: result.reason };
  assertMessageType(result, 'wifiNetworks');
  return { status: 'scanned', ssids: result.ssids };
}

/** The lock keeps its previous network unless the status is `connected`. */
export async function configureWifi(
  connection: LockConnection,
  credentials: SetupCredentials,
  network: { ssid: string; password: string },
  signal: AbortSignal
): Promise<{ status: WifiStatus } | LockDenial> {
  const command = { type: 'configureWifi', ...network } as const;
  const result = await sendCommand(connection, credentials, command, signal);
  if (result.type === 'denied') return { status: 'denied', reason: result.reason };
  assertMessageType(result, 'wifiStatus');
  return { status: result.status };
}
