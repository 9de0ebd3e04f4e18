import { deviceName, modelName } from 'expo-device';
import { openSettings, sendIntent } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Appearance, Platform } from 'react-native';

// expo-device names an iPhone that it does not know by its identifier, such as "iPhone19,1".
const MODEL_IDENTIFIER_PATTERN = /\d,\d/;

/** iOS tells an app only "iPhone" in place of the name that the user chose, so its model serves. */
function getDeviceName() {
  const isModelPreferred = Platform.OS === 'ios' && !MODEL_IDENTIFIER_PATTERN.test(modelName);
  const names = isModelPreferred ? [modelName, deviceName] : [deviceName, modelName];
  return names.find((name) => name?.trim()) ?? Platform.OS;
}

export const systemSettings = {
  /** The phone's language codes, most preferred first. */
  getLanguages: () => getLocales().map((locale) => locale.languageCode),

  getDeviceName,

  /** Gives the keyboard and the system's dialogs the `theme`: 'light', 'dark' or 'system'. */
  applyTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  openAppSettings: () => openSettings(),

  /** Android only. Versions without this settings page get the app's general one. */
  openExactAlarmSettings: () =>
    sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() => openSettings()),
};
