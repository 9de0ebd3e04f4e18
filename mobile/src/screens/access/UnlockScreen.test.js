import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { enterPin, findHeading } from '../../../test/accessActions';
import {
  WRONG_PIN,
  launchFaceIdServices,
  launchLockedServices,
  submitWrongPins,
} from '../../../test/accessScenarios';
import { renderApp } from '../../../test/renderApp';

it('unlocks with the PIN in Arabic digits', async () => {
  await renderApp(await launchLockedServices());

  await enterPin('Welcome back', '٤٨٢٩١٦');

  expect(await findHeading(/^Good/)).toBeVisible();
});

it('announces a wrong PIN with the remaining attempts', async () => {
  await renderApp(await launchLockedServices());

  await enterPin('Welcome back', WRONG_PIN);

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Wrong PIN. 4 attempts left.',
    ),
  );
});

it('asks for a sign-in after the fifth wrong PIN', async () => {
  const services = await launchLockedServices();
  await submitWrongPins(services, 4);
  await renderApp(services);

  await enterPin('Welcome back', WRONG_PIN);

  expect(await screen.findByText('Five wrong PINs')).toBeVisible();
});

it.each([
  ['succeeds', true, /^Good/],
  ['is cancelled', false, 'Welcome back'],
])(
  'prompts once when Face ID %s while the app becomes active again',
  async (_outcome, isRecognised, expectedHeading) => {
    const services = await launchFaceIdServices();
    const { appState, biometrics } = services.adapters;
    let resolvePrompt;
    biometrics.authenticateUser.mockReturnValue(
      new Promise((resolve) => (resolvePrompt = resolve)),
    );
    await renderApp(services);

    await act(async () => appState.emit(false));
    await act(async () => resolvePrompt(isRecognised));
    await act(async () => appState.emit(true));

    expect(await findHeading(expectedHeading)).toBeVisible();
    expect(biometrics.authenticateUser).toHaveBeenCalledTimes(1);
  },
);

it('shows no prompt while the app is in the background', async () => {
  const services = await launchFaceIdServices();
  services.adapters.appState.emit(false);

  await renderApp(services);

  expect(services.adapters.biometrics.authenticateUser).not.toHaveBeenCalled();
});
