import { format } from 'date-fns/format';
import Papa from 'papaparse';

// Without it, Excel reads the file as Windows-1252.
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;
const NUMBER_OR_DATE_PATTERN = /^[\d\s.,:/%€()e+-]+$/i;

/** Quotes do not keep a spreadsheet from evaluating or converting a cell. An apostrophe does. */
const formatText = (text) =>
  text && (FORMULA_PATTERN.test(text) || NUMBER_OR_DATE_PATTERN.test(text)) ? `'${text}` : text;
const formatDate = (timestamp) => timestamp && format(new Date(timestamp), 'dd.MM.yyyy');
const formatAmount = (cents) =>
  cents === undefined ? null : (cents / 100).toFixed(2).replace('.', ',');
const formatBoolean = (value, t) => t(value ? 'dataExport.csv.yes' : 'dataExport.csv.no');

/** By the key of the heading, under `dataExport.csv.columns`. */
const COLUMNS = {
  reference: ({ reference }) => reference,
  type: ({ type }, t) => t(`submissions.types.${type}`),
  status: ({ status }, t) => t([`submissions.statuses.${status}`, 'dataExport.csv.draft']),
  sentAt: ({ sentAt }) => formatDate(sentAt),
  invoiced: ({ reimbursement }) => formatAmount(reimbursement?.invoicedCents),
  reimbursed: ({ reimbursement }) => formatAmount(reimbursement?.reimbursedCents),
  reimbursedAt: ({ reimbursement }) => formatDate(reimbursement?.postedAt),
  foreign: ({ foreign }, t) => formatBoolean(foreign, t),
  originalPosted: ({ foreign, originalPosted }, t) =>
    foreign ? formatBoolean(originalPosted, t) : null,
  pageCount: ({ pageCount }) => pageCount,
  note: ({ note }) => formatText(note),
  rejectReason: ({ rejectReason }) => formatText(rejectReason),
  directory: ({ directory }) => directory,
};

/** Lists invoices and prescriptions in the notation of a German spreadsheet, in either language. */
export function buildInvoiceCsv(submissions, t) {
  const headings = Object.keys(COLUMNS).map((name) => t(`dataExport.csv.columns.${name}`));
  const rows = submissions
    .filter(({ type }) => type !== 'contractDoc')
    .map((submission) => Object.values(COLUMNS).map((getCell) => getCell(submission, t)));
  return `${BYTE_ORDER_MARK}${Papa.unparse([headings, ...rows], { delimiter: ';' })}\r\n`;
}
