import { createStore } from 'zustand/vanilla';

import type { OpeningDependencies } from './dependencies';
import { waitForState } from './waitForState';
import type { BluetoothState } from '../../gateways/bluetooth';
import type { PermissionStatus } from '../../gateways/permission';
import { logError } from '../../utils/logError';

const STATUS_TIMEOUT_MS = 2_000;

export type BluetoothProblem =
  | 'bluetooth_undetermined'
  | 'bluetooth_denied'
  | 'bluetooth_off'
  | 'bluetooth_unsupported'
  | 'location_undetermined'
  | 'location_denied'
  | 'location_off';
type BluetoothStatus = 'loading' | 'ready' | BluetoothProblem;

interface BluetoothConditions {
  bluetooth?: PermissionStatus;
  location?: PermissionStatus;
  adapterState?: BluetoothState;
  hasLocationServices: boolean;
  requiresLocation: boolean;
}

function getBluetoothStatus({
  bluetooth,
  location,
  adapterState,
  hasLocationServices,
  requiresLocation,
}: BluetoothConditions): BluetoothStatus {
  if (bluetooth && bluetooth !== 'granted') return `bluetooth_${bluetooth}`;
  if (!adapterState) return 'loading';
  if (adapterState === 'unauthorized') return 'bluetooth_denied';
  if (adapterState !== 'on') return `bluetooth_${adapterState}`;

  if (!requiresLocation) return 'ready';
  if (!location) return 'loading';
  if (location !== 'granted') return `location_${location}`;
  return hasLocationServices ? 'ready' : 'location_off';
}

export type BluetoothMonitor = ReturnType<typeof createBluetoothMonitor>;

/** Tracks whether the phone can scan, and if not, why. */
export function createBluetoothMonitor({ gateways, permissions }: OpeningDependencies) {
  const { requiresLocation } = gateways.bluetooth;
  const store = createStore<{ status: BluetoothStatus }>(() => ({ status: 'loading' }));
  let adapterState: BluetoothState | undefined;
  let hasLocationServices = true;
  let stopWatchingAdapter: (() => void) | undefined;

  function updateStatus(): void {
    const conditions = {
      ...permissions.store.getState(),
      adapterState,
      hasLocationServices,
      requiresLocation,
    };
    store.setState({ status: getBluetoothStatus(conditions) });
  }

  function handlePermissionChange(): void {
    if (permissions.store.getState().bluetooth === 'granted') {
      stopWatchingAdapter ??= gateways.bluetooth.watchState((state) => {
        adapterState = state;
        updateStatus();
      });
    }
    updateStatus();
  }

  async function refreshLocationServices(): Promise<void> {
    if (!requiresLocation) return;
    hasLocationServices = await gateways.location.hasServicesEnabled();
    updateStatus();
  }

  async function waitForStatus(): Promise<BluetoothStatus> {
    await waitForState(store, ({ status }) => status !== 'loading', STATUS_TIMEOUT_MS);
    return store.getState().status;
  }

  return {
    store,

    /** Asks for each permission that a scan needs and that the user has not decided on. */
    async requestAccess(): Promise<BluetoothStatus> {
      if ((await waitForStatus()) === 'bluetooth_undetermined')
        await permissions.requestPermission('bluetooth');
      if ((await waitForStatus()) === 'location_undetermined')
        await permissions.requestPermission('location');
      await refreshLocationServices();
      return store.getState().status;
    },

    /** Returns a function that stops monitoring. */
    startMonitoring(): () => void {
      const stopWatchingPermissions = permissions.store.subscribe(handlePermissionChange);
      const stopWatchingForeground = gateways.system.watchForeground((isInForeground) => {
        if (!isInForeground) return;
        permissions.refreshStatus('bluetooth').catch(logError);
        permissions.refreshStatus('location').catch(logError);
        refreshLocationServices().catch(logError);
      });
      return () => {
        stopWatchingPermissions();
        stopWatchingForeground();
        stopWatchingAdapter?.();
        stopWatchingAdapter = undefined;
      };
    },
  };
}
