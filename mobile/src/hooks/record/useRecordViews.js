import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { useAllEntries } from './useRecord';
import {
  listPossibleValues,
  joinAlternatives,
  stackAlternatives,
} from '../../domain/record/alternatives';
import { SECTION_KINDS, getSection } from '../../domain/record/sections';
import { useFormatters } from '../useFormatters';
import { useToday } from '../useToday';

/**
 * How one kind of entry looks. `context` is the result of `useTextContext`.
 *
 * @typedef {object} KindView
 * @property {Record<string, { icon: Function, tone: string, Editor: Function }>} sections
 * @property {(value: object, context: object, entryId: string) => { title: string, subtitle: string, badge?: object }} describeRow
 * @property {(entry: object, context: object) => string} [describeNote] Lines of the row that are
 *   never cut.
 * @property {(sortedEntries: object[], context: object) => string} summarizeEntries The caption of
 *   a section that has entries.
 * @property {(value: object) => { icon: Function, tone: string }} [getAppearance] Replaces the
 *   section's icon for one entry.
 * @property {Function} Detail
 * @property {Function} [List] Replaces the plain list of a `person`'s entries.
 */

/** `kinds` holds each `KindView`. The other values are parts that later areas add to the screens. */
export const RecordViewsContext = createContext(null);

export const useRecordViews = () => useContext(RecordViewsContext);

/** Returns a function that gives the `icon` and `tone` of a section. */
export function useSectionAppearance() {
  const { kinds } = useRecordViews();
  return function getSectionAppearance(section) {
    const { icon, tone } = kinds[SECTION_KINDS[section]].sections[section];
    return { icon, tone };
  };
}

/** Returns the `icon` and `tone` of an entry's row. */
export function useEntryAppearance(entry) {
  const { getAppearance } = useRecordViews().kinds[entry.kind];
  const getSectionAppearance = useSectionAppearance();
  return getAppearance?.(entry.value) ?? getSectionAppearance(getSection(entry));
}

/** Returns what a kind needs to describe a value in the user's language. */
export function useTextContext() {
  const { t } = useTranslation();
  return { t, formatters: useFormatters(), today: useToday(), entries: useAllEntries() };
}

/** Returns the `title`, `subtitle`, `note` and `badge` of the entry's row, with all disputed values. */
export function useRowDescription(entry) {
  const { describeRow, describeNote } = useRecordViews().kinds[entry.kind];
  const context = useTextContext();
  const rows = listPossibleValues(entry).map((value) => describeRow(value, context, entry.id));
  return {
    title: joinAlternatives(
      rows.map(({ title }) => title),
      context.t,
    ),
    subtitle: stackAlternatives(
      rows.map(({ subtitle }) => subtitle),
      context.t,
    ),
    note: describeNote?.(entry, context),
    badge: rows[0].badge,
  };
}
