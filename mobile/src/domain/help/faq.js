import { sumBy } from '../../utils/sumBy';
import { normalizeText } from '../normalizeText';
import { includesWord, listSpellings } from '../textSearch';

const listWithIds = (valuesById) =>
  Object.entries(valuesById).map(([id, value]) => ({ id, ...value }));

/**
 * Returns the translated topics, each `{ id, title, summary, entries }`. An entry is
 * `{ id, question, answer, keywords }`; its `keywords` are synonyms that only the search reads.
 */
export function listFaqTopics(t) {
  return listWithIds(t('help.faq.topics', { returnObjects: true })).map((topic) => ({
    ...topic,
    entries: listWithIds(topic.entries),
  }));
}

function listQueryWords(query, stopWords) {
  const words = query.split(/[\s?!.,"“”„]+/).filter(Boolean);
  const normalizedStopWords = normalizeText(stopWords).split(' ');
  const significantWords = words.filter(
    (word) => !normalizedStopWords.includes(normalizeText(word)),
  );
  return (significantWords.length > 0 ? significantWords : words).map(listSpellings);
}

/** Sums the weights of the fields that contain each word. The score is 0 if a word is in none. */
function scoreEntry({ question, answer, keywords }, topicTitle, words) {
  const fields = [
    { text: question, weight: 3 },
    { text: keywords, weight: 3 },
    { text: `${topicTitle} ${answer}`, weight: 1 },
  ].map(({ text, weight }) => ({ searchText: listSpellings(text).join(' '), weight }));
  const wordScores = words.map((spellings) =>
    sumBy(fields, ({ searchText, weight }) => (includesWord(searchText, spellings) ? weight : 0)),
  );
  return wordScores.includes(0) ? 0 : sumBy(wordScores, (score) => score);
}

/**
 * Keeps the entries that contain every word of `query` except the space-separated `stopWords`,
 * and the topics that still have one. The best match comes first.
 */
export function searchFaqTopics(topics, query, stopWords) {
  const words = listQueryWords(query, stopWords);
  return topics
    .map((topic) => ({
      ...topic,
      entries: topic.entries
        .map((entry) => ({ ...entry, score: scoreEntry(entry, topic.title, words) }))
        .filter(({ score }) => score > 0)
        .sort((first, second) => second.score - first.score),
    }))
    .filter((topic) => topic.entries.length > 0)
    .sort((first, second) => second.entries[0].score - first.entries[0].score);
}
