import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { UnlockScreen } from './UnlockScreen';
import { enterPin, pressButton } from '../../../test/accessActions';
import {
  WRONG_PIN,
  launchFaceIdServices,
  launchLockedServices,
  launchRootedServices,
  submitWrongPins,
} from '../../../test/accessScenarios';
import { renderScreen } from '../../../test/renderScreen';

const getLockStatus = ({ lock }) => lock.store.getState().status;

it('unlocks with the PIN in Arabic digits', async () => {
  const services = await launchLockedServices();
  await renderScreen(UnlockScreen, { services });

  await enterPin('Welcome back', '٤٨٢٩١٦');

  await waitFor(() => expect(getLockStatus(services)).toBe('unlocked'));
});

it('announces a wrong PIN with the remaining attempts', async () => {
  await renderScreen(UnlockScreen, { services: await launchLockedServices() });

  await enterPin('Welcome back', WRONG_PIN);

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Wrong PIN. 4 attempts left.',
    ),
  );
});

it('replaces the PIN cells with a countdown after five wrong PINs on a rooted phone', async () => {
  const services = await launchRootedServices();
  await submitWrongPins(services, 5);

  await renderScreen(UnlockScreen, { services });

  expect(screen.getByText(/^Next attempt in 0:\d\d$/)).toBeVisible();
  expect(screen.queryAllByLabelText('PIN')).toHaveLength(0);
});

it.each([
  ['SignIn', 'with an account', launchLockedServices],
  ['ForgottenPin', 'that is rooted', launchRootedServices],
])('opens %s for a forgotten PIN on a phone %s', async (expectedName, _phone, launchPhone) => {
  const { user, getCurrentRoute } = await renderScreen(UnlockScreen, {
    services: await launchPhone(),
  });

  await pressButton(user, 'Forgot your PIN?');

  expect(getCurrentRoute().name).toBe(expectedName);
});

it.each([
  ['succeeds', true, 'unlocked'],
  ['is cancelled', false, 'locked'],
])(
  'prompts once when Face ID %s while the app becomes active again',
  async (_outcome, isAuthenticated, expectedStatus) => {
    const services = await launchFaceIdServices();
    const { appState, biometrics } = services.adapters;
    let resolvePrompt;
    biometrics.authenticateUser.mockReturnValue(
      new Promise((resolve) => (resolvePrompt = resolve)),
    );
    await renderScreen(UnlockScreen, { services });

    await act(async () => appState.emit(false));
    await act(async () => resolvePrompt(isAuthenticated));
    await act(async () => appState.emit(true));

    await waitFor(() => expect(getLockStatus(services)).toBe(expectedStatus));
    expect(biometrics.authenticateUser).toHaveBeenCalledTimes(1);
  },
);

it('shows no prompt while the app is in the background', async () => {
  const services = await launchFaceIdServices();
  services.adapters.appState.emit(false);

  await renderScreen(UnlockScreen, { services });

  expect(services.adapters.biometrics.authenticateUser).not.toHaveBeenCalled();
});
