import fc from 'fast-check';

import {
  normalizeDigits,
  normalizeIdentifier,
  normalizeInput,
  normalizePostcode,
} from './normalizeInput';

const PROPERTY_OPTIONS = { seed: 12 };
const INVISIBLE_CHARACTERS =
  '\u00ad\u034f\u061c\u200b\u200e\u202a\u202c\u2060\u2068\u2069\ufe0f\ufeff';

const createTextArbitrary = (characters) => fc.string({ unit: fc.constantFrom(...characters) });

// The digits of mathmono follow four other runs of digits without a gap.
const numberingSystems = fc.constantFrom(
  'arab',
  'arabext',
  'deva',
  'beng',
  'thai',
  'mymr',
  'fullwide',
  'adlm',
  'mathmono',
);

function convertDigits(text, numberingSystem) {
  const { format } = new Intl.NumberFormat('en', { numberingSystem });
  return text.replace(/\d/g, format);
}

it('converts the digits of any script and changes nothing else', () => {
  fc.assert(
    fc.property(createTextArbitrary('0123456789 ,.-€aß²'), numberingSystems, (text, system) => {
      expect(normalizeDigits(convertDigits(text, system))).toBe(text);
    }),
    PROPERTY_OPTIONS,
  );
});

it('removes invisible characters at any index', () => {
  fc.assert(
    fc.property(fc.string(), createTextArbitrary(INVISIBLE_CHARACTERS), (text, separator) => {
      expect(normalizeInput(separator + [...text].join(separator))).toBe(text.trim());
    }),
    PROPERTY_OPTIONS,
  );
});

it('reads an identifier in any case, grouping and script of digits', () => {
  const identifiers = createTextArbitrary('ACKVXY0123456789');
  const separators = createTextArbitrary(` -./\u00a0\u2013\u02bc${INVISIBLE_CHARACTERS}`);

  fc.assert(
    fc.property(identifiers, separators, numberingSystems, (identifier, separator, system) => {
      const text = convertDigits([...identifier.toLowerCase()].join(separator), system);
      expect(normalizeIdentifier(text)).toBe(identifier);
    }),
    PROPERTY_OPTIONS,
  );
});

it.each([
  ['D-01097', '01097'],
  ['de – 01097', '01097'],
  ['D01097', '01097'],
  ['01 097', '01097'],
  ['\u200f٠١٠٩٧ ', '01097'],
  ['6020', '6020'],
  ['6291\u00a0 ab', '6291 AB'],
  ['00\u2011950', '00-950'],
  ['D02 X285', 'D02 X285'],
])('normalizes the postcode %j to %j', (text, expectedPostcode) => {
  expect(normalizePostcode(text)).toBe(expectedPostcode);
});
