import { buildPaperRows, isPaperClaimId } from './paperClaims';
import { countPages } from './submissions';
import { sumBy } from '../../utils/sumBy';
import { getAmountCents } from '../invoices/insurerPayments';
import { getUndisputedValue, isKept, isToPay } from '../invoices/invoices';
import { computeShares, isBeihilfeAwaited, isShort } from '../invoices/shares';

/**
 * One submission or kept invoice, with the fields of the server's detail and those below.
 *
 * @typedef {object} SubmissionRow
 * @property {'draft' | 'queued' | 'uploading' | 'sent' | 'received' | 'rejected'} status
 *   'draft' is a kept invoice.
 * @property {string} state What the status chip says: `status`, refined by resends and payments.
 * @property {boolean} isOnOtherPhone It is queued on another phone, and only its details are here.
 * @property {string | null} replacedById Also set while the replacement is only queued.
 * @property {boolean} isCounted Of all submissions of one invoice, only the latest is counted.
 * @property {string} invoiceId The id of the first submission, which the `invoice` entry has too.
 * @property {object | null} invoice The value of that entry, without disputed figures.
 * @property {boolean} isDisputed The phones disagree on a figure, which counts as not entered.
 * @property {string} enteredAt When the invoice was first kept, queued or sent.
 * @property {number | null} amountCents
 * @property {import('../invoices/shares').Shares | null} shares
 *   Null for a contract document and a row that is not counted.
 * @property {boolean} isToPay
 * @property {boolean} isOpen The insurer's answer or a payment of Beihilfe is awaited.
 * @property {boolean} isSettled
 * @property {boolean} needsFix It is rejected, and neither resent nor dismissed.
 * @property {boolean} isOriginalDue The paper original is still to be posted.
 */

const AWAITED_STATUSES = ['queued', 'uploading', 'sent'];

// The values of the fields that only the server's copy is sure to have.
const UNSENT_DEFAULTS = {
  reference: null,
  sentAt: null,
  rejectReason: null,
  originalPosted: false,
  replacesId: null,
  replacedById: null,
  reimbursement: null,
};

function buildEntrySubmission({ id, value, versions }) {
  const isOnOtherPhone = !isKept(value);
  return {
    id,
    type: value.type ?? 'invoice',
    foreign: value.foreign,
    note: value.note,
    files: value.attachments,
    pageCount: countPages(value.attachments),
    status: isOnOtherPhone ? 'queued' : 'draft',
    createdAt: value.keptAt ?? versions[0].createdAt,
    isOnOtherPhone,
  };
}

/** Returns the submissions by id. The server's copy wins over the queue's, and that over an entry. */
function mergeSources({ serverSubmissions, localSubmissions, invoices, isIndexComplete }) {
  const rowsById = new Map();
  function addRow(submission) {
    if (!rowsById.has(submission.id))
      rowsById.set(submission.id, { ...UNSENT_DEFAULTS, ...submission });
  }
  serverSubmissions.forEach((submission) => rowsById.set(submission.id, submission));
  localSubmissions.forEach(addRow);
  for (const entry of invoices.values()) {
    const isListed = isKept(entry.value) || (isIndexComplete && !isPaperClaimId(entry.id));
    if (isListed && !rowsById.has(entry.id)) addRow(buildEntrySubmission(entry));
  }
  return rowsById;
}

/** Gives a queued resend the effect that the server will give it. */
function linkLocalReplacements(rowsById, localSubmissions) {
  for (const { id } of localSubmissions) {
    const row = rowsById.get(id);
    const replacedRow = rowsById.get(row.replacesId);
    if (replacedRow?.replacedById !== null) continue;
    const originalPosted = row.originalPosted || (row.foreign && replacedRow.originalPosted);
    rowsById.set(replacedRow.id, { ...replacedRow, replacedById: id });
    rowsById.set(id, { ...row, originalPosted });
  }
}

/** Returns `row` and the rows that it replaces, the first submission first. */
function listChain(row, rowsById) {
  const replacedRow = rowsById.get(row.replacesId);
  return replacedRow ? [...listChain(replacedRow, rowsById), row] : [row];
}

/** Money that was paid on a rejected submission still belongs to the invoice. */
function combineReimbursements(row, chain) {
  const reimbursements = chain
    .filter((other) => other === row || other.reimbursement?.reimbursedCents > 0)
    .flatMap(({ reimbursement }) => reimbursement ?? []);
  if (reimbursements.length <= 1) return reimbursements[0] ?? null;
  return {
    ...reimbursements.at(-1),
    invoicedCents: Math.max(...reimbursements.map(({ invoicedCents }) => invoicedCents)),
    reimbursedCents: sumBy(reimbursements, ({ reimbursedCents }) => reimbursedCents),
    items: reimbursements.flatMap(({ items }) => items),
  };
}

