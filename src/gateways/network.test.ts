import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { nativeNetwork } from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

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
});
