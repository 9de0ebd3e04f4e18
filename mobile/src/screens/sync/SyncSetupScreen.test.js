import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { SyncSetupScreen } from './SyncSetupScreen';
import { renderScreen } from '../../../test/renderScreen';
import { SYNC_KEY, launchDevice } from '../../../test/syncDevices';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

let device;
let user;
let getCurrentRoute;

beforeEach(async () => {
  device = await launchDevice();
  device.sync.generateSyncKey = async () => SYNC_KEY;
});

const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));

async function renderKeyStep() {
  const params = { command: 'enable' };
  ({ user, getCurrentRoute } = await renderScreen(SyncSetupScreen, {
    services: device,
    name: 'SyncSetup',
    params,
  }));
  await screen.findByText('7KQ4');
}

const waitForOverview = () => waitFor(() => expect(getCurrentRoute().name).toBe('Sync'));

async function confirmCharacters(syncKey) {
  await pressButton('I’ve written it down');
  for (const cell of screen.getAllByLabelText(/^Group \d, character \d$/)) {
    const [groupNumber, position] = cell.props['aria-label'].match(/\d/g);
    await user.paste(cell, syncKey[(groupNumber - 1) * 4 + (position - 1)]);
  }
  await pressButton('Confirm and sync');
}

it('prints the key', async () => {
  await renderKeyStep();

  await pressButton('Print');

  expect(device.adapters.printer.printHtml).toHaveBeenCalledWith(
    expect.stringContaining('7KQ4 M2XD 9HTB W6RA F3ZN C810'),
  );
});

it('copies the key', async () => {
  await renderKeyStep();

  await pressButton('Copy');

  expect(setStringAsync).toHaveBeenLastCalledWith('7KQ4-M2XD-9HTB-W6RA-F3ZN-C810');
});

it('keeps the copied key in the clipboard during the confirmation', async () => {
  await renderKeyStep();
  await pressButton('Copy');

  await pressButton('I’ve written it down');

  expect(setStringAsync).not.toHaveBeenLastCalledWith('');
});

it('clears the copied key from the clipboard on leaving the setup', async () => {
  await renderKeyStep();
  await pressButton('Copy');

  screen.unmount();

  expect(setStringAsync).toHaveBeenLastCalledWith('');
});

describe('while the confirmed key is being put to use', () => {
  beforeEach(async () => {
    const enableCall = new Promise((resolve) => {
      device.sync.enable = () => new Promise(() => resolve());
    });
    await renderKeyStep();
    await pressButton('Copy');
    await confirmCharacters(SYNC_KEY);
    await enableCall;
  });

  it('has already cleared the clipboard', () => {
    expect(setStringAsync).toHaveBeenLastCalledWith('');
  });

  it('offers no further copy', async () => {
    await pressButton('Back');

    expect(screen.getByText('7KQ4')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Copy' })).toBeNull();
  });
});

it('uploads nothing when the retyped characters are wrong', async () => {
  await renderKeyStep();

  await confirmCharacters('U'.repeat(24));

  expect(screen.getByText(/don’t match your key/)).toBeVisible();
  expect(device.syncServer.blob).toBeNull();
});

it('shows the same key again on going back from the confirmation', async () => {
  await renderKeyStep();
  await pressButton('I’ve written it down');

  await pressButton('Back');

  expect(screen.getByText('7KQ4')).toBeVisible();
});

it('uploads the record once the characters are confirmed in lower case', async () => {
  await renderKeyStep();

  await confirmCharacters(SYNC_KEY.toLowerCase());

  await waitForOverview();
  expect(device.syncServer.blob).not.toBeNull();
});
