import { createPersonDirectory } from './personDirectory';

function setUpDirectory() {
  const values = new Map();
  const storage = {
    readValue: (key) => values.get(key),
    writeValue: async (key, value) => void values.set(key, value),
  };
  const callFunction = jest.fn(async (_name, { userIds }) => ({
    people: userIds.map((userId) => ({ userId, name: `Name of ${userId}`, phone: '' })),
  }));
  const openDirectory = () => createPersonDirectory({ callFunction }, storage, 'space-1');
  const listRequestedIds = () => callFunction.mock.calls.map(([, { userIds }]) => userIds);
  return { directory: openDirectory(), openDirectory, callFunction, listRequestedIds };
}

describe('createPersonDirectory', () => {
  it('requests each person once', async () => {
    const { directory, listRequestedIds } = setUpDirectory();

    await Promise.all([directory.loadPeople(['a', 'a']), directory.loadPeople(['a', 'b'])]);

    expect(listRequestedIds()).toEqual([['a'], ['b']]);
  });

  it('splits 101 ids into requests of at most 100', async () => {
    const { directory, listRequestedIds } = setUpDirectory();

    await directory.loadPeople(Array.from({ length: 101 }, (_, index) => `user-${index}`));

    expect(listRequestedIds().map((userIds) => userIds.length)).toEqual([100, 1]);
  });

  it('repeats a failed request', async () => {
    const { directory, callFunction } = setUpDirectory();
    callFunction.mockRejectedValueOnce(new Error('unreachable'));
    await directory.loadPeople(['a']);

    await directory.loadPeople(['a']);

    expect(directory.store.getState()).toMatchObject({ people: [{ userId: 'a' }], error: null });
  });

  it('starts with the cached names', async () => {
    const { directory, openDirectory } = setUpDirectory();

    await directory.loadPeople(['a']);

    expect(openDirectory().store.getState().people).toMatchObject([{ name: 'Name of a' }]);
  });

  it('replaces the cached name of an account that was deleted', async () => {
    const { directory, openDirectory, callFunction } = setUpDirectory();
    await directory.loadPeople(['a']);
    callFunction.mockResolvedValueOnce({ people: [{ userId: 'a', name: '', phone: '' }] });

    await openDirectory().loadPeople(['a']);

    expect(openDirectory().store.getState().people).toMatchObject([{ name: '' }]);
  });
});
