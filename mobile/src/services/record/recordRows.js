// Maps the record to encrypted rows: one for each entry, holding its versions.
import { getStorageRules } from '../../domain/record/kinds';
import { ENTRIES_PARTITION, getPartition } from '../../domain/record/partitions';
import { packIds } from '../../domain/record/versionIds';
import { listVersionFileIds } from '../../domain/record/versions';

export const SCHEDULE_COLLECTION = 'recordSchedule';
export const DEFAULT_COLLECTION = 'recordEntries';
export const PARTITION_COLLECTION = 'recordPartitions';
const SUPERSEDED_IDS_PREFIX = 'recordSupersededIds/';
const SUPERSEDED_IDS_PER_ROW = 100;

/**
 * What only this phone knows about a partition.
 *
 * @typedef {object} PartitionState
 * @property {string} name
 * @property {number} editCount The edits made on this phone, across restarts.
 * @property {number} changeCount The edits and merges that changed its entries. Caches depend on it.
 * @property {string[]} recentEditIds The entry of each of the last edits, the newest last.
 * @property {boolean} isIncomplete It lost versions without superseding them, so it must be merged
 *   with the cloud copy before it may replace it.
 * @property {string[]} appliedDeletionIds The deletions whose log it no longer holds.
 */

/** @returns {PartitionState} */
export const createPartitionState = (name) => ({
  name,
  editCount: 0,
  changeCount: 0,
  recentEditIds: [],
  isIncomplete: false,
  appliedDeletionIds: [],
});

export const buildPartitionRow = (state) => ({
  collection: PARTITION_COLLECTION,
  id: state.name,
  value: state,
});

export const getLogCollection = (partition) => `recordLog/${partition}`;
export const getSupersededIdsCollection = (partition) => SUPERSEDED_IDS_PREFIX + partition;

export function getRowKey({ id, kind }) {
  const partition = getPartition(id);
  if (partition !== ENTRIES_PARTITION) return { collection: getLogCollection(partition), id };
  return {
    collection: getStorageRules(kind).isLoadedFirst ? SCHEDULE_COLLECTION : DEFAULT_COLLECTION,
    id,
  };
}

/** Returns the partition of a row, or undefined if the row is no part of the record. */
export function getRowPartition({ collection, id }) {
  if (collection === PARTITION_COLLECTION) return id;
  if (collection.startsWith(SUPERSEDED_IDS_PREFIX))
    return collection.slice(SUPERSEDED_IDS_PREFIX.length);
  return /^record(Schedule|Entries|Log)/.test(collection) ? getPartition(id) : undefined;
}

export function buildEntryRow(versions) {
  const { entryId: id, kind } = versions[0];
  return { ...getRowKey({ id, kind }), value: versions, fileIds: listVersionFileIds(versions) };
}

/** Returns rows of up to SUPERSEDED_IDS_PER_ROW ids, numbered from `firstIndex`. */
export function buildSupersededIdRows(partition, ids, firstIndex = 0) {
  return Array.from({ length: Math.ceil(ids.length / SUPERSEDED_IDS_PER_ROW) }, (_, index) => ({
    collection: getSupersededIdsCollection(partition),
    id: String(firstIndex + index),
    value: packIds(ids.slice(index * SUPERSEDED_IDS_PER_ROW, (index + 1) * SUPERSEDED_IDS_PER_ROW)),
  }));
}
