import type { StoreApi } from 'zustand/vanilla';

/** Resolves when `predicate` is true for the store's state, or after `timeoutMs`. */
export function waitForState<State>(
  store: StoreApi<State>,
  predicate: (state: State) => boolean,
  timeoutMs: number
): Promise<void> {
  if (predicate(store.getState())) return Promise.resolve();
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, timeoutMs);
    const unsubscribe = store.subscribe((state) => {
      if (predicate(state)) stopWaiting();
    });
    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}
