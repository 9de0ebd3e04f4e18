import germanSyllables from './germanSyllables.json';

const SOFT_HYPHEN = '\u00AD';

export const LONG_WORD_PATTERN = /[a-zäöüß]{10,}/gi;

/** Inserts soft hyphens into the words of `text` that germanSyllables.json lists. */
export function hyphenateText(text) {
  return text.replace(LONG_WORD_PATTERN, (word) =>
    Object.hasOwn(germanSyllables, word)
      ? germanSyllables[word].replaceAll('-', SOFT_HYPHEN)
      : word,
  );
}
