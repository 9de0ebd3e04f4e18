const roundToEuros = (cents) => Math.round(cents / 100) * 100;

export function getStatementYear({ issuedAt }) {
  return Number(issuedAt.slice(0, 4));
}

export const getOwnShareCents = ({ invoicedCents, reimbursedCents }) =>
  invoicedCents - reimbursedCents;

/** Rounds both amounts first, so that they and their difference add up on the screen. */
export function roundTotals({ invoicedCents, reimbursedCents }) {
  return {
    invoicedCents: roundToEuros(invoicedCents),
    reimbursedCents: roundToEuros(reimbursedCents),
  };
}
