import { buildRateTable } from './rates';
import {
  addShares,
  BEIHILFE_RATES,
  buildClaimRow,
  buildRates,
  buildReimbursementFromItems,
} from '../../../test/factories/shares';

const DEDUCTIBLE_RATES = buildRates({ deductibleCents: 60_000 });

const listShares = (fieldsList, context) =>
  addShares(fieldsList.map(buildClaimRow), context).map(({ shares }) => shares);
const getShares = (fields, context) => listShares([fields], context)[0];

describe('estimates', () => {
  it('splits €184.20 at 20% and 80% and leaves no own share', () => {
    expect(getShares({ amountCents: 18_420, rates: BEIHILFE_RATES })).toMatchObject({
      insurer: { state: 'pending', pendingCents: 3684 },
      beihilfe: { state: 'toFile', pendingCents: 14_736 },
      ownCents: 0,
      pendingCents: 18_420,
    });
  });

  it('splits €100.01 in halves without exceeding it', () => {
    const rates = buildRates({ coveragePercent: 50, beihilfePercent: 50 });

    expect(getShares({ amountCents: 10_001, rates })).toMatchObject({
      insurer: { expectedCents: 5001 },
      beihilfe: { expectedCents: 5000 },
      ownCents: 0,
    });
  });

  it('expects nothing and assigns no own share without a tariff', () => {
    expect(getShares({ amountCents: 10_000 })).toMatchObject({
      insurer: { expectedCents: null },
      beihilfe: null,
      pendingCents: 0,
      ownCents: 0,
      unassignedCents: 10_000,
    });
  });

  it.each([
    ['draft', 'kept'],
    ['rejected', 'rejected'],
  ])('awaits nothing from the insurer for status=%s', (status, state) => {
    expect(getShares({ status, amountCents: 10_000, rates: buildRates() })).toMatchObject({
      insurer: { state, expectedCents: 10_000, pendingCents: 0 },
      ownCents: 10_000,
    });
  });

  it("prefers the contract's cover to the one that an invoice has stored", () => {
    const rateTable = buildRateTable({ tariff: buildRates() }, []);

    const shares = getShares({ amountCents: 10_000, rates: BEIHILFE_RATES }, { rateTable });

    expect(shares.insurer.expectedCents).toBe(10_000);
  });

  it('gives a contract document no shares', () => {
    const [row] = addShares([{ ...buildClaimRow(), type: 'contractDoc' }]);

    expect(row.shares).toBeNull();
  });
});

describe("the insurer's payment", () => {
  it('is €36.00 short when 30% of €620.00 is paid as €150.00', () => {
    const rates = buildRates({ coveragePercent: 30, beihilfePercent: 70 });
    const reimbursement = buildReimbursementFromItems([62_000, 15_000]);

    expect(getShares({ amountCents: 62_000, rates, reimbursement })).toMatchObject({
      insurer: { state: 'reduced', shortfallCents: 3600 },
      ownCents: 3600,
    });
  });

  it('leaves exactly its shortfall to the family when both shares round up', () => {
    const rates = buildRates({ coveragePercent: 30, beihilfePercent: 70 });

    expect(
      getShares({ rates, reimbursement: buildReimbursementFromItems([59_425, 14_228]) }),
    ).toMatchObject({
      insurer: { shortfallCents: 3600 },
      ownCents: 3600,
    });
  });

  it('is not short by a cent of rounding', () => {
    const rates = buildRates({ coveragePercent: 50 });

    expect(
      getShares({ rates, reimbursement: buildReimbursementFromItems([10_001, 5000]) }).insurer
        .state,
    ).toBe('paid');
  });

  it.each([
    ['with', buildRates()],
    ['without', null],
  ])('is refused when nothing is paid, %s a tariff', (_name, rates) => {
    expect(
      getShares({ rates, reimbursement: buildReimbursementFromItems([9000, 0]) }).insurer.state,
    ).toBe('refused');
  });

  it("takes the statement's amount when none was entered", () => {
    expect(
      getShares({ reimbursement: buildReimbursementFromItems([9000, 4500]) }).amountCents,
    ).toBe(9000);
  });

  it("prefers the entered amount to the statement's", () => {
    const reimbursement = buildReimbursementFromItems([9000, 4500]);

    expect(getShares({ amountCents: 9500, reimbursement }).amountCents).toBe(9500);
  });

  it('is complete after a further payment', () => {
    const reimbursement = buildReimbursementFromItems([2734, 2187], [0, 547]);

    expect(getShares({ rates: buildRates(), reimbursement })).toMatchObject({
      amountCents: 2734,
      insurer: { state: 'paid', receivedCents: 2734 },
    });
  });

  it('is short after a reclaim', () => {
    const reimbursement = buildReimbursementFromItems([10_000, 10_000], [0, -2000]);

    expect(getShares({ rates: buildRates(), reimbursement }).insurer.shortfallCents).toBe(2000);
  });

  it('adds a further payment to an amount that came by post', () => {
    const fields = {
      postalReimbursementCents: 2187,
      reimbursement: buildReimbursementFromItems([0, 547]),
    };

    expect(getShares(fields).insurer).toMatchObject({ state: 'paid', receivedCents: 2734 });
  });

  it('stays pending while only a further payment is known', () => {
    const fields = {
      amountCents: 2734,
      rates: buildRates(),
      reimbursement: buildReimbursementFromItems([0, 547]),
    };

    expect(getShares(fields).insurer).toMatchObject({ state: 'pending', pendingCents: 2187 });
  });

  it('ignores an entered payment once the mailbox has the statement', () => {
    const fields = {
      postalReimbursementCents: 9000,
      reimbursement: buildReimbursementFromItems([10_000, 8000]),
    };

    expect(getShares(fields).insurer.receivedCents).toBe(8000);
  });
});