function getEnteredAt({ createdAt }, entry) {
  const entryCreatedAt = entry?.versions[0].createdAt ?? createdAt;
  return Date.parse(entryCreatedAt) < Date.parse(createdAt) ? entryCreatedAt : createdAt;
}

function joinInvoice(row, rowsById, invoices) {
  const chain = listChain(row, rowsById);
  const [firstRow] = chain;
  // Another phone resent the same rejection first, so the server refuses this one.
  const isDuplicate = chain.length > 1 && chain.at(-2).replacedById !== row.id;
  const isCounted = row.replacedById === null && !isDuplicate;
  const entry = invoices.get(firstRow.id);
  const invoice = entry ? getUndisputedValue(entry) : null;
  const reimbursement = combineReimbursements(row, chain);
  return {
    ...row,
    isOnOtherPhone: row.isOnOtherPhone ?? false,
    isCounted,
    invoiceId: firstRow.id,
    invoice,
    isDisputed: invoice !== null && invoice !== entry.value,
    isToPay: isCounted && invoice !== null && isToPay(entry.value, row.type),
    enteredAt: getEnteredAt(firstRow, entry),
    reimbursement,
    amountCents: getAmountCents({ invoice, reimbursement }),
  };
}

function getState({ status, replacedById, isOnOtherPhone, postalStatementOn }, shares) {
  if (replacedById !== null) return 'resent';
  if (isOnOtherPhone) return 'otherPhone';
  if (status === 'draft') return 'kept';
  if (!shares || !['sent', 'received'].includes(status)) return status;
  const { insurer, beihilfe, isSettled } = shares;
  if (isShort(insurer)) return insurer.state;
  if (isSettled) return beihilfe && isShort(beihilfe) ? 'reduced' : 'settled';
  if (insurer.receivedCents > 0) return 'reimbursed';
  return insurer.state === 'paid' || postalStatementOn ? 'received' : status;
}

function deriveProgress(row, shares) {
  const { status, isCounted, reference } = row;
  // A statement shows that the insurer has dealt with the invoice.
  const hasStatement = Boolean(row.reimbursement ?? row.postalStatementOn);
  return {
    shares,
    state: getState(row, shares),
    isOpen: shares
      ? shares.insurer.state === 'pending' || isBeihilfeAwaited(shares.beihilfe)
      : isCounted && AWAITED_STATUSES.includes(status),
    isSettled: shares ? shares.isSettled : status === 'received',
    needsFix: status === 'rejected' && row.replacedById === null && (row.needsAttention ?? true),
    isOriginalDue:
      row.foreign &&
      reference !== null &&
      status !== 'rejected' &&
      !row.originalPosted &&
      !hasStatement,
  };
}

function sortNewestFirst(rows) {
  return rows
    .map((row) => ({ row, timestamp: Date.parse(row.createdAt) }))
    .sort(
      (first, second) =>
        second.timestamp - first.timestamp || (first.row.id < second.row.id ? -1 : 1),
    )
    .map(({ row }) => row);
}

/**
 * Joins the server's submissions, the upload queue and the record's `invoices` (a map by id). Every
 * list, total and export of invoices derives from the result.
 *
 * @returns {{ rows: SubmissionRow[], paperRows: object[] }} The `rows` are newest first. The
 *   `paperRows` are those of `buildPaperRows` with their `shares`, and use up the same deductibles.
 */
export function buildSubmissionRows({ rateTable, today, unlinkedItems = [], ...sources }) {
  const rowsById = mergeSources(sources);
  linkLocalReplacements(rowsById, sources.localSubmissions);
  const rows = [...rowsById.values()].map((row) => joinInvoice(row, rowsById, sources.invoices));
  const countedRows = rows.filter(({ isCounted }) => isCounted);
  const paperRows = buildPaperRows(unlinkedItems, sources.invoices);
  const sharesById = computeShares([...countedRows, ...paperRows], { rateTable, today });
  return {
    rows: sortNewestFirst(
      rows.map((row) => Object.assign(row, deriveProgress(row, sharesById.get(row.id) ?? null))),
    ),
    paperRows: paperRows.map((row) => ({ ...row, shares: sharesById.get(row.id) })),
  };
}
