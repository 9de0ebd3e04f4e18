import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Button } from './Button';
import { ScreenFrame } from './ScreenFrame';
import { launchServices } from '../../test/launchServices';
import { renderScreen } from '../../test/renderScreen';

const Subject = () => (
  <ScreenFrame footer={<Button label="Send" />}>
    <Button label="Add a note" />
  </ScreenFrame>
);

const getMaxFontScale = (text) => screen.getByText(text).props.maxFontSizeMultiplier;

it('limits the font scale of the footer, and not that of the content', async () => {
  Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale: 2 } });

  await renderScreen(Subject, { services: await launchServices() });

  expect(['Send', 'Add a note'].map(getMaxFontScale)).toEqual([1.5, undefined]);
});
