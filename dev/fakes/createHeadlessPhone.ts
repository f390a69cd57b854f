import { createFakeGateways } from './createFakeGateways';
import { createFakePhoneState, type FakePhone } from './fakePhoneState';
import type { StorageGateway } from '../../src/gateways/storage';
import type { OpeningDependencies } from '../../src/services/opening/dependencies';
import { createOpeningServices } from '../../src/services/opening/openingServices';
import { createDeviceSettingsStore } from '../../src/stores/deviceSettingsStore';
import { createPermissionStore } from '../../src/stores/permissionStore';
import { openScopedStorage } from '../../src/stores/scopedStorage';
import { createServerClock } from '../../src/stores/serverClock';
import type { LockSite } from '../lockSite/LockSite';

interface HeadlessPhoneOptions extends Partial<FakePhone> {
  lockSite: LockSite;
  callFunction: OpeningDependencies['api']['callFunction'];
  isFirestoreReachable?: boolean;
}

/** The promises of a terminated app still resolve in this process, so its writes are discarded. */
function restrictWrites(storage: StorageGateway, isRunning: () => boolean): StorageGateway {
  return {
    ...storage,
    writeEntry: async (key, value) => (isRunning() ? storage.writeEntry(key, value) : undefined),
    deleteEntries: async (keys) => (isRunning() ? storage.deleteEntries(keys) : undefined),
  };
}

/** A phone that runs the opening services without React or Firebase. Its storage outlives an app. */
export function createHeadlessPhone({
  lockSite,
  callFunction,
  isFirestoreReachable = true,
  ...initialState
}: HeadlessPhoneOptions) {
  const state = createFakePhoneState();
  state.setState(initialState);
  const gateways = createFakeGateways(state, lockSite);
  let appController = new AbortController();
  const terminateApp = () => appController.abort();

  async function startApp(userId: string) {
    terminateApp();
    appController = new AbortController();
    const { signal } = appController;
    const isRunning = () => !signal.aborted;
    const canSendCalls = () => isRunning() && !state.getState().isAirplaneMode;
    const storageGateways = { ...gateways, storage: restrictWrites(gateways.storage, isRunning) };
    const deviceStorage = await openScopedStorage(storageGateways, 'device');
    const dependencies: OpeningDependencies = {
      userId,
      gateways,
      deviceStorage,
      accountStorage: await openScopedStorage(storageGateways, `account.${userId}`),
      clock: createServerClock(deviceStorage),
      deviceSettings: createDeviceSettingsStore(deviceStorage),
      permissions: createPermissionStore(gateways),
      api: { callFunction },
      canSendCalls,
      isOnline: () => canSendCalls() && isFirestoreReachable,
      watchConnectivity: state.subscribe,
    };

    const services = createOpeningServices(dependencies);
    signal.addEventListener('abort', services.startServices());
    return { ...dependencies, ...services, isRunning };
  }

  return { gateways, setState: state.setState, startApp, terminateApp };
}
