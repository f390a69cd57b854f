import { createHttpPushSender, createHttpSmsSender } from './httpSenders';

const message = { phone: '+5511987654321', text: 'Olá "Ipê"\n' };

function buildEndpoint(url) {
  return {
    url: { name: 'ENDPOINT_URL', value: () => url },
    secret: { name: 'ENDPOINT_SECRET', value: () => 'secret-value' },
  };
}

function mockFetch(status) {
  return jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(null, { status }));
}

afterEach(() => jest.restoreAllMocks());

describe('createHttpSmsSender', () => {
  it('posts the message as JSON with the secret', async () => {
    const fetchMock = mockFetch(202);

    await createHttpSmsSender(buildEndpoint('https://sms.example/send')).send(message);

    const [url, request] = fetchMock.mock.calls[0];
    expect(url).toBe('https://sms.example/send');
    expect(request.headers.authorization).toBe('Bearer secret-value');
    expect(JSON.parse(request.body)).toEqual(message);
  });

  it('rejects with the status of a failed response', async () => {
    mockFetch(503);

    const result = createHttpSmsSender(buildEndpoint('https://sms.example/send')).send(message);

    await expect(result).rejects.toThrow('POST to ENDPOINT_URL returned status 503');
  });

  it('refuses to send the secret over http', async () => {
    const fetchMock = mockFetch(202);

    const result = createHttpSmsSender(buildEndpoint('http://sms.example/send')).send(message);

    await expect(result).rejects.toThrow('ENDPOINT_URL must be an https URL');
    expect(fetchMock).not.toHaveBeenCalled();
  });

  it('names the missing URL parameter', () => {
    const sender = createHttpSmsSender(buildEndpoint(''));

    expect(() => sender.assertConfigured()).toThrow('Parameter ENDPOINT_URL is not set');
  });

  it('reports a URL without https before any message is sent', () => {
    const sender = createHttpSmsSender(buildEndpoint('sms.example/send'));

    expect(() => sender.assertConfigured()).toThrow('ENDPOINT_URL must be an https URL');
  });
});

describe('createHttpPushSender', () => {
  it('sends nothing without a URL', async () => {
    const fetchMock = mockFetch(202);

    await createHttpPushSender(buildEndpoint('')).send({ token: 'token' });

    expect(fetchMock).not.toHaveBeenCalled();
  });
});
