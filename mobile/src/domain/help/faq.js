import { normalizeText } from '../normalizeText';

const listWithIds = (valuesById) =>
  Object.entries(valuesById).map(([id, value]) => ({ id, ...value }));

/**
 * Returns the translated topics, each `{ id, title, summary, entries }`. An entry is
 * `{ id, question, answer, keywords? }`; its `keywords` are synonyms that only the search reads.
 */
export function listFaqTopics(t) {
  return listWithIds(t('help.faq.topics', { returnObjects: true })).map((topic) => ({
    ...topic,
    entries: listWithIds(topic.entries),
  }));
}

/** Keeps the entries that contain every word of `query`, and the topics that still have one. */
export function searchFaqTopics(topics, query) {
  const words = normalizeText(query).split(/[\s?!.,]+/);

  function matchesQuery(...texts) {
    const text = normalizeText(texts.join(' '));
    return words.every((word) => text.includes(word));
  }

  return topics
    .map((topic) => ({
      ...topic,
      entries: topic.entries.filter(({ question, answer, keywords }) =>
        matchesQuery(topic.title, question, answer, keywords),
      ),
    }))
    .filter((topic) => topic.entries.length > 0);
}
