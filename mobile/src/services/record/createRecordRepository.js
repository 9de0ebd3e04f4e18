import { getStorageRules } from '../../domain/record/kinds';
import {
  createEntry,
  listReferencedEntryIds,
  listVersionFileIds,
} from '../../domain/record/versions';
import { AppError } from '../../utils/AppError';
import { mapWithoutBlocking } from '../../utils/mapWithoutBlocking';

const RECORD_FORMAT_VERSION = 1;
const SUPERSEDED_IDS_PER_ROW = 100;

const HEADER_ROW = { collection: 'record', id: 'header' };
const SCHEDULE_COLLECTION = 'recordSchedule';
const DOSE_LOG_COLLECTION = 'recordLog';
const DEFAULT_COLLECTION = 'recordEntries';
const SUPERSEDED_IDS_COLLECTION = 'recordSupersededIds';

/** The id of a log entry starts with its date, so that a day can be read without decrypting the rest. */
export const getLogDate = (entryId) => entryId.split('/')[0];

function getRowKey({ id, kind }) {
  const { partition, isLoadedFirst } = getStorageRules(kind);
  if (partition === 'log') return { collection: DOSE_LOG_COLLECTION, id };
  return { collection: isLoadedFirst ? SCHEDULE_COLLECTION : DEFAULT_COLLECTION, id };
}

const buildEntryRow = (entry) => ({
  ...getRowKey(entry),
  value: entry.versions,
  fileIds: listVersionFileIds(entry.versions),
});

function buildSupersededIdRows(supersededIds) {
  const rows = [];
  for (let index = 0; index < supersededIds.length; index += SUPERSEDED_IDS_PER_ROW) {
    const ids = supersededIds.slice(index, index + SUPERSEDED_IDS_PER_ROW);
    rows.push({ collection: SUPERSEDED_IDS_COLLECTION, id: ids[0], value: ids });
  }
  return rows;
}

/** Maps the record to encrypted rows: one for each entry, holding its versions. */
export function createRecordRepository({ storage }) {
  async function readEditCount() {
    const header = await storage.readRow(HEADER_ROW.collection, HEADER_ROW.id);
    if (header?.formatVersion > RECORD_FORMAT_VERSION) {
      throw new AppError(
        'storage_format_newer',
        `formatVersion=${header.formatVersion} exceeds RECORD_FORMAT_VERSION=${RECORD_FORMAT_VERSION}`,
      );
    }
    return header?.editCount ?? 0;
  }

  async function readCollection(collection) {
    return mapWithoutBlocking(await storage.readRows(collection), createEntry);
  }

  async function readEntries(collection, entryIds) {
    const rows = await Promise.all(entryIds.map((id) => storage.readRow(collection, id)));
    return rows.filter(Boolean).map(createEntry);
  }

  const readReferencedEntries = (entries) =>
    readEntries(DEFAULT_COLLECTION, [
      ...new Set(entries.flatMap((entry) => entry.versions).flatMap(listReferencedEntryIds)),
    ]);

  /** Reads people, reminders, the entries that they refer to, and the log from `firstLogDate` on. */
  async function readScheduleEntries(firstLogDate) {
    const peopleAndReminders = await readCollection(SCHEDULE_COLLECTION);
    const reminderTargets = await readReferencedEntries(peopleAndReminders);
    const planMedicines = await readReferencedEntries(reminderTargets);
    const logIds = await storage.listRowIds(DOSE_LOG_COLLECTION);
    const recentLogIds = logIds.filter((id) => getLogDate(id) >= firstLogDate);
    const recentLog = await readEntries(DOSE_LOG_COLLECTION, recentLogIds);
    return [...peopleAndReminders, ...reminderTargets, ...planMedicines, ...recentLog];
  }

  async function deleteLogBefore(date) {
    const logIds = await storage.listRowIds(DOSE_LOG_COLLECTION);
    const deletes = logIds
      .filter((id) => getLogDate(id) < date)
      .map((id) => ({ collection: DOSE_LOG_COLLECTION, id }));
    if (deletes.length > 0) await storage.commit({ deletes });
  }

  /** Reads every entry that `readScheduleEntries` may have left out. */
  async function readRemainingEntries(firstLogDate) {
    const log = await readCollection(DOSE_LOG_COLLECTION);
    const olderLog = log.filter((entry) => getLogDate(entry.id) < firstLogDate);
    return olderLog.concat(await readCollection(DEFAULT_COLLECTION));
  }

  const readSupersededIds = async () => (await storage.readRows(SUPERSEDED_IDS_COLLECTION)).flat();

  /** Writes the changes and `otherRows` in one transaction. */
  function writeChanges({ savedEntries, deletedEntries, supersededIds, editCount }, otherRows) {
    return storage.commit({
      puts: [
        ...savedEntries.map(buildEntryRow),
        ...buildSupersededIdRows(supersededIds),
        { ...HEADER_ROW, value: { formatVersion: RECORD_FORMAT_VERSION, editCount } },
        ...(otherRows?.puts ?? []),
      ],
      deletes: [...deletedEntries.map(getRowKey), ...(otherRows?.deletes ?? [])],
    });
  }

  return {
    readEditCount,
    readScheduleEntries,
    deleteLogBefore,
    readRemainingEntries,
    readSupersededIds,
    writeChanges,
  };
}
