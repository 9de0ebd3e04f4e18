import fc from 'fast-check';

import { convertAmount, parseQuantity } from './quantities';

describe('parseQuantity', () => {
  it.each([
    ['1 tablet', 1, 'tablet'],
    ['½', 0.5, ''],
    ['1/2 Tablette', 0.5, 'Tablette'],
    ['1½ tablets', 1.5, 'tablets'],
    ['1 1/2', 1.5, ''],
    ['¾ Tbl.', 0.75, 'Tbl.'],
    ['2,5 ml', 2.5, 'ml'],
    ['2.5ml', 2.5, 'ml'],
    [',5 ml', 0.5, 'ml'],
    ['0,125 mg', 0.125, 'mg'],
    ['٢٫٥ ml', 2.5, 'ml'],
    ['\u200f 5\u00a0ml ', 5, 'ml'],
    ['5 ml (200 mg)', 5, 'ml'],
  ])('reads %j', (amount, value, unit) => {
    expect(parseQuantity(amount)).toEqual({ value, unit });
  });

  it.each([
    null,
    '',
    'a little',
    '1-2 tablets',
    '1–2',
    '1-0-1',
    '2 x 1 tablet',
    '1 or 2',
    '1/0',
    '11/2',
    '1/25',
    '1.000 IE',
    '1,250 mg',
    '1 000 IE',
    '-1',
    '10 mg/kg',
  ])('returns null for %j', (amount) => {
    expect(parseQuantity(amount)).toBeNull();
  });

  it('reads a decimal number with either separator', () => {
    const hundredths = fc.integer({ min: 1, max: 99_999 });
    fc.assert(
      fc.property(hundredths, fc.constantFrom('.', ','), (count, separator) => {
        const amount = `${String(count / 100).replace('.', separator)} ml`;

        expect(parseQuantity(amount).value).toBe(count / 100);
      }),
      { seed: 16 },
    );
  });
});

describe('convertAmount', () => {
  it.each([
    ['1 tablet', 'tablets', 1],
    ['½ Tbl.', 'tablets', 0.5],
    ['½', 'Tabletten', 0.5],
    ['2 Hübe', 'Hub', 2],
    ['2,5 ML', 'ml', 2.5],
    ['1 patch', 'patches', 1],
    ['1 Spritze', 'Spritzen', 1],
    ['2', '', 2],
  ])('counts %j in %j as %d', (amount, unit, expected) => {
    expect(convertAmount(amount, unit)).toBe(expected);
  });

  it.each([
    ['20 drops', 'ml'],
    ['400 mg', 'tablets'],
    ['1', 'ml'],
    ['1 halbe Tablette', 'Tabletten'],
    ['1 tablet and a half', 'tablets'],
    ['1 tablet', ''],
    ['as prescribed', 'tablets'],
  ])('returns null for %j in %j', (amount, unit) => {
    expect(convertAmount(amount, unit)).toBeNull();
  });
});
