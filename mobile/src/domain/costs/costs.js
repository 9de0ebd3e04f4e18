import { sortByKey } from '../../utils/sortByKey';
import { toFigures, ZERO_FIGURES } from '../invoices/figures';
import { lacksPostalPayment } from '../invoices/insurerPayments';
import { isPaidAtPharmacy } from '../invoices/invoices';
import { getYear, isInvoice } from '../invoices/shares';

/**
 * @typedef {object} CostItem An invoice, or a statement's item that belongs to no submission.
 * @property {string} id The id of its row or paper row.
 * @property {object | null} row
 * @property {string} [statementId] Set in place of `row`.
 * @property {string} date The invoice date, or the closest date that is known.
 * @property {string | null} paidDate
 * @property {string | null} personId
 * @property {import('../invoices/figures').Figures | null} figures Null without an amount.
 */

const FIGURE_NAMES = Object.keys(ZERO_FIGURES);

function getPaidDate({ invoice, type }) {
  if (!invoice) return null;
  return invoice.paidDate ?? (isPaidAtPharmacy(invoice, type) ? invoice.invoiceDate : null);
}

const buildInvoiceItem = (row) => ({
  id: row.id,
  row,
  date: row.shares.invoiceDate,
  paidDate: getPaidDate(row),
  personId: row.shares.personId,
  figures: toFigures(row.shares),
});

/** Tilia does not know what the family claimed from Beihilfe for an invoice on paper. */
function buildPaperItem({ id, invoice, item, shares }) {
  const { statementId, issuedAt, invoicedCents, reimbursedCents } = item;
  const remainderName = shares.rates?.beihilfePercent === 0 ? 'ownCents' : 'unassignedCents';
  return {
    id,
    statementId,
    row: null,
    date: invoice?.treatmentDate ?? issuedAt,
    paidDate: null,
    personId: shares.personId,
    figures: {
      ...ZERO_FIGURES,
      amountCents: invoicedCents,
      insurerReceivedCents: reimbursedCents,
      [remainderName]: invoicedCents - reimbursedCents,
    },
  };
}

/** @returns {CostItem[]} Newest first. */
export function listCostItems(rows, paperRows) {
  const items = [
    ...rows.filter(({ shares }) => shares && isInvoice(shares)).map(buildInvoiceItem),
    ...paperRows.map(buildPaperItem),
  ];
  return sortByKey(items, ({ date, id }) => `${date}/${id}`).reverse();
}

/** Returns the summed `Figures`, with the `invoiceCount` of the invoices that have an amount. */
export function sumFigures(items) {
  const totals = { ...ZERO_FIGURES, invoiceCount: 0 };
  for (const { figures } of items) {
    if (!figures) continue;
    for (const name of FIGURE_NAMES) totals[name] += figures[name];
    totals.invoiceCount += 1;
  }
  return totals;
}

/** Returns the years in which something was invoiced or paid, and `otherYears`, the latest first. */
export function listCostYears(items, otherYears) {
  const years = new Set(otherYears);
  for (const { date, paidDate } of items) years.add(getYear(date)).add(getYear(paidDate ?? date));
  return [...years].sort((first, second) => second - first);
}

/** `period` is a year or a `YYYY-MM` month. */
export const filterByPeriod = (items, period) =>
  items.filter(({ date }) => date.startsWith(String(period)));

/** Returns `{ month, totals }` for each of the twelve `YYYY-MM` months of `year`. */
export function sumByMonth(items, year) {
  return Array.from({ length: 12 }, (_, index) => {
    const month = `${year}-${String(index + 1).padStart(2, '0')}`;
    return { month, totals: sumFigures(filterByPeriod(items, month)) };
  });
}

/** Returns `{ personId, totals }` for each of `personIds` that has items, and last for no person. */
export function sumByPerson(items, personIds) {
  return [...personIds, null].flatMap((personId) => {
    const personItems = items.filter((item) => item.personId === personId);
    return personItems.length > 0 ? { personId, totals: sumFigures(personItems) } : [];
  });
}

/**
 * Returns why the figures of an invoice are incomplete, or null: the phones `dispute` one, its
 * `postalPayment` is not entered, it has no `amount`, it is `rejected`, its `rates` are unknown, or
 * its Beihilfe claim is `overdue`.
 */
export function findGap({ row }, { hasTariff }) {
  if (!row) return null;
  const { amountCents, rates, insurer, beihilfe } = row.shares;
  if (row.isDisputed) return 'dispute';
  if (lacksPostalPayment(row)) return 'postalPayment';
  if (amountCents === null) return 'amount';
  if (insurer.state === 'rejected') return 'rejected';
  if (hasTariff && rates === null) return 'rates';
  return beihilfe?.state === 'overdue' ? 'overdue' : null;
}

/** Returns the number of items for each result of `findGap` that occurs. */
export function countGaps(items, rateTable) {
  const counts = new Map();
  for (const gap of items.map((item) => findGap(item, rateTable)))
    if (gap) counts.set(gap, (counts.get(gap) ?? 0) + 1);
  return counts;
}

/** Splits what a tax return for `year` needs into the items paid then and those without a date. */
export function selectByPayment(items, year) {
  const paidItems = items.filter(({ paidDate }) => paidDate && getYear(paidDate) === year);
  const undatedItems = filterByPeriod(items, year).filter(({ paidDate }) => !paidDate);
  return {
    paidItems: sortByKey(paidItems, ({ paidDate, id }) => `${paidDate}/${id}`),
    undatedItems: undatedItems.reverse(),
  };
}
