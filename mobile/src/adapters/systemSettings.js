import { openSettings, sendIntent } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Appearance } from 'react-native';

export const systemSettings = {
  /** The phone's language codes, most preferred first. */
  getLanguages: () => getLocales().map((locale) => locale.languageCode),

  /** Gives the keyboard and the system's dialogs the `theme`: 'light', 'dark' or 'system'. */
  applyTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  openAppSettings: () => openSettings(),

  /** Android only. Versions without this settings page get the app's general one. */
  openExactAlarmSettings: () =>
    sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() => openSettings()),
};
