import { findCurrentCheckup, listCheckups } from './checkups';
import { createEntry } from './versions';
import { buildEntries, buildEntry, buildVersion } from '../../../test/factories/record';

const BIRTH_DATE = '2021-12-20';

function listChildCheckups(today, { addedDate = '2026-10-01', person, checkup } = {}) {
  const child = createEntry([
    buildVersion(
      'person',
      { birthDate: BIRTH_DATE, ...person },
      { entryId: 'emil', createdAt: `${addedDate}T12:00:00.000Z` },
    ),
  ]);
  const checkups = checkup ? [buildEntry('checkup', { personId: 'emil', ...checkup })] : [];
  return listCheckups(buildEntries([child, ...checkups]), child, today);
}

const getStatus = (checkups, name) => checkups.find((checkup) => checkup.name === name).status;

it.each([
  ['2026-11-19', 'upcoming'],
  ['2026-11-20', 'due'],
  ['2027-04-19', 'due'],
  ['2027-04-20', 'tolerated'],
  ['2027-06-19', 'tolerated'],
  ['2027-06-20', 'unrecorded'],
])('on %s the U9 is %s', (today, expectedStatus) => {
  expect(getStatus(listChildCheckups(today), 'U9')).toBe(expectedStatus);
});

it('skips a period that ended before the child was added', () => {
  const checkups = listChildCheckups('2027-04-25', { addedDate: '2027-04-20' });

  expect(getStatus(checkups, 'U9')).toBe('unrecorded');
  expect(findCurrentCheckup(checkups).name).toBe('J1');
});

it.each([
  [false, 'done'],
  [true, 'dismissed'],
])('with isDismissed=%s the U9 is %s and the J1 is next', (isDismissed, expectedStatus) => {
  const checkups = listChildCheckups('2027-01-12', { checkup: { isDismissed } });

  expect(getStatus(checkups, 'U9')).toBe(expectedStatus);
  expect(findCurrentCheckup(checkups).name).toBe('J1');
});

it.each([{ relation: 'self' }, { relation: 'partner' }, { birthDate: '2012-01-11' }])(
  'lists nothing for a person with %j',
  (person) => {
    expect(listChildCheckups('2027-01-12', { person })).toEqual([]);
  },
);

it('keeps the recorded check-ups of a child who has grown up', () => {
  expect(getStatus(listChildCheckups('2040-01-01', { checkup: {} }), 'U9')).toBe('done');
});
