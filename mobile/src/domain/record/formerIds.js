import { findEntry } from './entries';

/** Returns the ids of the people and medicines that were merged away, each with its successor's. */
export function getSuccessorIds(entries) {
  return new Map(
    [...entries.person.values()].flatMap(({ id, value }) => [
      ...(value.formerIds ?? []).map((formerId) => [formerId, id]),
      ...Object.entries(value.medicineSuccessorIds ?? {}),
    ]),
  );
}

/** Like `getSuccessorIds`, without the entries that a concurrent edit has brought back. */
export const getRedirectedIds = (entries) =>
  new Map([...getSuccessorIds(entries)].filter(([id]) => !findEntry(entries, id)));

const REFERENCE_NAMES = ['personId', 'medicineId', 'refId', 'entryId'];

/** Returns `value`, of an entry or of a route's parameters, with `successorIds` in its references. */
export function replaceFormerIds(value, successorIds) {
  const references = REFERENCE_NAMES.filter((name) => successorIds.has(value[name])).map((name) => [
    name,
    successorIds.get(value[name]),
  ]);
  return { ...value, ...Object.fromEntries(references) };
}

/**
 * A draft of an entry that was merged away has not seen its successor, so it gets no
 * `openedVersions`: saving it disputes the successor's fields instead of replacing them.
 */
export function redirectDraft(draft, successorIds) {
  const { route, values, openedVersions } = draft;
  return {
    ...draft,
    route: { ...route, params: replaceFormerIds(route.params, successorIds) },
    values: replaceFormerIds(values, successorIds),
    openedVersions: successorIds.has(route.params.entryId) ? [] : openedVersions,
  };
}
