/**
 * The rules of one kind of entry. Each function takes a value that has passed `schema`.
 *
 * @typedef {object} Kind
 * @property {import('zod').ZodType} schema Validates a value on saving, and adds defaults on reading.
 * @property {'entries' | 'log'} partition A value in the log has a calendar `date`.
 * @property {boolean} isLoadedFirst Home needs it, so it loads before the rest of the record.
 * @property {boolean} hasDependents Its deletion is recorded, so that it can return with them.
 * @property {boolean} hasLog Its deletion also removes the log entries that depend on it.
 * @property {boolean} startsBlank Two phones can create it under one id, so a new entry counts as an
 *   edit of its schema's defaults, and each phone's fields apply.
 * @property {string[]} listFields Lists whose elements, each with an `id`, merge as fields of their own.
 * @property {Record<string, string[]>} fieldGroups Properties that are only right together, and so
 *   merge as one field.
 * @property {Record<string, (values: unknown[]) => unknown>} fieldCombiners Settles the unrelated
 *   values of a field, or returns undefined to leave them to the user.
 * @property {(value: object, openedValue: object | null, today: string) => object} keepHistory Adds
 *   to a value that is being saved what earlier days need of `openedValue`, which is null if it is new.
 * @property {(value: object) => string[]} listReferencedIds Entries that must exist while it does.
 * @property {(value: object) => string[]} listPartIds Parts on which other entries can depend.
 * @property {(value: object, deletedIds: Set<string>, today: string) => object | null} applyDeletions
 *   The value without what depends on the deleted entries and parts, or null if all of it does.
 * @property {(value: object) => (string | null)[]} listSearchTexts Search covers people, check-ups and the kinds with a section.
 * @property {string[]} sections The lists of a person that show it.
 * @property {(value: object) => string} [getSection] Needed with more than one section.
 * @property {(value: object) => string | null} getName
 * @property {(value: object) => string | null} getDate
 * @property {(value: object, context: { t: Function, formatters: object, entries: object, today: string })
 *   => import('../fieldTexts').FieldText[]} describeFields
 */

/** The rules of an entry that belongs to the person `value.personId`. A kind overrides the rest. */
export const PERSONAL_ENTRY = {
  partition: 'entries',
  isLoadedFirst: false,
  hasDependents: false,
  hasLog: false,
  startsBlank: false,
  listFields: [],
  fieldGroups: {},
  fieldCombiners: {},
  keepHistory: (value) => value,
  listReferencedIds: ({ personId }) => (personId ? [personId] : []),
  listPartIds: () => [],
  applyDeletions: (value, deletedIds) => (deletedIds.has(value.personId) ? null : value),
  listSearchTexts: () => [],
  sections: [],
  getName: () => null,
  getDate: () => null,
};
