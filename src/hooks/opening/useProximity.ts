import type { Channel, Grant } from '@soleira/domain';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useBluetoothStatus } from './useBluetoothStatus';
import { useSavedKey } from './useKeys';
import { useHasScanResults, useScanWhileFocused } from './useLockScan';
import { useOpeningServices } from '../../context/OpeningContext';
import { useRuntime } from '../../context/RuntimeContext';
import { listDetectedLocks } from '../../services/opening/detections';
import { supportsInternetOpening } from '../../services/opening/internetChannel';
import { findNearestKey, listValidKeys } from '../../services/opening/keyList';
import { useIsOnline } from '../useConnectivity';

const MANUAL_SCAN_DURATION_MS = 30_000;

/** Without location access the app scans only when the user asks, and shows no nearness badge. */
function useIsProximityAllowed(): boolean {
  return useStore(useRuntime().permissions.store, ({ location }) => location === 'granted');
}

/** Scans for the doors around the user if that is allowed, so that a tap on Open need not wait. */
export function useProximityScan(): void {
  useScanWhileFocused(useIsProximityAllowed());
}

export function useManualScan() {
  const [isScanning, setIsScanning] = useState(false);
  useScanWhileFocused(isScanning);

  useEffect(() => {
    if (!isScanning) return undefined;
    const timer = setTimeout(() => setIsScanning(false), MANUAL_SCAN_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isScanning]);

  return { isScanning, startScan: () => setIsScanning(true) };
}

export function useIsDoorNearby(doorId: string): boolean {
  const { keys, scanner } = useOpeningServices();
  const isAllowed = useIsProximityAllowed();
  const bleId = useStore(
    keys.store,
    ({ locks }) => locks.find((lock) => lock.doorId === doorId)?.bleId
  );
  return useStore(scanner.store, ({ detections }) =>
    Boolean(isAllowed && bleId && detections.get(bleId)?.lock.isNearby)
  );
}

export function useNearestKey(listedKeys: Grant[], now: number): Grant | undefined {
  const { keys, scanner } = useOpeningServices();
  const locks = useStore(keys.store, (state) => state.locks);
  const validKeys = useMemo(() => listValidKeys(listedKeys, now), [listedKeys, now]);
  return useStore(scanner.store, ({ detections }) =>
    findNearestKey(validKeys, locks, listDetectedLocks(detections))
  );
}

export type ChannelForecast = Channel | 'searching' | 'on_demand' | 'out_of_range' | 'unavailable';

/** The channel that a tap on Open would use now. Undefined while the door has no known lock. */
export function useChannelForecast(grant: Grant): ChannelForecast | undefined {
  const { token, lock } = useSavedKey(grant);
  const { status } = useBluetoothStatus();
  const isAllowed = useIsProximityAllowed();
  const isNearby = useIsDoorNearby(grant.doorId);
  const hasScanResults = useHasScanResults();
  const isOnline = useIsOnline();
  const canScan = status === 'ready' || status === 'loading';

  if (!token || !lock) return undefined;
  if (isNearby) return 'ble';
  if (canScan && !isAllowed) return 'on_demand';
  if (canScan && !hasScanResults) return 'searching';
  if (isOnline && supportsInternetOpening(token, lock)) return 'internet';
  return canScan ? 'out_of_range' : 'unavailable';
}
