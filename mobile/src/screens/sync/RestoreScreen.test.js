import { screen, waitFor } from '@testing-library/react-native';

import { RestoreScreen } from './RestoreScreen';
import { renderScreen } from '../../../test/renderScreen';
import { SYNC_KEY, launchDevice, launchSyncedDevice } from '../../../test/syncDevices';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

let syncServer;

beforeEach(async () => {
  ({ syncServer } = await launchSyncedDevice());
});

async function restoreWithKey(text) {
  const services = await launchDevice(syncServer);
  const { user, getCurrentRoute } = await renderScreen(RestoreScreen, {
    services,
    name: 'SyncRestore',
  });
  await user.paste(screen.getByLabelText('Sync key'), text);
  await user.press(screen.getByRole('button', { name: 'Restore' }));
  return { getCurrentRoute };
}

it('opens the overview after a restore', async () => {
  const { getCurrentRoute } = await restoreWithKey('7kq4 m2xd 9htb w6ra f3zn c8lo');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Sync'));
});

it.each([
  ['a wrong key', 'Z'.repeat(24), 'Key does not match'],
  ['an incomplete key', '7KQ4-M2XD', /six groups of four/],
  ['a character outside the alphabet', 'U'.repeat(24), /probably a “V”/],
])('shows the error for %s', async (_description, text, expectedMessage) => {
  await restoreWithKey(text);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

it('offers a fresh start for a damaged cloud copy', async () => {
  syncServer.setBlob(syncServer.blob.bytes.slice(0, -1));

  await restoreWithKey(SYNC_KEY);

  expect(await screen.findByText(/cloud copy is damaged/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start fresh with a new key' })).toBeVisible();
});

it('asks a phone with an outdated key for the newest one', async () => {
  const services = await launchSyncedDevice(syncServer);

  await renderScreen(RestoreScreen, { services });

  expect(screen.getByText(/key that was created last/)).toBeVisible();
});
