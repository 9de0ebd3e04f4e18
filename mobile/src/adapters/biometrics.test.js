import {
  AuthenticationType,
  SecurityLevel,
  authenticateAsync,
  getEnrolledLevelAsync,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import { biometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

const PROMPT = { promptMessage: 'Unlock Tilia', cancelLabel: 'Use PIN' };

it.each(['NONE', 'SECRET', 'BIOMETRIC_WEAK'])('has no method at the level %s', async (level) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);

  expect(await biometrics.getMethod()).toBeNull();
});

it.each([
  ['FACIAL_RECOGNITION', 'faceId'],
  ['FINGERPRINT', 'touchId'],
])('names the method for the sensor %s', async (type, iosMethod) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
  supportedAuthenticationTypesAsync.mockResolvedValue([AuthenticationType[type]]);

  expect(await biometrics.getMethod()).toBe(
    Platform.select({ ios: iosMethod, android: 'biometrics' }),
  );
});

it('accepts neither weak biometrics nor the passcode', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  await biometrics.authenticateUser(PROMPT);

  expect(authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      ...PROMPT,
      disableDeviceFallback: true,
      biometricsSecurityLevel: 'strong',
    }),
  );
});

it('resolves to false for a cancelled prompt', async () => {
  authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await biometrics.authenticateUser(PROMPT)).toBe(false);
});
