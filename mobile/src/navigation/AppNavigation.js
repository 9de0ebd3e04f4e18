import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useThemeName } from '@tamagui/core';

import { RootNavigator } from './RootNavigator';
import { PdfInspector } from '../components/media/PdfInspector';
import { ToastHost } from '../components/ToastHost';
import { useThemeColors } from '../hooks/useThemeColors';
import { SheetProvider } from '../providers/SheetProvider';

export function AppNavigation() {
  const colors = useThemeColors();
  const theme = {
    ...DefaultTheme,
    dark: useThemeName() === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
  };
  return (
    <NavigationContainer theme={theme}>
      <PdfInspector />
      <SheetProvider>
        <RootNavigator />
      </SheetProvider>
      <ToastHost />
    </NavigationContainer>
  );
}
