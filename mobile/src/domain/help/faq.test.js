import { createInstance } from 'i18next';

import { listFaqTopics, searchFaqTopics } from './faq';
import { resources } from '../../i18n/resources';

async function searchEntryIds(language, query) {
  const t = await createInstance().init({ resources, lng: language, nsSeparator: false });
  return searchFaqTopics(listFaqTopics(t), query).flatMap((topic) =>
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
