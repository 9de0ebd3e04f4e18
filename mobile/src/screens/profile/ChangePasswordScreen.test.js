import { screen, waitFor } from '@testing-library/react-native';

import { ChangePasswordScreen } from './ChangePasswordScreen';
import { fillFields, pressButton } from '../../../test/accessActions';
import { launchSignedInServices } from '../../../test/launchServices';
import { PREVIOUS_ROUTE, renderScreen } from '../../../test/renderScreen';

const PASSWORDS = { currentPassword: 'old password 1', newPassword: 'new password 2' };

async function submitPasswordChange(response) {
  const services = await launchSignedInServices();
  services.adapters.server.onPost('/account/password', PASSWORDS).reply(...response);
  const { user, getCurrentRoute } = await renderScreen(ChangePasswordScreen, { services });
  await fillFields(user, {
    'Current password': PASSWORDS.currentPassword,
    'New password': PASSWORDS.newPassword,
  });
  await pressButton(user, 'Change password');
  return { getCurrentRoute };
}

it.each([
  [[204], 'Your password has been changed'],
  [[403, { code: 'wrong_password' }], 'Your current password is wrong.'],
])('reports the response %j', async (response, expectedText) => {
  await submitPasswordChange(response);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('closes after the change', async () => {
  const { getCurrentRoute } = await submitPasswordChange([204]);

  await waitFor(() => expect(getCurrentRoute()).toEqual(PREVIOUS_ROUTE));
});
