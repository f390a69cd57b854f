import { registerCleanup } from './cleanup';
import { createFakeGateways } from '../../dev/fakes/createFakeGateways';
import { createFakePhoneState } from '../../dev/fakes/fakePhoneState';
import { createOpeningServices } from '../../src/services/opening/openingServices';
import { createDeviceSettingsStore } from '../../src/stores/deviceSettingsStore';
import { createPermissionStore } from '../../src/stores/permissionStore';
import { openScopedStorage } from '../../src/stores/scopedStorage';
import { createServerClock } from '../../src/stores/serverClock';

/** A phone that runs the opening services without React or Firebase. Its storage outlives an app. */
export function createHeadlessPhone({ lockSite, callFunction, ...initialState }) {
  const state = createFakePhoneState();
  state.setState(initialState);
  const gateways = createFakeGateways(state, lockSite);

  async function startApp(userId) {
    let isRunning = true;
    // Promises of a terminated app still resolve here, so they must not reach the storage.
    const storage = {
      readEntries: gateways.storage.readEntries,
      writeEntry: async (key, value) => isRunning && gateways.storage.writeEntry(key, value),
      deleteEntries: async (keys) => isRunning && gateways.storage.deleteEntries(keys),
    };
    const isOnline = () => isRunning && !state.getState().isAirplaneMode;
    const deviceStorage = await openScopedStorage({ ...gateways, storage }, 'device');
    const dependencies = {
      userId,
      gateways,
      deviceStorage,
      accountStorage: await openScopedStorage({ ...gateways, storage }, `account.${userId}`),
      clock: createServerClock(deviceStorage),
      deviceSettings: createDeviceSettingsStore(deviceStorage),
      permissions: createPermissionStore(gateways),
      api: { callFunction },
      canSendCalls: isOnline,
      isOnline,
      watchConnectivity: state.subscribe,
    };
    const services = createOpeningServices(dependencies);
    const stopServices = services.startServices();

    function terminateApp() {
      isRunning = false;
      stopServices();
    }

    registerCleanup(terminateApp);
    return { ...dependencies, ...services, terminateApp, isRunning: () => isRunning };
  }

  return { gateways, getState: state.getState, setState: state.setState, startApp };
}
