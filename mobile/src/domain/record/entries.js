import { KINDS } from './kinds';
import { ENTRIES_PARTITION, getPartition } from './partitions';

/** Every phone uses this id for the policyholder, so a merge never yields two of them. */
export const SELF_PERSON_ID = 'self';

// `unsupported` holds the entries of a newer app, which are kept and synced but never shown.
const GROUP_NAMES = [...Object.keys(KINDS), 'unsupported'];

/** @typedef {Record<string, Map<string, import('./versions').Entry>>} Entries By kind, then by id. */

/** @type {Entries} */
export const EMPTY_ENTRIES = Object.fromEntries(GROUP_NAMES.map((name) => [name, new Map()]));

const findGroupName = (entries, entryId) => GROUP_NAMES.find((name) => entries[name].has(entryId));

export function findEntry(entries, entryId) {
  return entries[findGroupName(entries, entryId)]?.get(entryId);
}

/** Returns updated `entries`. The map of a kind without changes keeps its identity. */
export function updateEntries(entries, { savedEntries = [], deletedEntries = [] }) {
  const changedMaps = {};
  const getChangedMap = (name) => (changedMaps[name] ??= new Map(entries[name]));
  function removeEntry({ id }, keptGroupName) {
    const name = findGroupName(entries, id);
    if (name && name !== keptGroupName) getChangedMap(name).delete(id);
  }

  deletedEntries.forEach((entry) => removeEntry(entry));
  for (const entry of savedEntries) {
    const name = entry.isSupported ? entry.kind : 'unsupported';
    removeEntry(entry, name);
    getChangedMap(name).set(entry.id, entry);
  }
  return { ...entries, ...changedMaps };
}

export function listEntries(entries, groupNames = GROUP_NAMES) {
  return [].concat(...groupNames.map((name) => [...entries[name].values()]));
}

export function listPartitionEntries(entries, partition) {
  const isInLog = (name) => name === 'unsupported' || KINDS[name].partition === 'log';
  const groupNames = partition === ENTRIES_PARTITION ? GROUP_NAMES : GROUP_NAMES.filter(isInLog);
  return listEntries(entries, groupNames).filter(({ id }) => getPartition(id) === partition);
}
