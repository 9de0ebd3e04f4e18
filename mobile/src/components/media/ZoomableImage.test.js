import { TamaguiProvider } from '@tamagui/core';
import { render, screen } from '@testing-library/react-native';

import { ZoomableImage } from './ZoomableImage';
import { tamaguiConfig } from '../../../tamagui.config';

function renderImage() {
  render(
    <TamaguiProvider config={tamaguiConfig} defaultTheme="light">
      <ZoomableImage uri="file:///xray.jpg" mediaType="image/jpeg" label="X-ray" />
    </TamaguiProvider>,
  );
  return screen.getByLabelText('X-ray');
}

it('turns off downsampling on Android', () => {
  expect(renderImage()).toHaveProp('resizeMethod', 'none');
});

it('lays the image out at the maximum zoom, which is the size that iOS decodes', () => {
  expect(renderImage()).toHaveStyle({
    width: '800%',
    height: '800%',
    transform: [{ scale: 1 / 8 }],
  });
});
