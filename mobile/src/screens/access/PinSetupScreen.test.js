import { screen, waitFor } from '@testing-library/react-native';

import { PinSetupScreen } from './PinSetupScreen';
import { enterPin, findHeading } from '../../../test/accessActions';
import { WRONG_PIN, createFaceIdAdapters } from '../../../test/accessScenarios';
import { launchServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';
import { TEST_CREDENTIALS, TEST_PIN, mockAccountRoutes } from '../../../test/signInTestAccount';

async function renderPinSetup(adapters) {
  const services = await launchServices(adapters);
  mockAccountRoutes(services.adapters.server);
  await services.auth.completeSignIn(await services.auth.requestSignIn(TEST_CREDENTIALS));
  return renderScreen(PinSetupScreen, { services });
}

it('offers biometrics after the PIN on a phone with Face ID', async () => {
  const { getCurrentRoute } = await renderPinSetup(createFaceIdAdapters());

  await enterPin('Choose a PIN', TEST_PIN);
  await enterPin('Repeat your PIN', TEST_PIN);

  await waitFor(() => expect(getCurrentRoute().name).toBe('BiometricsOffer'));
});

it('restarts when the repeated PIN differs', async () => {
  await renderPinSetup();

  await enterPin('Choose a PIN', TEST_PIN);
  await enterPin('Repeat your PIN', WRONG_PIN);

  expect(await screen.findByText(/PINs were different/)).toBeVisible();
  expect(await findHeading('Choose a PIN')).toBeVisible();
});
