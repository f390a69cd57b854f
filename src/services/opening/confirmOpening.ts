import type { OpeningDependencies } from './dependencies';
import type { BiometricResult } from '../../gateways/biometrics';

/** Runs the "Confirm each opening" check. Returns `authenticated` at once when the setting is off. */
export async function confirmOpening(
  { deviceSettings, gateways }: Pick<OpeningDependencies, 'deviceSettings' | 'gateways'>,
  promptMessage: string
): Promise<BiometricResult> {
  if (!deviceSettings.getState().confirmEachOpening) return 'authenticated';
  return gateways.biometrics.authenticateUser(promptMessage);
}
