import { useThemeName } from '@tamagui/core';

import colors from '../constants/colors.json';

/** Returns the current theme's color values, for components that take no Tamagui tokens. */
export function useThemeColors() {
  return colors[useThemeName()];
}

/** Returns the value of one theme `token`, such as '$brand'. */
export function useThemeColor(token) {
  return useThemeColors()[token.slice(1)];
}
