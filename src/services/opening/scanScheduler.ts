import { MINUTE_MS } from '@soleira/domain';

import type { BluetoothGateway, ScanResult } from '../../gateways/bluetooth';
import { logError } from '../../utils/logError';

/** Android fails the sixth start within 30 s. The window has a margin of 1 s. */
const MAX_START_COUNT = 5;
const START_LIMIT_WINDOW_MS = 31_000;
/** Android throttles a scan that has run for a long time. */
const RESTART_INTERVAL_MS = 4 * MINUTE_MS;
const ERROR_RETRY_DELAY_MS = 5_000;

interface ScanObserver {
  onStart(): void;
  onResult(result: ScanResult): void;
  onStop(): void;
}

/** Keeps a scan running while enabled, within the system's limits and across its errors. */
export function createScanScheduler(bluetooth: BluetoothGateway, observer: ScanObserver) {
  let isEnabled = false;
  let startTimes: number[] = [];
  let stopNativeScan: (() => void) | undefined;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  function stopScan(): void {
    clearTimeout(restartTimer);
    if (!stopNativeScan) return;
    stopNativeScan();
    stopNativeScan = undefined;
    observer.onStop();
  }

  function handleError(error: Error): void {
    logError(error);
    stopScan();
    if (isEnabled) restartTimer = setTimeout(restartScan, ERROR_RETRY_DELAY_MS);
  }

  function restartScan(): void {
    stopScan();
    const now = Date.now();
    startTimes = startTimes.filter((time) => time <= now && now - time < START_LIMIT_WINDOW_MS);
    if (startTimes.length >= MAX_START_COUNT) {
      restartTimer = setTimeout(restartScan, Math.min(...startTimes) + START_LIMIT_WINDOW_MS - now);
      return;
    }

    startTimes.push(now);
    restartTimer = setTimeout(restartScan, RESTART_INTERVAL_MS);
    observer.onStart();
    stopNativeScan = bluetooth.startScan({ onResult: observer.onResult, onError: handleError });
  }

  return {
    setEnabled(shouldScan: boolean): void {
      if (shouldScan === isEnabled) return;
      isEnabled = shouldScan;
      if (shouldScan) restartScan();
      else stopScan();
    },
  };
}
