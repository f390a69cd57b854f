import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { browserFiles } from './browserFiles';
import { connectToEmulators } from './connectToEmulators';
import { devServerUrl } from './devServerUrl';
import { remoteLockSite } from './remoteLockSite';
import type { Gateways } from '../../src/gateways';
import { createNativeGateways } from '../../src/gateways/createNativeGateways';
import { createFakeGateways } from '../fakes/createFakeGateways';
import { createFakePhoneState } from '../fakes/fakePhoneState';
import { createFakeSecureStorage } from '../fakes/fakeStorage';

/** A phone keeps its real camera, biometrics and pickers. */
function selectPhoneGateways(native: Gateways, fakes: Gateways): Gateways {
  const { bluetooth, localNetwork, network, push } = fakes;
  return { ...native, bluetooth, localNetwork, network, push };
}

function selectBrowserGateways({ photos, storage, system }: Gateways, fakes: Gateways): Gateways {
  return {
    ...fakes,
    storage,
    secureStorage: createFakeSecureStorage(storage),
    system: {
      ...fakes.system,
      getLanguageTags: system.getLanguageTags,
      getTimezone: system.getTimezone,
    },
    files: browserFiles,
    photos,
  };
}

export function createDevDependencies() {
  const isBrowser = Platform.OS === 'web';
  const native = createNativeGateways();
  const phoneState = createFakePhoneState();
  phoneState.setState({ pushToken: native.system.generateUuid() });
  const fakes = createFakeGateways(phoneState, remoteLockSite);
  const selectGateways = isBrowser ? selectBrowserGateways : selectPhoneGateways;
  const persistence = isBrowser ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
  // For the screenshot scenarios and the debugger's console.
  globalThis.fakePhoneState = phoneState;

  return {
    phoneState,
    dependencies: {
      firebase: connectToEmulators({ host: devServerUrl.hostname, persistence }),
      gateways: selectGateways(native, fakes),
    },
  };
}
