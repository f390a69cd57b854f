/** Hermes has no `AbortSignal.timeout`. */
export async function runWithAbortTimeout<Result>(
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<Result>
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await operation(controller.signal);
  } finally {
    clearTimeout(timer);
  }
}
