import {
  AuthenticationType,
  SecurityLevel,
  authenticateAsync,
  getEnrolledLevelAsync,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

export const biometrics = {
  /** @returns {Promise<'faceId' | 'touchId' | 'biometrics' | null>} */
  async getMethod() {
    if ((await getEnrolledLevelAsync()) !== SecurityLevel.BIOMETRIC_STRONG) return null;
    // Android lists its sensors, but not which of them is enrolled.
    if (Platform.OS === 'android') return 'biometrics';
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'faceId' : 'touchId';
  },

  /** Resolves to whether the user was recognised. The phone's passcode is no substitute. */
  async authenticateUser({ promptMessage, cancelLabel }) {
    const { success } = await authenticateAsync({
      promptMessage,
      cancelLabel,
      fallbackLabel: '',
      disableDeviceFallback: true,
      biometricsSecurityLevel: 'strong',
    });
    return success;
  },
};
