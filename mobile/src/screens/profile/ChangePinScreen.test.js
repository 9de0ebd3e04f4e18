import { act, screen, waitFor } from '@testing-library/react-native';

import { ChangePinScreen } from './ChangePinScreen';
import { enterPin, pressButton } from '../../../test/accessActions';
import { WRONG_PIN } from '../../../test/accessScenarios';
import { launchSignedInServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';
import { TEST_PIN } from '../../../test/signInTestAccount';

const NEW_PIN = '730418';

async function renderPinChange() {
  const services = await launchSignedInServices();
  return { lock: services.lock, ...(await renderScreen(ChangePinScreen, { services })) };
}

it('changes the PIN', async () => {
  const { lock } = await renderPinChange();

  await enterPin('Your current PIN', TEST_PIN);
  await enterPin('Choose a PIN', NEW_PIN);
  await enterPin('Repeat your PIN', NEW_PIN);

  await screen.findByText('Your PIN has been changed');
  await act(() => expect(lock.verifyPin(NEW_PIN)).resolves.toBeUndefined());
});

it('counts a wrong current PIN as an attempt', async () => {
  await renderPinChange();

  await enterPin('Your current PIN', WRONG_PIN);

  expect(await screen.findByText('Wrong PIN. 4 attempts left.')).toBeVisible();
});

it('requires a sign-in for a forgotten current PIN', async () => {
  const { lock, user } = await renderPinChange();
  await pressButton(user, 'Forgot your PIN?');

  await pressButton(user, 'Sign in');

  await waitFor(() => expect(lock.store.getState().status).toBe('signInRequired'));
});
