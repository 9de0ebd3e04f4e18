// The notation of a German spreadsheet, whatever the app's language.
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import Papa from 'papaparse';

// Without it, Excel reads the file as Windows-1252.
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;
const NUMBER_OR_DATE_PATTERN = /^[\d\s.,:/%€()e+-]+$/i;
// "März 2027", "JAN-27" and "1 May" become dates, and "WAHR" a boolean.
const MONTH_PATTERN =
  /^(?=.*\d)[\d\s.,/-]*(?:jan|feb|m[aä]r|mrz|apr|ma[iy]|ju[ln]|aug|sep|o[ck]t|nov|de[cz])\p{L}{0,6}[\d\s.,/-]*$/iu;
const BOOLEAN_PATTERN = /^\s*(?:true|false|wahr|falsch)\s*$/i;
const CONVERTED_PATTERNS = [
  FORMULA_PATTERN,
  NUMBER_OR_DATE_PATTERN,
  MONTH_PATTERN,
  BOOLEAN_PATTERN,
];

/** Quotes do not keep a spreadsheet from evaluating or converting a cell. An apostrophe does. */
export const formatTextCell = (text) =>
  text && CONVERTED_PATTERNS.some((pattern) => pattern.test(text)) ? `'${text}` : text;

/** Takes a calendar date, an ISO timestamp or null. */
export const formatDateCell = (date) => date && format(parseISO(date), 'dd.MM.yyyy');

export const formatAmountCell = (cents) =>
  Number.isInteger(cents) ? (cents / 100).toFixed(2).replace('.', ',') : null;

/** `rows` are lists of cells, the headings first. */
export const serializeCsv = (rows) =>
  `${BYTE_ORDER_MARK}${Papa.unparse(rows, { delimiter: ';' })}\r\n`;