describe('the deductible', () => {
  const listInsurerShares = (fieldsList) =>
    listShares(fieldsList.map((fields) => ({ rates: DEDUCTIBLE_RATES, ...fields }))).map(
      ({ insurer }) => insurer,
    );

  it.each([
    [0, 30_000],
    [30_000, 0],
  ])('explains payments of %i on €400.00 and %i on €500.00', (firstCents, secondCents) => {
    const shares = listInsurerShares([
      { reimbursement: buildReimbursementFromItems([40_000, firstCents]) },
      { reimbursement: buildReimbursementFromItems([50_000, secondCents]) },
    ]);

    expect(shares).toMatchObject([
      { state: 'paid', expectedCents: firstCents },
      { state: 'paid', expectedCents: secondCents },
    ]);
  });

  it('leaves the shortfall on the invoice that has a reason', () => {
    const shares = listInsurerShares([
      {
        reimbursement: buildReimbursementFromItems([
          40_000,
          0,
          'Cosmetic treatment is not covered.',
        ]),
      },
      { reimbursement: buildReimbursementFromItems([70_000, 10_000]) },
    ]);

    expect(shares).toMatchObject([{ state: 'refused', shortfallCents: 40_000 }, { state: 'paid' }]);
  });

  it('is not used up by an invoice that was paid in full', () => {
    const shares = listInsurerShares([
      { reimbursement: buildReimbursementFromItems([40_000, 40_000]) },
      { amountCents: 70_000 },
    ]);

    expect(shares[1].pendingCents).toBe(10_000);
  });

  it.each([
    ['of another person', { personId: 'partner' }],
    ['of another treatment year', { treatmentDate: '2026-12-30' }],
    ['that is kept', { status: 'draft' }],
    ['that was rejected', { status: 'rejected' }],
  ])('is not used up by an invoice %s', (_name, fields) => {
    const shares = listInsurerShares([{ amountCents: 60_000, ...fields }, { amountCents: 70_000 }]);

    expect(shares[1].pendingCents).toBe(10_000);
  });
});

describe('Beihilfe', () => {
  const getBeihilfeShares = (fields) =>
    getShares({ amountCents: 10_000, rates: BEIHILFE_RATES, ...fields });

  it.each([
    [{}, 'toFile', 8000],
    [{ invoiceDate: '2026-01-12' }, 'toFile', 8000],
    [{ invoiceDate: '2026-01-11' }, 'overdue', 0],
    [{ isBeihilfeWaived: true }, 'waived', 0],
    [{ invoiceDate: '2026-01-11', beihilfeFiledDate: '2026-06-01' }, 'filed', 8000],
    [{ beihilfePaidCents: 8000 }, 'paid', 0],
    [{ beihilfePaidCents: 7000 }, 'reduced', 0],
    [{ beihilfePaidCents: 0 }, 'refused', 0],
  ])('reads %j as state=%s with pendingCents=%i', (fields, state, pendingCents) => {
    expect(getBeihilfeShares(fields).beihilfe).toMatchObject({ state, pendingCents });
  });

  it('counts the deadline from the invoice date', () => {
    const fields = { treatmentDate: '2026-10-01', invoiceDate: '2026-11-05' };

    expect(getBeihilfeShares(fields).beihilfe.deadline).toBe('2027-11-05');
  });

  it('does not call an overdue share an own share', () => {
    expect(getBeihilfeShares({ invoiceDate: '2025-06-01' })).toMatchObject({
      ownCents: 0,
      unassignedCents: 8000,
    });
  });

  it('keeps a payment whose invoice no longer has a Beihilfe rate', () => {
    const shares = getBeihilfeShares({ rates: null, beihilfePaidCents: 8000 });

    expect(shares.beihilfe.receivedCents).toBe(8000);
  });

  it.each([
    [{}, false],
    [{ beihilfePaidCents: 8000 }, true],
  ])(
    'settles an invoice that the insurer paid only with its own payment: %j',
    (fields, expected) => {
      const reimbursement = buildReimbursementFromItems([10_000, 2000]);

      expect(getBeihilfeShares({ reimbursement, ...fields }).isSettled).toBe(expected);
    },
  );
});
