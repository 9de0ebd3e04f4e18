import { buildAuthor, buildRevision, buildVersion } from './record';
import { createEntry } from '../../src/domain/record/versions';

const AUTHORS = [
  { deviceName: 'Hanna’s phone', savedAt: '2027-01-07T09:00:00.000Z' },
  { deviceName: 'Jonas’s phone', savedAt: '2027-01-06T09:00:00.000Z' },
];

/** Returns the entry after two phones made one of `changes` each. The first change is in force. */
export function buildMergedEntry(kind, changes, { fields, entryId, authors = AUTHORS } = {}) {
  const original = buildVersion(kind, fields, entryId && { entryId });
  return createEntry(
    changes.map((change, index) =>
      buildRevision(original, change, buildAuthor({ ...AUTHORS[index], ...authors[index] })),
    ),
  );
}
