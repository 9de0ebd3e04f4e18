import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { test } from '@playwright/test';
import { createInstance } from 'i18next';

const I18N_DIRECTORY = path.resolve(import.meta.dirname, '../../mobile/src/i18n');

function readResource(language) {
  const directory = path.join(I18N_DIRECTORY, language);
  const areas = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [
      path.basename(fileName, '.json'),
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    ]);
  return { translation: Object.fromEntries(areas) };
}

const i18n = createInstance();
await i18n.init({
  resources: { en: readResource('en'), de: readResource('de') },
  interpolation: { escapeValue: false },
});

export const getProjectLanguage = () => test.info().project.use.locale.split('-')[0];

/** Returns the app's text for `key` in the running project's language. */
export function translate(key, values) {
  return i18n.t(key, { ...values, lng: getProjectLanguage() });
}
