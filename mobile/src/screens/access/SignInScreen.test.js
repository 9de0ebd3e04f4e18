import { screen, waitFor } from '@testing-library/react-native';

import { SignInScreen } from './SignInScreen';
import {
  confirmErasure,
  pressButton,
  submitActivation,
  submitCredentials,
} from '../../../test/accessActions';
import { OTHER_ACCOUNT, launchLockedServices } from '../../../test/accessScenarios';
import { launchSignedInServices } from '../../../test/launchServices';
import { renderApp } from '../../../test/renderApp';
import { renderScreen } from '../../../test/renderScreen';
import { mockAccountRoutes } from '../../../test/signInTestAccount';

async function renderSignIn(accountOverrides) {
  const services = await launchLockedServices();
  mockAccountRoutes(services.adapters.server, accountOverrides);
  const { user } = await renderScreen(SignInScreen, { services });
  return { ...services, user };
}

it('offers support for a locked account', async () => {
  const { adapters, user } = await renderSignIn();
  adapters.server.onPost('/login').reply(403, { code: 'account_locked' });

  await submitCredentials(user);

  expect(await screen.findByRole('button', { name: 'Contact support' })).toBeVisible();
});

it('does not reveal the user ID after a sign-out', async () => {
  const services = await launchSignedInServices();
  await services.auth.signOut();

  await renderScreen(SignInScreen, { services });

  expect(await screen.findByLabelText('User ID')).toHaveDisplayValue('');
});

describe('another account', () => {
  it('erases the local data after the confirmation and keeps its sign-in', async () => {
    const { lifecycle, user } = await renderSignIn(OTHER_ACCOUNT);
    await submitCredentials(user);

    await confirmErasure(user, 'Delete and sign in');

    await waitFor(() =>
      expect(lifecycle.store.getState()).toMatchObject({
        status: 'erased',
        pendingSignIn: { account: OTHER_ACCOUNT },
      }),
    );
  });

  it('revokes the session of the account whose data it erases', async () => {
    const { adapters, lifecycle, user } = await renderSignIn(OTHER_ACCOUNT);
    await submitCredentials(user);

    await confirmErasure(user, 'Delete and sign in');

    await waitFor(() => expect(lifecycle.store.getState().status).toBe('erased'));
    expect(adapters.server.history.delete).toMatchObject([{ url: '/session' }]);
  });

  it('revokes its session when the user cancels', async () => {
    const { adapters, user } = await renderSignIn(OTHER_ACCOUNT);
    await submitCredentials(user);

    await pressButton(user, 'Cancel');

    await waitFor(() => expect(adapters.server.history.delete).toHaveLength(1));
  });

  it('does not replace the stored account when the user cancels', async () => {
    const { session, user } = await renderSignIn(OTHER_ACCOUNT);
    await submitCredentials(user);

    await pressButton(user, 'Cancel');

    await screen.findByRole('button', { name: 'Sign in', busy: false });
    expect(session.store.getState().account.givenName).toBe('Erika');
  });
});

it('follows an activation that keeps the other account’s data', async () => {
  const services = await launchSignedInServices();
  await services.auth.signOut();
  mockAccountRoutes(services.adapters.server, OTHER_ACCOUNT);
  const user = await renderApp(services);
  await pressButton(user, 'I have access data');
  await submitActivation(user);

  await pressButton(user, 'Cancel');

  expect(await screen.findByText('Your access is active: sign in')).toBeVisible();
});
