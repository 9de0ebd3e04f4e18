import { resources } from './resources';

function listEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

const englishEntries = listEntries(resources.en.translation);
const germanEntries = listEntries(resources.de.translation);

it('has the same keys in English and German', () => {
  const listKeys = (entries) => entries.map(([key]) => key).sort();

  expect(listKeys(germanEntries)).toEqual(listKeys(englishEntries));
});

it('has the same placeholders in English and German', () => {
  const mapPlaceholders = (entries) =>
    Object.fromEntries(entries.map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]));

  expect(mapPlaceholders(germanEntries)).toEqual(mapPlaceholders(englishEntries));
});
