import { openSettings, sendIntent } from 'expo-linking';
import { Appearance } from 'react-native';

import { systemSettings } from './systemSettings';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'tr-DE', languageCode: 'tr' },
    { languageTag: 'de-DE', languageCode: 'de' },
  ],
}));

it("lists the phone's languages without their regions", () => {
  expect(systemSettings.getLanguages()).toEqual(['tr', 'de']);
});

it("opens the app's settings on a phone without a page for exact alarms", async () => {
  sendIntent.mockRejectedValue(new Error('Could not launch Intent'));

  await systemSettings.openExactAlarmSettings();

  expect(openSettings).toHaveBeenCalled();
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies the theme %s as the color scheme %s', (theme, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

  systemSettings.applyTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});
