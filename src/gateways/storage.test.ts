import { nativeStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

describe('nativeStorage', () => {
  it('reads only the entries with the prefix', async () => {
    await nativeStorage.writeEntry('first.key', '1');
    await nativeStorage.writeEntry('second.key', '2');

    expect(await nativeStorage.readEntries('first.')).toEqual(new Map([['first.key', '1']]));
  });

  it('deletes entries', async () => {
    await nativeStorage.writeEntry('third.key', '3');

    await nativeStorage.deleteEntries(['third.key']);

    expect((await nativeStorage.readEntries('third.')).size).toBe(0);
  });
});
