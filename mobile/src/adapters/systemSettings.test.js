import * as Device from 'expo-device';
import { openSettings, sendIntent } from 'expo-linking';
import { Appearance, Platform } from 'react-native';

import { systemSettings } from './systemSettings';

jest.mock('expo-device', () => ({ __esModule: true, deviceName: null, modelName: null }));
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

// The values are those of expo-device's DeviceModule.swift, UIDevice.swift and DeviceModule.kt.
it.each([
  ['ios', 'iPhone', 'iPhone 15 Pro', 'iPhone 15 Pro'],
  ['ios', 'iPhone', 'iPhone19,1', 'iPhone'],
  ['android', 'Jonas’s Pixel', 'Pixel 8', 'Jonas’s Pixel'],
  ['android', null, 'Pixel 8', 'Pixel 8'],
  ['android', '', 'Pixel 8', 'Pixel 8'],
])('on %s, names deviceName=%p with modelName=%p %p', (os, deviceName, modelName, expectedName) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.replaceProperty(Device, 'deviceName', deviceName);
  jest.replaceProperty(Device, 'modelName', modelName);

  expect(systemSettings.getDeviceName()).toBe(expectedName);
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
