import { deviceName, modelName } from 'expo-device';
import { openSettings, sendIntent } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Appearance, Platform } from 'react-native';

export const systemSettings = {
  /** The phone's language codes, most preferred first. */
  getLanguages: () => getLocales().map((locale) => locale.languageCode),

  /** iOS tells an app only "iPhone" in place of the name that the user chose, so its model serves. */
  getDeviceName: () =>
    (Platform.OS === 'ios' ? modelName : (deviceName ?? modelName)) ?? Platform.OS,

  /** Gives the keyboard and the system's dialogs the `theme`: 'light', 'dark' or 'system'. */
  applyTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  openAppSettings: () => openSettings(),

  /** Android only. Versions without this settings page get the app's general one. */
  openExactAlarmSettings: () =>
    sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() => openSettings()),
};
