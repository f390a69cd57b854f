/**
 * Runs `operation` once at a time. Calls during a run share one further run, so each call resolves
 * after a run that started no earlier than the call.
 */
export function coalesceCalls(operation: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunWaiting = false;

  function startRun(): Promise<void> {
    isRunWaiting = false;
    return operation();
  }

  return () => {
    if (!isRunWaiting) {
      isRunWaiting = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
}
