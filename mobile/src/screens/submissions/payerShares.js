import { getShortfallCents, isDecided } from '../../domain/invoices/shares';

export const getPayerTitle = (payer, percent, t) =>
  percent ? t(`costs.payerRates.${payer}`, { percent }) : t(`costs.payers.${payer}`);

/** The payer's money so far, else the estimate while it is awaited. */
export function getAmountProps(share) {
  if (isDecided(share)) return { cents: share.receivedCents };
  const isAwaited = ['pending', 'toFile', 'filed'].includes(share.state);
  const hasEstimate = isAwaited && share.expectedCents !== null;
  return { cents: hasEstimate ? share.receivedCents + share.pendingCents : null, isExpected: true };
}

function getPaidKey({ expectedCents, receivedCents }) {
  if (receivedCents === 0) return 'withinDeductible';
  const isAsExpected =
    expectedCents !== null && getShortfallCents(receivedCents, expectedCents) === 0;
  return isAsExpected ? 'paidAsExpected' : 'paid';
}

export function describeDecision(share, t, { formatMoney }) {
  const key = share.state === 'paid' ? getPaidKey(share) : share.state;
  return t(`costs.shares.states.${key}`, { amount: formatMoney(share.shortfallCents) });
}
