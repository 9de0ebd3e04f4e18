import { screen } from '@testing-library/react-native';

import { addEntry } from '../../../test/factories/record';
import { pressButtons } from '../../../test/recordScreens';
import { renderApp } from '../../../test/renderApp';
import { SYNC_KEY, launchDevice, launchSyncedDevice, syncDevices } from '../../../test/syncDevices';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

it.each([
  ['Profile', 'Synced just now'],
  ['Record', /Your insurer has no access. Last synced just now./],
])('shows the last sync on the %s tab', async (name, expectedText) => {
  const device = await launchSyncedDevice();
  const user = await renderApp(device);

  await user.press(screen.getByRole('tab', { name }));

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('opens the sync screen from Profile', async () => {
  const user = await renderApp(await launchSyncedDevice());
  await user.press(screen.getByRole('tab', { name: 'Profile' }));

  await pressButtons(user, 'Cloud sync');

  expect(screen.getByRole('heading', { name: 'Everything is synced' })).toBeVisible();
});

it('shows on Profile that sync is off', async () => {
  const user = await renderApp(await launchDevice());

  await user.press(screen.getByRole('tab', { name: 'Profile' }));

  expect(screen.getByRole('button', { name: 'Off' })).toBeVisible();
});

it('opens a paused sync from Home', async () => {
  const device = await launchSyncedDevice();
  device.syncServer.blob = null;
  await syncDevices(device);
  const user = await renderApp(device);

  await pressButtons(user, 'Open cloud sync');

  expect(screen.getByRole('button', { name: 'Upload again' })).toBeVisible();
});

it('opens the key setup from the suggestion on Home', async () => {
  const device = await launchDevice();
  await addEntry(device, 'medicine');
  const user = await renderApp(device);

  await pressButtons(user, 'Set up cloud sync', 'Create my sync key');

  expect(await screen.findByRole('button', { name: 'Print' })).toBeVisible();
});

it('opens the overview after a restore from the offer on Home', async () => {
  const { syncServer } = await launchSyncedDevice();
  const user = await renderApp(await launchDevice(syncServer));
  await pressButtons(user, 'Restore on this device');
  await user.paste(screen.getByLabelText('Sync key'), SYNC_KEY);

  await pressButtons(user, 'Restore');

  expect(await screen.findByRole('heading', { name: 'Everything is synced' })).toBeVisible();
});
