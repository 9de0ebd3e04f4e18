import { act, screen, waitFor } from '@testing-library/react-native';

import { ProfileScreen } from './ProfileScreen';
import { confirmErasure, pressButton } from '../../../test/accessActions';
import { buildSubmission } from '../../../test/factories/submissions';
import { launchSignedInServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';

async function renderProfile() {
  const services = await launchSignedInServices();
  return { ...services, ...(await renderScreen(ProfileScreen, { services })) };
}

it.each([
  [/Erika Mustermann/, 'Contract'],
  ['Notifications', 'NotificationSettings'],
  ['PIN and biometrics', 'Security'],
  ['Language and appearance', 'Appearance'],
  ['Privacy and crash reports', 'Privacy'],
  [/Change password/, 'ChangePassword'],
])('navigates from the row %s to %s', async (rowName, expectedName) => {
  const { user, getCurrentRoute } = await renderProfile();

  await pressButton(user, rowName);

  expect(getCurrentRoute().name).toBe(expectedName);
});

it.each(['Sign out', 'Delete local data'])(
  'warns of unsent submissions before "%s"',
  async (rowName) => {
    const { adapters, uploadQueue, user } = await renderProfile();
    await act(async () => {
      adapters.network.emit(false);
      uploadQueue.store.setState({ submissions: [buildSubmission({ status: 'queued' })] });
    });

    await pressButton(user, rowName);

    expect(await screen.findByText(/1 submission hasn’t been sent yet/)).toBeOnTheScreen();
  },
);

it('does not count a submission that the server has accepted as unsent', async () => {
  const { adapters, uploadQueue, user } = await renderProfile();
  await act(async () => {
    adapters.network.emit(false);
    uploadQueue.store.setState({ submissions: [buildSubmission({ status: 'sent' })] });
  });

  await pressButton(user, 'Sign out');

  expect(await screen.findByText(/^Your health record stays/)).toBeOnTheScreen();
});

it('warns before a deletion that the cloud copy may be incomplete', async () => {
  const { adapters, sync, user } = await renderProfile();
  await act(async () => {
    adapters.network.emit(false);
    sync.store.setState({ isEnabled: true });
  });

  await pressButton(user, 'Delete local data');

  expect(await screen.findByText(/may not be in your cloud copy yet/)).toBeOnTheScreen();
});

it('signs out after the confirmation', async () => {
  const { session, user } = await renderProfile();
  await pressButton(user, 'Sign out');

  await pressButton(user, 'Sign out');

  await waitFor(() => expect(session.store.getState().status).toBe('signedOut'));
});

it('disables the deletion until the loss is acknowledged', async () => {
  const { user } = await renderProfile();

  await pressButton(user, 'Delete local data');

  expect(await screen.findByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

it('leaves no row or key after deleting the local data', async () => {
  const { adapters, lifecycle, user } = await renderProfile();
  await pressButton(user, 'Delete local data');

  await confirmErasure(user, 'Delete everything');

  await waitFor(() => expect(lifecycle.store.getState().status).toBe('erased'));
  expect([...adapters.database.rows.keys(), ...adapters.secureStore.items.keys()]).toEqual([]);
});
