import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useThemeName } from '@tamagui/core';

import { useThemeColors } from '../hooks/useThemeColors';

export function ThemedNavigationContainer(props) {
  const colors = useThemeColors();
  const theme = {
    ...DefaultTheme,
    dark: useThemeName() === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
  };
  return <NavigationContainer theme={theme} {...props} />;
}
