import fc from 'fast-check';
import Papa from 'papaparse';

import { groupBeihilfeClaims, sumExpectedBeihilfe } from './beihilfe';
import { buildCostCsv } from './costExports';
import {
  filterByPeriod,
  listCostItems,
  listCostYears,
  sumByMonth,
  sumByPerson,
  sumFigures,
} from './costs';
import { SHARES_TODAY } from '../../../test/factories/shares';
import { buildSubmission } from '../../../test/factories/submissions';
import { translateToEnglish } from '../../../test/translateToEnglish';
import { sumBy } from '../../utils/sumBy';
import { getPendingCents, getReceivedCents, toFigures } from '../invoices/figures';
import { BLANK_INVOICE } from '../invoices/invoices';
import { buildRateTable } from '../invoices/rates';
import { listComparisons } from '../invoices/sendOrKeep';
import { joinStatementItems } from '../mailbox/statements';
import { SUBMISSION_FILTERS } from '../submissions/filters';
import { buildSubmissionRows } from '../submissions/rows';
import { sumAmounts, sumPendingCents } from '../submissions/totals';

const PERSON_IDS = ['self', 'partner', 'child'];
const PEOPLE = PERSON_IDS.map((id) => ({ id, value: { coInsuredId: id } }));
const STATEMENT_IDS = ['first', 'adjustment'];
const PARAMETERS = { seed: 1, numRuns: 200 };

const makeNullable = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const percent = fc.oneof(fc.constantFrom(0, 20, 30, 50, 70, 80, 100), fc.nat(100));
const date = fc.constantFrom('2025-11-30', '2026-01-12', '2026-06-15', '2026-12-31', '2027-01-04');

const tariff = makeNullable(
  fc.record({
    coveragePercent: percent,
    beihilfePercent: percent,
    deductibleCents: fc.constantFrom(0, 60_000),
    premiumRefundCents: fc.constantFrom(0, 90_000),
  }),
);

// The payers together pay at most the invoice.
const invoice = fc.record({
  status: fc.constantFrom('draft', 'sent', 'received', 'rejected'),
  personId: makeNullable(fc.constantFrom(...PERSON_IDS)),
  cents: fc.integer({ min: 1, max: 200_000 }),
  isAmountEntered: fc.boolean(),
  invoiceDate: makeNullable(date),
  treatmentDate: makeNullable(date),
  paidDate: makeNullable(date),
  beihilfeFiledDate: makeNullable(date),
  isBeihilfeWaived: fc.boolean(),
  insurerSource: fc.constantFrom(null, 'statement', 'furtherPayment', 'reclaim', 'post'),
  insurerPercent: percent,
  beihilfePercentOfRest: makeNullable(percent),
});

/** The second statement brings the first one's payment to `totalCents`. */
function buildReimbursement(source, { submissionId, cents, totalCents }) {
  const firstCents = {
    statement: totalCents,
    furtherPayment: Math.floor(totalCents / 2),
    reclaim: cents,
  }[source];
  if (firstCents === undefined) return null;
  const items = [
    { invoicedCents: cents, reimbursedCents: firstCents },
    ...(source === 'statement'
      ? []
      : [{ invoicedCents: 0, reimbursedCents: totalCents - firstCents }]),
  ].map((item, index) => ({ ...item, submissionId, statementId: STATEMENT_IDS[index] }));
  return { invoicedCents: cents, reimbursedCents: totalCents, items };
}

/** Returns the mailbox's statements, with the sums that the server reports. */
function buildStatements(submissions, unlinkedItem) {
  const allItems = [
    ...submissions.flatMap(({ reimbursement }) => reimbursement?.items ?? []),
    unlinkedItem,
  ];
  return STATEMENT_IDS.map((id) => {
    const items = allItems.filter(({ statementId }) => statementId === id);
    return {
      id,
      items,
      invoicedCents: sumBy(items, ({ invoicedCents }) => invoicedCents),
      reimbursedCents: sumBy(items, ({ reimbursedCents }) => reimbursedCents),
    };
  });
}

const unlinkedItem = fc
  .tuple(fc.nat(50_000), fc.nat(50_000), date)
  .map(([reimbursedCents, unpaidCents, issuedAt]) => ({
    statementId: STATEMENT_IDS[0],
    submissionId: null,
    itemIndex: 0,
    issuedAt,
    invoicedCents: reimbursedCents + unpaidCents,
    reimbursedCents,
  }));

