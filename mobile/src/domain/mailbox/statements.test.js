import { joinStatementItems } from './statements';

const EXPECTED_CENTS = 3000;

const buildItem = (statementId, invoicedCents, reimbursedCents) => ({
  submissionId: 'submission',
  statementId,
  invoicedCents,
  reimbursedCents,
});

/** Joins the items of the statement 'first', given all `payments` of their submission. */
function joinFirstStatement(payments) {
  const receivedCents = payments.reduce((sum, { reimbursedCents }) => sum + reimbursedCents, 0);
  const shortfallCents = EXPECTED_CENTS - receivedCents;
  const row = {
    reimbursement: { items: payments },
    shares: { insurer: { expectedCents: EXPECTED_CENTS, receivedCents, shortfallCents } },
  };
  const items = payments.filter(({ statementId }) => statementId === 'first');
  return joinStatementItems(
    { id: 'first', items, replaced: false },
    new Map([['submission', row]]),
  );
}

it("counts a submission's shortfall once, however many items it has", () => {
  const item = buildItem('first', 5000, 1000);

  const items = joinFirstStatement([item, item]);

  expect(items.map(({ shortfallCents }) => shortfallCents)).toEqual([0, 1000]);
});

it.each([
  { paidCents: 2000, laterCents: 1000, shortfallCents: 0 },
  { paidCents: 2000, laterCents: 400, shortfallCents: 600 },
  { paidCents: 2000, laterCents: -500, shortfallCents: 1000 },
  { paidCents: 3000, laterCents: -500, shortfallCents: 0 },
])(
  'is $shortfallCents short after paying $paidCents and later $laterCents',
  ({ paidCents, laterCents, shortfallCents }) => {
    const payments = [buildItem('first', 10_000, paidCents), buildItem('second', 0, laterCents)];

    expect(joinFirstStatement(payments)).toMatchObject([{ laterCents, shortfallCents }]);
  },
);
