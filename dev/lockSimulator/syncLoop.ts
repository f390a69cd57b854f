import { request as createHttpRequest, type IncomingMessage } from 'node:http';
import { buffer as readStream } from 'node:stream/consumers';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { SYNC_CONTENT_TYPE, SYNC_HOLD_MS } from '@soleira/lock-protocol';

import { isClaimRemoved, type Claim, type LockDevice } from './lockDevice';
import { pollServer } from './pollServer';
import { listReceiptBatch } from './receipts';

const REQUEST_TIMEOUT_MS = SYNC_HOLD_MS + 15_000;
const RETRY_DELAY_MS = 1000;
const NETWORK_CHECK_INTERVAL_MS = 50;

/** Uses `node:http`, because the React Native test presets replace `fetch`. */
export async function postSyncRequest(
  url: string,
  body: Uint8Array,
  signals: AbortSignal[] = []
): Promise<Uint8Array> {
  const request = createHttpRequest(url, {
    method: 'POST',
    headers: { 'content-type': SYNC_CONTENT_TYPE },
    timeout: REQUEST_TIMEOUT_MS,
  });
  const abortRequest = () => request.destroy(new Error(`The request to ${url} was aborted`));
  request.on('timeout', abortRequest);
  for (const signal of signals) signal.addEventListener('abort', abortRequest);

  try {
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      request.on('response', resolve).on('error', reject).end(body);
    });
    if (response.statusCode !== 200) {
      response.resume();
      throw new Error(`${url} responded with status ${response.statusCode}`);
    }
    return new Uint8Array(await readStream(response));
  } finally {
    for (const signal of signals) signal.removeEventListener('abort', abortRequest);
  }
}

function canPoll({ faults }: LockDevice, claim: Claim): boolean {
  if (!claim.wifiNetwork || faults.isWifiDown) return false;
  const receipts = listReceiptBatch(claim);
  const isAcknowledgement = receipts.some(({ channel }) => channel === 'internet');
  if (isAcknowledgement && faults.dropsAcknowledgement) return false;
  return receipts.length > 0 || !isClaimRemoved(claim);
}

/** Polls whenever the lock is on Wi-Fi, until `stopSignal` aborts. Never rejects. */
export async function runSyncLoop(
  device: LockDevice,
  url: string,
  stopSignal: AbortSignal,
  onError: (error: unknown) => void
): Promise<void> {
  let retryAt = 0;

  async function postRequest(body: Uint8Array): Promise<Uint8Array> {
    const responseBody = await postSyncRequest(url, body, [
      stopSignal,
      device.memory.powerController.signal,
    ]);
    if (device.faults.isWifiDown) throw new Error('Wi-Fi went down during the poll');
    return responseBody;
  }

  while (!stopSignal.aborted) {
    if (!device.claim || !canPoll(device, device.claim) || Date.now() < retryAt) {
      await waitForTimeout(NETWORK_CHECK_INTERVAL_MS);
      continue;
    }
    try {
      await pollServer(device, device.claim, postRequest);
    } catch (error) {
      if (!stopSignal.aborted) onError(error);
      retryAt = Date.now() + RETRY_DELAY_MS;
    }
  }
}
