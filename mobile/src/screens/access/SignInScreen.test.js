import { act, screen, waitFor } from '@testing-library/react-native';

import {
  confirmErasure,
  enterPin,
  findHeading,
  pressButton,
  submitCredentials,
} from '../../../test/accessActions';
import {
  OTHER_ACCOUNT,
  launchLockedServices,
  refuseSession,
  relaunchServices,
} from '../../../test/accessScenarios';
import { launchSignedInServices } from '../../../test/launchServices';
import { renderApp } from '../../../test/renderApp';
import { TEST_PIN, mockAccountRoutes } from '../../../test/signInTestAccount';

async function openSignIn(accountOverrides) {
  const services = await launchLockedServices();
  mockAccountRoutes(services.adapters.server, accountOverrides);
  const user = await renderApp(services);
  await pressButton(user, 'Forgot your PIN?');
  return { ...services, user };
}

it('leads from a forgotten PIN to a new one', async () => {
  const { user } = await openSignIn();

  await submitCredentials(user);

  expect(await findHeading('Choose a PIN')).toBeVisible();
});

it('offers support for a locked account', async () => {
  const { adapters, user } = await openSignIn();
  adapters.server.onPost('/login').reply(403, { code: 'account_locked' });

  await submitCredentials(user);

  expect(await screen.findByRole('button', { name: 'Contact support' })).toBeVisible();
});

it('does not reveal the user ID after a sign-out', async () => {
  const services = await launchSignedInServices();
  await services.auth.signOut();

  await pressButton(await renderApp(services), 'Sign in');

  expect(await screen.findByLabelText('User ID')).toHaveDisplayValue('');
});

describe('another account', () => {
  it('erases the local data after the confirmation and keeps its sign-in', async () => {
    const { lifecycle, user } = await openSignIn(OTHER_ACCOUNT);
    await submitCredentials(user);

    await confirmErasure(user, 'Delete and sign in');

    await waitFor(() =>
      expect(lifecycle.store.getState()).toMatchObject({
        status: 'erased',
        pendingSignIn: { account: OTHER_ACCOUNT },
      }),
    );
  });

  it('loses its session and changes nothing when it declines', async () => {
    const { adapters, session, user } = await openSignIn(OTHER_ACCOUNT);
    await submitCredentials(user);

    await pressButton(user, 'Cancel');

    await waitFor(() => expect(adapters.server.history.delete).toHaveLength(1));
    expect(session.store.getState().account.givenName).toBe('Erika');
  });
});

describe('a refused session', () => {
  async function renderRefusal() {
    const services = await launchSignedInServices();
    const user = await renderApp(services);
    await act(() => refuseSession(services));
    return { ...services, user };
  }

  it('returns to the sign-in', async () => {
    await renderRefusal();

    expect(await screen.findByText('Please sign in again')).toBeVisible();
  });

  it('offers the health record', async () => {
    const { user } = await renderRefusal();

    await pressButton(user, 'Open health record');

    expect(await screen.findByRole('tab', { name: 'Record', selected: true })).toBeVisible();
  });

  it('brings the server features back after a sign-in', async () => {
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
