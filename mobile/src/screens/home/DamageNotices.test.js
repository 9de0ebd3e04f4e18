import { act, screen } from '@testing-library/react-native';

import { DamageNotices } from './DamageNotices';
import { relaunchAsRooted } from '../../../test/accessScenarios';
import { damageRow } from '../../../test/flipBit';
import { launchSignedInServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';
import { launchSyncedDevice } from '../../../test/syncDevices';

const ENTRY_TITLE = 'A health record entry can’t be read';

async function renderWithDamage(services, collection) {
  await services.storage.commit({ puts: [{ collection, id: 'damaged', value: {} }] });
  damageRow(services.adapters, `${collection}/damaged`);
  await services.storage.readRow(collection, 'damaged');
  return renderScreen(DamageNotices, { services });
}

async function launchOfflineSyncedDevice() {
  const device = await launchSyncedDevice();
  device.adapters.network.emit(false);
  return device;
}

it.each([
  ['recordSchedule', ENTRY_TITLE, 'Check the record', 'Record'],
  ['recordLog', 'A dose you marked can’t be read', 'Check the doses', 'Reminders'],
  ['uploadQueue', 'A submission may not have been sent', 'Check submissions', 'Submissions'],
])('reports a row of %s with its next step', async (collection, title, label, routeName) => {
  const services = await launchSignedInServices();
  const { user, getCurrentRoute } = await renderWithDamage(services, collection);
  expect(screen.getByText(title)).toBeVisible();

  await user.press(screen.getByRole('button', { name: label }));

  expect(getCurrentRoute().name).toBe(routeName);
});

it.each([
  ['submissionDraft', 'Your submission draft can’t be read'],
  ['recordDrafts', 'A draft for your health record can’t be read'],
])('reports a row of %s', async (collection, title) => {
  await renderWithDamage(await launchSignedInServices(), collection);

  expect(screen.getByText(title)).toBeVisible();
});

it('offers no screen that needs a session without one', async () => {
  await renderWithDamage(await relaunchAsRooted(await launchSignedInServices()), 'uploadQueue');

  expect(screen.queryByRole('button', { name: 'Check submissions' })).toBeNull();
});

it('announces the repair while sync is on', async () => {
  await renderWithDamage(await launchOfflineSyncedDevice(), 'recordEntries');

  expect(screen.getByText(/The next sync restores it/)).toBeVisible();
});

it('reports the loss of an entry that the cloud copy lacks', async () => {
  const device = await launchOfflineSyncedDevice();
  await renderWithDamage(device, 'recordEntries');

  await act(() => device.storage.checkDamagedRows(device.storage.damageStore.getState().rows));

  expect(screen.getByText(/is lost, so reminders may be missing/)).toBeVisible();
});

it('hides a dismissed notice', async () => {
  const { user } = await renderWithDamage(await launchSignedInServices(), 'recordEntries');

  await user.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(screen.queryByText(ENTRY_TITLE)).toBeNull();
});
