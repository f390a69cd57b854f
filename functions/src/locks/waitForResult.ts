export type Unsubscribe = () => void;

/** Starts listeners, which report through the callbacks, and returns what stops each of them. */
type Subscribe<Result> = (
  onResult: (result: Result | null) => void,
  onError: (error: Error) => void
) => Unsubscribe[];

/** Returns the first result that a listener reports, or null after `timeoutMs`. */
export async function waitForResult<Result>(
  timeoutMs: number,
  subscribe: Subscribe<Result>
): Promise<Result | null> {
  const cleanupCallbacks: Unsubscribe[] = [];
  try {
    return await new Promise<Result | null>((resolve, reject) => {
      const timer = setTimeout(() => resolve(null), timeoutMs);
      cleanupCallbacks.push(() => clearTimeout(timer), ...subscribe(resolve, reject));
    });
  } finally {
    for (const cleanUp of cleanupCallbacks) cleanUp();
  }
}
