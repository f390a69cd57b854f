import {
  DomainError,
  errorCodes,
  isErrorReason,
  MINUTE_MS,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
  type ErrorDetails,
} from '@soleira/domain';
import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';

import { withTimeout } from '../../utils/withTimeout';

const DEFAULT_TIMEOUT_MS = 20_000;
const REQUEST_ID_REUSE_MS = 5 * MINUTE_MS;

interface CallOptions {
  timeoutMs?: number;
}

interface CallableClientOptions {
  functions: Functions;
  hasNetwork: () => boolean;
  generateUuid: () => string;
}

export type CallableClient = ReturnType<typeof createCallableClient>;

/** Every failure rejects with a `DomainError`; `server_unreachable` leaves the outcome unknown. */
export function createCallableClient({
  functions,
  hasNetwork,
  generateUuid,
}: CallableClientOptions) {
  const unresolvedRequests = new Map<string, { requestId: string; expiresAt: number }>();

  async function sendRequest<Response>(
    name: CallableName,
    request: object,
    { timeoutMs = DEFAULT_TIMEOUT_MS }: CallOptions = {}
  ): Promise<Response> {
    if (!hasNetwork())
      throw new DomainError('server_unreachable', `${name} was not sent: no network`);
    // The SDK would send an undefined field as null.
    const data: unknown = JSON.parse(JSON.stringify(request));
    const callable = httpsCallable<unknown, Response>(functions, name, { timeout: timeoutMs });
    try {
      // The SDK's own timeout starts only after its token fetch, which can hang.
      const response = await withTimeout(name, timeoutMs, callable(data));
      return response.data;
    } catch (error) {
      throw toDomainError(name, error);
    }
  }

  return {
    callFunction<Name extends CallableName>(
      name: Name,
      request: CallableRequest<Name>,
      options?: CallOptions
    ): Promise<CallableResponse<Name>> {
      return sendRequest(name, request, options);
    },

    /** Adds `requestId`, and reuses it when the same request is retried after an unknown outcome. */
    async callWithRequestId<Name extends CallableName>(
      name: Name,
      request: Omit<CallableRequest<Name>, 'requestId'>,
      options?: CallOptions
    ): Promise<CallableResponse<Name>> {
      const key = JSON.stringify([name, request]);
      const previous = unresolvedRequests.get(key);
      const requestId =
        previous && previous.expiresAt > Date.now() ? previous.requestId : generateUuid();
      unresolvedRequests.delete(key);
      try {
        return await sendRequest(name, { ...request, requestId }, options);
      } catch (error) {
        if (error instanceof DomainError && errorCodes[error.reason] === 'unavailable') {
          unresolvedRequests.set(key, { requestId, expiresAt: Date.now() + REQUEST_ID_REUSE_MS });
        }
        throw error;
      }
    },
  };
}

function toDomainError(name: CallableName, error: unknown): DomainError {
  if (error instanceof DomainError) return error;
  if (error instanceof FunctionsError && typeof error.details === 'object') {
    const { reason, ...details }: ErrorDetails = { ...error.details };
    if (isErrorReason(reason)) return new DomainError(reason, error.message, details);
  }
  return new DomainError('server_unreachable', `${name} failed: ${String(error)}`);
}
