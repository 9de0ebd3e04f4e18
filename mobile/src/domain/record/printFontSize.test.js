import { chooseFontSize } from './printFontSize';

const buildSections = (rowCount, text = 'Tetanus') => [
  { columns: ['Vaccine', 'Date'], rows: Array.from({ length: rowCount }, () => [text, '']) },
];

it.each([
  [5, 10],
  [35, 8],
  [42, 7],
])('fits %i short rows on one page at %i points', (rowCount, expectedSize) => {
  expect(chooseFontSize(buildSections(rowCount))).toBe(expectedSize);
});

it('counts the lines of a long cell', () => {
  expect(chooseFontSize(buildSections(15, 'With food. '.repeat(12)))).toBeLessThan(10);
});

it('does not use the smallest size for several pages', () => {
  expect(chooseFontSize(buildSections(100))).toBe(8.5);
});
