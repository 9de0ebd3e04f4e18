import { act, screen } from '@testing-library/react-native';

import { buildMergedEntry } from '../../../test/factories/conflicts';
import { mergeFirstPair } from '../../../test/factories/duplicatePeople';
import { addEntry, mergeVersions } from '../../../test/factories/record';
import { launchSignedInServices } from '../../../test/launchServices';
import { openRecord } from '../../../test/recordScreens';

let services;

beforeEach(async () => {
  services = await launchSignedInServices();
  await addEntry(services, 'person', { coInsuredId: 'P-02', allergies: 'Penicillin' }, 'a');
  const duplicate = { coInsuredId: 'P-02', name: 'Emil', birthDate: '2021-12-20' };
  await addEntry(services, 'person', duplicate, 'b');
});

it('names both people before a merge if only their link is the same', async () => {
  await openRecord(services, 'Review and merge');

  expect(
    await screen.findByText(/Mila \(3 May 2017\) and Emil \(20 December 2021\)/),
  ).toBeVisible();
});

it('shows the kept person on the open screen of the one who is merged away', async () => {
  await openRecord(services, /^Emil/);

  await act(() => mergeFirstPair(services));

  expect(await screen.findByText('Penicillin')).toBeOnTheScreen();
});

it('keeps warning of the duplicate while a dispute delays the merge', async () => {
  const { versions } = buildMergedEntry('medicine', [{ strength: '5 mg' }, { strength: '20 mg' }], {
    fields: { personId: 'b' },
  });
  await mergeVersions(services, versions);

  await openRecord(services, 'Review and merge');

  expect(await screen.findByText(/choose the right value or update the app/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Merge' })).toBeDisabled();
});
