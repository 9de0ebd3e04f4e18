import fc from 'fast-check';

import { SUBMISSION_FILTERS } from './filters';
import { sumAmounts, sumPendingCents } from './totals';
import {
  BEIHILFE_RATES,
  buildRates,
  buildReimbursementFromItems,
} from '../../../test/factories/shares';
import { buildLocalSubmission, joinRows } from '../../../test/factories/submissionRows';
import { buildSubmission } from '../../../test/factories/submissions';

const KEPT_FIELDS = { keptAt: '2027-01-09T10:00:00.000Z', type: 'invoice' };

const buildRejection = (fields) =>
  buildSubmission({ id: 'first', status: 'rejected', needsAttention: true, ...fields });

function joinRow(submissionFields, invoice) {
  const submission = buildSubmission(submissionFields);
  return joinRows({ server: [submission], invoices: invoice && { [submission.id]: invoice } })[0];
}

describe('sources', () => {
  it.each([
    ['draft', {}],
    ['queued', { local: [buildLocalSubmission({ id: 'a' })] }],
    [
      'sent',
      { local: [buildLocalSubmission({ id: 'a' })], server: [buildSubmission({ id: 'a' })] },
    ],
  ])('gives a kept invoice one row with the furthest status=%s', (status, sources) => {
    expect(joinRows({ ...sources, invoices: { a: KEPT_FIELDS } })).toMatchObject([{ status }]);
  });

  it('orders by instant, newest first', () => {
    const rows = joinRows({
      local: [buildLocalSubmission({ id: 'older', createdAt: '2027-01-04T10:30:00+01:00' })],
      server: [buildSubmission({ id: 'newer', createdAt: '2027-01-04T10:00:00Z' })],
    });

    expect(rows.map(({ id }) => id)).toEqual(['newer', 'older']);
  });

  it('lists details without a submission as queued on another phone', () => {
    expect(joinRows({ invoices: { a: { amountCents: 100 } } })).toMatchObject([
      { state: 'otherPhone', isToPay: true },
    ]);
  });

  it('omits details without a submission while the index is incomplete', () => {
    expect(joinRows({ invoices: { a: { amountCents: 100 } }, isIndexComplete: false })).toEqual([]);
  });
});

describe('a resend', () => {
  const resend = buildLocalSubmission({ id: 'second', replacesId: 'first', foreign: true });

  it('takes the details from the first submission and counts in its place', () => {
    const rows = joinRows({
      server: [buildRejection()],
      local: [resend],
      invoices: { first: { amountCents: 6240 } },
    });

    expect(rows).toMatchObject([
      { id: 'second', invoiceId: 'first', isCounted: true, isToPay: true, amountCents: 6240 },
      {
        state: 'resent',
        replacedById: 'second',
        isCounted: false,
        isToPay: false,
        needsFix: false,
      },
    ]);
  });

  it('keeps the mark of a posted original while it is queued', () => {
    const server = [buildRejection({ foreign: true, originalPosted: true })];

    expect(joinRows({ server, local: [resend] })[0].originalPosted).toBe(true);
  });

  it('does not count if another phone resent first', () => {
    const server = [
      buildRejection({ replacedById: 'other' }),
      buildSubmission({ id: 'other', replacesId: 'first' }),
    ];

    const countedRows = joinRows({ server, local: [resend] }).filter(({ isCounted }) => isCounted);

    expect(countedRows).toMatchObject([{ id: 'other' }]);
  });

  it.each([
    ['adds a payment', 2000, { invoicedCents: 10_000, reimbursedCents: 10_000 }],
    ['ignores a refusal', 0, { invoicedCents: 10_000, reimbursedCents: 8000 }],
  ])('%s on the rejected submission', (_name, paidCents, expectedReimbursement) => {
    const server = [
      buildRejection({
        replacedById: 'second',
        reimbursement: buildReimbursementFromItems([10_000, paidCents]),
      }),
      buildSubmission({
        id: 'second',
        replacesId: 'first',
        reimbursement: buildReimbursementFromItems([10_000, 8000]),
      }),
    ];

    const countedRow = joinRows({ server }).find(({ isCounted }) => isCounted);

    expect(countedRow.reimbursement).toMatchObject(expectedReimbursement);
  });
});

