import {
  connectToLock,
  type GetRandomBytes,
  type LockConnection,
  type LockTransport,
} from '@soleira/lock-protocol/phone';

const MAX_ATTEMPT_COUNT = 3;

/** Android often fails a first connection with GATT error 133. Connecting sends no command. */
export async function connectWithRetry(
  transport: LockTransport,
  getRandomBytes: GetRandomBytes,
  signal: AbortSignal
): Promise<LockConnection> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await connectToLock(transport, getRandomBytes, signal);
    } catch (error) {
      if (signal.aborted || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
