import { screen } from '@testing-library/react-native';

import { launchServices, launchSignedInServices } from '../../../test/launchServices';
import { renderApp } from '../../../test/renderApp';
import { SYNC_KEY, launchDevice, launchSyncedDevice } from '../../../test/syncDevices';
import { SECRET_NAMES } from '../../constants/secretNames';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

let syncedDevice;
let syncServer;

beforeEach(async () => {
  syncedDevice = await launchSyncedDevice();
  ({ syncServer } = syncedDevice);
});

const findRestoreButton = () => screen.findByRole('button', { name: 'Restore on this device' });

async function restoreWithKey(text) {
  const user = await renderApp(await launchDevice(syncServer));
  await user.press(await findRestoreButton());
  await user.paste(screen.getByLabelText('Sync key'), text);
  await user.press(screen.getByRole('button', { name: 'Restore' }));
}

it('opens the overview after a restore', async () => {
  await restoreWithKey('7kq4 m2xd 9htb w6ra f3zn c8lo');

  expect(await screen.findByRole('heading', { name: 'Everything is synced' })).toBeVisible();
});

it.each([
  ['a wrong key', 'Z'.repeat(24), 'Key does not match'],
  ['an incomplete key', '7KQ4-M2XD', /six groups of four/],
  ['a character outside the alphabet', 'U'.repeat(24), /probably a “V”/],
])('explains %s', async (_description, text, expectedMessage) => {
  await restoreWithKey(text);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

it('offers a fresh start for a damaged cloud copy', async () => {
  syncServer.setBlob(syncServer.blob.bytes.slice(0, -1));

  await restoreWithKey(SYNC_KEY);

  expect(await screen.findByText(/cloud copy is damaged/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start fresh with a new key' })).toBeVisible();
});

it('offers a restore, and uploads no empty record, after the keystore lost the device key', async () => {
  const { adapters, lifecycle } = syncedDevice;
  const { blob } = syncServer;
  lifecycle.stop();
  await adapters.secureStore.deleteItem(SECRET_NAMES.deviceKey);
  await (await launchServices(adapters)).lifecycle.eraseLocalData();

  await renderApp(await launchSignedInServices({ adapters }));

  expect(await findRestoreButton()).toBeVisible();
  expect(syncServer.blob).toBe(blob);
});
