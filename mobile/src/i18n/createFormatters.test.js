import { createFormatters } from './createFormatters';

it.each([
  ['en', 'formatDate', '1984-06-14', '14 June 1984'],
  ['de', 'formatDate', '1984-06-14', '14. Juni 1984'],
  ['en', 'formatTime', '2027-01-04T17:42:00Z', '18:42'],
  ['en', 'formatMoney', 114840, '€1,148.40'],
  ['de', 'formatMoney', 114840, '1.148,40\u00a0€'],
  ['en', 'formatByteCount', 1500, '2 KB'],
  ['de', 'formatByteCount', 1_150_000, '1,1 MB'],
])('in %s, %s(%j) is "%s"', (language, formatterName, value, expected) => {
  expect(createFormatters(language)[formatterName](value)).toBe(expected);
});
