import { listPossibleValues } from './alternatives';
import { findEntry, listEntries } from './entries';
import { listPlanSchedules } from './schedules';
import { getSection, LISTED_KINDS, SECTIONS, sortEntries } from './sections';
import { createFormatters } from '../../i18n/createFormatters';
import { resources } from '../../i18n/resources';
import { mapWithoutBlocking } from '../../utils/mapWithoutBlocking';
import { memoize } from '../../utils/memoize';
import { includesWord, listSpellings } from '../textSearch';
import { KINDS } from './kinds';

const SEARCHED_KINDS = ['person', ...LISTED_KINDS, 'checkup'];
const DATE_FIELD_NAMES = ['date', 'nextDue', 'validFrom', 'validTo'];
const FORMATTERS = Object.keys(resources).map((language) => createFormatters(language));

const SECTION_TEXTS = new Map(
  [...SECTIONS, 'checkup'].map((section) => {
    const labels = Object.values(resources)
      .map(({ translation }) => translation.record.sections[section])
      .flatMap(({ title, one }) => [title, one]);
    return [section, listSpellings([section, ...labels].join(' ')).join(' ')];
  }),
);

const getDateText = memoize(new Map(), (date) => {
  const texts = FORMATTERS.flatMap(({ formatDate, formatPattern }) => [
    formatDate(date),
    formatPattern(date, 'P'),
  ]);
  return listSpellings([date, ...texts].join(' ')).join(' ');
});

/** The entry's section and dates, in every language. */
function getMetadataText(entry) {
  const dates = listPossibleValues(entry)
    .flatMap((value) => DATE_FIELD_NAMES.map((name) => value[name]))
    .filter(Boolean);
  return [SECTION_TEXTS.get(getSection(entry)), ...dates.map(getDateText)].join(' ');
}

// Entries are immutable, so each is normalized once.
const getOwnSearchText = memoize(new WeakMap(), (entry) => {
  const text = listPossibleValues(entry).flatMap(KINDS[entry.kind].listSearchTexts).join(' ');
  return listSpellings(text).join(' ');
});

/**
 * Returns the people and entries that contain every word of `query`, grouped by kind. An entry is
 * also found by its section, its dates and its person's name, and a plan by its medicines.
 */
export async function searchEntries(entries, query) {
  const words = query
    .split(/[\s,]+/)
    .filter(Boolean)
    .map(listSpellings);
  const namesByPersonId = new Map(
    listEntries(entries, ['person']).map((person) => [
      person.id,
      listPossibleValues(person)
        .flatMap(({ name }) => listSpellings(name))
        .join(' '),
    ]),
  );

  function getReferencedText(entryId) {
    const entry = findEntry(entries, entryId);
    return namesByPersonId.get(entryId) ?? (entry?.isSupported ? getOwnSearchText(entry) : '');
  }

  const listPlanMedicineIds = ({ kind, id }) =>
    kind === 'plan' ? listPlanSchedules(entries, id).map(({ value }) => value.medicineId) : [];

  function isMatch(entry) {
    const referencedText = listPossibleValues(entry)
      .flatMap(KINDS[entry.kind].listReferencedIds)
      .concat(listPlanMedicineIds(entry))
      .map(getReferencedText)
      .join(' ');
    const text = `${getOwnSearchText(entry)} ${getMetadataText(entry)} ${referencedText}`;
    return words.every((spellings) => includesWord(text, spellings));
  }

  const candidates = listEntries(entries, SEARCHED_KINDS).filter(({ value }) => !value.isDismissed);
  const matchFlags = await mapWithoutBlocking(candidates, isMatch);
  const matches = candidates.filter((_entry, index) => matchFlags[index]);
  return SEARCHED_KINDS.flatMap((kind) =>
    sortEntries(matches.filter((entry) => entry.kind === kind)),
  );
}
