import { number, object } from 'yup';

import { openScopedStorage } from './scopedStorage';
import { createFakeSecureStorage, createFakeStorage } from '../../dev/fakes/fakeStorage';

jest.mock('../utils/logError');

const schema = object({ count: number().required() });

function createGateways() {
  const storage = createFakeStorage();
  return { storage, secureStorage: createFakeSecureStorage(storage) };
}

async function readStoredJson(json) {
  const gateways = createGateways();
  await gateways.storage.writeEntry('soleira.device.counter', json);
  return (await openScopedStorage(gateways, 'device')).readValue('counter', schema);
}

describe('openScopedStorage', () => {
  it('reads a value written before a restart', async () => {
    const gateways = createGateways();
    await (await openScopedStorage(gateways, 'device')).writeValue('counter', { count: 3 });

    const storage = await openScopedStorage(gateways, 'device');

    expect(storage.readValue('counter', schema)).toEqual({ count: 3 });
  });

  it('reads format version 1', async () => {
    expect(await readStoredJson('{"version":1,"value":{"count":3}}')).toEqual({ count: 3 });
  });

  it.each([
    ['truncated JSON', '{"version":1,"val'],
    ['null', 'null'],
    ['an unknown version', '{"version":2,"value":{"count":3}}'],
    ['a value of the wrong type', '{"version":1,"value":{"count":"3"}}'],
  ])('ignores an entry with %s', async (_label, json) => {
    expect(await readStoredJson(json)).toBeUndefined();
  });

  it('erases the values and secrets of its own scope only', async () => {
    const gateways = createGateways();
    await (await openScopedStorage(gateways, 'device')).writeValue('queue', []);
    const storage = await openScopedStorage(gateways, 'account.user-1');
    await storage.writeValue('counter', { count: 3 });
    await storage.writeSecret('key', 'secret-value');

    await storage.eraseEntries();

    expect([...(await gateways.storage.readEntries('')).keys()]).toEqual(['soleira.device.queue']);
  });

  it('drops writes that follow erasure', async () => {
    const gateways = createGateways();
    const storage = await openScopedStorage(gateways, 'account.user-1');
    await storage.eraseEntries();

    await storage.writeValue('counter', { count: 3 });
    await storage.writeSecret('key', 'secret-value');

    expect((await gateways.storage.readEntries('')).size).toBe(0);
  });
});
