import germanSyllables from './germanSyllables.json';
import { LONG_WORD_PATTERN, hyphenateText } from './hyphenateText';
import { resources } from './resources';

const listTexts = (value) =>
  typeof value === 'string' ? value : Object.values(value).flatMap(listTexts);

it('inserts soft hyphens between the syllables of a long German word', () => {
  expect(hyphenateText('Ihre Gesundheitsakte.')).toBe('Ihre Gesund\u00ADheits\u00ADakte.');
});

it.each(['Prescriptions', 'constructor', 'Müller-Lindt'])('leaves "%s" unchanged', (text) => {
  expect(hyphenateText(text)).toBe(text);
});

it('lists every long word of the German texts (npm run generate:hyphenation)', () => {
  const words = listTexts(resources.de.translation).flatMap(
    (text) => text.replace(/{{.*?}}/g, ' ').match(LONG_WORD_PATTERN) ?? [],
  );

  expect(words.filter((word) => !Object.hasOwn(germanSyllables, word))).toEqual([]);
});
