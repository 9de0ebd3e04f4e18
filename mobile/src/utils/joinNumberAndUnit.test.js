import fc from 'fast-check';

import { joinNumberAndUnit } from './joinNumberAndUnit';

it.each([
  ['Prednisolone 20 mg', 'Prednisolone 20_mg'],
  ['Budesonide 200 µg', 'Budesonide 200_µg'],
  ['2,5 ml (1.000 IE)', '2,5_ml (1.000_IE)'],
  ['1½ tablets', '1½_tablets'],
  ['38.9 °C', '38.9_°C'],
  ['7 h 25 min ago', '7_h 25_min ago'],
  ['until 21 January 2027', 'until 21_January 2027'],
  ['bis 30. September', 'bis 30._September'],
])('joins the numbers of %j to their units', (text, expectedText) => {
  expect(joinNumberAndUnit(text).replaceAll('\u00A0', '_')).toBe(expectedText);
});

it.each([
  'at 07:00 and 19:00',
  'in 2027 alone',
  'Page 2 is unreadable',
  '€36.00 less',
  'U9 check-up',
  'DE89 3704 0044',
  '12 Leistungsabrechnungen',
])('leaves %j unchanged', (text) => {
  expect(joinNumberAndUnit(text)).toBe(text);
});

it('changes nothing but the kind of space', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'  12.,½mgä(:$') });

  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(joinNumberAndUnit(text).replaceAll('\u00A0', ' ')).toBe(text);
    }),
    { seed: 1 },
  );
});
