import { formatAmountCell, formatDateCell, formatTextCell, serializeCsv } from '../csv';

const formatBoolean = (value, t) => t(value ? 'dataExport.csv.yes' : 'dataExport.csv.no');

/** By the key of the heading, under `dataExport.csv.columns`. */
const COLUMNS = {
  reference: ({ reference }) => reference,
  type: ({ type }, t) => t(`submissions.types.${type}`),
  status: ({ status }, t) => t([`submissions.statuses.${status}`, 'dataExport.csv.draft']),
  sentAt: ({ sentAt }) => formatDateCell(sentAt),
  invoiced: ({ reimbursement }) => formatAmountCell(reimbursement?.invoicedCents),
  reimbursed: ({ reimbursement }) => formatAmountCell(reimbursement?.reimbursedCents),
  reimbursedAt: ({ reimbursement }) => formatDateCell(reimbursement?.postedAt),
  foreign: ({ foreign }, t) => formatBoolean(foreign, t),
  originalPosted: ({ foreign, originalPosted }, t) =>
    foreign ? formatBoolean(originalPosted, t) : null,
  pageCount: ({ pageCount }) => pageCount,
  note: ({ note }) => formatTextCell(note),
  rejectReason: ({ rejectReason }) => formatTextCell(rejectReason),
  directory: ({ directory }) => directory,
};

/** Lists invoices and prescriptions in the notation of a German spreadsheet, in either language. */
export function buildInvoiceCsv(submissions, t) {
  const headings = Object.keys(COLUMNS).map((name) => t(`dataExport.csv.columns.${name}`));
  const rows = submissions
    .filter(({ type }) => type !== 'contractDoc')
    .map((submission) => Object.values(COLUMNS).map((getCell) => getCell(submission, t)));
  return serializeCsv([headings, ...rows]);
}
