import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { screenPrivacy } from './screenPrivacy';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

it('blurs fully on iOS and secures the window on Android', async () => {
  await screenPrivacy.hideAppSwitcherPreview();

  expect({
    blurCalls: enableAppSwitcherProtectionAsync.mock.calls,
    secureWindowCalls: preventScreenCaptureAsync.mock.calls,
  }).toEqual(
    Platform.select({
      ios: { blurCalls: [[1]], secureWindowCalls: [] },
      android: { blurCalls: [], secureWindowCalls: [[]] },
    }),
  );
});
