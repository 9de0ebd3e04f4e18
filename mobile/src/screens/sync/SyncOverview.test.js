import { screen } from '@testing-library/react-native';

import { addEntry } from '../../../test/factories/record';
import { renderApp } from '../../../test/renderApp';
import { launchSyncedDevice, syncDevices } from '../../../test/syncDevices';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

let device;

beforeEach(async () => {
  device = await launchSyncedDevice();
});

async function openOverview() {
  const user = await renderApp(device);
  await user.press(screen.getByRole('tab', { name: 'Profile' }));
  await user.press(screen.getByRole('button', { name: 'Cloud sync' }));
  return user;
}

it.each([
  ['Profile', 'Synced just now'],
  ['Record', /Your insurer has no access. Last synced just now./],
])('shows the last sync on the %s tab', async (name, expectedText) => {
  const user = await renderApp(device);

  await user.press(screen.getByRole('tab', { name }));

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('counts the pending changes while offline', async () => {
  device.adapters.network.emit(false);
  await addEntry(device, 'medicine');
  await addEntry(device, 'vaccination');

  await openOverview();

  expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
  expect(screen.getByText('2 changes are waiting')).toBeVisible();
});

describe('after a refused upload', () => {
  beforeEach(async () => {
    await addEntry(device, 'medicine');
    device.connection.interceptOnce('PUT', () => [413, { code: 'sync_blob_too_large' }]);
    await syncDevices(device);
  });

  it('shows the cause', async () => {
    await openOverview();

    expect(screen.getByText(/larger than the 16 MB/)).toBeVisible();
  });

  it('syncs on Retry', async () => {
    const user = await openOverview();

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByRole('heading', { name: 'Everything is synced' })).toBeVisible();
  });
});

it('leads from Home to uploading a missing cloud copy again', async () => {
  device.syncServer.blob = null;
  await syncDevices(device);
  const user = await renderApp(device);

  await user.press(screen.getByRole('button', { name: 'Open cloud sync' }));
  await user.press(screen.getByRole('button', { name: 'Upload again' }));

  expect(await screen.findByRole('heading', { name: 'Everything is synced' })).toBeVisible();
  expect(device.syncServer.blob).not.toBeNull();
});

it('warns before switching off with changes that the cloud copy lacks', async () => {
  device.adapters.network.emit(false);
  await addEntry(device, 'medicine');
  const user = await openOverview();

  await user.press(screen.getByRole('button', { name: 'Switch off cloud sync' }));

  expect(screen.getByText(/not in the cloud copy yet/)).toBeOnTheScreen();
});

it.each([
  [/^Keep the cloud copy/, 'Switch off', true],
  [/^Delete the cloud copy/, 'Switch off and delete', false],
])('switches off with the choice %s', async (choice, buttonName, expectedHasBlob) => {
  const user = await openOverview();

  await user.press(screen.getByRole('button', { name: 'Switch off cloud sync' }));
  await user.press(screen.getByRole('radio', { name: choice }));
  await user.press(screen.getByRole('button', { name: buttonName }));

  expect(await screen.findByRole('button', { name: 'Off' })).toBeVisible();
  expect(device.syncServer.blob !== null).toBe(expectedHasBlob);
});
