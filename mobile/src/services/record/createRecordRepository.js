import {
  DEFAULT_COLLECTION,
  PARTITION_COLLECTION,
  SCHEDULE_COLLECTION,
  buildEntryRow,
  buildPartitionRow,
  buildSupersededIdRows,
  createPartitionState,
  getLogCollection,
  getRowKey,
  getSupersededIdsCollection,
} from './recordRows';
import { getLogDate, getLogPartition } from '../../domain/record/partitions';
import { unpackIds } from '../../domain/record/versionIds';
import { createEntry, listReferencedEntryIds } from '../../domain/record/versions';
import { mapWithoutBlocking } from '../../utils/mapWithoutBlocking';

/** Reads and writes the record's rows. Its writes must not overlap. */
export function createRecordRepository({ storage }) {
  const supersededIdsByPartition = new Map();

  async function readCollection(collection) {
    return mapWithoutBlocking(await storage.readRows(collection), createEntry);
  }

  async function readEntries(collection, entryIds) {
    const rows = await Promise.all(entryIds.map((id) => storage.readRow(collection, id)));
    return rows.filter(Boolean).map(createEntry);
  }

  function readReferencedEntries(entries) {
    const entryIds = entries.flatMap((entry) => entry.versions).flatMap(listReferencedEntryIds);
    return readEntries(DEFAULT_COLLECTION, [...new Set(entryIds)]);
  }

  /** Reads the kinds that load first, and the entries that they refer to through two references. */
  async function readScheduleEntries() {
    const firstEntries = await readCollection(SCHEDULE_COLLECTION);
    const referencedEntries = await readReferencedEntries(firstEntries);
    return [
      ...firstEntries,
      ...referencedEntries,
      ...(await readReferencedEntries(referencedEntries)),
    ];
  }

  async function readLogDay(date) {
    const collection = getLogCollection(getLogPartition(date));
    const ids = await storage.listRowIds(collection);
    return readEntries(
      collection,
      ids.filter((id) => getLogDate(id) === date),
    );
  }

  async function readPartitionState(name) {
    return (await storage.readRow(PARTITION_COLLECTION, name)) ?? createPartitionState(name);
  }

  async function readSupersededIds(partition) {
    if (!supersededIdsByPartition.has(partition)) {
      const rows = await storage.readRows(getSupersededIdsCollection(partition));
      supersededIdsByPartition.set(partition, rows.flatMap(unpackIds));
    }
    return supersededIdsByPartition.get(partition);
  }

  /** Fills the last row before it starts another, so that a row per edit does not pile up. */
  async function appendSupersededIds(partition, ids) {
    if (ids.length === 0) return [];
    const collection = getSupersededIdsCollection(partition);
    const lastIndex = Math.max(
      0,
      ...(await storage.listRowIds(collection)).map(Number).filter(Number.isInteger),
    );
    const lastRow = await storage.readRow(collection, String(lastIndex));
    return buildSupersededIdRows(
      partition,
      [...(lastRow ? unpackIds(lastRow) : []), ...ids],
      lastIndex,
    );
  }

  /** Writes the changes of one partition and `otherRows` in one transaction. */
  async function writeChanges({ state, savedEntries, deletedEntries, supersededIds }, otherRows) {
    // The default collection holds an archived entry, and one whose kind an older app did not know.
    const movedRows = [...savedEntries, ...deletedEntries]
      .filter((entry) => getRowKey(entry).collection === SCHEDULE_COLLECTION)
      .map(({ id }) => ({ collection: DEFAULT_COLLECTION, id }));
    await storage.commit({
      puts: [
        ...savedEntries.map((entry) => buildEntryRow(entry.versions)),
        ...(await appendSupersededIds(state.name, supersededIds)),
        buildPartitionRow(state),
        ...(otherRows?.puts ?? []),
      ],
      deletes: [...deletedEntries.map(getRowKey), ...movedRows, ...(otherRows?.deletes ?? [])],
    });
    const knownIds = supersededIdsByPartition.get(state.name);
    if (knownIds) supersededIdsByPartition.set(state.name, knownIds.concat(supersededIds));
  }

  /** Moves `entries` out of those that load first. Their next change moves them back. */
  async function archiveEntries(entries) {
    if (entries.length === 0) return;
    const firstIds = new Set(await storage.listRowIds(SCHEDULE_COLLECTION));
    const rows = entries
      .filter(({ id }) => firstIds.has(id))
      .map(({ versions }) => buildEntryRow(versions));
    if (rows.length === 0) return;
    await storage.commit({
      puts: rows.map((row) => ({ ...row, collection: DEFAULT_COLLECTION })),
      deletes: rows,
    });
  }

  return {
    readScheduleEntries,
    readRemainingEntries: () => readCollection(DEFAULT_COLLECTION),
    readLogDay,
    readLogMonth: (partition) => readCollection(getLogCollection(partition)),
    listPartitions: () => storage.listRowIds(PARTITION_COLLECTION),
    readPartitionState,
    readSupersededIds,
    writeChanges,
    archiveEntries,
  };
}
