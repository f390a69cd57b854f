import { createStore } from 'zustand/vanilla';

import { createI18n, selectLocale } from '../config/i18n';
import type { Gateways } from '../gateways';
import { openAccount, SESSION_STORAGE_KEY, sessionSchema } from '../stores/account';
import { createConnectivityStore } from '../stores/connectivityStore';
import { createDeviceSettingsStore } from '../stores/deviceSettingsStore';
import { createPermissionStore } from '../stores/permissionStore';
import { openScopedStorage } from '../stores/scopedStorage';
import { createServerClock } from '../stores/serverClock';
import { createCallableClient } from './backend/callableClient';
import type { FirebaseServices } from './backend/firebaseServices';

/** What an entry point hands to `App`. */
export interface AppDependencies {
  firebase: FirebaseServices;
  gateways: Gateways;
}

/** The dependencies and the stores that live as long as the app's process. */
export type Runtime = Awaited<ReturnType<typeof createRuntime>>;

/** Reads the phone's storage only, so starting never waits for the network. */
export async function createRuntime({ firebase, gateways }: AppDependencies) {
  const deviceStorage = await openScopedStorage(gateways, 'device');
  const session = deviceStorage.readValue(SESSION_STORAGE_KEY, sessionSchema);
  const account = session ? await openAccount(gateways, session) : null;
  const deviceSettings = createDeviceSettingsStore(deviceStorage);
  const connectivity = createConnectivityStore();

  return {
    ...firebase,
    gateways,
    deviceStorage,
    deviceSettings,
    connectivity,
    permissions: createPermissionStore(gateways),
    accountStore: createStore(() => ({ account })),
    clock: createServerClock(deviceStorage),
    i18n: await createI18n(
      deviceSettings.getState().locale ?? selectLocale(gateways.system.getLanguageTags())
    ),
    api: createCallableClient({
      functions: firebase.functions,
      hasNetwork: () => connectivity.getState().hasNetwork,
      generateUuid: () => gateways.system.generateUuid(),
    }),
  };
}
