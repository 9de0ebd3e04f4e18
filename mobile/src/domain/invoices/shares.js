import { getAmountCents, readInsurerPayment } from './insurerPayments';
import { getInvoiceDates } from './invoices';
import { combineRates, findTerms } from './rates';
import { addCalendarMonths } from '../../utils/calendar';
import { sortByKey } from '../../utils/sortByKey';

// A payer may round half a cent the other way.
const ROUNDING_TOLERANCE_CENTS = 1;
const INSURER_STATES_BY_STATUS = { draft: 'kept', rejected: 'rejected' };
const DECIDED_STATES = ['paid', 'reduced', 'refused'];
// The contract's terms for an invoice without a person may be the policyholder's.
const DELETED_PERSON_TERMS = { rates: null, insuredId: null, isLaterTariff: false };

/**
 * @typedef {object} PayerShare
 * @property {string} state
 * @property {number | null} expectedCents The estimate of the payer's whole share, if there is one.
 * @property {number} receivedCents
 * @property {number} pendingCents The part of the estimate that is still awaited.
 * @property {number} shortfallCents By how much a decided payment is below the estimate.
 *
 * @typedef {object} Shares The payers' `receivedCents` and `pendingCents`, `ownCents` and
 *   `unassignedCents` add up to `amountCents`.
 * @property {number | null} amountCents
 * @property {string | null} personId
 * @property {string | null} insuredId The person whose deductible and premium refund apply.
 * @property {string} invoiceDate Or the closest date that is known, like `treatmentDate`.
 * @property {string} treatmentDate
 * @property {import('./rates').Rates | null} rates
 * @property {PayerShare & { deductedCents: number }} insurer
 *   Its `state` is kept, rejected, pending, paid, reduced or refused.
 * @property {PayerShare & { deadline: string } | null} beihilfe
 *   Its `state` is toFile, overdue, waived, filed, paid, reduced or refused.
 * @property {number} ownCents Negative if the payments exceed the amount.
 * @property {number} unassignedCents The remainder, if it may be another payer's as well.
 * @property {number} pendingCents
 * @property {boolean} isSettled No payer is awaited.
 */

export const applyPercent = (cents, percent) => Math.round((cents * percent) / 100);
export const getYear = (date) => Number(date.slice(0, 4));
export const isDecided = ({ state }) => DECIDED_STATES.includes(state);
export const isShort = ({ state }) => state === 'reduced' || state === 'refused';

/** A rejected submission without an amount may not be an invoice at all. */
export const isInvoice = ({ amountCents, insurer }) =>
  amountCents !== null || insurer.state !== 'rejected';

export function getShortfallCents(expectedCents, receivedCents) {
  const differenceCents = (expectedCents ?? 0) - receivedCents;
  return differenceCents > ROUNDING_TOLERANCE_CENTS ? differenceCents : 0;
}

function decideShare(expectedCents, receivedCents) {
  const shortfallCents = getShortfallCents(expectedCents, receivedCents);
  const isRefused = receivedCents === 0 && (expectedCents === null || shortfallCents > 0);
  const paidState = shortfallCents > 0 ? 'reduced' : 'paid';
  const state = isRefused ? 'refused' : paidState;
  return { state, expectedCents, receivedCents, pendingCents: 0, shortfallCents };
}

function buildClaim(row, rateTable) {
  const { invoice, enteredAt } = row;
  const personId = invoice?.personId ?? null;
  const { invoiceDate, treatmentDate } = getInvoiceDates(invoice, enteredAt);
  const terms = invoice?.isPersonDeleted
    ? DELETED_PERSON_TERMS
    : findTerms(rateTable, { personId, treatmentDate });
  // Nothing confirms that a later tariff applied, or says what the family claimed from Beihilfe.
  const isTariffAssumed = terms.isLaterTariff && invoice === null;
  const isShareUnknown = isTariffAssumed && terms.rates?.beihilfePercent > 0;
  const rates = isShareUnknown ? null : combineRates(terms.rates, invoice?.rates);
  const amountCents = getAmountCents(row);
  const hasEstimate = rates !== null && amountCents !== null;
  return {
    row,
    personId,
    insuredId: terms.insuredId,
    rates,
    isTariffAssumed,
    amountCents,
    coveredCents: hasEstimate ? applyPercent(amountCents, rates.coveragePercent) : null,
    invoiceDate,
    treatmentDate,
    ...readInsurerPayment(row),
  };
}

/**
 * The insurer chooses from which invoices it takes the deductible, so the deductible first explains
 * the gaps in payments without a stated reason, then those with one. Sent and kept invoices follow.
 */
function getDeductionRank({ row, hasDecision }) {
  if (hasDecision) return row.reimbursement?.items?.some(({ reason }) => reason) ? 1 : 0;
  return row.status === 'draft' ? 3 : 2;
}

/** Returns the part of its person's yearly deductible that falls on each claim. */
function allocateDeductibles(claims) {
  const deductibleClaims = claims.filter(
    ({ row, rates, coveredCents, hasDecision }) =>
      coveredCents !== null &&
      rates.deductibleCents > 0 &&
      (hasDecision || row.status !== 'rejected'),
  );
  const getOrder = (claim) => `${getDeductionRank(claim)}/${claim.treatmentDate}/${claim.row.id}`;
  const usedCentsByYear = new Map();
  const deductions = new Map();
  for (const claim of sortByKey(deductibleClaims, getOrder)) {
    const yearKey = `${claim.insuredId}/${getYear(claim.treatmentDate)}`;
    const usedCents = usedCentsByYear.get(yearKey) ?? 0;
    const gapCents = claim.coveredCents - claim.receivedCents;
    const deductedCents = Math.max(0, Math.min(gapCents, claim.rates.deductibleCents - usedCents));
    usedCentsByYear.set(yearKey, usedCents + deductedCents);
    deductions.set(claim, deductedCents);
  }
  return deductions;
}

