import { groupDamagedRows } from './damagedRows';

const buildRow = (collection, isChecked = false) => ({ collection, id: 'first', isChecked });

it.each([
  ['recordSchedule', 'entries', true],
  ['recordEntries', 'entries', true],
  ['recordLog', 'doseMarks', true],
  ['recordLog2027-01', 'doseMarks', true],
  ['uploadQueue', 'submissions', false],
  ['submissionDraft', 'submissionDraft', false],
  ['recordDrafts', 'recordDrafts', false],
])('reports a row of %s as %s with isRepairable=%s', (collection, subject, isRepairable) => {
  const rows = [buildRow(collection)];

  expect(groupDamagedRows(rows, { isSyncEnabled: true })).toEqual([
    { subject, isRepairable, rows },
  ]);
});

it.each(['record', 'recordSupersededIds', 'sync', 'syncFiles', 'flags', 'visits', 'session'])(
  'does not report a row of %s',
  (collection) => {
    expect(groupDamagedRows([buildRow(collection)], { isSyncEnabled: true })).toEqual([]);
  },
);

it('announces no repair while sync is off', () => {
  const [group] = groupDamagedRows([buildRow('recordEntries')], { isSyncEnabled: false });

  expect(group.isRepairable).toBe(false);
});

it('separates checked rows from those that await the cloud copy', () => {
  const rows = [buildRow('recordEntries', true), buildRow('recordSchedule')];

  expect(groupDamagedRows(rows, { isSyncEnabled: true })).toEqual([
    { subject: 'entries', isRepairable: false, rows: [rows[0]] },
    { subject: 'entries', isRepairable: true, rows: [rows[1]] },
  ]);
});
