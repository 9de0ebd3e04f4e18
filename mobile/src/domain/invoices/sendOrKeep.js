import { lacksPostalPayment } from './insurerPayments';
import { getInvoiceDates } from './invoices';
import { getRates, hasYearlyTerms } from './rates';
import { applyPercent, getYear } from './shares';
import { toLocalDate } from '../../utils/dates';
import { sumBy } from '../../utils/sumBy';

/** A premium refund is paid for a year in which the insurer reimburses nothing. */
function getRefundState({ premiumRefundCents }, insurerShares, remainingDeductibleCents) {
  if (premiumRefundCents === 0) return 'none';
  if (insurerShares.some(({ receivedCents }) => receivedCents > 0)) return 'lost';
  const isClaim = ({ state, expectedCents, pendingCents }) =>
    expectedCents === null
      ? state === 'pending' && remainingDeductibleCents === 0
      : pendingCents > 0;
  return insurerShares.some(isClaim) ? 'claimed' : 'intact';
}

/** Whether `row` may have cost `personId` the refund, although its figures do not say so. */
function isOutcomeUnknown(row, personId) {
  const { insuredId, amountCents, insurer } = row.shares;
  const isPending = insurer.state === 'pending';
  if (insuredId === null) return isPending || insurer.receivedCents > 0;
  return insuredId === personId && ((isPending && amountCents === null) || lacksPostalPayment(row));
}

function getVerdict(refundState, leadCents) {
  if (refundState !== 'intact') return 'noRefund';
  if (leadCents === 0) return 'even';
  return leadCents > 0 ? 'send' : 'keep';
}

/**
 * Compares sending a person's kept invoices of a treatment `year` with keeping them. Returns null
 * if their tariff has neither a deductible nor a premium refund.
 *
 * `verdict` is send, keep, even or noRefund, and `leadCents` is by how much it is ahead.
 * `refundState` is none, intact, claimed (a reimbursement is awaited) or lost.
 * `pendingCents` is what the invoices that are already sent are expected to return.
 * `unknownCount` sent invoices of the year lack the person or the figures to count in any of this.
 */
export function compareSendAndKeep(rows, { personId, year, rateTable }) {
  const yearRows = rows.filter(({ shares }) => shares && getYear(shares.treatmentDate) === year);
  const personRows = yearRows.filter(({ shares }) => shares.insuredId === personId);
  const rates = personRows[0]?.shares.rates ?? getRates(rateTable, personId);
  if (!hasYearlyTerms(rates)) return null;

  const keptRows = personRows.filter(({ shares }) => shares.insurer.state === 'kept');
  const sentShares = personRows
    .map(({ shares }) => shares.insurer)
    .filter(({ state }) => state !== 'kept');
  const usedCents = sumBy(sentShares, ({ deductedCents }) => deductedCents);
  const deductibleCents = Math.max(0, rates.deductibleCents - usedCents);
  const refundState = getRefundState(rates, sentShares, deductibleCents);
  const keepCents = refundState === 'intact' ? rates.premiumRefundCents : 0;
  const sendCents = sumBy(keptRows, ({ shares }) => shares.insurer.expectedCents);
  const thresholdCents = deductibleCents + keepCents;
  return {
    personId,
    year,
    rates,
    keptRows,
    keptCents: sumBy(keptRows, ({ shares }) => shares.amountCents),
    pendingCents: sumBy(sentShares, ({ pendingCents }) => pendingCents),
    deductibleCents,
    refundState,
    unknownCount: yearRows.filter((row) => isOutcomeUnknown(row, personId)).length,
    sendCents,
    keepCents,
    verdict: getVerdict(refundState, sendCents - keepCents),
    leadCents: Math.abs(sendCents - keepCents),
    breakEvenCents:
      thresholdCents > 0 && rates.coveragePercent > 0
        ? Math.round((thresholdCents * 100) / rates.coveragePercent)
        : null,
  };
}

/** Returns the comparison of each person whose tariff has a yearly term. */
export function listComparisons(rows, { year, rateTable }) {
  return [...rateTable.ratesByPersonId.keys()].flatMap(
    (personId) => compareSendAndKeep(rows, { personId, year, rateTable }) ?? [],
  );
}

function estimateReturnCents({ rates, deductibleCents }, invoices) {
  if (invoices.some(({ amountCents }) => amountCents === null)) return null;
  const coveredCents = sumBy(invoices, ({ amountCents }) =>
    applyPercent(amountCents, rates.coveragePercent),
  );
  return Math.max(0, coveredCents - deductibleCents);
}

/**
 * Returns the premium refunds that sending `invoices` can cost, each as a comparison with
 * `isPersonKnown` and the `returnCents` of those invoices. One without a person may be anyone's.
 * One that is kept or was rejected has the `invoiceId` of its row in `rows`.
 */
export function listRefundRisks(invoices, { rows, rateTable, today }) {
  function getInvoiceYear(invoice) {
    const row = rows.find(({ invoiceId }) => invoiceId === invoice.invoiceId);
    return getYear(getInvoiceDates(invoice, row?.enteredAt ?? toLocalDate(today)).treatmentDate);
  }
  const getInsuredId = ({ personId }) => personId ?? rateTable.soleInsuredId;

  return [...new Set(invoices.map(getInvoiceYear))]
    .flatMap((year) => listComparisons(rows, { year, rateTable }))
    .filter(({ refundState }) => refundState === 'intact')
    .flatMap((comparison) => {
      const yearInvoices = invoices.filter((item) => getInvoiceYear(item) === comparison.year);
      const ownInvoices = yearInvoices.filter((item) => getInsuredId(item) === comparison.personId);
      if (ownInvoices.length > 0) {
        const returnCents = estimateReturnCents(comparison, ownInvoices);
        return { ...comparison, isPersonKnown: true, returnCents };
      }
      const mayBeOwn = yearInvoices.some((item) => getInsuredId(item) === null);
      return mayBeOwn ? { ...comparison, isPersonKnown: false, returnCents: null } : [];
    });
}
