/** Returns the input of `record.saveEntries` that applies `changes` to an entry. */
export const buildChangeSave = ({ kind, id, value, versions }, changes) => ({
  kind,
  entryId: id,
  value: { ...value, ...changes },
  openedVersions: versions,
});
