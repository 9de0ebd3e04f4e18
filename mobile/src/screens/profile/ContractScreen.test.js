import { screen } from '@testing-library/react-native';

import { ContractScreen } from './ContractScreen';
import { launchSignedInServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';

it('shows the user ID', async () => {
  await renderScreen(ContractScreen, { services: await launchSignedInServices() });

  expect(screen.getByText('TESTUSER')).toBeVisible();
});
