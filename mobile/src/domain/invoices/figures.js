// The shares of one or more invoices as flat amounts, which sums, charts and exports read.

/**
 * @typedef {object} Figures All but `keptCents` add up to `amountCents`.
 * @property {number} amountCents
 * @property {number} insurerReceivedCents
 * @property {number} insurerPendingCents
 * @property {number} beihilfeReceivedCents
 * @property {number} beihilfePendingCents
 * @property {number} ownCents
 * @property {number} unassignedCents
 * @property {number} keptCents The part of `amountCents` that the insurer has not been sent.
 */

export const ZERO_FIGURES = {
  amountCents: 0,
  insurerReceivedCents: 0,
  insurerPendingCents: 0,
  beihilfeReceivedCents: 0,
  beihilfePendingCents: 0,
  ownCents: 0,
  unassignedCents: 0,
  keptCents: 0,
};

/** @returns {Figures | null} */
export function toFigures({ amountCents, insurer, beihilfe, ownCents, unassignedCents }) {
  if (amountCents === null) return null;
  return {
    amountCents,
    insurerReceivedCents: insurer.receivedCents,
    insurerPendingCents: insurer.pendingCents,
    beihilfeReceivedCents: beihilfe?.receivedCents ?? 0,
    beihilfePendingCents: beihilfe?.pendingCents ?? 0,
    ownCents,
    unassignedCents,
    keptCents: insurer.state === 'kept' ? amountCents : 0,
  };
}

export const getReceivedCents = (figures) =>
  figures.insurerReceivedCents + figures.beihilfeReceivedCents;
export const getPendingCents = (figures) =>
  figures.insurerPendingCents + figures.beihilfePendingCents;

/** Without a tariff, the remainder is plainly not reimbursed. With one, its payer is unclear. */
export const getUnassignedLabel = ({ hasTariff }, t) =>
  t(hasTariff ? 'costs.payers.unclear' : 'costs.payers.unassigned');

/** Returns the payers that `figures` and the family's tariffs give a reason to name. */
export function listPayers(figures, { hasTariff, hasBeihilfe }) {
  const hasBeihilfeShare = figures.beihilfeReceivedCents + figures.beihilfePendingCents > 0;
  return [
    'insurer',
    (hasBeihilfe || hasBeihilfeShare) && 'beihilfe',
    (hasTariff || figures.ownCents !== 0) && 'own',
    (!hasTariff || figures.unassignedCents !== 0) && 'unassigned',
  ].filter(Boolean);
}
