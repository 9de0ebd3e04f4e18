/** Every phone uses this id for the policyholder, so a merge never yields two of them. */
export const SELF_PERSON_ID = 'self';

const ENTRY_KINDS = [
  'person',
  'vaccination',
  'medicine',
  'plan',
  'document',
  'reminder',
  'doseLog',
];

/** @typedef {Record<string, Map<string, import('./versions').Entry>>} Entries By kind, then by id. */

/** @type {Entries} */
export const EMPTY_ENTRIES = Object.fromEntries(ENTRY_KINDS.map((kind) => [kind, new Map()]));

/** Returns updated `entries`. The map of a kind without changes keeps its identity. */
export function updateEntries(entries, { savedEntries = [], deletedEntries = [] }) {
  const changedMaps = {};
  const getChangedMap = (kind) => (changedMaps[kind] ??= new Map(entries[kind]));
  deletedEntries.forEach((entry) => getChangedMap(entry.kind).delete(entry.id));
  savedEntries.forEach((entry) => getChangedMap(entry.kind).set(entry.id, entry));
  return { ...entries, ...changedMaps };
}

export function listEntries(entries, kinds = ENTRY_KINDS) {
  return [].concat(...kinds.map((kind) => [...entries[kind].values()]));
}

export function hasEntry(entries, entryId) {
  return ENTRY_KINDS.some((kind) => entries[kind].has(entryId));
}
