import { screen } from '@testing-library/react-native';

import { SecurityScreen } from './SecurityScreen';
import { pressButton } from '../../../test/accessActions';
import { createFaceIdAdapters } from '../../../test/accessScenarios';
import { launchSignedInServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';

it('enables Face ID', async () => {
  const services = await launchSignedInServices({ adapters: createFaceIdAdapters() });
  const { user } = await renderScreen(SecurityScreen, { services });

  await user.press(screen.getByRole('switch', { name: /Use Face ID/, checked: false }));

  expect(await screen.findByRole('switch', { name: /Use Face ID/, checked: true })).toBeVisible();
});

it('opens the PIN change', async () => {
  const services = await launchSignedInServices();
  const { user, getCurrentRoute } = await renderScreen(SecurityScreen, { services });

  await pressButton(user, 'Change PIN');

  expect(getCurrentRoute().name).toBe('ChangePin');
});
