import { screen } from '@testing-library/react-native';

import { enterPin, fillFields, findHeading, pressButton } from '../../../test/accessActions';
import { WRONG_PIN, createFaceIdAdapters } from '../../../test/accessScenarios';
import { launchServices } from '../../../test/launchServices';
import { renderApp } from '../../../test/renderApp';
import { TEST_PIN, mockAccountRoutes } from '../../../test/signInTestAccount';

async function openActivation(adapters) {
  const services = await launchServices(adapters);
  mockAccountRoutes(services.adapters.server);
  const user = await renderApp(services);
  await pressButton(user, 'I have access data');
  return { server: services.adapters.server, user };
}

async function submitActivation({ user }) {
  await fillFields(user, {
    'User ID': 'test user',
    'Activation code': 'acde fhjk mnpr',
    'New password': 'linden leaf 27',
  });
  await pressButton(user, 'Activate');
}

async function choosePin(repeatedPin = TEST_PIN) {
  await enterPin('Choose a PIN', TEST_PIN);
  await enterPin('Repeat your PIN', repeatedPin);
}

it('updates the password checklist during input', async () => {
  const { user } = await openActivation();

  await fillFields(user, { 'New password': 'lindenblatt' });

  expect(screen.getByLabelText('10+ characters: done')).toBeVisible();
  expect(screen.getByLabelText('A digit: still needed')).toBeVisible();
});

it('leads from an expired code to a new letter', async () => {
  const { server, user } = await openActivation();
  server.onPost('/activate').reply(401, { code: 'activation_code_expired' });
  await submitActivation({ user });

  await pressButton(user, 'Request a new letter');

  expect(await findHeading('Get new access data')).toBeVisible();
});

it('reaches Home after the PIN on a phone without biometrics', async () => {
  await submitActivation(await openActivation());

  await choosePin();

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
});

it('offers Face ID after the PIN', async () => {
  await submitActivation(await openActivation(createFaceIdAdapters()));

  await choosePin();

  expect(await findHeading('Unlock with Face ID')).toBeVisible();
});

it('restarts the PIN setup when the repetition differs', async () => {
  await submitActivation(await openActivation());

  await choosePin(WRONG_PIN);

  expect(await screen.findByText(/PINs were different/)).toBeVisible();
  expect(await findHeading('Choose a PIN')).toBeVisible();
});
