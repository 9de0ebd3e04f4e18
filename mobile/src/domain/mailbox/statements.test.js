import { joinStatementItems } from './statements';

it("counts a submission's shortfall once, however many items it has", () => {
  const item = { submissionId: 'a', invoicedCents: 10_000, reimbursedCents: 1000 };
  const rowsById = new Map([['a', { shares: { insurer: { shortfallCents: 4000 } } }]]);

  const items = joinStatementItems({ items: [item, item], replaced: false }, rowsById);

  expect(items.map(({ shortfallCents }) => shortfallCents)).toEqual([0, 4000]);
});
