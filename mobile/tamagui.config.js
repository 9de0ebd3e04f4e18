import { createFont, createTamagui, createTokens } from '@tamagui/core';

import colors from './src/constants/colors.json';

// One font token per weight: `fontWeight` on a custom family gives a synthetic bold.
const createFontToken = (family) => createFont({ family, size: { true: 16 } });

export const tamaguiConfig = createTamagui({
  themes: colors,
  fonts: {
    body: createFontToken('DMSans_400Regular'),
    bodySemibold: createFontToken('DMSans_600SemiBold'),
    bodyBold: createFontToken('DMSans_700Bold'),
    serif: createFontToken('Fraunces_500Medium'),
    serifItalic: createFontToken('Fraunces_400Regular_Italic'),
  },
  tokens: createTokens({
    space: { true: 12, xs: 4, sm: 8, md: 12, card: 14, lg: 16, screen: 20, xl: 24 },
    size: { true: 44, target: 44, input: 52, button: 54 },
    radius: { true: 12, page: 6, input: 12, button: 14, card: 16, hero: 20, sheet: 28, round: 999 },
    zIndex: { true: 0 },
  }),
  settings: { defaultFont: 'body', defaultPosition: 'relative', styleCompat: 'react-native' },
});
