// The notation of a German spreadsheet, whatever the app's language.
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import Papa from 'papaparse';

// Without it, Excel reads the file as Windows-1252.
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;
const NUMBER_OR_DATE_PATTERN = /^[\d\s.,:/%€()e+-]+$/i;

/** Quotes do not keep a spreadsheet from evaluating or converting a cell. An apostrophe does. */
export const formatTextCell = (text) =>
  text && (FORMULA_PATTERN.test(text) || NUMBER_OR_DATE_PATTERN.test(text)) ? `'${text}` : text;

/** Takes a calendar date, an ISO timestamp or null. */
export const formatDateCell = (date) => date && format(parseISO(date), 'dd.MM.yyyy');

export const formatAmountCell = (cents) =>
  Number.isInteger(cents) ? (cents / 100).toFixed(2).replace('.', ',') : null;

/** `rows` are lists of cells, the headings first. */
export const serializeCsv = (rows) =>
  `${BYTE_ORDER_MARK}${Papa.unparse(rows, { delimiter: ';' })}\r\n`;
