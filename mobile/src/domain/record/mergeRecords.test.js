import fc from 'fast-check';

import { buildDeletionRecord } from './deletions';
import { isAheadOfRemote, mergeRecords } from './mergeRecords';
import { createEntry } from './versions';
import {
  buildAuthor,
  buildRevision,
  buildVersion,
  createVersionId,
} from '../../../test/factories/record';
import { buildMark } from '../../../test/factories/reminders';

const buildSnapshot = (versions, supersededVersions = []) => ({
  versions,
  supersededIds: supersededVersions.map(({ id }) => id),
});
const buildEdit = ({ kind, value, entryId }, fields) =>
  buildVersion(kind, { ...value, ...fields }, { entryId });
const mergeSnapshots = (local, remote) => mergeRecords(local, remote, { createVersionId });
const listKinds = ({ versions }) => versions.map(({ kind }) => kind).sort();

const person = buildVersion('person');
const personId = person.entryId;
const medicine = buildVersion('medicine', { personId });

it('replaces a version with its edit', () => {
  const edit = buildEdit(medicine, { strength: '20 mg' });

  const merged = mergeSnapshots(buildSnapshot([medicine]), buildSnapshot([edit], [medicine]));

  expect(merged.versions).toEqual([edit]);
});

it('keeps both of two concurrent edits', () => {
  const edits = ['5 mg', '20 mg'].map((strength) => buildEdit(medicine, { strength }));

  const merged = mergeSnapshots(...edits.map((edit) => buildSnapshot([edit], [medicine])));

  expect(merged.versions).toEqual(edits);
});

it('applies a deletion', () => {
  const merged = mergeSnapshots(buildSnapshot([medicine]), buildSnapshot([], [medicine]));

  expect(merged.versions).toEqual([]);
});

it('keeps an edit that is concurrent with a deletion', () => {
  const edit = buildEdit(medicine, { strength: '20 mg' });

  const merged = mergeSnapshots(buildSnapshot([], [medicine]), buildSnapshot([edit], [medicine]));

  expect(merged.versions).toEqual([edit]);
});

it('restores the deleted person of a new entry, without an entry that was deleted separately', () => {
  const vaccination = buildVersion('vaccination', { personId });

  const merged = mergeSnapshots(
    buildSnapshot([person, medicine, vaccination]),
    buildSnapshot([], [person, medicine]),
  );

  expect(merged.versions).toMatchObject([vaccination, { ...person, id: expect.any(String) }]);
  expect(merged.supersededIds).not.toContain(merged.versions[1].id);
});

it('restores the plan, the medicine and the person of a new schedule', () => {
  const plan = buildVersion('plan', { personId });
  const schedule = buildVersion('schedule', {
    personId,
    medicineId: medicine.entryId,
    planId: plan.entryId,
  });

  const merged = mergeSnapshots(
    buildSnapshot([], [person, medicine, plan]),
    buildSnapshot([person, medicine, plan, schedule]),
  );

  expect(listKinds(merged)).toEqual(['medicine', 'person', 'plan', 'schedule']);
});

describe('when a new entry brings a deleted person back', () => {
  const reminder = buildVersion('reminder', { personId, refId: medicine.entryId });
  const vaccination = buildVersion('vaccination', { personId });
  const dependentIds = [medicine.entryId, reminder.entryId];
  const deletion = buildDeletionRecord(createEntry([person]), dependentIds, buildAuthor());
  const deletingSnapshot = buildSnapshot([deletion], [person, medicine, reminder]);
  const findDeletion = ({ versions }) => versions.find(({ kind }) => kind === 'deletion').value;

  it('restores what was deleted with them', () => {
    const merged = mergeSnapshots(
      buildSnapshot([person, medicine, reminder, vaccination]),
      deletingSnapshot,
    );

    expect(listKinds(merged)).toEqual([
      'deletion',
      'medicine',
      'person',
      'reminder',
      'vaccination',
    ]);
  });

  it('records the return, and what neither side has any more', () => {
    const merged = mergeSnapshots(buildSnapshot([person, medicine, vaccination]), deletingSnapshot);

    expect(findDeletion(merged)).toMatchObject({ isRestored: true, missingCount: 1 });
  });

  it('lets a restored entry be deleted afterwards', () => {
    const merged = mergeSnapshots(
      buildSnapshot([person, medicine, reminder, vaccination]),
      deletingSnapshot,
    );
    const restoredReminder = merged.versions.find(({ kind }) => kind === 'reminder');

    expect(listKinds(mergeSnapshots(merged, buildSnapshot([], [restoredReminder])))).not.toContain(
      'reminder',
    );
  });
});

it('restores the version that the lost version of a damaged entry had superseded', () => {
  const merged = mergeRecords(buildSnapshot([], [medicine]), buildSnapshot([medicine]), {
    createVersionId,
    damagedEntryIds: [medicine.entryId],
  });

  expect(merged.versions).toMatchObject([{ value: medicine.value }]);
});

it('restores nothing for a dose log entry', () => {
  const reminder = buildVersion('reminder', { personId, refId: medicine.entryId });
  const doseMark = buildVersion('intake', buildMark({ personId, scheduleId: reminder.entryId }));

  const merged = mergeSnapshots(
    buildSnapshot([person, medicine, reminder, doseMark]),
    buildSnapshot([], [person, medicine, reminder]),
  );

  expect(listKinds(merged)).toEqual(['intake']);
});

it.each([
  ['a new version', buildSnapshot([person, medicine]), true],
  ['a deletion', buildSnapshot([], [person]), true],
  ['nothing new', buildSnapshot([]), false],
])('tells whether a record with %s needs an upload', (_description, local, expected) => {
  const remote = buildSnapshot([person]);

  expect(isAheadOfRemote(mergeSnapshots(local, remote), remote)).toBe(expected);
});

it('gives the same result in any order and grouping of merges', () => {
  const versions = Array.from({ length: 8 }, () => buildVersion('medicine'));
  const snapshots = fc
    .tuple(fc.subarray(versions), fc.subarray(versions))
    .map((versionLists) => buildSnapshot(...versionLists));
  const toSets = (snapshot) => [new Set(snapshot.versions), new Set(snapshot.supersededIds)];

  fc.assert(
    fc.property(snapshots, snapshots, snapshots, (first, second, third) => {
      expect(toSets([first, second, third, first].reduce(mergeSnapshots))).toEqual(
        toSets(mergeSnapshots(second, mergeSnapshots(third, first))),
      );
    }),
    { seed: 1 },
  );
});

it('restores the predecessor of a damaged version beside a concurrent version', () => {
  const predecessor = buildRevision(medicine, { strength: '20 mg' });
  const concurrentVersion = buildRevision(medicine, { notes: 'With food' });

  const merged = mergeRecords(
    buildSnapshot([], [medicine, predecessor]),
    buildSnapshot([predecessor, concurrentVersion], [medicine]),
    { createVersionId, damagedEntryIds: [medicine.entryId] },
  );

  expect(createEntry(merged.versions).value).toMatchObject({
    strength: '20 mg',
    notes: 'With food',
  });
});
