import { act, screen } from '@testing-library/react-native';

import { addEntry, buildVersion, getEntry } from '../../../../test/factories/record';
import { launchSignedInServices } from '../../../../test/launchServices';
import { openRecord } from '../../../../test/recordScreens';

let services;

beforeEach(async () => {
  services = await launchSignedInServices();
});

const mergeVersions = (versions) =>
  services.record.commitMerge(() => ({ versions, supersededIds: [] }));

it('keeps the version that the user chooses', async () => {
  await mergeVersions([
    buildVersion('medicine', { strength: '5 mg' }, { entryId: 'drops' }),
    buildVersion(
      'medicine',
      { strength: '20 mg' },
      { entryId: 'drops', savedAt: '2027-01-06T09:00:00.000Z' },
    ),
  ]);
  const user = await openRecord(services, 'Review', 'Compare and choose');

  await user.press(screen.getAllByRole('button', { name: 'Keep this version' })[1]);

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  expect(screen.getByText('5 mg')).toBeOnTheScreen();
  expect(screen.queryByText('Changed on two phones')).not.toBeOnTheScreen();
});

it('shows a file as pending until it is downloaded', async () => {
  const version = buildVersion('document');
  await mergeVersions([version]);
  await openRecord(services, /Erika/, /Lung function test/);
  expect(screen.getByText(/On its way/)).toBeOnTheScreen();

  await act(() =>
    services.record.saveMissingFile(version.value.attachments[0].id, new Uint8Array(40)),
  );

  expect(screen.getByRole('button', { name: /Letter.pdf/ })).toBeOnTheScreen();
});

it('keeps the entry when its deletion is cancelled', async () => {
  const medicine = await addEntry(services, 'medicine');

  await openRecord(services, /Erika/, /Medicines/, /Cetirizine/, 'Delete medicine', 'Cancel');

  expect(getEntry(services, medicine)).toBe(medicine);
});

it('returns to the list after a deletion', async () => {
  await addEntry(services, 'medicine');

  await openRecord(services, /Erika/, /Medicines/, /Cetirizine/, 'Delete medicine', 'Delete');

  expect(await screen.findByText('No medicines yet')).toBeOnTheScreen();
});

it('says when the open entry was deleted on another phone', async () => {
  await addEntry(services, 'vaccination');
  await openRecord(services, /Erika/, /Tetanus/);

  await act(() => mergeVersions([]));

  expect(screen.getByText('This has been deleted')).toBeOnTheScreen();
});
