import { normalizeText } from './normalizeText';

const UMLAUT_SPELLINGS = { ä: 'ae', ö: 'oe', ü: 'ue' };

/** "Müller" is also typed as "Muller" or "Mueller". */
export function listSpellings(text) {
  const lowerCaseText = text.normalize('NFC').toLowerCase();
  const transcribedText = lowerCaseText.replace(/[äöü]/g, (umlaut) => UMLAUT_SPELLINGS[umlaut]);
  const spelling = normalizeText(text);
  return [spelling, transcribedText === lowerCaseText ? spelling : normalizeText(transcribedText)];
}

/** Whether `searchText`, which joins the spellings of a text, has one of a word's `spellings`. */
export const includesWord = (searchText, spellings) =>
  spellings.some((spelling) => searchText.includes(spelling));
