import { DomainError } from '@soleira/domain';

import type { PushSender, SmsSender } from './senders';

const REQUEST_TIMEOUT_MS = 5_000;

/** The part of a Firebase parameter that the senders use. */
interface Parameter {
  name: string;
  value(): string;
}

interface EndpointParameters {
  url: Parameter;
  secret: Parameter;
}

export function createHttpSmsSender(endpoint: EndpointParameters): SmsSender {
  function assertConfigured(): void {
    const { url } = endpoint;
    if (isHttpsUrl(url)) return;
    const problem = url.value() === '' ? 'is not set' : 'must be an https URL';
    throw new DomainError('sms_not_configured', `Parameter ${url.name} ${problem}`);
  }

  return {
    assertConfigured,
    async send(message) {
      assertConfigured();
      await postJson(endpoint, message);
    },
  };
}

/** Push is optional: without a URL the Inbox alone delivers. */
export function createHttpPushSender(endpoint: EndpointParameters): PushSender {
  return {
    async send(message) {
      if (endpoint.url.value() !== '') await postJson(endpoint, message);
    },
  };
}

function isHttpsUrl(url: Parameter): boolean {
  return url.value().startsWith('https://');
}

async function postJson({ url, secret }: EndpointParameters, body: object): Promise<void> {
  if (!isHttpsUrl(url)) {
    throw new Error(`Parameter ${url.name} must be an https URL, received "${url.value()}"`);
  }
  const response = await fetch(url.value(), {
    method: 'POST',
    headers: { authorization: `Bearer ${secret.value()}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`POST to ${url.name} returned status ${response.status}`);
}
