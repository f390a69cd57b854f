import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useBluetoothStatus } from './useBluetoothStatus';
import { useOpeningServices } from '../../context/OpeningContext';
import { listDetectedLocks } from '../../services/opening/detections';

/** Scans while `isEnabled` and the screen is focused. Results do not render the caller again. */
export function useScanWhileFocused(isEnabled: boolean): void {
  const { scanner } = useOpeningServices();
  useFocusEffect(
    useCallback(() => (isEnabled ? scanner.retainScan() : undefined), [scanner, isEnabled])
  );
}

/** True once the scan has run long enough to conclude that a lock is absent. */
export function useHasScanResults(): boolean {
  return useStore(useOpeningServices().scanner.store, ({ hasScanResults }) => hasScanResults);
}

/** Lists every lock that advertises, strongest signal first. */
export function useLockScan(isEnabled = true) {
  const { scanner } = useOpeningServices();
  useScanWhileFocused(isEnabled);
  return {
    status: useBluetoothStatus().status,
    locks: useStore(
      scanner.store,
      useShallow(({ detections }) => listDetectedLocks(detections))
    ),
    hasScanResults: useHasScanResults(),
  };
}