function buildInsurerShare(claim, deductedCents) {
  const { row, amountCents, coveredCents, hasDecision, isTariffAssumed, receivedCents } = claim;
  const expectedCents = coveredCents === null ? null : coveredCents - deductedCents;
  if (hasDecision) {
    const isRefuted = isTariffAssumed && getShortfallCents(expectedCents, receivedCents) > 0;
    return { ...decideShare(isRefuted ? null : expectedCents, receivedCents), deductedCents };
  }

  const state = INSURER_STATES_BY_STATUS[row.status] ?? 'pending';
  const isAwaited = state === 'pending' && expectedCents !== null;
  const unpaidCents = amountCents - (row.invoice?.beihilfePaidCents ?? 0);
  const pendingCents = isAwaited
    ? Math.max(0, Math.min(expectedCents, unpaidCents) - receivedCents)
    : 0;
  return { state, expectedCents, receivedCents, pendingCents, shortfallCents: 0, deductedCents };
}

/** Beihilfe pays at most what the insurer leaves, and makes up for none of its shortfall. */
function estimateBeihilfeCents({ amountCents, rates }, insurer) {
  if (insurer.expectedCents === null) return null;
  const insurerCents =
    insurer.state === 'paid'
      ? insurer.receivedCents
      : Math.max(insurer.expectedCents, insurer.receivedCents);
  const shareCents = applyPercent(amountCents, rates.beihilfePercent);
  return Math.max(0, Math.min(shareCents, amountCents - insurerCents));
}

function getFilingState(invoice, deadline, today) {
  if (invoice?.beihilfeFiledDate) return 'filed';
  if (invoice?.isBeihilfeWaived) return 'waived';
  return deadline < today ? 'overdue' : 'toFile';
}

function buildBeihilfeShare(claim, insurer, { rateTable, today }) {
  const { invoice } = claim.row;
  const paidCents = invoice?.beihilfePaidCents ?? null;
  const isClaimed = paidCents !== null || Boolean(invoice?.beihilfeFiledDate);
  const isClaimable =
    claim.rates?.beihilfePercent > 0 && isInvoice({ amountCents: claim.amountCents, insurer });
  if (!isClaimed && !isClaimable) return null;

  const expectedCents = estimateBeihilfeCents(claim, insurer);
  const deadline = addCalendarMonths(claim.invoiceDate, rateTable.beihilfeDeadlineMonths);
  if (paidCents !== null) return { ...decideShare(expectedCents, paidCents), deadline };

  const state = getFilingState(invoice, deadline, today);
  const pendingCents = isBeihilfeAwaited({ state }) ? (expectedCents ?? 0) : 0;
  return { state, expectedCents, receivedCents: 0, pendingCents, shortfallCents: 0, deadline };
}

export function isBeihilfeAwaited(beihilfe) {
  return beihilfe?.state === 'toFile' || beihilfe?.state === 'filed';
}

function buildShares(claim, deductedCents, context) {
  const { amountCents, personId, insuredId, invoiceDate, treatmentDate, rates } = claim;
  const insurer = buildInsurerShare(claim, deductedCents);
  const beihilfe = buildBeihilfeShare(claim, insurer, context);
  const pendingCents = insurer.pendingCents + (beihilfe?.pendingCents ?? 0);
  const receivedCents = insurer.receivedCents + (beihilfe?.receivedCents ?? 0);
  const remainderCents = amountCents === null ? 0 : amountCents - receivedCents - pendingCents;
  // After the deadline, the family may have filed the invoice without recording it.
  const overdueCents = beihilfe?.state === 'overdue' ? (beihilfe.expectedCents ?? 0) : 0;
  const unassignedCents = rates === null ? Math.max(0, remainderCents) : overdueCents;
  return {
    amountCents,
    personId,
    insuredId,
    invoiceDate,
    treatmentDate,
    rates,
    insurer,
    beihilfe,
    ownCents: remainderCents - unassignedCents,
    unassignedCents,
    pendingCents,
    isSettled: isDecided(insurer) && !isBeihilfeAwaited(beihilfe),
  };
}

/**
 * Splits each invoice between the insurer, Beihilfe and the family. `rows` must be all of the
 * family's, since a deductible spans a year, and must not include one that was resent.
 *
 * @param {import('../submissions/rows').SubmissionRow[]} rows Without their `shares` and progress.
 * @param {{ rateTable: object, today: string }} context
 * @returns {Map<string, Shares>} By row id. A contract document has none.
 */
export function computeShares(rows, context) {
  const claims = rows
    .filter(({ type }) => type !== 'contractDoc')
    .map((row) => buildClaim(row, context.rateTable));
  const deductions = allocateDeductibles(claims);
  return new Map(
    claims.map((claim) => [claim.row.id, buildShares(claim, deductions.get(claim) ?? 0, context)]),
  );
}
