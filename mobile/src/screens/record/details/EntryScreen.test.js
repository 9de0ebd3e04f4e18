import { act, screen } from '@testing-library/react-native';

import { EntryScreen } from './EntryScreen';
import { addEntry, buildVersion, getEntry, mergeVersions } from '../../../../test/factories/record';
import { launchSignedInServices } from '../../../../test/launchServices';
import { pressButtons } from '../../../../test/recordScreens';
import { renderScreen } from '../../../../test/renderScreen';

let services;

beforeEach(async () => {
  services = await launchSignedInServices();
});

const renderEntry = ({ kind, id }) =>
  renderScreen(EntryScreen, { services, params: { kind, entryId: id } });

it('keeps the value that the user chooses', async () => {
  await mergeVersions(services, [
    buildVersion('medicine', { strength: '5 mg' }, { entryId: 'drops' }),
    buildVersion(
      'medicine',
      { strength: '20 mg' },
      { entryId: 'drops', savedAt: '2027-01-06T09:00:00.000Z' },
    ),
  ]);
  const { user } = await renderEntry({ kind: 'medicine', id: 'drops' });
  await pressButtons(user, 'Compare and choose');

  await user.press(screen.getByRole('radio', { name: /^5 mg/ }));
  await pressButtons(user, 'Keep my choice');

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  expect(screen.getByText('5 mg · tablet')).toBeOnTheScreen();
  expect(screen.queryByText('Changed on two phones')).not.toBeOnTheScreen();
});

it('keeps the entry when its deletion is cancelled', async () => {
  const medicine = await addEntry(services, 'medicine');
  const { user } = await renderEntry(medicine);

  await pressButtons(user, 'Delete medicine', 'Cancel');

  expect(getEntry(services, medicine)).toBe(medicine);
});

it('shows a message when the open entry was deleted on another phone', async () => {
  const vaccination = await addEntry(services, 'vaccination');
  await renderEntry(vaccination);

  await act(() => mergeVersions(services, [], [vaccination.versions[0].id]));

  expect(screen.getByText('This has been deleted')).toBeOnTheScreen();
});

describe('a file that is not downloaded', () => {
  let version;

  beforeEach(async () => {
    version = buildVersion('document');
    await mergeVersions(services, [version]);
    await renderEntry({ kind: 'document', id: version.entryId });
  });

  it('names the phone that has it', () => {
    expect(screen.getByText(/Look on “Other phone”/)).toBeOnTheScreen();
  });

  it('becomes a button once it is downloaded', async () => {
    const [{ id }] = version.value.attachments;

    await act(() => services.record.saveMissingFile(id, new Uint8Array(40)));

    expect(screen.getByRole('button', { name: /Letter.pdf/ })).toBeOnTheScreen();
  });
});
