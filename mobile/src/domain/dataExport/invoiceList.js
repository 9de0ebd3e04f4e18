import { mapWithoutBlocking } from '../../utils/mapWithoutBlocking';
import { sortByKey } from '../../utils/sortByKey';
import { formatAmountCell, formatDateCell, formatTextCell, serializeCsv } from '../csv';
import { getUndisputedValue } from '../invoices/invoices';
import { isDecided } from '../invoices/shares';
import { describeName } from '../record/alternatives';
import { isPaperClaimId } from '../submissions/paperClaims';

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

const omitCell = () => null;

/** For an invoice of which the phone has the private details, but not the insurer's submission. */
const DETAIL_COLUMNS = {
  ...COLUMNS,
  type: omitCell,
  status: (_row, { t }) => t('dataExport.csv.unknownStatus'),
  invoiced: ({ invoice }) => formatAmountCell(invoice.amountCents ?? invoice.statedAmountCents),
  reimbursed: ({ invoice }) => formatAmountCell(invoice.postalReimbursementCents),
  beihilfeReceived: ({ invoice }) => formatAmountCell(invoice.beihilfePaidCents),
  foreign: omitCell,
  directory: omitCell,
};

function listDetailRows(invoices, rows) {
  const listedIds = new Set(rows.map(({ invoiceId }) => invoiceId));
  const unlistedEntries = [...invoices.values()].filter(
    ({ id }) => !listedIds.has(id) && !isPaperClaimId(id),
  );
  return sortByKey(unlistedEntries, ({ versions }) => versions[0].createdAt).map((entry) => ({
    invoice: getUndisputedValue(entry),
  }));
}

/**
 * Resolves to a list of the invoices and prescriptions among `rows`, and of the record's `invoices`
 * that no row has, in the notation of a German spreadsheet. `invoices` and `people` are by id.
 */
export async function buildInvoiceCsv(rows, { t, invoices, people }) {
  const detailRows = listDetailRows(invoices, rows);
  const hasBeihilfe = [...detailRows, ...rows].some(
    ({ shares, invoice }) =>
      shares?.beihilfe || invoice?.beihilfeFiledDate || invoice?.beihilfePaidCents,
  );
  const names = Object.keys(COLUMNS).filter((name) => hasBeihilfe || !name.startsWith('beihilfe'));
  const context = {
    t,
    people,
    rowsById: new Map(rows.filter(({ id }) => id).map((row) => [row.id, row])),
  };
  const buildLines = (lineRows, columns) =>
    mapWithoutBlocking(lineRows, (row) => names.map((name) => columns[name](row, context)));
  return serializeCsv([
    names.map((name) => t(`dataExport.csv.columns.${name}`)),
    ...(await buildLines(detailRows, DETAIL_COLUMNS)),
    ...(await buildLines(
      rows.filter(({ type }) => type !== 'contractDoc'),
      COLUMNS,
    )),
  ]);
}
