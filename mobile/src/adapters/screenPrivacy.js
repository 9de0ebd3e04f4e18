import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

export const screenPrivacy = {
  /** Android can hide the app switcher's preview only by blocking screenshots too. */
  hideAppSwitcherPreview: () =>
    Platform.OS === 'android'
      ? preventScreenCaptureAsync()
      : enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
};
