import { act, screen } from '@testing-library/react-native';

import {
  enterPin,
  findHeading,
  pressButton,
  submitCredentials,
  submitActivation,
} from '../../test/accessActions';
import { refuseSession, relaunchServices } from '../../test/accessScenarios';
import { launchSignedInServices } from '../../test/launchServices';
import { renderApp } from '../../test/renderApp';
import { TEST_PIN, mockAccountRoutes } from '../../test/signInTestAccount';

it('returns to Profile after an activation that replaces a forgotten password', async () => {
  const user = await renderApp(await launchSignedInServices());
  await user.press(screen.getByRole('tab', { name: 'Profile' }));
  await pressButton(user, /Change password/);
  await pressButton(user, 'Forgot your password?');
  await pressButton(user, 'I have an activation code');

  await submitActivation(user);

  expect(await findHeading('Profile')).toBeVisible();
});

describe('a refused session', () => {
  async function renderRefusal() {
    const services = await launchSignedInServices();
    const user = await renderApp(services);
    await act(() => refuseSession(services));
    return { ...services, user };
  }

  it('opens the sign-in', async () => {
    await renderRefusal();

    expect(await screen.findByText('Please sign in again')).toBeVisible();
  });

  it('offers the health record', async () => {
    const { user } = await renderRefusal();

    await pressButton(user, 'Open health record');

    expect(await screen.findByRole('tab', { name: 'Record', selected: true })).toBeVisible();
  });

  it('restores the server features after a sign-in', async () => {
    const { adapters, user } = await renderRefusal();
    mockAccountRoutes(adapters.server);

    await submitCredentials(user);

    expect(await screen.findByRole('tab', { name: 'Submissions' })).toBeVisible();
  });

  it('opens Home by PIN after a restart', async () => {
    const services = await launchSignedInServices();
    await refuseSession(services);
    await renderApp(await relaunchServices(services));

    await enterPin('Welcome back', TEST_PIN);

    expect(await screen.findByText('You’re not signed in')).toBeVisible();
  });
});