describe('progress', () => {
  const paidByInsurer = {
    status: 'received',
    reimbursement: buildReimbursementFromItems([10_000, 2000]),
  };
  const withBeihilfe = { rates: BEIHILFE_RATES };

  it.each([
    ['received', true, { status: 'received' }, withBeihilfe],
    ['reimbursed', true, paidByInsurer, withBeihilfe],
    ['reimbursed', true, { ...paidByInsurer, status: 'sent' }, withBeihilfe],
    ['settled', false, paidByInsurer, { ...withBeihilfe, beihilfePaidCents: 8000 }],
    ['reduced', false, paidByInsurer, { ...withBeihilfe, beihilfePaidCents: 7000 }],
    ['reduced', false, paidByInsurer, { rates: buildRates() }],
    ['refused', false, { reimbursement: buildReimbursementFromItems([10_000, 0]) }, undefined],
    ['settled', false, { status: 'received' }, { postalReimbursementCents: 500 }],
    ['sent', true, { type: 'contractDoc' }, undefined],
    ['received', false, { type: 'contractDoc', status: 'received' }, undefined],
    ['rejected', false, { status: 'rejected' }, undefined],
  ])('has state=%s and isOpen=%s (case %#)', (state, isOpen, fields, invoice) => {
    expect(joinRow(fields, invoice)).toMatchObject({ state, isOpen });
  });

  it.each([
    [true, {}],
    [false, { originalPosted: true }],
    [false, { status: 'rejected' }],
    [false, { reimbursement: buildReimbursementFromItems([100, 100]) }],
  ])('has isOriginalDue=%s for a foreign invoice with %j', (isOriginalDue, fields) => {
    expect(joinRow({ foreign: true, ...fields }).isOriginalDue).toBe(isOriginalDue);
  });

  it('needs no fix after a rejection is dismissed', () => {
    expect(joinRow({ status: 'rejected', needsAttention: false }).needsFix).toBe(false);
  });
});

describe('totals', () => {
  const caseArbitrary = fc.record({
    rejectionCount: fc.nat(3),
    status: fc.constantFrom('queued', 'sent', 'received', 'rejected'),
    invoice: fc.record({
      amountCents: fc.integer({ min: 1, max: 500_000 }),
      rates: fc.constantFrom(BEIHILFE_RATES, buildRates(), null),
      paidDate: fc.constantFrom(null, '2027-01-05'),
    }),
  });

  function joinCases(cases) {
    const sources = { server: [], local: [], invoices: {} };
    cases.forEach(({ rejectionCount, status, invoice }, caseIndex) => {
      const getId = (index) => (index < 0 ? null : `${caseIndex}-${index}`);
      const isQueued = status === 'queued';
      for (let index = 0; index < rejectionCount; index += 1) {
        const isLinked = index < rejectionCount - 1 || !isQueued;
        const replacedById = isLinked ? getId(index + 1) : null;
        sources.server.push(
          buildRejection({ id: getId(index), replacesId: getId(index - 1), replacedById }),
        );
      }
      const fields = { id: getId(rejectionCount), replacesId: getId(rejectionCount - 1), status };
      if (isQueued) sources.local.push(buildLocalSubmission(fields));
      else sources.server.push(buildSubmission(fields));
      sources.invoices[getId(0)] = invoice;
    });
    return joinRows(sources);
  }

  const assertForAllCases = (assertCases) =>
    fc.assert(fc.property(fc.array(caseArbitrary, { maxLength: 8 }), assertCases), { seed: 1 });

  it('count each unpaid invoice once, however often it was resent', () => {
    assertForAllCases((cases) => {
      const unpaidCases = cases.filter(({ invoice }) => invoice.paidDate === null);

      expect(sumAmounts(joinCases(cases).filter(SUBMISSION_FILTERS.toPay))).toEqual({
        count: unpaidCases.length,
        cents: unpaidCases.reduce((sum, { invoice }) => sum + invoice.amountCents, 0),
        isPartial: false,
      });
    });
  });

  it('expect money only for open rows', () => {
    assertForAllCases((cases) => {
      const rows = joinCases(cases);

      expect(sumPendingCents(rows.filter(SUBMISSION_FILTERS.open)) ?? 0).toBe(
        sumPendingCents(rows) ?? 0,
      );
    });
  });

  it('expect nothing without a tariff', () => {
    expect(sumPendingCents([joinRow({}, { amountCents: 100 })])).toBeNull();
  });

  it('are partial if an amount is unknown', () => {
    expect(sumAmounts([joinRow({}, { amountCents: 100 }), joinRow({})]).isPartial).toBe(true);
  });
});
