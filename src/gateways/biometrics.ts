import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** `unavailable` means that the phone has neither biometrics nor a passcode. */
export type BiometricResult = 'authenticated' | 'cancelled' | 'failed' | 'unavailable';

export interface BiometricsGateway {
  /** Asks for Face ID, Touch ID, a fingerprint or the passcode. */
  authenticateUser(promptMessage: string): Promise<BiometricResult>;
}

const CANCELLATION_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];

export const nativeBiometrics: BiometricsGateway = {
  async authenticateUser(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
    const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
    if (result.success) return 'authenticated';
    return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
  },
};
