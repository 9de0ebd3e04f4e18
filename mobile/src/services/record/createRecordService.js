import isEqual from 'fast-deep-equal';

import { createPartitionMerger } from './createPartitionMerger';
import { createRecordRepository } from './createRecordRepository';
import { createRecordState } from './createRecordState';
import { buildConflictResolution, buildDeletion, buildSaves } from '../../domain/record/edits';
import { SELF_PERSON_ID, findEntry, updateEntries } from '../../domain/record/entries';
import { KINDS } from '../../domain/record/kinds';
import { ENTRIES_PARTITION, buildLogEntryId, getPartition } from '../../domain/record/partitions';
import { createPrefilledSelf } from '../../domain/record/people';
import { toVersionId } from '../../domain/record/versionIds';

const RECENT_EDIT_COUNT = 20;

/** The family's health record. Each function that changes it is one transaction in one partition. */
export function createRecordService({ crashReporter, crypto, deviceName, session, storage }) {
  const createVersionId = () => toVersionId(crypto.createUuid());
  const repository = createRecordRepository({ storage });
  const recordState = createRecordState({ crashReporter, repository, storage });
  const merger = createPartitionMerger({ createVersionId, recordState, repository, storage });
  const { store } = recordState;
  const editListeners = new Set();

  const notifyListeners = (partition) =>
    editListeners.forEach((listener) => listener({ partition }));

  function prefillSelf() {
    const { account } = session.store.getState();
    const { entries } = store.getState();
    const self = findEntry(entries, SELF_PERSON_ID);
    if (!account || self?.versions.length > 0) return;
    const prefilledSelf = createPrefilledSelf(account);
    if (isEqual(self?.value, prefilledSelf.value)) return;
    store.setState({ entries: updateEntries(entries, { savedEntries: [prefilledSelf] }) });
  }

  // A failure leaves marks that no screen shows, and the next launch removes them.
  function deleteLogAfterDeletions({ entries, isLoaded }, previousState) {
    if (
      !isLoaded ||
      (previousState.isLoaded && entries.deletion === previousState.entries.deletion)
    )
      return;
    merger
      .deleteLogOfDeletedEntries()
      .catch((error) => crashReporter.recordError('log_deletion', error));
  }

  async function markDamagedFile(fileId) {
    if (await recordState.markDamagedFile(fileId)) notifyListeners(ENTRIES_PARTITION);
  }

  const handleUnreadableFile = (fileId) =>
    markDamagedFile(fileId).catch((error) => crashReporter.recordError('file_damage', error));

  function start() {
    prefillSelf();
    recordState.loadEntries();
    return [
      session.store.subscribe(prefillSelf),
      store.subscribe(deleteLogAfterDeletions),
      storage.subscribeToUnreadableFiles(handleUnreadableFile),
    ];
  }

  async function retryLoad() {
    if (store.getState().error) await recordState.loadEntries();
  }

  /** Commits the result of `buildEdit(entries, author)`. `entryIds` are those that it starts from. */
  function applyEdit(entryIds, buildEdit, otherRows) {
    const partition = entryIds.map(getPartition)[0] ?? ENTRIES_PARTITION;
    return recordState.runEdit(entryIds, async () => {
      const author = {
        createVersionId,
        savedAt: new Date().toISOString(),
        deviceName: deviceName.getName(),
      };
      const edit = buildEdit(store.getState().entries, author);
      if (edit.newVersions.length === 0 && edit.supersededVersions.length === 0) {
        if (otherRows) await storage.commit(otherRows);
        return;
      }
      const previousState = await recordState.getPartitionState(partition);
      const state = {
        ...previousState,
        editCount: previousState.editCount + 1,
        recentEditIds: [...previousState.recentEditIds, entryIds[0]].slice(-RECENT_EDIT_COUNT),
      };
      const supersededIds = edit.supersededVersions.map(({ id }) => id);
      await recordState.commitEdit(edit, { state, supersededIds, otherRows });
      notifyListeners(partition);
    });
  }

  function createEntryId(kind, value) {
    const uuid = crypto.createUuid();
    return KINDS[kind].partition === 'log' ? buildLogEntryId(value.date, uuid) : uuid;
  }

  /**
   * Saves entries of one partition in order, and returns their ids. `openedVersions` are an entry's
   * versions at the time its editor opened.
   */
  async function saveEntries(inputs, otherRows) {
    const saves = inputs.map(
      ({ kind, value, entryId = createEntryId(kind, value), openedVersions = [] }) => ({
        kind,
        entryId,
        value: KINDS[kind].schema.parse(value),
        openedVersions,
      }),
    );
    const entryIds = saves.map(({ entryId }) => entryId);
    await applyEdit(entryIds, (entries, author) => buildSaves(entries, saves, author), otherRows);
    return entryIds;
  }

  async function saveEntry(input, otherRows) {
    const [entryId] = await saveEntries([input], otherRows);
    return entryId;
  }

  /** Also deletes the entries, plan items, files and log that depend on the given entries. */
  function deleteEntries(kind, entryIds, otherRows) {
    const buildEdit = (entries, author) =>
      buildDeletion(entries, entryIds.map((id) => entries[kind].get(id)).filter(Boolean), author);
    return applyEdit(entryIds, buildEdit, otherRows);
  }

  /** `optionIndexes` holds the chosen option of each of `openedEntry.disputes`, or undefined. */
  function resolveConflict(openedEntry, optionIndexes) {
    return applyEdit([openedEntry.id], (entries, author) =>
      buildConflictResolution(entries, { openedEntry, optionIndexes }, author),
    );
  }

  /** Calls `listener({ partition })` after each edit or damaged file, but not after a merge. */
  function subscribeToEdits(listener) {
    editListeners.add(listener);
    return () => editListeners.delete(listener);
  }

  return {
    store,
    start,
    retryLoad,
    waitUntilScheduleLoaded: recordState.waitUntilScheduleLoaded,
    waitUntilLoaded: recordState.waitUntilLoaded,
    loadLogMonth: recordState.loadLogMonth,
    readLogMonth: recordState.readLogMonth,
    applyEdit,
    saveEntry,
    saveEntries,
    deleteEntries,
    resolveConflict,
    subscribeToEdits,
    listPartitions: merger.listPartitions,
    isIncomplete: merger.isIncomplete,
    getSnapshot: merger.getSnapshot,
    mergePartition: merger.mergePartition,
    markDamagedFile,
    saveMissingFile: recordState.saveMissingFile,
  };
}
