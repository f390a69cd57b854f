import type { ServerSecrets } from '../../functions/src/runtime/context';

/** Public values for the emulators and the simulated locks. */
export const devSecrets: ServerSecrets = {
  getSignInSecret: () => '11'.repeat(32),
  getPairingPrivateKey: () => '22'.repeat(32),
};
