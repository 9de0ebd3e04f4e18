import { screen } from '@testing-library/react-native';

import { LetterScreen } from './LetterScreen';
import { launchServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';

async function renderLetter({ isNewLetter }) {
  const params = { letterQueuedAt: '2027-01-12T08:00:00Z', isNewLetter };
  await renderScreen(LetterScreen, { services: await launchServices(), params });
}

it('names the contents of the letter', async () => {
  await renderLetter({ isNewLetter: true });

  expect(screen.getByText('With your user ID and activation code')).toBeVisible();
});

it('explains that no further letter was sent', async () => {
  await renderLetter({ isNewLetter: false });

  expect(screen.getByText(/we haven’t sent another/)).toBeVisible();
});
