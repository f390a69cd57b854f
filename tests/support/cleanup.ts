const cleanupCallbacks = [];

/** Runs `callback` after the current test, in reverse order of registration. */
export function registerCleanup(callback) {
  cleanupCallbacks.push(callback);
}

afterEach(async () => {
  for (const callback of cleanupCallbacks.splice(0).reverse()) await callback();
});
