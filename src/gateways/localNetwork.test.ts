import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { nativeLocalNetwork } from './localNetwork';
import { registerCleanup } from '../../tests/support/cleanup';

async function postToServer(handleRequest, signal = new AbortController().signal) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  registerCleanup(() => server.close().closeAllConnections());
  await once(server, 'listening');
  const address = `127.0.0.1:${server.address().port}`;
  return nativeLocalNetwork.postText({ address, path: '/v1/connections', body: 'AAE=' }, signal);
}

describe('nativeLocalNetwork', () => {
  it('posts plain text and returns the response body', async () => {
    const response = await postToServer(async (request, serverResponse) => {
      const { method, url, headers } = request;
      serverResponse.end(`${method} ${url} ${headers['content-type']} ${await readText(request)}`);
    });

    expect(response).toEqual({ status: 200, body: 'POST /v1/connections text/plain AAE=' });
  });

  it('returns an error status instead of rejecting', async () => {
    const response = await postToServer((_request, serverResponse) =>
      serverResponse.writeHead(404).end()
    );

    expect(response.status).toBe(404);
  });

  it('rejects when the signal aborts before the response', async () => {
    const controller = new AbortController();

    await expect(postToServer(() => controller.abort(), controller.signal)).rejects.toThrow(
      /aborted/
    );
  });
});
