// The notation of a German spreadsheet, whatever the app's language.
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import Papa from 'papaparse';

// Without it, Excel reads the file as Windows-1252.
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;
// "WAHR" becomes a boolean, and "#N/A" an error.
const CONSTANT_PATTERN = /^\s*(?:true|false|wahr|falsch|#\S+)\s*$/i;
// The words that a number, date or time can contain, as in "1e5", "Mo 1. März" and "10:30 AM".
const VALUE_WORD_PATTERNS = [
  /^(?:e|t|z|[ap]m?)$/i,
  /^(?:jan|feb|m[aä]r|mrz|apr|ma[iy]|ju[ln]|aug|sep|o[ck]t|nov|de[cz])\p{L}{0,6}$/iu,
  /^(?:mo|di|mi|do|fr|sa|so|mon|tue|wed|thu|fri|sat|sun|mittwoch|\p{L}+(?:day|tag))$/iu,
];

const isValueWord = (word) => VALUE_WORD_PATTERNS.some((pattern) => pattern.test(word));
const resemblesValue = (text) =>
  /\d/.test(text) && (text.match(/\p{L}+/gu) ?? []).every(isValueWord);
const isConverted = (text) =>
  FORMULA_PATTERN.test(text) || CONSTANT_PATTERN.test(text) || resemblesValue(text);

/** Quotes do not keep a spreadsheet from evaluating or converting a cell. An apostrophe does. */
export const formatTextCell = (text) => (text && isConverted(text) ? `'${text}` : text);

/** Takes a calendar date, an ISO timestamp or null. */
export const formatDateCell = (date) => date && format(parseISO(date), 'dd.MM.yyyy');

export const formatAmountCell = (cents) =>
  Number.isInteger(cents) ? (cents / 100).toFixed(2).replace('.', ',') : null;

/** `rows` are lists of cells, the headings first. */
export const serializeCsv = (rows) =>
  `${BYTE_ORDER_MARK}${Papa.unparse(rows, { delimiter: ';' })}\r\n`;
