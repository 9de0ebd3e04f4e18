import { waitFor } from '@testing-library/react-native';

import { ForgottenPinScreen } from './ForgottenPinScreen';
import { confirmErasure, pressButton } from '../../../test/accessActions';
import { launchRootedServices } from '../../../test/accessScenarios';
import { renderScreen } from '../../../test/renderScreen';

it('erases the local data after the confirmation', async () => {
  const services = await launchRootedServices();
  const { user } = await renderScreen(ForgottenPinScreen, { services });
  await pressButton(user, 'Delete local data');

  await confirmErasure(user, 'Delete everything');

  await waitFor(() => expect(services.lifecycle.store.getState().status).toBe('erased'));
});
