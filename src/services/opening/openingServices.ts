import { createBluetoothMonitor } from './bluetoothMonitor';
import type { OpeningDependencies } from './dependencies';
import { createDoorOpener } from './doorOpener';
import { createKeySync } from './keySync';
import { createLockScanner } from './lockScanner';
import { createSyncScheduler } from './syncScheduler';
import { createKeyStore } from '../../stores/keyStore';
import { createUploadQueue } from '../../stores/uploadQueue';

export type OpeningServices = ReturnType<typeof createOpeningServices>;

/** Everything that opens one account's doors. Nothing runs before `startServices`. */
export function createOpeningServices(dependencies: OpeningDependencies) {
  const keys = createKeyStore(dependencies.accountStorage);
  const uploadQueue = createUploadQueue(
    dependencies.deviceStorage,
    dependencies.gateways.system.generateUuid
  );
  const bluetoothMonitor = createBluetoothMonitor(dependencies);
  const scanner = createLockScanner(dependencies, bluetoothMonitor);
  const sync = createKeySync(dependencies, keys, uploadQueue);
  const syncScheduler = createSyncScheduler(dependencies, sync, uploadQueue);
  const services = { keys, uploadQueue, bluetoothMonitor, scanner, sync, syncScheduler };

  return {
    ...services,
    openDoor: createDoorOpener({ ...dependencies, ...services }),

    /** Returns a function that stops them. */
    startServices(): () => void {
      const stopFunctions = [
        bluetoothMonitor.startMonitoring(),
        scanner.startScanner(),
        syncScheduler.startScheduler(),
      ];
      return () => stopFunctions.forEach((stopService) => stopService());
    },
  };
}
