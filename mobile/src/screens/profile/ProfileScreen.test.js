import { act, screen, waitFor } from '@testing-library/react-native';

import {
  confirmErasure,
  enterPin,
  fillFields,
  findHeading,
  pressButton,
} from '../../../test/accessActions';
import { WRONG_PIN, createFaceIdAdapters } from '../../../test/accessScenarios';
import { launchSignedInServices } from '../../../test/launchServices';
import { renderApp } from '../../../test/renderApp';
import { TEST_PIN } from '../../../test/signInTestAccount';

const NEW_PIN = '730418';

/** Opens Profile and presses the rows `rowNames` in order. */
async function openProfile(rowNames, adapters) {
  const services = await launchSignedInServices({ adapters });
  const user = await renderApp(services);
  await user.press(screen.getByRole('tab', { name: 'Profile' }));
  for (const rowName of rowNames) await pressButton(user, rowName);
  return { ...services, user };
}

it('shows the user ID behind the contract card', async () => {
  await openProfile([/Erika Mustermann/]);

  expect(await screen.findByText('TESTUSER')).toBeVisible();
});

it.each([
  [[204], 'Your password has been changed'],
  [[403, { code: 'wrong_password' }], 'Your current password is wrong.'],
])('reports the response %j to a password change', async (response, expectedText) => {
  const { adapters, user } = await openProfile([/Change password/]);
  adapters.server
    .onPost('/account/password', {
      currentPassword: 'old password 1',
      newPassword: 'new password 2',
    })
    .reply(...response);
  await fillFields(user, {
    'Current password': 'old password 1',
    'New password': 'new password 2',
  });

  await pressButton(user, 'Change password');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('replaces a forgotten password by activation code while signed in', async () => {
  const { user } = await openProfile([
    /Change password/,
    'Forgot your password?',
    'I have an activation code',
  ]);
  await fillFields(user, {
    'User ID': 'TESTUSER',
    'Activation code': 'ACDE-FHJK-MNPR',
    'New password': 'linden leaf 27',
  });

  await pressButton(user, 'Activate');

  expect(await findHeading('Profile')).toBeVisible();
});

it('changes the PIN', async () => {
  const { lock } = await openProfile(['PIN and biometrics', 'Change PIN']);

  await enterPin('Your current PIN', TEST_PIN);
  await enterPin('Choose a PIN', NEW_PIN);
  await enterPin('Repeat your PIN', NEW_PIN);

  await screen.findByText('Your PIN has been changed');
  await act(() => expect(lock.verifyPin(NEW_PIN)).resolves.toBeUndefined());
});

it('counts a wrong current PIN as an attempt', async () => {
  await openProfile(['PIN and biometrics', 'Change PIN']);

  await enterPin('Your current PIN', WRONG_PIN);

  expect(await screen.findByText('Wrong PIN. 4 attempts left.')).toBeVisible();
});

it('leads from a forgotten current PIN to the sign-in', async () => {
  await openProfile(['PIN and biometrics', 'Change PIN', 'Forgot your PIN?', 'Sign in']);

  expect(await findHeading('Sign in to Tilia')).toBeVisible();
});

it('switches Face ID on', async () => {
  const { user } = await openProfile(['PIN and biometrics'], createFaceIdAdapters());

  await user.press(screen.getByRole('switch', { name: /Use Face ID/, checked: false }));

  expect(await screen.findByRole('switch', { name: /Use Face ID/, checked: true })).toBeVisible();
});

it('changes the language at once', async () => {
  const { user } = await openProfile(['Language and appearance']);

  await user.press(screen.getByRole('radio', { name: 'Deutsch' }));

  expect(await findHeading('Sprache und Darstellung')).toBeVisible();
});

it('stores the chosen theme', async () => {
  const { preferences, user } = await openProfile(['Language and appearance']);

  await user.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(preferences.store.getState().theme).toBe('dark');
});

it('enables crash reports on consent', async () => {
  const { adapters, user } = await openProfile(['Privacy and crash reports']);

  await user.press(screen.getByRole('switch', { name: 'Send crash reports', checked: false }));

  expect(adapters.crashReporter.setEnabled).toHaveBeenLastCalledWith(true);
});

it.each(['Sign out', 'Delete local data'])(
  'warns of unsent submissions before "%s"',
  async (rowName) => {
    const { adapters, uploadQueue, user } = await openProfile([]);
    await act(async () => {
      adapters.network.emit(false);
      uploadQueue.store.setState({ submissions: [{ id: 'unsent', status: 'queued' }] });
    });

    await pressButton(user, rowName);

    expect(await screen.findByText(/1 submission hasn’t been sent yet/)).toBeOnTheScreen();
  },
);

it('does not count a submission that the server has accepted as unsent', async () => {
  const { adapters, uploadQueue, user } = await openProfile([]);
  await act(async () => {
    adapters.network.emit(false);
    uploadQueue.store.setState({ submissions: [{ id: 'accepted', status: 'sent' }] });
  });

  await pressButton(user, 'Sign out');

  expect(await screen.findByText(/^Your health record stays/)).toBeOnTheScreen();
});

it('warns before a deletion that the cloud copy may be incomplete', async () => {
  const { adapters, sync, user } = await openProfile([]);
  await act(async () => {
    adapters.network.emit(false);
    sync.store.setState({ isEnabled: true });
  });

  await pressButton(user, 'Delete local data');

  expect(await screen.findByText(/may not be in your cloud copy yet/)).toBeOnTheScreen();
});

it('returns to Welcome after a sign-out', async () => {
  await openProfile(['Sign out', 'Sign out']);

  expect(await screen.findByRole('button', { name: 'Register' })).toBeVisible();
});

it('disables the deletion until the loss is acknowledged', async () => {
  await openProfile(['Delete local data']);

  expect(await screen.findByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

it('leaves no row or key after deleting the local data', async () => {
  const { adapters, lifecycle, user } = await openProfile(['Delete local data']);

  await confirmErasure(user, 'Delete everything');

  await waitFor(() => expect(lifecycle.store.getState().status).toBe('erased'));
  expect([...adapters.database.rows.keys(), ...adapters.secureStore.items.keys()]).toEqual([]);
});
