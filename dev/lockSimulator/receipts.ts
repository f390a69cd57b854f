import {
  RECEIPT_BATCH_SIZE,
  RECEIPT_BUFFER_CAPACITY,
  type Receipt,
  type Report,
} from '@soleira/lock-protocol';

import { readClock } from './clock';
import { FIRMWARE_VERSION, type Claim, type LockDevice } from './lockDevice';

export function getLastSequence(claim: Claim): number {
  return claim.receipts.at(-1)?.sequence ?? 0;
}

export function appendReceipt(claim: Claim, fields: Omit<Receipt, 'sequence'>): Receipt {
  const receipt = { ...fields, sequence: getLastSequence(claim) + 1 };
  claim.receipts.push(receipt);
  if (claim.receipts.length > RECEIPT_BUFFER_CAPACITY) claim.receipts.shift();
  return receipt;
}

/** Only for a `sequence` that the server has authenticated. */
export function acknowledgeReceipts(claim: Claim, sequence: number): void {
  claim.acknowledgedSequence = Math.max(claim.acknowledgedSequence, sequence);
}

export function listReceiptBatch(claim: Claim, afterSequence = 0): Receipt[] {
  const startSequence = Math.max(afterSequence, claim.acknowledgedSequence);
  return claim.receipts
    .filter(({ sequence }) => sequence > startSequence)
    .slice(0, RECEIPT_BATCH_SIZE);
}

export function createReport(device: LockDevice, claim: Claim): Report {
  claim.reportCounter += 1;
  return {
    counter: claim.reportCounter,
    at: readClock(device),
    stateVersion: claim.state.version,
    settings: claim.state.settings,
    oldestSequence: claim.receipts[0]?.sequence ?? 1,
    firmware: FIRMWARE_VERSION,
    wifiSsid: claim.wifiNetwork?.ssid ?? null,
    localAddress: claim.wifiNetwork ? device.localAddress : null,
  };
}
