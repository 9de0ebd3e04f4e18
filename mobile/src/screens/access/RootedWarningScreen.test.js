import { screen } from '@testing-library/react-native';

import { RootedWarningScreen } from './RootedWarningScreen';
import { relaunchAsRooted } from '../../../test/accessScenarios';
import { launchSignedInServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';

it('offers only deletion for the data of a signed-out account', async () => {
  const services = await launchSignedInServices();
  await services.auth.signOut();

  await renderScreen(RootedWarningScreen, { services: await relaunchAsRooted(services) });

  expect(screen.getByRole('button', { name: 'Delete local data' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Use the health record' })).toBeNull();
});
