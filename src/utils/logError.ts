/** For a failure of background work, which has no screen to report it. */
export function logError(error: unknown): void {
  console.warn(error);
}
