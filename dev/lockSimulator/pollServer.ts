import {
  LockProtocolError,
  MAX_SYNC_COMMAND_COUNT,
  sealRecord,
  syncRequestFormat,
  syncResponseFormat,
  TIME_RESPONSE_TIMEOUT_MS,
  unsealRecord,
  type LockDenialReason,
  type RemoteCommand,
  type SyncRequest,
  type SyncResponse,
} from '@soleira/lock-protocol';

import { actuateBolt, applySignedState, getDeviceDenial, getGrantDenial } from './accessControl';
import { getElapsedMs, setClock } from './clock';
import type { Claim, LockDevice } from './lockDevice';
import { acknowledgeReceipts, createReport, listReceiptBatch } from './receipts';

const MAX_CLOCK_SKEW_MS = 5000;

/** Sends a request body to `syncLock` and returns the response body. */
export type PostSyncRequest = (body: Uint8Array) => Promise<Uint8Array>;

/** One request to `syncLock`, and everything that its response asks for. */
export async function pollServer(
  device: LockDevice,
  claim: Claim,
  postRequest: PostSyncRequest
): Promise<void> {
  const { memory } = device;
  const sentAt = device.getMonotonicTime();
  const request: SyncRequest = {
    report: createReport(device, claim),
    canHold: !memory.needsServerTime,
    receipts: listReceiptBatch(claim),
    denials: memory.unreportedDenials.slice(0, MAX_SYNC_COMMAND_COUNT),
  };

  const body = await postRequest(
    sealRecord(syncRequestFormat, claim, request, device.getRandomBytes)
  );
  const response = verifyResponse(claim, request, body);

  acknowledgeReceipts(claim, response.acknowledgedSequence);
  memory.unreportedDenials.splice(0, request.denials.length);
  if (!request.canHold && getElapsedMs(device, sentAt) <= TIME_RESPONSE_TIMEOUT_MS) {
    setClock(device, response.receivedAt);
  }
  // Never twice in a row, so that a slow network cannot keep the lock from waiting for commands.
  memory.needsServerTime =
    request.canHold && Math.abs(request.report.at - response.receivedAt) > MAX_CLOCK_SKEW_MS;
  if (response.signedState) applySignedState(device, claim, response.signedState);

  for (const command of response.commands) {
    // The request left before it arrived, so this bounds the server's time whatever the clock shows.
    const latestServerTime = response.receivedAt + getElapsedMs(device, sentAt);
    const reason = getRemoteDenial(claim, command, latestServerTime);
    if (reason) memory.unreportedDenials.push({ ...command, reason });
    else actuateBolt(device, claim, { ...command, channel: 'internet' });
  }
}

function verifyResponse(claim: Claim, { report }: SyncRequest, body: Uint8Array): SyncResponse {
  const response = unsealRecord(syncResponseFormat, claim.lockSecret, body);
  if (response.requestCounter !== report.counter) {
    throw new LockProtocolError(
      'unexpected_response',
      `requestCounter must be ${report.counter}, received ${response.requestCounter}`
    );
  }
  return response;
}

function getRemoteDenial(
  claim: Claim,
  command: RemoteCommand,
  latestServerTime: number
): LockDenialReason | null {
  const wasExecuted = claim.receipts.some(
    ({ userId, attemptId }) => userId === command.userId && attemptId === command.attemptId
  );
  if (wasExecuted || latestServerTime >= command.expiresAt) return 'command_expired';
  return getDeviceDenial(claim, command.deviceId) ?? getGrantDenial(claim, command);
}
