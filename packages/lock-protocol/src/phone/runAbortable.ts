import { LockProtocolError } from '../LockProtocolError';

/** Rejects as soon as `signal` aborts, and does not start `operation` if it already has. */
export function runAbortable<Result>(
  signal: AbortSignal,
  operation: () => Promise<Result>
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new LockProtocolError('aborted', 'The signal was aborted'));
    if (signal.aborted) {
      handleAbort();
      return;
    }
    signal.addEventListener('abort', handleAbort);
    operation()
      .finally(() => signal.removeEventListener('abort', handleAbort))
      .then(resolve, reject);
  });
}
