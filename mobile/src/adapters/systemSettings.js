import { openSettings, sendIntent } from 'expo-linking';
import { getLocales } from 'expo-localization';

export const systemSettings = {
  /** The phone's language codes, most preferred first. */
  getLanguages: () => getLocales().map((locale) => locale.languageCode),

  openAppSettings: () => openSettings(),

  /** Android only. Versions without this settings page get the app's general one. */
  openExactAlarmSettings: () =>
    sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() => openSettings()),
};
