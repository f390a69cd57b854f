import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { nativeNetwork } from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

beforeEach(() => {
  AppState.currentState = 'active';
});

function watchWithInitialState(state) {
  const initialState = Promise.resolve(state);
  const listener = jest.fn();
  getNetworkStateAsync.mockReturnValue(initialState);
  nativeNetwork.watchConnection(listener);
  return { listener, initialState, emitState: addNetworkStateListener.mock.lastCall[0] };
}

describe('nativeNetwork', () => {
  it('reports the initial state without an event', async () => {
    const { listener, initialState } = watchWithInitialState({ isConnected: false });

    await initialState;

    expect(listener.mock.calls).toEqual([[false]]);
  });

  it('ignores an initial state that arrives after an event', async () => {
    const { listener, initialState, emitState } = watchWithInitialState({ isConnected: false });

    emitState({ isConnected: true });
    await initialState;

    expect(listener.mock.calls).toEqual([[true]]);
  });

  it('reads the state again when the app returns to the foreground', async () => {
    const { listener, initialState } = watchWithInitialState({ isConnected: false });
    await initialState;
    const foregroundState = Promise.resolve({ isConnected: true });
    getNetworkStateAsync.mockReturnValue(foregroundState);
    const [, emitAppState] = AppState.addEventListener.mock.lastCall;

    emitAppState('active');
    await foregroundState;

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  it('ignores a disconnection while the app is in the background', () => {
    const { listener, emitState } = watchWithInitialState({ isConnected: true });
    AppState.currentState = 'background';

    emitState({ isConnected: false });

    expect(listener).not.toHaveBeenCalled();
  });
});
