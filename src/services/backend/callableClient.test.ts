import { randomUUID } from 'node:crypto';

import { FunctionsError, httpsCallable } from 'firebase/functions';

import { createCallableClient } from './callableClient';

jest.mock('firebase/functions', () => ({
  ...jest.requireActual('firebase/functions'),
  httpsCallable: jest.fn(),
}));

function setUpClient({ hasNetwork = true } = {}) {
  const callable = jest.fn().mockResolvedValue({ data: {} });
  httpsCallable.mockReturnValue(callable);
  const client = createCallableClient({
    functions: {},
    hasNetwork: () => hasNetwork,
    generateUuid: randomUUID,
  });
  const countRequestIds = () => new Set(callable.mock.calls.map(([data]) => data.requestId)).size;
  return { client, callable, countRequestIds };
}

describe('callFunction', () => {
  it("rejects with the server's reason and details", async () => {
    const { client, callable } = setUpClient();
    callable.mockRejectedValue(
      new FunctionsError('resource-exhausted', 'throttled', {
        reason: 'resend_throttled',
        retryAfterMs: 5,
      })
    );

    await expect(client.callFunction('requestCode', {})).rejects.toMatchObject({
      reason: 'resend_throttled',
      details: { retryAfterMs: 5 },
    });
  });

  it('rejects at the timeout when the SDK hangs', async () => {
    const { client, callable } = setUpClient();
    callable.mockReturnValue(new Promise(() => undefined));

    await expect(client.callFunction('requestCode', {}, { timeoutMs: 1 })).rejects.toMatchObject({
      reason: 'server_unreachable',
    });
  });

  it('sends nothing without a network', async () => {
    const { client, callable } = setUpClient({ hasNetwork: false });

    await expect(client.callFunction('requestCode', {})).rejects.toThrow('no network');

    expect(callable).not.toHaveBeenCalled();
  });

  it('omits undefined fields', async () => {
    const { client, callable } = setUpClient();

    await client.callFunction('verifyCode', { code: '123456', deviceName: undefined });

    expect(callable.mock.calls[0][0]).toStrictEqual({ code: '123456' });
  });
});

describe('callWithRequestId', () => {
  it.each([
    ['reuses the id when the same request is retried', 'room-1', 1],
    ['uses a new id when the request changed', 'room-2', 2],
  ])('after an unknown outcome %s', async (_label, roomId, expectedIdCount) => {
    const { client, callable, countRequestIds } = setUpClient();
    callable.mockRejectedValueOnce(new FunctionsError('internal', 'internal'));
    await expect(client.callWithRequestId('createBooking', { roomId: 'room-1' })).rejects.toThrow();

    await client.callWithRequestId('createBooking', { roomId });

    expect(countRequestIds()).toBe(expectedIdCount);
  });

  it('uses a new id after a success', async () => {
    const { client, countRequestIds } = setUpClient();
    await client.callWithRequestId('createBooking', { roomId: 'room-1' });

    await client.callWithRequestId('createBooking', { roomId: 'room-1' });

    expect(countRequestIds()).toBe(2);
  });
});
