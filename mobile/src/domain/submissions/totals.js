import { sumBy } from '../../utils/sumBy';

/** Counts each invoice of `rows` once. `isPartial` is true if `cents` lacks an invoice's amount. */
export function sumAmounts(rows) {
  const invoiceRows = rows.filter(({ shares }) => shares !== null);
  return {
    count: invoiceRows.length,
    cents: sumBy(invoiceRows, ({ amountCents }) => amountCents),
    isPartial: invoiceRows.some(({ amountCents }) => amountCents === null),
  };
}

/** Returns what the insurer and Beihilfe are still expected to pay, or null without any estimate. */
export function sumPendingCents(rows) {
  const estimatedRows = rows.filter(({ shares }) => shares?.rates && shares.amountCents !== null);
  return estimatedRows.length > 0 ? sumBy(rows, ({ shares }) => shares?.pendingCents) : null;
}
