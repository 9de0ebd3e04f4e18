import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { INITIAL_FILE_STATE, createRecordFiles } from './createRecordFiles';
import { listEntryChanges } from '../../domain/record/edits';
import {
  EMPTY_ENTRIES,
  findEntry,
  listPartitionEntries,
  updateEntries,
} from '../../domain/record/entries';
import {
  ENTRIES_PARTITION,
  getLogDate,
  getLogPartition,
  getPartition,
} from '../../domain/record/partitions';
import { listEndedSchedules } from '../../domain/record/schedules';
import { addCalendarDays } from '../../utils/calendar';
import { toCalendarDate } from '../../utils/dates';

// Home shows yesterday's open doses, and another phone's time zone may be a day ahead.
const HOME_DAY_OFFSETS = [-1, 0, 1];
const RECENT_MONTH_DAY_OFFSETS = [-28, -1, 1];
// A schedule that ended this long ago has no dose on Home, even with a clock that is days off.
const ARCHIVE_AGE_DAYS = 28;
const MAX_CACHED_MONTH_COUNT = 3;

const listDates = (dayOffsets) =>
  dayOffsets.map((offset) => addCalendarDays(toCalendarDate(Date.now()), offset));
const listRecentMonths = () => listDates(RECENT_MONTH_DAY_OFFSETS).map(getLogPartition);
const hasAttachments = (entry) =>
  entry?.versions.some(({ value }) => value.attachments?.length > 0);

/**
 * Holds the decrypted record and keeps it equal to its rows.
 *
 * Decrypting a large record takes seconds, so it loads in two steps: first the schedule, which is
 * all that Home and the notifications need, then the other entries and the recent months of the
 * log. An older month loads when it is needed.
 */
