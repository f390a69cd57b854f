import { randomUUID } from 'node:crypto';

import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';

import { registerCleanup } from './cleanup';
import { startClockedServer } from './clockedServer';
import { emulator, usesFunctionsEmulator } from './testProject';
import { App } from '../../App';
import { connectToEmulators } from '../../dev/app/connectToEmulators';
import { EMULATOR_PORTS, getFunctionsUrl, LOOPBACK_HOST } from '../../dev/emulatorConfig';
import { createFakeGateways } from '../../dev/fakes/createFakeGateways';
import { createFakePhoneState } from '../../dev/fakes/fakePhoneState';
import { createLocalLockSite } from '../../dev/lockSite/createLocalLockSite';
import { SESSION_STORAGE_KEY } from '../../src/stores/account';
import { openScopedStorage } from '../../src/stores/scopedStorage';

// The Functions emulator starts a process on the first call of each function.
configure({ asyncUtilTimeout: 30_000 });

// Listeners, timers and the simulator update the app by themselves, outside any `act` call.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The emulators close idle connections while Node's fetch may be reusing them.
const nodeFetch = globalThis.fetch;
globalThis.fetch = (url, options) =>
  nodeFetch(url, { ...options, headers: { ...options?.headers, connection: 'close' } });

let defaultPorts = EMULATOR_PORTS;
if (!usesFunctionsEmulator) {
  beforeEach(async () => {
    defaultPorts = (await startClockedServer(Date.now())).ports;
  });
}

export function getSyncUrl() {
  return `${getFunctionsUrl(LOOPBACK_HOST, defaultPorts.functions)}/syncLock`;
}

/** A phone with fake hardware that runs the real App. Its storage outlives `stopApp`. */
export function createTestPhone({
  lockSite = createLocalLockSite(),
  ports = defaultPorts,
  ...initialState
} = {}) {
  const state = createFakePhoneState();
  state.setState(initialState);
  const gateways = createFakeGateways(state, lockSite);
  const firebase = connectToEmulators({
    host: LOOPBACK_HOST,
    projectId: emulator.projectId,
    ports,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  const dependencies = { firebase, gateways };
  let view;

  function stopApp() {
    view?.unmount();
    view = undefined;
  }

  function startApp() {
    stopApp();
    view = render(<App dependencies={dependencies} />);
  }

  registerCleanup(async () => {
    stopApp();
    await deleteApp(firebase.auth.app);
  });

  return {
    ...dependencies,
    startApp,
    stopApp,
    getState: state.getState,
    setState: (changes) => act(async () => state.setState(changes)),

    /** Starts the app as it is after `user` signed in, without the SMS exchange. */
    async startAppAs({ userId, deviceId }) {
      await signInWithCustomToken(
        firebase.auth,
        await emulator.auth.createCustomToken(userId, { deviceId })
      );
      const deviceStorage = await openScopedStorage(gateways, 'device');
      await deviceStorage.writeValue(SESSION_STORAGE_KEY, { userId, deviceId });
      startApp();
    },
  };
}

/** Waits until a control with this name is enabled, then presses the topmost one. */
export async function press(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(controls.at(-1)));
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function setSwitch(label, value) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent(control, 'valueChange', value));
}

/** Waits until `query` has results, and returns them. */
export function waitForDocuments(query) {
  return waitFor(async () => {
    const { docs } = await query.get();
    expect(docs).not.toHaveLength(0);
    return docs.map((document) => document.data());
  });
}
