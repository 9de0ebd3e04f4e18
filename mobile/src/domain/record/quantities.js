// Reads the number and the unit of an amount that is stored as the user typed it.
import { normalizeInput } from '../normalizeInput';
import { normalizeText } from '../normalizeText';

/** @typedef {{ value: number, unit: string }} Quantity `unit` is as typed, and can be empty. */

/** The spellings of each unit after `normalizeText`. */
const UNIT_SPELLINGS = {
  tablet: ['tablet', 'tablets', 'tab', 'tabs', 'tablette', 'tabletten', 'tbl', 'tabl'],
  capsule: ['capsule', 'capsules', 'kapsel', 'kapseln', 'kps'],
  suppository: ['suppository', 'suppositories', 'zapfchen', 'zaepfchen'],
  sachet: ['sachet', 'sachets', 'beutel', 'btl'],
  puff: ['puff', 'puffs', 'hub', 'hube', 'huebe', 'spruhstoss', 'spruhstosse'],
  drop: ['drop', 'drops', 'tropfen', 'tr', 'trpf'],
  ml: ['ml', 'millilitre', 'millilitres', 'milliliter', 'milliliters'],
  mg: ['mg'],
  g: ['g'],
  iu: ['iu', 'ie', 'unit', 'units', 'einheit', 'einheiten'],
};
const PIECE_UNITS = ['tablet', 'capsule', 'suppository', 'sachet', 'puff'];

const FRACTION_PATTERN = /^(?:(\d+) )?(\d) ?\/ ?([1-9])(?![\d.,/])/;
const DECIMAL_PATTERN = /^(?:\d+(?:[.,]\d+)?|[.,]\d+)/;
// "1.000" is one in English and a thousand in German.
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const UNIT_PATTERN = /^\p{L}[\p{L}. -]*$/u;

/** Also turns "1½" into "1 1/2", and the Arabic decimal separator into a point. */
export function normalizeNumberText(text) {
  return normalizeInput(text)
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace(/\u2044/g, '/')
    .replace(/[\u066b\u060c]/g, '.')
    .replace(/\s+/g, ' ')
    .trim();
}

function readLeadingNumber(text) {
  const fraction = FRACTION_PATTERN.exec(text);
  if (fraction) {
    const [match, whole = 0, numerator, denominator] = fraction;
    return { value: Number(whole) + numerator / denominator, length: match.length };
  }
  const [match] = DECIMAL_PATTERN.exec(text) ?? [];
  if (!match || AMBIGUOUS_NUMBER_PATTERN.test(match)) return null;
  return { value: Number(match.replace(',', '.')), length: match.length };
}

/**
 * Ignores a remark in brackets. Returns null unless the rest is one number and an optional unit,
 * as for "1–2 tablets" or "a little".
 *
 * @returns {Quantity | null}
 */
export function parseQuantity(amount) {
  const text = normalizeNumberText((amount ?? '').replace(/\([^)]*\)/g, ' '));
  const number = readLeadingNumber(text);
  if (!number) return null;
  const unit = text.slice(number.length).trim();
  return unit === '' || UNIT_PATTERN.test(unit) ? { value: number.value, unit } : null;
}

const toSpelling = (unit) => normalizeText(unit).replace(/[. ]/g, '');

/** Returns the key of UNIT_SPELLINGS that `unit` spells, or undefined. */
export function findUnitName(unit) {
  const spelling = toSpelling(unit);
  return Object.keys(UNIT_SPELLINGS).find((name) => UNIT_SPELLINGS[name].includes(spelling));
}

const toSingular = (unit) => toSpelling(unit).replace(/(?:e?s|e?n|e)$/, '');
const getUnitKey = (unit) => findUnitName(unit) ?? toSingular(unit);

/**
 * Returns how many `unit`s `amount` is, or null if it has no number or another unit. A bare number
 * counts pieces: "½" is half a tablet, but it says nothing about millilitres.
 */
export function convertAmount(amount, unit) {
  const quantity = parseQuantity(amount);
  if (!quantity) return null;
  const unitKey = getUnitKey(unit);
  const isPieceCount = quantity.unit === '' && PIECE_UNITS.includes(unitKey);
  return isPieceCount || getUnitKey(quantity.unit) === unitKey ? quantity.value : null;
}
