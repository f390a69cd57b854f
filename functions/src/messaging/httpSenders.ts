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
    if (endpoint.url.value() === '') {
      throw new DomainError('sms_not_configured', `Parameter ${endpoint.url.name} is not set`);
    }
    assertHttpsUrl(endpoint.url);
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

function assertHttpsUrl(url: Parameter): void {
  if (!url.value().startsWith('https://')) {
    throw new Error(`Parameter ${url.name} must be an https URL, received "${url.value()}"`);
  }
}

async function postJson({ url, secret }: EndpointParameters, body: object): Promise<void> {
  assertHttpsUrl(url);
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
