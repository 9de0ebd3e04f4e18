import { act, screen } from '@testing-library/react-native';

import {
  enterPin,
  findHeading,
  pressButton,
  submitCredentials,
  submitActivation,
} from '../../test/accessActions';
import {
  WRONG_PIN,
  launchLockedServices,
  relaunchAsRooted,
  submitWrongPins,
} from '../../test/accessScenarios';
import { launchServices, launchSignedInServices } from '../../test/launchServices';
import { renderApp } from '../../test/renderApp';
import { TEST_PIN, mockAccountRoutes } from '../../test/signInTestAccount';

async function choosePin() {
  await enterPin('Choose a PIN', TEST_PIN);
  await enterPin('Repeat your PIN', TEST_PIN);
}

it('leads from Welcome through the activation and the PIN to Home', async () => {
  const services = await launchServices();
  mockAccountRoutes(services.adapters.server);
  const user = await renderApp(services);

  await pressButton(user, 'I have access data');
  await submitActivation(user);
  await choosePin();

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
});

it.each([
  ['Register', 'Request access data'],
  ['Sign in', 'I have an activation code'],
  ['Help and FAQ', 'Contact support'],
])('opens "%s" from Welcome while offline', async (buttonName, expectedButtonName) => {
  const services = await launchServices();
  services.adapters.network.emit(false);
  const user = await renderApp(services);

  await pressButton(user, buttonName);

  expect(await screen.findByRole('button', { name: expectedButtonName })).toBeVisible();
});

it('leads a fresh install on a rooted phone to the local features only', async () => {
  const user = await renderApp(await relaunchAsRooted(await launchServices()));

  await pressButton(user, 'Use the health record');
  await choosePin();

  expect(await screen.findByRole('tab', { name: 'Record' })).toBeVisible();
  expect(screen.queryByRole('tab', { name: 'Submissions' })).toBeNull();
});

it('leads from a forgotten PIN through the sign-in to a new PIN', async () => {
  const user = await renderApp(await launchLockedServices());

  await pressButton(user, 'Forgot your PIN?');
  await submitCredentials(user);

  expect(await findHeading('Choose a PIN')).toBeVisible();
});

it('opens the sign-in after the fifth wrong PIN', async () => {
  const services = await launchLockedServices();
  await submitWrongPins(services, 4);
  await renderApp(services);

  await enterPin('Welcome back', WRONG_PIN);

  expect(await screen.findByText('Five wrong PINs')).toBeVisible();
});

it('returns to Welcome after a sign-out', async () => {
  const services = await launchSignedInServices();
  await renderApp(services);

  await act(() => services.auth.signOut());

  expect(await screen.findByRole('button', { name: 'Register' })).toBeVisible();
});
