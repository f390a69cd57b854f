import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useBluetoothStatus } from './useBluetoothStatus';
import { useOpeningServices } from '../../context/OpeningContext';
import { useRuntime } from '../../context/RuntimeContext';
import { listDetectedLocks } from '../../services/opening/detections';

/** Scans while `isEnabled` and the screen is focused. Results do not render the caller again. */
export function useScanWhileFocused(isEnabled: boolean): void {
  const { scanner } = useOpeningServices();
  useFocusEffect(
    useCallback(() => (isEnabled ? scanner.retainScan() : undefined), [scanner, isEnabled])
  );
}

/** Scans for the doors around the user if location access allows it, and returns whether it does. */
export function useProximityScan(): boolean {
  const isAllowed = useStore(
    useRuntime().permissions.store,
    ({ location }) => location === 'granted'
  );
  useScanWhileFocused(isAllowed);
  return isAllowed;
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
    hasScanResults: useStore(scanner.store, ({ hasScanResults }) => hasScanResults),
  };
}
