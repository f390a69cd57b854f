import { parseAdvertisement, type LockTransport } from '@soleira/lock-protocol/phone';
import { createStore } from 'zustand/vanilla';

import type { BluetoothMonitor } from './bluetoothMonitor';
import type { OpeningDependencies } from './dependencies';
import { isDetectionCurrent, updateDetection, type Detection } from './detections';
import { createScanScheduler } from './scanScheduler';
import { waitForState } from './waitForState';
import type { ScanResult } from '../../gateways/bluetooth';

/** Bluetooth is used if the lock is in range within this time. */
const SCAN_WINDOW_MS = 3_000;
const EXPIRY_CHECK_INTERVAL_MS = 1_000;
/** The scan outlasts its last user by this long, so that changing screens does not restart it. */
const RELEASE_DELAY_MS = 10_000;

interface ScannerState {
  /** By `bleId`. */
  detections: ReadonlyMap<string, Detection>;
  /** True once the current scan has run for `SCAN_WINDOW_MS`. */
  hasScanResults: boolean;
}

export type LockScanner = ReturnType<typeof createLockScanner>;

/** The app's one Bluetooth scan. It runs in the foreground while something retains it. */
export function createLockScanner({ gateways }: OpeningDependencies, monitor: BluetoothMonitor) {
  const store = createStore<ScannerState>(() => ({ detections: new Map(), hasScanResults: false }));
  let referenceCount = 0;
  let isRetained = false;
  let isInForeground = false;
  let releaseTimer: ReturnType<typeof setTimeout> | undefined;
  let windowTimer: ReturnType<typeof setTimeout> | undefined;
  let expiryTimer: ReturnType<typeof setInterval> | undefined;

  function recordResult(result: ScanResult): void {
    const advertisement = parseAdvertisement(result.serviceData);
    if (!advertisement) return;
    const { detections } = store.getState();
    const detection = updateDetection(
      detections.get(advertisement.bleId),
      advertisement,
      result,
      Date.now()
    );
    store.setState({ detections: new Map(detections).set(advertisement.bleId, detection) });
  }

  function removeExpiredDetections(): void {
    const entries = [...store.getState().detections];
    store.setState({
      detections: new Map(
        entries.filter(([, detection]) => isDetectionCurrent(detection, Date.now()))
      ),
    });
  }

  const scheduler = createScanScheduler(gateways.bluetooth, {
    onResult: recordResult,
    onStart() {
      windowTimer = setTimeout(() => store.setState({ hasScanResults: true }), SCAN_WINDOW_MS);
      expiryTimer = setInterval(removeExpiredDetections, EXPIRY_CHECK_INTERVAL_MS);
    },
    onStop() {
      clearTimeout(windowTimer);
      clearInterval(expiryTimer);
      store.setState({ hasScanResults: false });
    },
  });

  function updateScan(): void {
    const shouldScan = isRetained && isInForeground && monitor.store.getState().status === 'ready';
    scheduler.setEnabled(shouldScan);
    if (!shouldScan) store.setState({ detections: new Map() });
  }

  function applyReferenceCount(): void {
    clearTimeout(releaseTimer);
    isRetained = referenceCount > 0;
    updateScan();
  }

  /** Returns a function that releases the scan. */
  function retainScan(): () => void {
    referenceCount += 1;
    applyReferenceCount();
    return () => {
      referenceCount -= 1;
      clearTimeout(releaseTimer);
      if (isInForeground) releaseTimer = setTimeout(applyReferenceCount, RELEASE_DELAY_MS);
    };
  }

  function findInRange(bleId: string): Detection | undefined {
    const detection = store.getState().detections.get(bleId);
    return detection && Date.now() - detection.lastInRangeAt <= SCAN_WINDOW_MS
      ? detection
      : undefined;
  }

  /** A lock that is shown as nearby gets a full window, since another phone may be connected to it. */
  function isRangeKnown(bleId: string, { detections, hasScanResults }: ScannerState): boolean {
    return (
      findInRange(bleId) !== undefined || (hasScanResults && !detections.get(bleId)?.lock.isNearby)
    );
  }

  function setForeground(isForeground: boolean): void {
    isInForeground = isForeground;
    applyReferenceCount();
  }

  return {
    store,
    retainScan,

    /** Returns null if Bluetooth is unusable or the lock is out of range. */
    async findTransport(bleId: string): Promise<LockTransport | null> {
      if ((await monitor.requestAccess()) !== 'ready') return null;
      const releaseScan = retainScan();
      await waitForState(store, (state) => isRangeKnown(bleId, state), SCAN_WINDOW_MS);
      const detection = findInRange(bleId);
      releaseScan();
      return detection ? gateways.bluetooth.createTransport(detection.peripheralId) : null;
    },

    /** Returns a function that stops the scanner. */
    startScanner(): () => void {
      const stopWatchingStatus = monitor.store.subscribe(updateScan);
      const stopWatchingForeground = gateways.system.watchForeground(setForeground);
      return () => {
        stopWatchingStatus();
        stopWatchingForeground();
        setForeground(false);
      };
    },
  };
}
