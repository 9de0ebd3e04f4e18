/** The data whose loss the user must learn of. Any other row is internal or has a safe default. */
const SUBJECTS = [
  { name: 'entries', collectionPattern: /^record(Schedule|Entries)$/, isSynced: true },
  { name: 'doseMarks', collectionPattern: /^recordLog/, isSynced: true },
  { name: 'submissions', collectionPattern: /^uploadQueue$/, isSynced: false },
  { name: 'submissionDraft', collectionPattern: /^submissionDraft$/, isSynced: false },
  { name: 'sharedFiles', collectionPattern: /^sharedFiles$/, isSynced: false },
  { name: 'recordDrafts', collectionPattern: /^recordDrafts$/, isSynced: false },
];

/**
 * Groups damaged `rows` by subject, and by whether the next sync can still repair them.
 *
 * @returns {{ subject: string, isRepairable: boolean, rows: object[] }[]}
 */
export function groupDamagedRows(rows, { isSyncEnabled }) {
  return SUBJECTS.flatMap(({ name, collectionPattern, isSynced }) => {
    const subjectRows = rows.filter((row) => collectionPattern.test(row.collection));
    const canRepair = (row) => isSynced && isSyncEnabled && !row.isChecked;
    return [false, true].map((isRepairable) => ({
      subject: name,
      isRepairable,
      rows: subjectRows.filter((row) => canRepair(row) === isRepairable),
    }));
  }).filter((group) => group.rows.length > 0);
}
