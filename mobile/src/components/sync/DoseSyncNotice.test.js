import { screen } from '@testing-library/react-native';

import { addMedicationReminder } from '../../../test/factories/reminders';
import { renderApp } from '../../../test/renderApp';
import { launchSyncedDevice, syncDevices } from '../../../test/syncDevices';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

const WARNING = 'Couldn’t check your other phones';

let device;

beforeEach(async () => {
  device = await launchSyncedDevice();
  await addMedicationReminder(device, { startDate: '2020-01-01', activeSince: '2020-01-01' });
  await syncDevices(device);
  device.connection.requests.length = 0;
});

it('syncs when the due list opens', async () => {
  await renderApp(device);

  expect(device.connection.requests).toEqual(['GET /sync/blob 304']);
  expect(screen.queryByText(WARNING)).toBeNull();
});

it('warns when the sync fails', async () => {
  device.connection.interceptOnce('GET /sync/blob', () => [400]);

  await renderApp(device);

  expect(await screen.findByText(WARNING)).toBeVisible();
});

it('warns while the phone is offline', async () => {
  device.adapters.network.emit(false);

  await renderApp(device);

  expect(await screen.findByText(WARNING)).toBeVisible();
});

it('does not warn on a phone without sync', async () => {
  await device.sync.disable({ shouldDeleteBlob: false });
  device.adapters.network.emit(false);

  await renderApp(device);

  expect(screen.queryByText(WARNING)).toBeNull();
});
