import { timingSafeEqual } from 'node:crypto';

import {
  encodeMessage,
  pairingOfferCodec,
  receiptAcknowledgementFormat,
  receiptFormat,
  reportFormat,
  sealRecord,
  TIME_RESPONSE_TIMEOUT_MS,
  timeFormat,
  verifyRecord,
  type LockRequest,
  type LockResponse,
} from '@soleira/lock-protocol';

import { applySignedState } from './accessControl';
import { getElapsedMs, setClock } from './clock';
import { handleCommand } from './handleCommand';
import type { Claim, LockDevice } from './lockDevice';
import { confirmPairing, createPairingOffer } from './pairing';
import { acknowledgeReceipts, createReport, getLastSequence, listReceiptBatch } from './receipts';
import { issueTimeNonce, type Session } from './session';

/** Throws a `LockProtocolError` if a record or a ciphertext in `request` fails verification. */
export function handleRequest(
  device: LockDevice,
  session: Session,
  request: LockRequest
): LockResponse {
  if (request.type === 'getPairingOffer') {
    const offer = encodeMessage(pairingOfferCodec, createPairingOffer(device, session));
    return { type: 'pairingOffer', offer };
  }
  if (request.type === 'confirmPairing') return confirmPairing(device, session, request);

  const { claim } = device;
  if (!claim) return { type: 'refused', reason: 'not_paired' };
  switch (request.type) {
    case 'command':
      return handleCommand({ device, claim, session }, request);
    case 'setState':
      applySignedState(device, claim, request.signedState);
      return { type: 'accepted' };
    case 'readReceipts':
      return handleReadReceipts(device, claim, request);
    case 'getTimeNonce':
      return { type: 'timeNonce', nonce: issueTimeNonce(device, session) };
    case 'setTime':
      return handleSetTime(device, claim, session, request.signedTime);
  }
}

function handleReadReceipts(
  device: LockDevice,
  claim: Claim,
  { acknowledgement, afterSequence }: Extract<LockRequest, { type: 'readReceipts' }>
): LockResponse {
  const { sequence } = verifyRecord(receiptAcknowledgementFormat, claim, acknowledgement);
  acknowledgeReceipts(claim, sequence);

  const { getRandomBytes } = device;
  const batch = listReceiptBatch(claim, afterSequence);
  const lastSequence = batch.at(-1)?.sequence ?? getLastSequence(claim);
  return {
    type: 'receipts',
    receipts: batch.map((receipt) => sealRecord(receiptFormat, claim, receipt, getRandomBytes)),
    lastSequence,
    hasMore: lastSequence < getLastSequence(claim),
    report: sealRecord(reportFormat, claim, createReport(device, claim), getRandomBytes),
  };
}

function handleSetTime(
  device: LockDevice,
  claim: Claim,
  session: Session,
  signedTime: Uint8Array
): LockResponse {
  const { nonce, serverTime } = verifyRecord(timeFormat, claim, signedTime);
  const { timeNonce } = session;
  const isFresh =
    timeNonce !== null &&
    timingSafeEqual(timeNonce.bytes, nonce) &&
    getElapsedMs(device, timeNonce.issuedAt) <= TIME_RESPONSE_TIMEOUT_MS;
  if (!isFresh) return { type: 'refused', reason: 'stale_request' };

  session.timeNonce = null;
  setClock(device, serverTime);
  return { type: 'accepted' };
}
