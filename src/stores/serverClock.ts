import { number, object } from 'yup';

import { createPersistedStore } from './persistedStore';
import type { ScopedStorage } from './scopedStorage';

/** The server's time, as an offset from the phone's clock, which may be wrong. */
export function createServerClock(deviceStorage: ScopedStorage) {
  const store = createPersistedStore(deviceStorage, {
    key: 'clock',
    schema: object({ offsetMs: number().required() }),
    defaultState: { offsetMs: 0 },
  });

  return {
    getTime: () => Date.now() + store.getState().offsetMs,
    setServerTime: (serverTime: number) => store.setState({ offsetMs: serverTime - Date.now() }),
    watchOffset: (listener: () => void) => store.subscribe(listener),
  };
}
