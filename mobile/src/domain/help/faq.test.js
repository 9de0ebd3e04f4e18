import { createInstance } from 'i18next';

import { listFaqTopics, searchFaqTopics } from './faq';
import { resources } from '../../i18n/resources';

const SYSTEM_LABELS = {
  en: ['Alarms & reminders'],
  de: ['Nicht stören', 'Wecker und Erinnerungen', 'Stopp erzwingen', 'Nicht eingeschränkt'],
};

const createTranslator = (language) =>
  createInstance().init({ resources, lng: language, nsSeparator: false });

const listTexts = (value) =>
  typeof value === 'string' ? [value] : Object.values(value).flatMap(listTexts);

async function searchEntryIds(language, query) {
  const t = await createTranslator(language);
  return searchFaqTopics(listFaqTopics(t), query, t('help.faq.stopWords')).flatMap((topic) =>
    topic.entries.map((entry) => `${topic.id}.${entry.id}`),
  );
}

it.each([
  ['en', 'free', 'start.cost'],
  ['en', 'BATTERY', 'reminders.battery'],
  ['en', 'force stop', 'reminders.battery'],
  ['en', 'key  lost?', 'sync.lostKey'],
  ['en', 'invoice abroad', 'submissions.foreign'],
  ['en', "doctor's letters", 'record.contents'],
  ['de', 'schlussel verloren', 'sync.lostKey'],
  ['en', 'refund', 'mailbox.reimbursement'],
  ['de', 'Handy verloren', 'access.lostPhone'],
  ['de', 'Grösse', 'submissions.limits'],
])('in %s, finds "%s" in %s', async (language, query, expectedId) => {
  expect(await searchEntryIds(language, query)).toContain(expectedId);
});

it('finds only entries that contain every word', async () => {
  expect(await searchEntryIds('en', 'battery pharmacy')).toEqual([]);
});

it.each([
  ['de', 'Kennwort', 'access.forgottenPassword'],
  ['de', 'Kennwort ändern', 'access.changePassword'],
  ['de', 'Konto gesperrt', 'access.locked'],
  ['de', 'Impfpass', 'record.contents'],
  ['de', 'loeschen', 'privacy.deletion'],
  ['de', 'Wie kann ich mich ausloggen?', 'access.signOut'],
  ['en', 'log out', 'access.signOut'],
  ['en', 'How do I change my password?', 'access.changePassword'],
  ['en', 'Where can I change the password', 'access.changePassword'],
])('in %s, answers "%s" with %s first', async (language, query, expectedId) => {
  expect((await searchEntryIds(language, query))[0]).toBe(expectedId);
});

describe.each(['en', 'de'])('in %s', (language) => {
  const { help, ...otherAreas } = resources[language].translation;

  it('every entry has keywords', async () => {
    const entries = listFaqTopics(await createTranslator(language)).flatMap(
      (topic) => topic.entries,
    );

    expect(entries.filter(({ keywords }) => !keywords)).toEqual([]);
  });

  it('every quoted label exists', () => {
    const labels = new Set([...listTexts([otherAreas, help.support]), ...SYSTEM_LABELS[language]]);
    const quotedLabels = listTexts(help.faq.topics).flatMap((text) =>
      [...text.matchAll(/[“„](.+?)[”“]/g)].map((match) => match[1]),
    );

    expect(quotedLabels).not.toEqual([]);
    expect(quotedLabels.filter((label) => !labels.has(label))).toEqual([]);
  });
});
