import type { LockAdvertisement } from '@soleira/lock-protocol/phone';
import { shallow } from 'zustand/vanilla/shallow';

import type { ScanResult } from '../../gateways/bluetooth';

/** A lock is in range when its RSSI, in dBm, is above this. */
const RSSI_THRESHOLD = -90;
/** Longer than an opening, during which a lock may not advertise. */
const DETECTION_LIFETIME_MS = 10_000;
/** RSSI is noisy. Averaging it and ignoring small changes keeps the nearest door from alternating. */
const RSSI_SMOOTHING_FACTOR = 0.3;
const MIN_RSSI_CHANGE = 5;

export interface DetectedLock extends LockAdvertisement {
  rssi: number;
  isNearby: boolean;
}

export interface Detection {
  /** Keeps its identity while its fields are unchanged, so that screens can select it. */
  lock: DetectedLock;
  peripheralId: string;
  averageRssi: number;
  lastSeenAt: number;
  lastInRangeAt: number;
}

export function updateDetection(
  previous: Detection | undefined,
  advertisement: LockAdvertisement,
  { peripheralId, rssi }: ScanResult,
  now: number
): Detection {
  const previousAverage = previous?.averageRssi ?? rssi;
  const averageRssi = previousAverage + (rssi - previousAverage) * RSSI_SMOOTHING_FACTOR;
  const isRssiStable = previous && Math.abs(averageRssi - previous.lock.rssi) < MIN_RSSI_CHANGE;
  const lastInRangeAt = rssi > RSSI_THRESHOLD ? now : (previous?.lastInRangeAt ?? -Infinity);
  const lock = {
    ...advertisement,
    rssi: isRssiStable ? previous.lock.rssi : Math.round(averageRssi),
    isNearby: now - lastInRangeAt < DETECTION_LIFETIME_MS,
  };

  return {
    lock: previous && shallow(previous.lock, lock) ? previous.lock : lock,
    peripheralId,
    averageRssi,
    lastSeenAt: now,
    lastInRangeAt,
  };
}

export function isDetectionCurrent({ lastSeenAt }: Detection, now: number): boolean {
  return now - lastSeenAt < DETECTION_LIFETIME_MS;
}

/** Strongest signal first. */
export function listDetectedLocks(detections: ReadonlyMap<string, Detection>): DetectedLock[] {
  return [...detections.values()]
    .map(({ lock }) => lock)
    .sort((first, second) => second.rssi - first.rssi);
}
