import { TamaguiProvider, Theme } from '@tamagui/core';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { tamaguiConfig } from '../../tamagui.config';
import colors from '../constants/colors.json';
import { usePreference } from '../hooks/usePreference';
import { useServices } from '../hooks/useServices';

export function ThemeProvider({ children }) {
  const { systemSettings } = useServices().adapters;
  const [preferredTheme] = usePreference('theme');
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = preferredTheme === 'system' ? systemTheme : preferredTheme;

  useEffect(() => {
    systemSettings.applyTheme(preferredTheme);
  }, [systemSettings, preferredTheme]);

  useEffect(() => {
    setBackgroundColorAsync(colors[themeName].background);
  }, [themeName]);

  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      <Theme name={themeName}>{children}</Theme>
    </TamaguiProvider>
  );
}
