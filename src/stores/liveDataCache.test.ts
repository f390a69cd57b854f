import { setImmediate } from 'node:timers/promises';

import { array, string } from 'yup';

import { createLiveDataCache } from './liveDataCache';
import { openScopedStorage } from './scopedStorage';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';

async function setUpEntry() {
  const storage = await openScopedStorage({ storage: createFakeStorage() }, 'account.user-1');
  const unsubscribe = jest.fn();
  const subscribe = jest.fn(() => unsubscribe);
  const source = { key: 'doors', schema: array(string()), subscribe };
  const cache = createLiveDataCache(storage);
  const entry = cache.getEntry(source);
  const releaseListener = entry.retainListener();

  return {
    cache,
    entry,
    subscribe,
    unsubscribe,
    releaseListener,
    observer: subscribe.mock.calls[0][0],
    readAfterRestart: () => createLiveDataCache(storage).getEntry(source).store.getState().data,
  };
}

/** Resolves after the save and the eviction that follows it. */
async function saveOtherList(cache, characterCount) {
  const subscribe = (observer) => observer.onData(['x'.repeat(characterCount)]);
  cache.getEntry({ key: 'rooms', schema: array(string()), subscribe }).retainListener();
  await setImmediate();
}

describe('createLiveDataCache', () => {
  it('starts from the last saved snapshot', async () => {
    const { observer, readAfterRestart } = await setUpEntry();

    observer.onData(['Main entrance']);

    expect(readAfterRestart()).toEqual(['Main entrance']);
  });

  it('keeps the saved data after a failure', async () => {
    const { observer, readAfterRestart } = await setUpEntry();
    observer.onData(['Main entrance']);

    observer.onError(new Error('unavailable'), false);

    expect(readAfterRestart()).toEqual(['Main entrance']);
  });

  it('deletes the saved data when access is denied', async () => {
    const { observer, readAfterRestart } = await setUpEntry();
    observer.onData(['Main entrance']);

    observer.onError(new Error('permission-denied'), true);

    expect(readAfterRestart()).toBeUndefined();
  });

  it('shares one listener between two consumers', async () => {
    const { entry, subscribe } = await setUpEntry();

    entry.retainListener();

    expect(subscribe).toHaveBeenCalledTimes(1);
  });

  it('unsubscribes when the last consumer releases the listener', async () => {
    const { releaseListener, unsubscribe } = await setUpEntry();

    releaseListener();

    expect(unsubscribe).toHaveBeenCalledTimes(1);
  });

  it('restarts a listener that was refused', async () => {
    const { cache, observer, subscribe } = await setUpEntry();
    observer.onError(new Error('permission-denied'), true);

    cache.restartFailedListeners();

    expect(subscribe).toHaveBeenCalledTimes(2);
  });

  it('does not restart a listener that is running', async () => {
    const { cache, subscribe } = await setUpEntry();

    cache.restartFailedListeners();

    expect(subscribe).toHaveBeenCalledTimes(1);
  });

  it.each([
    [1_999_000, ['Main entrance']],
    [2_000_000, undefined],
  ])(
    'beside %d saved characters, restores an unused list as %p',
    async (characterCount, expected) => {
      const { cache, observer, releaseListener, readAfterRestart } = await setUpEntry();
      observer.onData(['Main entrance']);
      releaseListener();

      await saveOtherList(cache, characterCount);

      expect(readAfterRestart()).toEqual(expected);
    }
  );

  it('keeps a list in use when the saved data exceeds the limit', async () => {
    const { cache, observer, readAfterRestart } = await setUpEntry();
    observer.onData(['Main entrance']);

    await saveOtherList(cache, 2_000_000);

    expect(readAfterRestart()).toEqual(['Main entrance']);
  });
});
