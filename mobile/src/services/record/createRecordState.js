import { Mutex } from 'async-mutex';
import { subDays } from 'date-fns/subDays';
import { createStore } from 'zustand/vanilla';

import { createRecordRepository, getLogDate } from './createRecordRepository';
import { getFirstRetainedDate } from '../../domain/record/doseLogExpiry';
import { listEntryChanges } from '../../domain/record/edits';
import { EMPTY_ENTRIES, listEntries, updateEntries } from '../../domain/record/entries';
import { getStorageRules } from '../../domain/record/kinds';
import { listVersionFileIds } from '../../domain/record/versions';
import { toCalendarDate } from '../../utils/dates';

/**
 * Holds the decrypted record and keeps it equal to its rows.
 *
 * Decrypting a large record takes seconds, so it loads in two steps: first the schedule, which is
 * all that Home and the notifications need, then the rest.
 */
export function createRecordState({ storage, crashReporter }) {
  const repository = createRecordRepository({ storage });
  const mutex = new Mutex();
  const store = createStore(() => ({
    entries: EMPTY_ENTRIES,
    isScheduleLoaded: false,
    isLoaded: false,
    error: null,
    /** Counts the edits made on this phone, across restarts. */
    editCount: 0,
    /** Files of attachments that have not arrived from the cloud copy yet. */
    missingFileIds: new Set(),
  }));
  const firstLogDate = toCalendarDate(subDays(Date.now(), 1));
  let supersededIds = [];

  const listAllVersions = (entries) => listEntries(entries).flatMap((entry) => entry.versions);

  async function findMissingFileIds(versions) {
    const storedFileIds = new Set(await storage.listFileIds());
    return listVersionFileIds(versions).filter((id) => !storedFileIds.has(id));
  }

  const addEntries = (savedEntries) => updateEntries(store.getState().entries, { savedEntries });

  async function loadSchedule() {
    const editCount = await repository.readEditCount();
    const scheduleEntries = await repository.readScheduleEntries(firstLogDate);
    store.setState({ entries: addEntries(scheduleEntries), editCount, isScheduleLoaded: true });
  }

  async function loadRemainder() {
    // The record must open on a full disk too.
    await repository
      .deleteLogBefore(getFirstRetainedDate(Date.now()))
      .catch((error) => crashReporter.recordError('dose_log_expiry', error));
    const remainingEntries = await repository.readRemainingEntries(firstLogDate);
    supersededIds = await repository.readSupersededIds();
    const missingFileIds = new Set(
      await findMissingFileIds(remainingEntries.flatMap((entry) => entry.versions)),
    );
    store.setState({ entries: addEntries(remainingEntries), missingFileIds, isLoaded: true });
  }

  async function loadEntries() {
    store.setState({ error: null });
    try {
      if (!store.getState().isScheduleLoaded) await loadSchedule();
      await loadRemainder();
    } catch (error) {
      crashReporter.recordError('record_load', error);
      store.setState({ error });
    }
  }

  function waitUntil(isSatisfied) {
    return new Promise((resolve, reject) => {
      const unsubscribe = store.subscribe(checkState);
      function checkState(state) {
        if (!isSatisfied(state) && !state.error) return;
        unsubscribe();
        if (isSatisfied(state)) resolve();
        else reject(state.error);
      }
      checkState(store.getState());
    });
  }

  const waitUntilLoaded = () => waitUntil((state) => state.isLoaded);

  /** Runs `task` alone. A task for recent doses does not wait for the rest of the record. */
  async function runExclusive(task, { kind, entryIds } = {}) {
    const isRecentLog =
      getStorageRules(kind).partition === 'log' &&
      entryIds.every((id) => getLogDate(id) >= firstLogDate);
    await waitUntil((state) => (isRecentLog ? state.isScheduleLoaded : state.isLoaded));
    return mutex.runExclusive(task);
  }

  async function writeVersions(edit, { newSupersededIds, editCount, otherRows }) {
    const changes = listEntryChanges(store.getState().entries, edit);
    await repository.writeChanges(
      { ...changes, supersededIds: newSupersededIds, editCount },
      otherRows,
    );
    supersededIds = supersededIds.concat(newSupersededIds);
    return changes;
  }

  function publishChanges(changes, { editCount, newMissingFileIds }) {
    const state = store.getState();
    const entries = updateEntries(state.entries, changes);
    const candidateIds = new Set([...state.missingFileIds, ...newMissingFileIds]);
    const missingFileIds =
      candidateIds.size === 0
        ? state.missingFileIds
        : new Set(
            listVersionFileIds(listAllVersions(entries)).filter((id) => candidateIds.has(id)),
          );
    store.setState({ entries, editCount, missingFileIds });
  }

  async function commitEdit(edit, otherRows) {
    const editCount = store.getState().editCount + 1;
    const newSupersededIds = edit.supersededVersions.map((version) => version.id);
    const changes = await writeVersions(edit, { newSupersededIds, editCount, otherRows });
    publishChanges(changes, { editCount, newMissingFileIds: [] });
  }

  function createSnapshot() {
    const { entries, editCount } = store.getState();
    return { versions: listAllVersions(entries), supersededIds, editCount };
  }

  /** Writes only what differs between the `current` snapshot and the `merged` one. */
  async function commitSnapshot(current, merged, otherRows) {
    const currentIds = new Set(current.versions.map((version) => version.id));
    const mergedIds = new Set(merged.versions.map((version) => version.id));
    const knownSupersededIds = new Set(current.supersededIds);
    const edit = {
      newVersions: merged.versions.filter(({ id }) => !currentIds.has(id)),
      supersededVersions: current.versions.filter(({ id }) => !mergedIds.has(id)),
    };
    const newSupersededIds = merged.supersededIds.filter((id) => !knownSupersededIds.has(id));
    const newMissingFileIds = await findMissingFileIds(edit.newVersions);
    const { editCount } = current;
    const changes = await writeVersions(edit, { newSupersededIds, editCount, otherRows });
    publishChanges(changes, { editCount, newMissingFileIds });
  }

  return {
    store,
    loadEntries,
    waitUntilLoaded,
    runExclusive,
    commitEdit,
    createSnapshot,
    commitSnapshot,
  };
}
