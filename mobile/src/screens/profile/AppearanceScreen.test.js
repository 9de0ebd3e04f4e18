import { screen } from '@testing-library/react-native';

import { AppearanceScreen } from './AppearanceScreen';
import { findHeading } from '../../../test/accessActions';
import { launchServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';

it('changes the language immediately', async () => {
  const { user } = await renderScreen(AppearanceScreen, { services: await launchServices() });

  await user.press(screen.getByRole('radio', { name: 'Deutsch' }));

  expect(await findHeading('Sprache und Darstellung')).toBeVisible();
});

it('stores the selected theme', async () => {
  const services = await launchServices();
  const { user } = await renderScreen(AppearanceScreen, { services });

  await user.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(services.preferences.store.getState().theme).toBe('dark');
});
