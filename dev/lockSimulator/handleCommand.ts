import { lockSettingsSchema } from '@soleira/domain';
import {
  createCommandCipher,
  deriveDeviceKey,
  getTokenTimeDenial,
  OPEN_COMMAND_TIMEOUT_MS,
  openTokenFormat,
  receiptFormat,
  sealRecord,
  setupTokenFormat,
  verifyRecord,
  type Command,
  type CommandResult,
  type LockDenialReason,
  type LockRequest,
  type LockResponse,
  type OpenTokenClaims,
  type Receipt,
  type SetupTokenClaims,
  type WifiStatus,
} from '@soleira/lock-protocol';

import { actuateBolt, getDeviceDenial, getGrantDenial } from './accessControl';
import { getElapsedMs, raiseClock, readClock } from './clock';
import type { Claim, LockDevice, WifiNetwork } from './lockDevice';
import type { Session } from './session';

interface CommandContext {
  device: LockDevice;
  claim: Claim;
  session: Session;
}

export function handleCommand(
  context: CommandContext,
  request: Extract<LockRequest, { type: 'command' }>
): LockResponse {
  const { device, claim, session } = context;
  if (request.counter <= session.commandCounter)
    return { type: 'refused', reason: 'stale_request' };

  const token: OpenTokenClaims | SetupTokenClaims =
    request.tokenKind === 'open'
      ? verifyRecord(openTokenFormat, claim, request.token)
      : verifyRecord(setupTokenFormat, claim, request.token);
  const cipher = createCommandCipher({
    deviceKey: deriveDeviceKey(claim.lockSecret, token.deviceId),
    challenge: session.challenge,
    phoneNonce: request.phoneNonce,
    counter: request.counter,
  });
  const command = cipher.decryptCommand(request.ciphertext);
  session.commandCounter = request.counter;
  raiseClock(device, token.issuedAt);

  const result = isOpenToken(token)
    ? executeOpenCommand(context, token, command)
    : executeSetupCommand(context, token, command);
  return { type: 'commandResult', ciphertext: cipher.encryptResult(result) };
}

function isOpenToken(token: OpenTokenClaims | SetupTokenClaims): token is OpenTokenClaims {
  return 'grantId' in token;
}

function executeOpenCommand(
  context: CommandContext,
  token: OpenTokenClaims,
  command: Command
): CommandResult {
  const { device, claim, session } = context;
  if (command.type !== 'open' || session.channel !== 'ble') {
    return { type: 'denied', reason: 'command_not_permitted' };
  }
  const reason = getOpenDenial(context, token);
  if (reason) return { type: 'denied', reason };

  const request = { ...token, attemptId: command.attemptId, channel: session.channel };
  return buildActuationResult(context, actuateBolt(device, claim, request));
}

function getOpenDenial(
  { device, claim, session }: CommandContext,
  token: OpenTokenClaims
): LockDenialReason | null {
  if (getElapsedMs(device, session.openedAt) > OPEN_COMMAND_TIMEOUT_MS) return 'command_expired';
  return (
    getDeviceDenial(claim, token.deviceId) ??
    getGrantDenial(claim, token) ??
    getTokenTimeDenial(token, readClock(device)) ??
    (token.issuedAt < claim.state.minIssuedAt ? 'token_outdated' : null)
  );
}

function executeSetupCommand(
  context: CommandContext,
  token: SetupTokenClaims,
  command: Command
): CommandResult {
  const { device, claim, session } = context;
  const reason = getDeviceDenial(claim, token.deviceId);
  if (reason) return { type: 'denied', reason };
  if (readClock(device) >= token.expiresAt) return { type: 'denied', reason: 'token_expired' };

  if (command.type === 'scanWifi') {
    return { type: 'wifiNetworks', ssids: device.wifiNetworks.map(({ ssid }) => ssid) };
  }
  if (command.type === 'configureWifi') {
    return { type: 'wifiStatus', status: joinWifiNetwork(context, command) };
  }
  if (command.type === 'testActuation' && lockSettingsSchema.isValidSync(command.settings)) {
    const { attemptId, settings } = command;
    const request = {
      ...token,
      attemptId,
      channel: session.channel,
      grantId: null,
      isSingleUse: false,
    };
    return buildActuationResult(context, actuateBolt(device, claim, request, settings));
  }
  return { type: 'denied', reason: 'command_not_permitted' };
}

function joinWifiNetwork(
  { device, claim }: CommandContext,
  { ssid, password }: WifiNetwork
): WifiStatus {
  const network = device.wifiNetworks.find((candidate) => candidate.ssid === ssid);
  if (!network) return 'network_not_found';
  if (network.password !== password) return 'wrong_password';
  claim.wifiNetwork = { ssid, password };
  return 'connected';
}

function buildActuationResult({ device, claim }: CommandContext, receipt: Receipt): CommandResult {
  return {
    type: receipt.outcome,
    receipt: sealRecord(receiptFormat, claim, receipt, device.getRandomBytes),
  };
}
