import { showSystemBanner } from '../showSystemBanner';

export const systemSettings = {
  getLanguages: () => navigator.languages.map((languageTag) => languageTag.split('-')[0]),
  getDeviceName: () => 'Preview phone',
  applyTheme(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },
  openAppSettings: async () =>
    showSystemBanner({ title: 'Preview', body: 'A phone opens the app’s system settings here.' }),
  openExactAlarmSettings: async () =>
    showSystemBanner({ title: 'Preview', body: 'Android opens “Alarms & reminders” here.' }),
};
