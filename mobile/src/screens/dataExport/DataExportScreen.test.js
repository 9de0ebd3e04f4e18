import { act, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { DataExportScreen } from './DataExportScreen';
import { enterPin, findHeading, pressButton } from '../../../test/accessActions';
import { WRONG_PIN } from '../../../test/accessScenarios';
import { serveSubmissions } from '../../../test/factories/submissions';
import { launchSignedInServices } from '../../../test/launchServices';
import { PREVIOUS_ROUTE, renderScreen } from '../../../test/renderScreen';
import { TEST_PIN } from '../../../test/signInTestAccount';

jest.mock('expo-keep-awake');

let services;
let view;

const countTemporaryFiles = () => services.adapters.files.temporaryFiles.size;
const stallExport = () =>
  jest.spyOn(services.statements, 'listStatements').mockReturnValue(new Promise(() => {}));

async function startExport(pin = TEST_PIN) {
  await pressButton(view.user, 'Create export');
  await enterPin('Confirm with your PIN', pin);
}

async function startStalledExport() {
  stallExport();
  await startExport();
  await findHeading('Creating your export');
}

async function completeExport() {
  await startExport();
  await findHeading('Your export is ready');
}

beforeEach(async () => {
  services = await launchSignedInServices();
  serveSubmissions(services, []);
  services.adapters.server.onGet('/statements').reply(200, { items: [], nextCursor: null });
  services.adapters.server.onGet('/visits').reply(200, { items: [], nextCursor: null });
  view = await renderScreen(DataExportScreen, { services });
});

it('lists doctor visits among the contents', () => {
  expect(screen.getByText('Doctor visits')).toBeVisible();
});

it('writes nothing after a wrong PIN', async () => {
  await startExport(WRONG_PIN);

  await screen.findByRole('alert');
  expect(countTemporaryFiles()).toBe(0);
});

it('shares the archive, and does not claim that it was saved', async () => {
  await completeExport();

  await pressButton(view.user, 'Share or save');

  expect(services.adapters.sharing.shareFile).toHaveBeenCalledWith({
    uri: expect.stringMatching(/Tilia export .+\.zip$/),
    mediaType: 'application/zip',
  });
  expect(screen.queryByText(/saved/i)).toBeNull();
});

it('deletes an archive that was not shared on leaving', async () => {
  await completeExport();

  await pressButton(view.user, 'Back');

  await waitFor(() => expect(countTemporaryFiles()).toBe(0));
});

it('leaves a shared archive to the delayed deletion', async () => {
  const deletionSpy = jest.spyOn(services.media, 'deleteSharedCopy');
  await completeExport();
  await pressButton(view.user, 'Share or save');

  await pressButton(view.user, 'Back');

  expect(deletionSpy).toHaveBeenCalledTimes(1);
  expect(countTemporaryFiles()).toBe(1);
});

it('suspends the idle lock and keeps the screen awake while it runs', async () => {
  const suspensionSpy = jest.spyOn(services.idleLock, 'suspendTimer');
  useKeepAwake.mockClear();

  await startStalledExport();

  expect(suspensionSpy).toHaveBeenCalledTimes(1);
  expect(useKeepAwake).toHaveBeenCalled();
});

it('returns to the introduction without a file after a cancellation', async () => {
  await startStalledExport();

  await pressButton(view.user, 'Cancel export');

  await findHeading('Export your data');
  await waitFor(() => expect(countTemporaryFiles()).toBe(0));
  expect(screen.queryByRole('alert')).toBeNull();
});

it('asks before leaving a running export', async () => {
  await startStalledExport();

  await pressButton(view.user, 'Back');

  await screen.findByText('Cancel the export?');
  expect(view.getCurrentRoute().name).not.toBe(PREVIOUS_ROUTE.name);
});

it('says beforehand that the export is partial while offline', async () => {
  await act(async () => services.deviceStatus.store.setState({ isOnline: false }));

  expect(screen.getByText(/statements need a connection/)).toBeVisible();
});

it('names what is not included', async () => {
  services.adapters.server.onGet('/statements').reply(500);

  await startExport();

  await findHeading('Your export is incomplete');
  expect(screen.getByText('Statements')).toBeVisible();
});

it('explains a full disk', async () => {
  const { files } = services.adapters;
  jest.spyOn(files, 'appendToTemporaryFile').mockRejectedValue(new Error('ENOSPC'));

  await startExport();

  expect(await screen.findByText(/Free up some space/)).toBeVisible();
});
