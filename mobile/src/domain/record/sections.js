import { KINDS } from './kinds';
import { sortByKey } from '../../utils/sortByKey';
import { normalizeText } from '../normalizeText';

const MAX_LISTED_NAME_COUNT = 2;

/** The lists of a person's record, each with the kind of entry that it holds. */
export const SECTION_KINDS = Object.fromEntries(
  Object.entries(KINDS).flatMap(([kind, { sections }]) => sections.map((name) => [name, kind])),
);

export const SECTIONS = Object.keys(SECTION_KINDS);
export const LISTED_KINDS = [...new Set(Object.values(SECTION_KINDS))];

/** A kind with one section, or none, shares its name. */
export const getSection = ({ kind, value }) => KINDS[kind].getSection?.(value) ?? kind;
export const getSectionKind = (section) => SECTION_KINDS[section] ?? section;
export const getEntryDate = ({ kind, value }) => KINDS[kind].getDate(value);
export const getEntryName = ({ kind, value }) => KINDS[kind].getName(value);

/** Sorts entries of one kind: the newest first, or by name if they have no date. */
export function sortEntries(entryList) {
  return entryList.some(getEntryDate)
    ? sortByKey(entryList, (entry) => `${getEntryDate(entry)}/${entry.id}`).reverse()
    : sortByKey(entryList, (entry) => normalizeText(getEntryName(entry)));
}

export function listRecentlyAdded(entryList, maxCount) {
  return sortByKey(entryList, (entry) => entry.versions[0].createdAt)
    .slice(-maxCount)
    .reverse();
}

/** "Budesonide, Cetirizine, +1". */
export function abbreviateNames(names) {
  const omittedCount = names.length - MAX_LISTED_NAME_COUNT;
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  return omittedCount > 0 ? `${listedNames}, +${omittedCount}` : listedNames;
}