function buildSources(sample, index) {
  const { status, cents, isAmountEntered, insurerSource, ...fields } = sample;
  const source = status === 'draft' ? null : insurerSource;
  const insurerCents = source ? Math.floor((cents * fields.insurerPercent) / 100) : 0;
  const beihilfeCents = Math.floor(((cents - insurerCents) * fields.beihilfePercentOfRest) / 100);
  const id = `row-${index}`;
  const createdAt = '2027-01-05T10:00:00.000Z';
  const value = {
    ...BLANK_INVOICE,
    ...fields,
    amountCents: isAmountEntered ? cents : null,
    statedAmountCents: source === 'post' ? cents : null,
    postalReimbursementCents: source === 'post' ? insurerCents : null,
    beihilfePaidCents: fields.beihilfePercentOfRest === null ? null : beihilfeCents,
    keptAt: status === 'draft' ? createdAt : null,
  };
  const reimbursement = buildReimbursement(source, {
    submissionId: id,
    cents,
    totalCents: insurerCents,
  });
  const submission = buildSubmission({ id, status, createdAt, reimbursement });
  return { entry: { id, value, versions: [{ createdAt }], disputes: [] }, submission };
}

const family = fc
  .tuple(
    fc.tuple(tariff, tariff, tariff),
    fc.array(invoice, { maxLength: 12 }),
    unlinkedItem,
    fc.boolean(),
  )
  .map(([tariffs, samples, unlinked, isFamily]) => {
    const coInsuredPersons = (isFamily ? [1, 2] : []).map((index) => ({
      id: PERSON_IDS[index],
      tariff: tariffs[index],
    }));
    const rateTable = buildRateTable({ tariff: tariffs[0], coInsuredPersons }, PEOPLE);
    const sources = samples.map(buildSources);
    const submissions = sources
      .map(({ submission }) => submission)
      .filter(({ status }) => status !== 'draft');
    const { rows, paperRows } = buildSubmissionRows({
      unlinkedItems: [unlinked],
      serverSubmissions: submissions,
      localSubmissions: [],
      invoices: new Map(sources.map(({ entry }) => [entry.id, entry])),
      isIndexComplete: true,
      rateTable,
      today: SHARES_TODAY,
    });
    const items = listCostItems(rows, paperRows);
    return {
      rows,
      paperRows,
      rateTable,
      items,
      unlinked,
      statements: buildStatements(submissions, unlinked),
      years: listCostYears(items, []),
      totals: sumFigures(items),
    };
  });

const assertForEveryFamily = (check) => fc.assert(fc.property(family, check), PARAMETERS);
const listFigures = (rows) => rows.flatMap(({ shares }) => toFigures(shares) ?? []);

it("adds up each invoice's shares to its amount", () => {
  assertForEveryFamily(({ rows }) => {
    for (const figures of listFigures(rows)) {
      const { amountCents, ownCents, unassignedCents } = figures;
      const payerCents = getReceivedCents(figures) + getPendingCents(figures);
      expect(payerCents + ownCents + unassignedCents).toBe(amountCents);
    }
  });
});

it('makes every share a whole number of cents that is not negative', () => {
  assertForEveryFamily(({ rows }) => {
    const allCents = listFigures(rows).flatMap(Object.values);
    expect(allCents.filter((cents) => !Number.isInteger(cents) || cents < 0)).toEqual([]);
  });
});

it('shows the same invoiced and expected totals in the list and in the costs', () => {
  assertForEveryFamily(({ rows, totals, unlinked }) => {
    expect(totals.amountCents).toBe(sumAmounts(rows).cents + unlinked.invoicedCents);
    expect(getPendingCents(totals)).toBe(sumPendingCents(rows) ?? 0);
  });
});

it("counts the mailbox's payments, and those by post, once in the costs", () => {
  assertForEveryFamily(({ rows, statements, totals }) => {
    const mailboxCents = sumBy(statements, ({ reimbursedCents }) => reimbursedCents);
    const postalCents = sumBy(rows, ({ invoice }) => invoice.postalReimbursementCents);
    expect(totals.insurerReceivedCents).toBe(mailboxCents + postalCents);
  });
});

