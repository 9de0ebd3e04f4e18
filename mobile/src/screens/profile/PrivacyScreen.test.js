import { screen } from '@testing-library/react-native';

import { PrivacyScreen } from './PrivacyScreen';
import { launchSignedInServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';

it('enables crash reports on consent', async () => {
  const services = await launchSignedInServices();
  const { user } = await renderScreen(PrivacyScreen, { services });

  await user.press(screen.getByRole('switch', { name: 'Send crash reports', checked: false }));

  expect(services.adapters.crashReporter.setEnabled).toHaveBeenLastCalledWith(true);
});
