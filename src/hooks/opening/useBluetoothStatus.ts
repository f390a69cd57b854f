import { useStore } from 'zustand';

import { useOpeningServices } from '../../context/OpeningContext';
import { useRuntime } from '../../context/RuntimeContext';
import { logError } from '../../utils/logError';

export function useBluetoothStatus() {
  const { gateways } = useRuntime();
  const { bluetoothMonitor } = useOpeningServices();
  return {
    status: useStore(bluetoothMonitor.store, ({ status }) => status),
    requestAccess: () => void bluetoothMonitor.requestAccess().catch(logError),
    openSettings: () => void gateways.system.openSettings().catch(logError),
  };
}
