import { screen } from '@testing-library/react-native';

import { SyncOverview } from './SyncOverview';
import { renderScreen } from '../../../test/renderScreen';
import { addDocument, launchSyncedDevice, syncDevices } from '../../../test/syncDevices';
import { Button } from '../../components/Button';
import { RecordPrivacyNotice } from '../../components/sync/RecordPrivacyNotice';
import { SyncSettingsRow } from '../../components/sync/SyncSettingsRow';
import { useLocalDataDeletion, useSignOut } from '../../hooks/access/useSessionEnd';
import { AttachmentList } from '../record/AttachmentList';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

let deviceA;

beforeEach(async () => {
  deviceA = await launchSyncedDevice();
});

const SignOutButton = () => <Button label="Start" onPress={useSignOut().confirmAction} />;
const ErasureButton = () => <Button label="Start" onPress={useLocalDataDeletion().confirmAction} />;

async function chooseCloudDeletion(services) {
  const { user } = await renderScreen(SyncOverview, { services });
  await user.press(screen.getByRole('button', { name: 'Switch off cloud sync' }));
  await user.press(screen.getByRole('radio', { name: /^Delete the cloud copy/ }));
}

describe('a file that is added offline', () => {
  beforeEach(async () => {
    deviceA.adapters.network.emit(false);
    await addDocument(deviceA);
  });

  it.each([
    ['the overview', SyncOverview, '1 file is waiting to upload'],
    ['the Profile row', SyncSettingsRow, /1 change and 1 file/],
    [
      'the privacy notice',
      RecordPrivacyNotice,
      /no access\. Not synced yet: 1 change and 1 file\.$/,
    ],
  ])('is counted in %s', async (_name, Component, expectedText) => {
    await renderScreen(Component, { services: deviceA });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['sign-out', SignOutButton],
    ['erasure', ErasureButton],
  ])('is counted in the warning before %s', async (_name, Component) => {
    const { user } = await renderScreen(Component, { services: deviceA });

    await user.press(screen.getByRole('button', { name: 'Start' }));

    expect(await screen.findByText(/1 change and 1 file/)).toBeOnTheScreen();
  });

  it('is counted in the warning before the cloud copy is deleted', async () => {
    await chooseCloudDeletion(deviceA);

    expect(screen.getByText(/won’t get 1 change and 1 file/)).toBeOnTheScreen();
  });
});

describe('a file that only the other phone has', () => {
  let deviceB;
  let attachments;

  const renderAttachments = () =>
    renderScreen(() => <AttachmentList attachments={attachments} title="Letter" />, {
      services: deviceB,
    });

  beforeEach(async () => {
    deviceB = await launchSyncedDevice(deviceA.syncServer);
    await deviceA.deviceName.saveName('Jonas’s phone');
    ({ attachments } = (await addDocument(deviceA)).value);
    deviceA.connection.interceptOnce('PUT /sync/attachments', () => [413, {}]);
    await syncDevices(deviceA, deviceB);
  });

  it('is counted in the warning before the cloud copy is deleted', async () => {
    await chooseCloudDeletion(deviceB);

    expect(screen.getByText(/^1 file isn’t on this phone/)).toBeOnTheScreen();
  });

  it('names the phone that has to upload it', async () => {
    await renderAttachments();

    expect(screen.getByText(/Open Tilia on “Jonas’s phone”/)).toBeOnTheScreen();
  });

  it.each([
    ['this phone deletes the cloud copy', () => deviceB.sync.disable({ shouldDeleteBlob: true })],
    ['the other phone deletes it', () => deviceA.sync.disable({ shouldDeleteBlob: true })],
    ['sync is switched off', () => deviceB.sync.disable({ shouldDeleteBlob: false })],
  ])('names the phone that has it after %s', async (_name, stopSync) => {
    await stopSync();
    await syncDevices(deviceB);

    await renderAttachments();

    expect(screen.getByText(/^Not on this phone\. Look on “Jonas’s phone”/)).toBeOnTheScreen();
  });
});

it('does not say what a deleted cloud copy lacks', async () => {
  await addDocument(deviceA);
  deviceA.syncServer.blob = null;
  await syncDevices(deviceA);
  const { user } = await renderScreen(SyncOverview, { services: deviceA });

  await user.press(screen.getByRole('button', { name: 'Switch off cloud sync' }));

  expect(screen.getByText('Your health record stays on this phone.')).toBeOnTheScreen();
  expect(screen.queryByText(/still lacks/)).toBeNull();
});
