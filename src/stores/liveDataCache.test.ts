import { array, string } from 'yup';

import { createLiveDataCache } from './liveDataCache';
import { openScopedStorage } from './scopedStorage';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';

async function setUpEntry() {
  const storage = await openScopedStorage({ storage: createFakeStorage() }, 'account.user-1');
  const unsubscribe = jest.fn();
  const subscribe = jest.fn(() => unsubscribe);
  const source = { key: 'doors', schema: array(string()), subscribe };
  const entry = createLiveDataCache(storage).getEntry(source);
  const releaseListener = entry.retainListener();

  return {
    entry,
    subscribe,
    unsubscribe,
    releaseListener,
    observer: subscribe.mock.calls[0][0],
    readAfterRestart: () => createLiveDataCache(storage).getEntry(source).store.getState().data,
  };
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
});
