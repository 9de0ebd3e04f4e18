import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

let securedWindowCount = 0;

// The library ignores a key that it has seen, even for the new window of a recreated activity.
function secureAndroidWindow() {
  securedWindowCount += 1;
  return preventScreenCaptureAsync(`window-${securedWindowCount}`);
}

export const screenPrivacy = {
  /** Android can hide the app switcher's preview only by blocking screenshots too. */
  hideAppSwitcherPreview: () =>
    Platform.OS === 'android'
      ? secureAndroidWindow()
      : enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
};
