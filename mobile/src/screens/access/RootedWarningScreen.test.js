import { screen, waitFor } from '@testing-library/react-native';

import { confirmErasure, enterPin, pressButton } from '../../../test/accessActions';
import {
  launchRootedServices,
  relaunchAsRooted,
  submitWrongPins,
} from '../../../test/accessScenarios';
import { launchServices, launchSignedInServices } from '../../../test/launchServices';
import { renderApp } from '../../../test/renderApp';
import { TEST_PIN } from '../../../test/signInTestAccount';

it('leads a fresh install to the local features only', async () => {
  const user = await renderApp(await relaunchAsRooted(await launchServices()));

  await pressButton(user, 'Use the health record');
  await enterPin('Choose a PIN', TEST_PIN);
  await enterPin('Repeat your PIN', TEST_PIN);

  expect(await screen.findByRole('tab', { name: 'Record' })).toBeVisible();
  expect(screen.queryByRole('tab', { name: 'Submissions' })).toBeNull();
});

it('warns on Home when a signed-in phone was rooted', async () => {
  await renderApp(await relaunchAsRooted(await launchSignedInServices()));

  await enterPin('Welcome back', TEST_PIN);

  expect(await screen.findByText('This phone seems to be modified')).toBeVisible();
});

it('offers only deletion for the data of a signed-out account', async () => {
  const services = await launchSignedInServices();
  await services.auth.signOut();

  await renderApp(await relaunchAsRooted(services));

  expect(screen.getByRole('button', { name: 'Delete local data' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Use the health record' })).toBeNull();
});

it('replaces the PIN cells with a countdown after five wrong PINs', async () => {
  const services = await launchRootedServices();
  await submitWrongPins(services, 5);

  await renderApp(services);

  expect(screen.getByText(/^Next attempt in 0:\d\d$/)).toBeVisible();
  expect(screen.queryAllByLabelText('PIN')).toHaveLength(0);
});

it('lets a user who forgot the PIN start again', async () => {
  const services = await launchRootedServices();
  const user = await renderApp(services);

  await pressButton(user, 'Forgot your PIN?');
  await pressButton(user, 'Delete local data');
  await confirmErasure(user, 'Delete everything');

  await waitFor(() => expect(services.lifecycle.store.getState().status).toBe('erased'));
});
