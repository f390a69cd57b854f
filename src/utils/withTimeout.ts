import { DomainError } from '@soleira/domain';

/** Rejects with `server_unreachable` unless the server's `response` settles within `timeoutMs`. */
export function withTimeout<Value>(
  operationName: string,
  timeoutMs: number,
  response: Promise<Value>
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new DomainError('server_unreachable', `${operationName} exceeded ${timeoutMs} ms`));
    }, timeoutMs);
    response.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
