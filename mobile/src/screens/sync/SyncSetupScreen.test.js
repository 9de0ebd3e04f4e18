import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { addEntry } from '../../../test/factories/record';
import { renderApp } from '../../../test/renderApp';
import { SYNC_KEY, launchDevice } from '../../../test/syncDevices';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const SUGGESTION = 'Your record exists only on this phone';

let device;
let user;

beforeEach(async () => {
  device = await launchDevice();
  device.sync.generateSyncKey = async () => SYNC_KEY;
});

const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));

async function renderWithEntry() {
  await addEntry(device, 'medicine');
  user = await renderApp(device);
}

async function openKeyStep() {
  await renderWithEntry();
  await pressButton('Set up cloud sync');
  await pressButton('Create my sync key');
  await screen.findByText('7KQ4');
}

async function confirmCharacters(syncKey) {
  await pressButton('I’ve written it down');
  for (const cell of screen.getAllByLabelText(/^Group \d, character \d$/)) {
    const [groupNumber, position] = cell.props['aria-label'].match(/\d/g);
    await user.paste(cell, syncKey[(groupNumber - 1) * 4 + (position - 1)]);
  }
  await pressButton('Confirm and sync');
}

it('says nothing about sync on Home for an empty record without a cloud copy', async () => {
  await renderApp(device);

  expect(screen.queryByText(/cloud/i)).toBeNull();
});

it('stops suggesting sync once it is declined', async () => {
  await renderWithEntry();
  expect(screen.getByText(SUGGESTION)).toBeVisible();

  await pressButton('No, thanks');

  expect(screen.queryByText(SUGGESTION)).toBeNull();
});

it('prints the key', async () => {
  await openKeyStep();

  await pressButton('Print');

  expect(device.adapters.printer.printHtml).toHaveBeenCalledWith(
    expect.stringContaining('7KQ4 M2XD 9HTB W6RA F3ZN C810'),
  );
});

it('copies the key', async () => {
  await openKeyStep();

  await pressButton('Copy');

  expect(setStringAsync).toHaveBeenLastCalledWith('7KQ4-M2XD-9HTB-W6RA-F3ZN-C810');
});

it('keeps the copied key in the clipboard during the confirmation', async () => {
  await openKeyStep();
  await pressButton('Copy');

  await pressButton('I’ve written it down');

  expect(setStringAsync).not.toHaveBeenLastCalledWith('');
});

it('clears the copied key from the clipboard after the setup', async () => {
  await openKeyStep();
  await pressButton('Copy');

  await confirmCharacters(SYNC_KEY);

  await screen.findByRole('heading', { name: 'Everything is synced' });
  expect(setStringAsync).toHaveBeenLastCalledWith('');
});

it('uploads nothing when the retyped characters are wrong', async () => {
  await openKeyStep();

  await confirmCharacters('U'.repeat(24));

  expect(screen.getByText(/don’t match your key/)).toBeVisible();
  expect(device.syncServer.blob).toBeNull();
});

it('shows the same key again on going back from the confirmation', async () => {
  await openKeyStep();
  await pressButton('I’ve written it down');

  await pressButton('Back');

  expect(screen.getByText('7KQ4')).toBeVisible();
});

it('uploads the record once the characters are confirmed in any case', async () => {
  await openKeyStep();

  await confirmCharacters(SYNC_KEY.toLowerCase());

  expect(await screen.findByRole('heading', { name: 'Everything is synced' })).toBeVisible();
  expect(device.syncServer.blob).not.toBeNull();
});
