import { buildRateTable } from './rates';
import { compareSendAndKeep, listRefundRisks } from './sendOrKeep';
import {
  addShares,
  BEIHILFE_RATES,
  buildClaimRow,
  buildRates,
  buildReimbursementFromItems,
  REFUND_RATES,
  SHARES_TODAY,
} from '../../../test/factories/shares';

const PEOPLE = [
  { id: 'self', value: {} },
  { id: 'jonas', value: { coInsuredId: 'P-02' } },
];

function buildContext(fieldsList, tariff = REFUND_RATES) {
  const account = { tariff: BEIHILFE_RATES, coInsuredPersons: [{ id: 'P-02', tariff }] };
  const rateTable = buildRateTable(account, PEOPLE);
  const claimRows = fieldsList.map((fields) => buildClaimRow({ personId: 'jonas', ...fields }));
  return { rows: addShares(claimRows, { rateTable }), rateTable, today: SHARES_TODAY };
}

function compareInvoices(fieldsList, tariff) {
  const { rows, rateTable } = buildContext(fieldsList, tariff);
  return compareSendAndKeep(rows, { personId: 'jonas', year: 2027, rateTable });
}

const buildKept = (amountCents, fields) => ({ status: 'draft', amountCents, ...fields });

describe('compareSendAndKeep', () => {
  it('puts keeping €740 ahead by €760, until €1,500', () => {
    expect(
      compareInvoices([buildKept(31_200), buildKept(28_650), buildKept(14_150)]),
    ).toMatchObject({
      keptCents: 74_000,
      sendCents: 14_000,
      verdict: 'keep',
      leadCents: 76_000,
      breakEvenCents: 150_000,
    });
  });

  it('puts sending €1,620 ahead by €120', () => {
    expect(compareInvoices([buildKept(162_000)])).toMatchObject({
      sendCents: 102_000,
      verdict: 'send',
      leadCents: 12_000,
    });
  });

  it('is even at the break-even amount of a partial cover', () => {
    const tariff = { ...REFUND_RATES, coveragePercent: 50 };

    expect(compareInvoices([buildKept(300_000)], tariff)).toMatchObject({
      verdict: 'even',
      breakEvenCents: 300_000,
    });
  });

  it('costs no refund once the year has a reimbursement', () => {
    expect(
      compareInvoices([
        { reimbursement: buildReimbursementFromItems([70_000, 10_000]) },
        buildKept(20_000),
      ]),
    ).toMatchObject({
      refundState: 'lost',
      keepCents: 0,
      sendCents: 20_000,
    });
  });

  it('costs no further refund while a reimbursement is awaited', () => {
    expect(compareInvoices([{ amountCents: 70_000 }]).refundState).toBe('claimed');
  });

  it('keeps the refund and lowers the break-even after an invoice within the deductible', () => {
    expect(
      compareInvoices([{ reimbursement: buildReimbursementFromItems([40_000, 0]) }]),
    ).toMatchObject({
      refundState: 'intact',
      breakEvenCents: 110_000,
    });
  });

  it('costs no further refund after an invoice without an amount, if no deductible is left', () => {
    expect(compareInvoices([{}], { ...REFUND_RATES, deductibleCents: 0 }).refundState).toBe(
      'claimed',
    );
  });

  it.each([
    ['without an amount', {}, 1],
    [
      'reimbursed without a person',
      { personId: null, reimbursement: buildReimbursementFromItems([9000, 9000]) },
      1,
    ],
    ['of another person', { personId: 'self' }, 0],
    ['within the deductible', { amountCents: 9000 }, 0],
  ])(
    'counts whether a sent invoice %s may have cost the refund',
    (_name, fields, expectedCount) => {
      expect(compareInvoices([fields]).unknownCount).toBe(expectedCount);
    },
  );

  it('counts an invoice in the year of its treatment', () => {
    expect(compareInvoices([buildKept(74_000, { treatmentDate: '2026-12-30' })]).keptRows).toEqual(
      [],
    );
  });

  it('has nothing to compare without a deductible or refund', () => {
    expect(compareInvoices([buildKept(74_000)], buildRates())).toBeNull();
  });
});

describe('listRefundRisks', () => {
  const listRisks = (invoice, fieldsList = []) =>
    listRefundRisks([{ amountCents: null, ...invoice }], buildContext(fieldsList));

  it('names the refund and what the invoice returns', () => {
    expect(listRisks({ personId: 'jonas', amountCents: 74_000 })).toMatchObject([
      { personId: 'jonas', year: 2027, keepCents: 90_000, returnCents: 14_000 },
    ]);
  });

  it('treats an invoice without a person as a possible risk', () => {
    expect(listRisks({ personId: null })).toMatchObject([{ isPersonKnown: false }]);
  });

  it('names the year in which an invoice without dates was kept', () => {
    const context = buildContext([buildKept(74_000)]);
    const [row] = context.rows;
    row.enteredAt = '2026-12-20T10:00:00Z';

    const risks = listRefundRisks([{ personId: 'jonas', invoiceId: row.invoiceId }], context);

    expect(risks).toMatchObject([{ year: 2026 }]);
  });

  it('finds none for a person without a refund', () => {
    expect(listRisks({ personId: 'self' })).toEqual([]);
  });

  it.each([
    ['2027-01-02', 0],
    ['2026-12-30', 1],
  ])('after a reimbursement for 2027, a treatment on %s has %i', (treatmentDate, riskCount) => {
    const sentFields = [{ reimbursement: buildReimbursementFromItems([70_000, 10_000]) }];

    expect(listRisks({ personId: 'jonas', treatmentDate }, sentFields)).toHaveLength(riskCount);
  });
});
