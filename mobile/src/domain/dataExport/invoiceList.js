import { formatAmountCell, formatDateCell, formatTextCell, serializeCsv } from '../csv';
import { isDecided } from '../invoices/shares';
import { describeName } from '../record/alternatives';

const formatBoolean = (value, t) => t(value ? 'dataExport.csv.yes' : 'dataExport.csv.no');

const buildInvoiceColumns = (names, formatCell) =>
  Object.fromEntries(names.map((name) => [name, ({ invoice }) => formatCell(invoice?.[name])]));

/** Leaves the cell empty while nothing has been paid or decided. */
const formatReceivedCell = (share) =>
  share && (isDecided(share) || share.receivedCents > 0)
    ? formatAmountCell(share.receivedCents)
    : null;
const formatPendingCell = (share) => formatAmountCell(share?.pendingCents || null);

/**
 * By the key of the heading, under `dataExport.csv.columns`. A row that was resent has no `shares`
 * and so no amounts, which keeps the sum of a column true.
 */
const COLUMNS = {
  reference: ({ reference }) => reference,
  type: ({ type }, { t }) => t(`submissions.types.${type}`),
  status: ({ state }, { t }) =>
    state ? t(`submissions.statuses.${state}`) : t('dataExport.csv.draft'),
  sentAt: ({ sentAt }) => formatDateCell(sentAt),
  person: ({ invoice }, { t, people }) =>
    formatTextCell(describeName(people.get(invoice?.personId), t)),
  ...buildInvoiceColumns(['provider'], formatTextCell),
  ...buildInvoiceColumns(['invoiceDate', 'treatmentDate', 'dueDate', 'paidDate'], formatDateCell),
  invoiced: ({ shares }) => formatAmountCell(shares?.amountCents),
  reimbursed: ({ shares }) => formatReceivedCell(shares?.insurer),
  reimbursedAt: ({ reimbursement }) => formatDateCell(reimbursement?.postedAt),
  insurerPending: ({ shares }) => formatPendingCell(shares?.insurer),
  beihilfeFiledDate: ({ invoice }) => formatDateCell(invoice?.beihilfeFiledDate),
  beihilfeReceived: ({ shares }) => formatReceivedCell(shares?.beihilfe),
  beihilfePending: ({ shares }) => formatPendingCell(shares?.beihilfe),
  own: ({ shares }) =>
    shares?.amountCents && shares.unassignedCents === 0 ? formatAmountCell(shares.ownCents) : null,
  ...buildInvoiceColumns(['payee', 'iban'], formatTextCell),
  paymentReference: ({ invoice }) => formatTextCell(invoice?.reference),
  foreign: ({ foreign }, { t }) => formatBoolean(foreign, t),
  originalPosted: ({ foreign, originalPosted }, { t }) =>
    foreign ? formatBoolean(originalPosted, t) : null,
  pageCount: ({ pageCount }) => pageCount,
  note: ({ note }) => formatTextCell(note),
  ...buildInvoiceColumns(['privateNote'], formatTextCell),
  rejectReason: ({ rejectReason }) => formatTextCell(rejectReason),
  replaces: ({ replacesId }, { rowsById }) => rowsById.get(replacesId)?.reference,
  directory: ({ directory, files }) => (files.length > 0 ? directory : null),
};

/**
 * Lists the invoices and prescriptions among `rows` in the notation of a German spreadsheet, in
 * either language. `people` are the record's by id.
 */
export function buildInvoiceCsv(rows, { t, people }) {
  const hasBeihilfe = rows.some(({ shares }) => shares?.beihilfe);
  const names = Object.keys(COLUMNS).filter((name) => hasBeihilfe || !name.startsWith('beihilfe'));
  const context = { t, people, rowsById: new Map(rows.map((row) => [row.id, row])) };
  return serializeCsv([
    names.map((name) => t(`dataExport.csv.columns.${name}`)),
    ...rows
      .filter(({ type }) => type !== 'contractDoc')
      .map((row) => names.map((name) => COLUMNS[name](row, context))),
  ]);
}
