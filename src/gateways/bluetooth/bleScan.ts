import { decodeBase64, LOCK_SERVICE_UUID } from '@soleira/lock-protocol/phone';
import { ScanMode } from 'react-native-ble-plx';

import { getBleManager } from './bleManager';
import { logError } from '../../utils/logError';

export interface ScanResult {
  /** The system's handle: a MAC address on Android and a per-phone UUID on iOS. */
  peripheralId: string;
  rssi: number;
  serviceData: Uint8Array;
}

export interface ScanListener {
  onResult(result: ScanResult): void;
  onError(error: Error): void;
}

const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
/** The Bluetooth specification's value for an RSSI that was not measured. */
const UNAVAILABLE_RSSI = 127;

export function startBleScan(listener: ScanListener): () => void {
  const manager = getBleManager();
  manager
    .startDeviceScan([LOCK_SERVICE_UUID], SCAN_OPTIONS, (error, device) => {
      if (error) return listener.onError(error);
      // The service data is in the scan response, which can arrive after the advertisement.
      const serviceData = device?.serviceData?.[LOCK_SERVICE_UUID];
      if (!serviceData || device.rssi === null || device.rssi === UNAVAILABLE_RSSI) return;
      listener.onResult({
        peripheralId: device.id,
        rssi: device.rssi,
        serviceData: decodeBase64(serviceData),
      });
    })
    .catch((error: Error) => listener.onError(error));

  return () => void manager.stopDeviceScan().catch(logError);
}
