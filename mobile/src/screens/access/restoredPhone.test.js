import { screen } from '@testing-library/react-native';

import { UnlockScreen } from './UnlockScreen';
import { enterPin } from '../../../test/accessActions';
import { launchFaceIdServices, relaunchServices } from '../../../test/accessScenarios';
import { renderApp } from '../../../test/renderApp';
import { renderScreen } from '../../../test/renderScreen';
import { TEST_PIN, signInTestAccount } from '../../../test/signInTestAccount';
import { SECRET_NAMES } from '../../constants/secretNames';

let services;

// An iOS backup restores the rows and every secret except the refresh token.
beforeEach(async () => {
  const originalServices = await launchFaceIdServices();
  await originalServices.adapters.secureStore.deleteItem(SECRET_NAMES.refreshToken);
  services = await relaunchServices(originalServices);
});

it('opens the local features by PIN and asks for a sign-in', async () => {
  await renderApp(services);

  await enterPin('Welcome back', TEST_PIN);

  expect(await screen.findByRole('tab', { name: 'Record' })).toBeVisible();
  expect(screen.getByText('You’re not signed in')).toBeVisible();
});

it("does not prompt for the new phone's biometrics", async () => {
  await renderScreen(UnlockScreen, { services });

  expect(services.adapters.biometrics.authenticateUser).not.toHaveBeenCalled();
});

it('offers biometrics again after the sign-in', async () => {
  await services.lock.unlockWithPin(TEST_PIN);

  await signInTestAccount(services);

  expect(services.biometricUnlock.store.getState().method).toBe('faceId');
});
