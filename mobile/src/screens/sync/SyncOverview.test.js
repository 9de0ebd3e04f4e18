import { screen, waitFor } from '@testing-library/react-native';

import { SyncOverview } from './SyncOverview';
import { addEntry } from '../../../test/factories/record';
import { PREVIOUS_ROUTE, renderScreen } from '../../../test/renderScreen';
import { launchSyncedDevice, syncDevices } from '../../../test/syncDevices';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

let device;

beforeEach(async () => {
  device = await launchSyncedDevice();
});

const renderOverview = () => renderScreen(SyncOverview, { services: device });

it('shows that the phone is offline', async () => {
  device.adapters.network.emit(false);

  await renderOverview();

  expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
});

it('counts the pending changes while offline', async () => {
  device.adapters.network.emit(false);
  await addEntry(device, 'medicine');
  await addEntry(device, 'vaccination');

  await renderOverview();

  expect(screen.getByText('2 changes are waiting')).toBeVisible();
});

describe('after a rejected upload', () => {
  beforeEach(async () => {
    await addEntry(device, 'medicine');
    device.connection.interceptOnce('PUT', () => [413, { code: 'sync_blob_too_large' }]);
    await syncDevices(device);
  });

  it('shows the cause', async () => {
    await renderOverview();

    expect(screen.getByText(/larger than the 16 MB/)).toBeVisible();
  });

  it('syncs on Retry', async () => {
    const { user } = await renderOverview();

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByRole('heading', { name: 'Everything is synced' })).toBeVisible();
  });
});

it('uploads a missing blob again', async () => {
  device.syncServer.blob = null;
  await syncDevices(device);
  const { user } = await renderOverview();

  await user.press(screen.getByRole('button', { name: 'Upload again' }));

  expect(await screen.findByRole('heading', { name: 'Everything is synced' })).toBeVisible();
  expect(device.syncServer.blob).not.toBeNull();
});

it('warns before switching off with changes that the cloud copy lacks', async () => {
  device.adapters.network.emit(false);
  await addEntry(device, 'medicine');
  const { user } = await renderOverview();

  await user.press(screen.getByRole('button', { name: 'Switch off cloud sync' }));

  expect(screen.getByText('Your cloud copy still lacks 1 change.')).toBeOnTheScreen();
});

it.each([
  [/^Keep the cloud copy/, 'Switch off', true],
  [/^Delete the cloud copy/, 'Switch off and delete', false],
])('switches off with the choice %s', async (choice, buttonName, expectedHasBlob) => {
  const { user, getCurrentRoute } = await renderOverview();

  await user.press(screen.getByRole('button', { name: 'Switch off cloud sync' }));
  await user.press(screen.getByRole('radio', { name: choice }));
  await user.press(screen.getByRole('button', { name: buttonName }));

  await waitFor(() => expect(getCurrentRoute()).toEqual(PREVIOUS_ROUTE));
  expect(device.sync.store.getState().isEnabled).toBe(false);
  expect(device.syncServer.blob !== null).toBe(expectedHasBlob);
});