it("counts the mailbox's invoices, and those without a statement there, once in the costs", () => {
  assertForEveryFamily(({ rows, statements, totals }) => {
    const mailboxCents = sumBy(statements, ({ invoicedCents }) => invoicedCents);
    const otherRows = rows.filter(({ reimbursement }) => reimbursement === null);
    expect(totals.amountCents).toBe(mailboxCents + sumAmounts(otherRows).cents);
  });
});

describe("a statement's view", () => {
  function listLinkedItems(statement, rows) {
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    return joinStatementItems(statement, rowsById).filter(({ row }) => row !== null);
  }

  it("adds up an invoice's first and later payments to those on its detail", () => {
    assertForEveryFamily(({ rows, statements: [first] }) => {
      for (const { row, reimbursedCents, laterCents } of listLinkedItems(first, rows))
        expect(reimbursedCents + laterCents).toBe(row.shares.insurer.receivedCents);
    });
  });

  it("shows the detail's shortfall on an invoice's latest statement", () => {
    assertForEveryFamily(({ rows, statements }) => {
      const items = statements.flatMap((statement) => listLinkedItems(statement, rows));
      const latestItems = new Map(items.map((item) => [item.row, item]));
      for (const [row, { shortfallCents }] of latestItems)
        expect(shortfallCents).toBe(row.shares.insurer.shortfallCents);
    });
  });
});

it('awaits money only for the rows that the list calls open', () => {
  assertForEveryFamily(({ rows, totals }) => {
    expect(sumPendingCents(rows.filter(SUBMISSION_FILTERS.open)) ?? 0).toBe(
      getPendingCents(totals),
    );
  });
});

it('expects the same from Beihilfe on its screen and in the costs', () => {
  assertForEveryFamily(({ rows, totals }) => {
    const { toFileRows, waitingRows } = groupBeihilfeClaims(rows);
    expect(sumExpectedBeihilfe([...toFileRows, ...waitingRows])).toBe(totals.beihilfePendingCents);
  });
});

it("adds up a year's months, and its people, to the year", () => {
  assertForEveryFamily(({ items, years }) => {
    for (const year of years) {
      const yearItems = filterByPeriod(items, year);
      const { invoiceCount, ...figures } = sumFigures(yearItems);
      for (const parts of [sumByMonth(yearItems, year), sumByPerson(yearItems, PERSON_IDS)])
        expect(sumFigures(parts.map(({ totals }) => ({ figures: totals })))).toMatchObject(figures);
    }
  });
});

it('takes the remaining deductible once from the kept invoices', () => {
  assertForEveryFamily(({ rows, paperRows, rateTable, years }) => {
    const comparisons = years.flatMap((year) =>
      listComparisons(rows, { year, rateTable, paperRows }),
    );
    for (const { rates, keptRows, deductibleCents, sendCents } of comparisons) {
      const coveredCents = sumBy(keptRows, ({ amountCents }) =>
        Math.round((amountCents * rates.coveragePercent) / 100),
      );
      expect(sendCents).toBe(Math.max(0, coveredCents - deductibleCents));
    }
  });
});

it("takes at most one deductible from a person's invoices and claims on paper of a year", () => {
  assertForEveryFamily(({ rows, paperRows }) => {
    const allShares = [...rows, ...paperRows].map(({ shares }) => shares);
    const getKey = ({ insuredId, treatmentDate }) => `${insuredId}/${treatmentDate.slice(0, 4)}`;
    for (const shares of allShares) {
      const yearShares = allShares.filter((other) => getKey(other) === getKey(shares));
      const deductedCents = sumBy(yearShares, ({ insurer }) => insurer.deductedCents);
      expect(deductedCents).toBeLessThanOrEqual(shares.rates?.deductibleCents ?? 0);
    }
  });
});

it('exports every amount once over all years', () => {
  assertForEveryFamily(({ items, rateTable, years, totals }) => {
    const context = { t: translateToEnglish, namesById: new Map(), rateTable };
    const lines = years.flatMap(
      (year) =>
        Papa.parse(buildCostCsv(items, year, context), {
          delimiter: ';',
          header: true,
          skipEmptyLines: true,
        }).data,
    );
    expect(sumBy(lines, ({ Amount }) => Number(Amount.replace(',', '')))).toBe(totals.amountCents);
  });
});
