import isEqual from 'fast-deep-equal';

import { createRecordState } from './createRecordState';
import { buildConflictResolution, buildDeletion, buildSave } from '../../domain/record/edits';
import { SELF_PERSON_ID, updateEntries } from '../../domain/record/entries';
import { KINDS } from '../../domain/record/kinds';
import { createPrefilledSelf } from '../../domain/record/people';

/** The family's health record. Each function that changes it is one transaction. */
export function createRecordService({ crypto, crashReporter, session, storage }) {
  const state = createRecordState({ storage, crashReporter });
  const { store } = state;
  const editListeners = new Set();

  function prefillSelf() {
    const { account } = session.store.getState();
    const { entries } = store.getState();
    const self = entries.person.get(SELF_PERSON_ID);
    if (!account || self?.versions.length > 0 || entries.unsupported.has(SELF_PERSON_ID)) return;
    const prefilledSelf = createPrefilledSelf(account);
    if (isEqual(self?.value, prefilledSelf.value)) return;
    store.setState({ entries: updateEntries(entries, { savedEntries: [prefilledSelf] }) });
  }

  function start() {
    prefillSelf();
    state.loadEntries();
    return [session.store.subscribe(prefillSelf)];
  }

  async function retryLoad() {
    if (store.getState().error) await state.loadEntries();
  }

  function createVersion({ entryId, kind, value, createdAt }) {
    const savedAt = new Date().toISOString();
    return {
      id: crypto.createUuid(),
      entryId,
      kind,
      value,
      createdAt: createdAt ?? savedAt,
      savedAt,
    };
  }

  function applyEdit({ kind, entryIds, buildEdit, otherRows }) {
    async function commitEdit() {
      const { newVersions, supersededVersions } = buildEdit(store.getState().entries);
      if (newVersions.length === 0 && supersededVersions.length === 0) {
        if (otherRows) await storage.commit(otherRows);
        return;
      }
      const edit = { newVersions: newVersions.map(createVersion), supersededVersions };
      await state.commitEdit(edit, otherRows);
      editListeners.forEach((listener) => listener({ partition: KINDS[kind].partition }));
    }
    return state.runExclusive(commitEdit, { kind, entryIds });
  }

  /**
   * Adds a version that supersedes `openedVersionIds`, the entry's `shownVersionIds` at the time
   * its editor opened. Returns the entry's id. The id of a dose log entry starts with its date.
   */
  async function saveEntry(
    { kind, entryId = crypto.createUuid(), value, openedVersionIds = [] },
    otherRows,
  ) {
    const parsedValue = KINDS[kind].schema.parse(value);
    const buildEdit = (entries) =>
      buildSave(entries, { kind, entryId, value: parsedValue, openedVersionIds });
    await applyEdit({ kind, entryIds: [entryId], buildEdit, otherRows });
    return entryId;
  }

  /** Also deletes the entries, plan items and files that depend on the given entries. */
  function deleteEntries(kind, entryIds, otherRows) {
    const buildEdit = (entries) =>
      buildDeletion(entries, entryIds.map((id) => entries[kind].get(id)).filter(Boolean));
    return applyEdit({ kind, entryIds, buildEdit, otherRows });
  }

  function resolveConflict(openedEntry, chosenVersion) {
    const buildEdit = (entries) => buildConflictResolution(entries, { openedEntry, chosenVersion });
    return applyEdit({ kind: openedEntry.kind, entryIds: [openedEntry.id], buildEdit });
  }

  /** Calls `listener({ partition })` after each edit on this phone, but not after a merge. */
  function subscribeToEdits(listener) {
    editListeners.add(listener);
    return () => editListeners.delete(listener);
  }

  /**
   * Replaces the record with the `{ versions, supersededIds }` that `mergeSnapshot(snapshot)`
   * returns. No edit can run in between. Returns the resulting snapshot.
   */
  function commitMerge(mergeSnapshot, otherRows) {
    return state.runExclusive(async () => {
      const snapshot = state.createSnapshot();
      await state.commitSnapshot(snapshot, await mergeSnapshot(snapshot), otherRows);
      return state.createSnapshot();
    });
  }

  async function saveMissingFile(fileId, ciphertext) {
    await storage.writeEncryptedFile(fileId, ciphertext);
    const missingFileIds = new Set(store.getState().missingFileIds);
    missingFileIds.delete(fileId);
    store.setState({ missingFileIds });
  }

  return {
    store,
    start,
    retryLoad,
    waitUntilLoaded: state.waitUntilLoaded,
    saveEntry,
    deleteEntries,
    resolveConflict,
    subscribeToEdits,
    getSnapshot: () => state.runExclusive(state.createSnapshot),
    commitMerge,
    saveMissingFile,
  };
}
