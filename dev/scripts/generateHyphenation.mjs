// Writes the syllables of the long words in the German texts. The patterns weigh 750 kB, so the
// app ships this list in their place.
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import germanHyphenator from 'hyphen/de/index.js';

import { MOBILE_DIRECTORY } from '../stack/paths.mjs';

const I18N_DIRECTORY = path.join(MOBILE_DIRECTORY, 'src/i18n');
// Equals LONG_WORD_PATTERN in mobile/src/i18n/hyphenateText.js.
const LONG_WORD_PATTERN = /[a-zäöüß]{10,}/gi;

function listTexts(value) {
  return typeof value === 'string'
    ? value.replace(/{{.*?}}/g, ' ')
    : Object.values(value).flatMap(listTexts);
}

/** Drops each break that would leave fewer than four letters of `word` on a line. */
function hyphenateWord(word) {
  return germanHyphenator
    .hyphenateSync(word, { hyphenChar: '-' })
    .replace(/(?<=^.{1,3})-|-(?=.{1,3}$)/g, '');
}

const germanDirectory = path.join(I18N_DIRECTORY, 'de');
const words = readdirSync(germanDirectory)
  .filter((fileName) => fileName.endsWith('.json'))
  .map((fileName) => JSON.parse(readFileSync(path.join(germanDirectory, fileName), 'utf8')))
  .flatMap(listTexts)
  .flatMap((text) => text.match(LONG_WORD_PATTERN) ?? []);
const entries = [...new Set(words)].sort().map((word) => [word, hyphenateWord(word)]);

writeFileSync(
  path.join(I18N_DIRECTORY, 'germanSyllables.json'),
  `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`,
);
