import { buildRateTable } from '../../src/domain/invoices/rates';
import { computeShares } from '../../src/domain/invoices/shares';

export const SHARES_TODAY = '2027-01-12';

export const buildRates = (fields) => ({
  coveragePercent: 100,
  beihilfePercent: 0,
  deductibleCents: 0,
  premiumRefundCents: 0,
  ...fields,
});

export const BEIHILFE_RATES = buildRates({ coveragePercent: 20, beihilfePercent: 80 });
export const REFUND_RATES = buildRates({ deductibleCents: 60_000, premiumRefundCents: 90_000 });

/** Takes the statements' items as `[invoicedCents, reimbursedCents, reason]`, the oldest first. */
export function buildReimbursementFromItems(...tuples) {
  const statementId = '0b6f3a52-52c4-4c0e-8d55-7f1c3f0a9e11';
  const items = tuples.map(([invoicedCents, reimbursedCents, reason = null]) => ({
    statementId,
    issuedAt: '2027-01-11',
    invoicedCents,
    reimbursedCents,
    reason,
  }));
  const sumField = (name) => items.reduce((sum, item) => sum + item[name], 0);
  return {
    statementId,
    postedAt: '2027-01-11T09:00:00Z',
    invoicedCents: sumField('invoicedCents'),
    reimbursedCents: sumField('reimbursedCents'),
    items,
  };
}

let claimCount = 0;

/** A row for `computeShares`. Any other field belongs to its invoice. */
export function buildClaimRow({ status = 'received', reimbursement = null, ...invoice } = {}) {
  claimCount += 1;
  const id = `claim-${String(claimCount).padStart(6, '0')}`;
  return {
    id,
    invoiceId: id,
    type: 'invoice',
    status,
    createdAt: '2027-01-05T10:00:00Z',
    enteredAt: '2027-01-05T10:00:00Z',
    reimbursement,
    invoice: { personId: 'self', invoiceDate: '2027-01-04', ...invoice },
  };
}

/** Returns `rows`, each with its `shares`. */
export function addShares(
  rows,
  { rateTable = buildRateTable(null, []), today = SHARES_TODAY } = {},
) {
  const sharesById = computeShares(rows, { rateTable, today });
  return rows.map((row) => ({ ...row, shares: sharesById.get(row.id) ?? null }));
}
