import { AppState } from 'react-native';

import { nativeSystem } from './system';

describe('nativeSystem.watchForeground', () => {
  it.each([
    ['active', true],
    ['inactive', true],
    ['background', false],
  ])('reports app state %s as %s', (appState, expected) => {
    const listener = jest.fn();
    nativeSystem.watchForeground(listener);
    listener.mockClear();

    AppState.addEventListener.mock.lastCall[1](appState);

    expect(listener.mock.calls).toEqual([[expected]]);
  });
});
