import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { screenPrivacy } from './screenPrivacy';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

it('blurs the app fully on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await screenPrivacy.hideAppSwitcherPreview();

  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
});

it('secures the window of each Android activity under a key of its own', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await screenPrivacy.hideAppSwitcherPreview();
  await screenPrivacy.hideAppSwitcherPreview();

  expect(new Set(preventScreenCaptureAsync.mock.calls.flat()).size).toBe(2);
});
