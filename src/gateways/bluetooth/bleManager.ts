import { BleManager, State } from 'react-native-ble-plx';

export type BluetoothState = 'on' | 'off' | 'unauthorized' | 'unsupported';

/** `Unknown` and `Resetting` are transient, and another state follows them. */
const STATES: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

let manager: BleManager | undefined;

/** The first call shows the permission prompt on iOS. */
export function getBleManager(): BleManager {
  manager ??= new BleManager();
  return manager;
}

export function watchBluetoothState(listener: (state: BluetoothState) => void): () => void {
  const subscription = getBleManager().onStateChange((nativeState) => {
    const state = STATES[nativeState];
    if (state) listener(state);
  }, true);
  return () => subscription.remove();
}
