import germanTexts from '../../i18n/de/record.json';
import englishTexts from '../../i18n/en/record.json';
import { normalizeText } from '../normalizeText';

/** Ignores case, diacritics and separators. Every letter, digit and other sign counts. */
const normalizeName = (name) => normalizeText(name).replace(/[\s,()\u2010-\u2015-]/g, '') || name;

/** "Influenza (flu)" is also "Influenza" and "flu". */
const splitSynonyms = (name) => [name, ...name.split(/[()]/).filter(Boolean)];

// Entries store these texts, so a suggestion that is reworded must keep its old text as a synonym.
const SYNONYM_LISTS = Object.keys(englishTexts.suggestions.vaccine).map((id) =>
  [englishTexts, germanTexts].flatMap(({ suggestions }) => splitSynonyms(suggestions.vaccine[id])),
);

const SYNONYMS_BY_NAME = new Map(
  SYNONYM_LISTS.flatMap((synonyms) => synonyms.map((name) => [normalizeName(name), synonyms])),
);

/** Returns the names of a suggested vaccine in both languages, or else only `name`. */
export const listVaccineSynonyms = (name) => SYNONYMS_BY_NAME.get(normalizeName(name)) ?? [name];

/** Two names have the same key if they are spellings or translations of each other. */
export const getVaccineKey = (name) => normalizeName(listVaccineSynonyms(name)[0]);

/** Keeps the first of the `names` with each key. */
export function listDistinctVaccines(names) {
  const keys = names.map(getVaccineKey);
  return names.filter((_name, index) => keys.indexOf(keys[index]) === index);
}

/** Whether any name of the vaccine `name` contains the typed `text`. */
export function isVaccineMatch(name, text) {
  const normalizedText = normalizeName(text.trim());
  return listVaccineSynonyms(name).some((other) => normalizeName(other).includes(normalizedText));
}
