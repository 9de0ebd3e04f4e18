import { lacksPostalPayment } from './insurerPayments';
import { getInvoiceDates } from './invoices';
import { findTerms, getRates, hasYearlyTerms } from './rates';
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

/** Whether the user has said whose treatment of which year a claim on paper was. */
const isPaperRowAssigned = ({ invoice, shares }) =>
  shares.insuredId !== null && Boolean(invoice?.treatmentDate);

/** Whether the claim on paper may be for a treatment of `personId` in `year`. */
function isPaperRowCandidate(row, { personId, year }) {
  const { insuredId, treatmentDate } = row.shares;
  const possibleYears = row.invoice?.treatmentDate
    ? [getYear(treatmentDate)]
    : [getYear(row.item.issuedAt), getYear(row.item.issuedAt) - 1];
  return (insuredId ?? personId) === personId && possibleYears.includes(year);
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
 * `unknownCount` sent invoices of the year lack the person or the figures to count in any of this,
 * and `unassignedKeptCount` kept ones lack the person.
 * `unassignedPaperRows` may be the person's claims of the year. They never end the refund, since
 * sending on a wrong assumption cannot be undone.
 */
export function compareSendAndKeep(rows, { personId, year, rateTable, paperRows = [] }) {
  const isOfYear = ({ shares }) => shares && getYear(shares.treatmentDate) === year;
  const isOfPerson = ({ shares }) => shares.insuredId === personId;
  const yearRows = rows.filter(isOfYear);
  const personRows = yearRows.filter(isOfPerson);
  const rates =
    personRows[0]?.shares.rates ??
    findTerms(rateTable, { personId, treatmentDate: `${year}-12-31` }).rates;
  if (!hasYearlyTerms(rates)) return null;

  const keptRows = personRows.filter(({ shares }) => shares.insurer.state === 'kept');
  const sentShares = personRows
    .map(({ shares }) => shares.insurer)
    .filter(({ state }) => state !== 'kept');
  const personPaperRows = paperRows.filter(isOfYear).filter(isOfPerson);
  const paperShares = personPaperRows
    .filter(isPaperRowAssigned)
    .map(({ shares }) => shares.insurer);
  const usedCents =
    sumBy(sentShares, ({ deductedCents }) => deductedCents) +
    sumBy(personPaperRows, ({ shares }) => shares.insurer.deductedCents);
  const deductibleCents = Math.max(0, rates.deductibleCents - usedCents);
  const refundState = getRefundState(rates, [...sentShares, ...paperShares], deductibleCents);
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
    unassignedKeptCount: yearRows.filter(
      ({ shares }) => shares.insuredId === null && shares.insurer.state === 'kept',
    ).length,
    unassignedPaperRows: paperRows.filter(
      (row) => !isPaperRowAssigned(row) && isPaperRowCandidate(row, { personId, year }),
    ),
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
export function listComparisons(rows, { year, rateTable, paperRows }) {
  return [...rateTable.ratesByPersonId.keys()].flatMap(
    (personId) => compareSendAndKeep(rows, { personId, year, rateTable, paperRows }) ?? [],
  );
}

function estimateReturnCents({ rates, deductibleCents }, invoices) {
  if (invoices.some(({ amountCents }) => amountCents === null)) return null;
  const coveredCents = sumBy(invoices, ({ amountCents }) =>
    applyPercent(amountCents, rates.coveragePercent),
  );
  return Math.max(0, coveredCents - deductibleCents);
}

/** No invoice can name a person who is not in the record, so their refund counts as intact. */
const listUnlinkedRisks = ({ unlinkedPersons }, year) =>
  unlinkedPersons
    .filter(({ tariff }) => tariff?.premiumRefundCents > 0)
    .map(({ givenName, tariff }) => ({
      givenName,
      year,
      keepCents: tariff.premiumRefundCents,
      isPersonKnown: false,
      returnCents: null,
    }));

/**
 * Returns the premium refunds that sending `invoices` can cost, each as a comparison with
 * `isPersonKnown` and the `returnCents` of those invoices. One without a person may be anyone's.
 * One that is kept or was rejected has the `invoiceId` of its row in `rows`.
 */
export function listRefundRisks(invoices, { rows, paperRows, rateTable, today }) {
  function getInvoiceYear(invoice) {
    const row = rows.find(({ invoiceId }) => invoiceId === invoice.invoiceId);
    return getYear(getInvoiceDates(invoice, row?.enteredAt ?? toLocalDate(today)).treatmentDate);
  }
  const getInsuredId = ({ personId }) => personId ?? rateTable.soleInsuredId;

  const risks = [...new Set(invoices.map(getInvoiceYear))]
    .flatMap((year) => listComparisons(rows, { year, rateTable, paperRows }))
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
  const unratedInvoices = invoices.filter(({ personId }) => !getRates(rateTable, personId ?? null));
  const unlinkedRisks = [...new Set(unratedInvoices.map(getInvoiceYear))].flatMap((year) =>
    listUnlinkedRisks(rateTable, year),
  );
  return [...risks, ...unlinkedRisks];
}
