import { TamaguiProvider } from '@tamagui/core';
import { render, screen } from '@testing-library/react-native';

import { IsHyphenatedContext, Text } from './Text';
import { tamaguiConfig } from '../../tamagui.config';

function renderHyphenated(element) {
  render(
    <TamaguiProvider config={tamaguiConfig} defaultTheme="light">
      <IsHyphenatedContext value>{element}</IsHyphenatedContext>
    </TamaguiProvider>,
  );
}

it('enables the hyphenation that Android needs to break at a soft hyphen', () => {
  renderHyphenated(<Text>Gesundheitsakte</Text>);

  expect(screen.getByText(/heits\u00ADak/)).toHaveProp('android_hyphenationFrequency', 'normal');
});

it('gives screen readers the whole text without soft hyphens', () => {
  renderHyphenated(
    <Text role="heading">
      Ihre <Text>Gesundheitsakte</Text>
    </Text>,
  );

  expect(screen.getByRole('heading')).toHaveAccessibleName('Ihre Gesundheitsakte');
});

it('inserts no soft hyphen into text that can be copied', () => {
  renderHyphenated(<Text userSelect="text">Gesundheitsakte</Text>);

  expect(screen.getByText('Gesundheitsakte')).toBeOnTheScreen();
});

it('keeps a number on the line of its unit', () => {
  renderHyphenated(<Text>Prednisolon 20 mg</Text>);

  expect(screen.getByText('Prednisolon 20 mg').props.children).toBe('Prednisolon 20\u00A0mg');
});

it('inserts no no-break space into text that can be copied', () => {
  renderHyphenated(<Text userSelect="text">20 mg</Text>);

  expect(screen.getByText('20 mg').props.children).toBe('20 mg');
});
