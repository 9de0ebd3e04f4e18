import { TamaguiProvider } from '@tamagui/core';
import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { FittedText } from './FittedText';
import { tamaguiConfig } from '../../tamagui.config';

it.each([
  ['keeps the scale of a word that fits', 'Insulin', 2],
  ['shrinks a word that needs more than a line', 'Levothyroxine', 1.75],
  ['keeps a very long word readable', 'Hydrochlorothiazide', 1.4],
])('%s', (_description, text, expectedScale) => {
  Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale: 2 } });

  render(
    <TamaguiProvider config={tamaguiConfig} defaultTheme="light">
      <FittedText variant="bodyStrong" inset={120}>
        {text}
      </FittedText>
    </TamaguiProvider>,
  );

  expect(screen.getByText(text).props.maxFontSizeMultiplier).toBeCloseTo(expectedScale);
});