export function createRecordState({ crashReporter, repository, storage }) {
  const mutex = new Mutex();
  const store = createStore(() => ({
    entries: EMPTY_ENTRIES,
    isScheduleLoaded: false,
    isLoaded: false,
    error: null,
    /** The months whose whole log is in `entries`. */
    loadedMonths: [],
    /** @type {Record<string, import('./recordRows').PartitionState>} Complete once `isLoaded`. */
    partitions: {},
    ...INITIAL_FILE_STATE,
  }));
  const recordFiles = createRecordFiles({ storage, store });
  const homeDates = listDates(HOME_DAY_OFFSETS);
  /** The entries of the last merged months outside the store. The stock reads each of them next. */
  const cachedMonths = new Map();

  const addEntries = (savedEntries) => updateEntries(store.getState().entries, { savedEntries });
  const addPartitionState = (state) => ({ ...store.getState().partitions, [state.name]: state });
  const isMonthLoaded = (partition) => store.getState().loadedMonths.includes(partition);

  async function getPartitionState(name) {
    if (!store.getState().partitions[name]) {
      const state = await repository.readPartitionState(name);
      store.setState({ partitions: addPartitionState(state) });
    }
    return store.getState().partitions[name];
  }

  async function loadSchedule() {
    const scheduleEntries = await repository.readScheduleEntries();
    const logEntries = await Promise.all(homeDates.map(repository.readLogDay));
    store.setState({
      entries: addEntries([...scheduleEntries, ...logEntries.flat()]),
      isScheduleLoaded: true,
    });
  }

  async function loadMonth(partition) {
    if (isMonthLoaded(partition)) return;
    const entries = addEntries(await repository.readLogMonth(partition));
    cachedMonths.delete(partition);
    store.setState(({ loadedMonths }) => ({ entries, loadedMonths: [...loadedMonths, partition] }));
  }

  // The lock is released while a month is decrypted, so that a dose can be marked meanwhile. The
  // days of Home are in the store already and may have changed since they were read.
  async function loadRecentMonth(partition) {
    const monthEntries = await repository.readLogMonth(partition);
    store.setState(({ loadedMonths }) => ({
      entries: addEntries(monthEntries.filter(({ id }) => !homeDates.includes(getLogDate(id)))),
      loadedMonths: [...loadedMonths, partition],
    }));
  }

  async function loadRemainder() {
    for (const partition of new Set(listRecentMonths())) await loadRecentMonth(partition);
    for (const name of await repository.listPartitions())
      await mutex.runExclusive(() => getPartitionState(name));
    const remainingEntries = await repository.readRemainingEntries();
    const fileState = await recordFiles.loadState(addEntries(remainingEntries));
    store.setState({ entries: addEntries(remainingEntries), ...fileState, isLoaded: true });
  }

  // After a failure, the next launch only takes longer.
  function archiveEndedSchedules() {
    const [cutoffDate] = listDates([-ARCHIVE_AGE_DAYS]);
    const listSchedules = () => listEndedSchedules(store.getState().entries, cutoffDate);
    return mutex
      .runExclusive(() => repository.archiveEntries(listSchedules()))
      .catch((error) => crashReporter.recordError('schedule_archive', error));
  }

  async function loadEntries() {
    store.setState({ error: null });
    try {
      if (!store.getState().isScheduleLoaded) await loadSchedule();
      await loadRemainder();
      await archiveEndedSchedules();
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

  const waitUntilScheduleLoaded = () => waitUntil((state) => state.isScheduleLoaded);
  const waitUntilLoaded = () => waitUntil((state) => state.isLoaded);

  async function runExclusive(task) {
    await waitUntilLoaded();
    return mutex.runExclusive(task);
  }

  /** Runs `task` alone, with `entryIds` loaded. The doses of Home do not wait for the whole record. */
  async function runEdit(entryIds, task) {
    if (entryIds.length > 0 && entryIds.every((id) => homeDates.includes(getLogDate(id)))) {
      await waitUntilScheduleLoaded();
      return mutex.runExclusive(task);
    }
    return runExclusive(async () => {
      for (const id of entryIds.filter(getLogDate)) await loadMonth(getPartition(id));
      return task();
    });
  }

  /** Returns the entries of a partition, without keeping an old month in memory. */
  async function readPartition(partition) {
    if (listRecentMonths().includes(partition)) await loadMonth(partition);
    const isInStore = partition === ENTRIES_PARTITION || isMonthLoaded(partition);
    const entryList = isInStore
      ? listPartitionEntries(store.getState().entries, partition)
      : await repository.readLogMonth(partition);
    return { entryList, isInStore };
  }

  /** Returns only that month's entries, by kind. */
  async function readLogMonth(partition) {
    // A merge of this month may hold the lock, and then caches it.
    const readMonth = async () =>
      cachedMonths.get(partition) ??
      updateEntries(EMPTY_ENTRIES, { savedEntries: (await readPartition(partition)).entryList });
    return cachedMonths.get(partition) ?? runExclusive(readMonth);
  }

  function cacheMonth(partition, entries) {
    cachedMonths.set(partition, entries);
    const [oldestPartition] = cachedMonths.keys();
    if (cachedMonths.size > MAX_CACHED_MONTH_COUNT) cachedMonths.delete(oldestPartition);
  }

  // Indexing the files reads every entry, so a change that involves none skips it.
  async function publishChanges(changes) {
    const previousEntries = store.getState().entries;
    const entries = updateEntries(previousEntries, changes);
    const involvesFiles = [...changes.savedEntries, ...changes.deletedEntries].some(
      (entry) => hasAttachments(entry) || hasAttachments(findEntry(previousEntries, entry.id)),
    );
    const fileState = involvesFiles && (await recordFiles.buildState(entries));
    store.setState({ entries, ...fileState });
  }

  /** Applies `edit` to the partition that `state` names, in one transaction with `otherRows`. */
  async function commitEdit(edit, { state, supersededIds, otherRows, unloadedEntries }) {
    const entries = unloadedEntries
      ? updateEntries(EMPTY_ENTRIES, { savedEntries: unloadedEntries })
      : store.getState().entries;
    const changes = listEntryChanges(entries, edit);
    const hasChanges = changes.savedEntries.length + changes.deletedEntries.length > 0;
    const newState = hasChanges ? { ...state, changeCount: state.changeCount + 1 } : state;
    await repository.writeChanges({ ...changes, state: newState, supersededIds }, otherRows);
    if (unloadedEntries) cacheMonth(state.name, updateEntries(entries, changes));
    store.setState({ partitions: addPartitionState(newState) });
    if (!unloadedEntries) await publishChanges(changes);
  }

  return {
    store,
    loadEntries,
    loadLogMonth: (date) => runExclusive(() => loadMonth(getLogPartition(date))),
    readLogMonth,
    waitUntilScheduleLoaded,
    waitUntilLoaded,
    runExclusive,
    runEdit,
    getPartitionState,
    readPartition,
    commitEdit,
    markDamagedFile: (fileId) => runExclusive(() => recordFiles.markDamagedFile(fileId)),
    saveMissingFile: (fileId, ciphertext) =>
      runExclusive(() => recordFiles.saveMissingFile(fileId, ciphertext)),
  };
}
