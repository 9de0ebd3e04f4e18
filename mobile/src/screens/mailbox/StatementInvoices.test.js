import { screen } from '@testing-library/react-native';

import { StatementScreen } from './StatementScreen';
import { buildTariff } from '../../../test/factories/account';
import { buildStatement } from '../../../test/factories/mailbox';
import { buildSubmission, serveSubmissions } from '../../../test/factories/submissions';
import { renderMailboxScreen } from '../../../test/renderMailbox';

const REASON = 'Tooth whitening is not part of your tariff.';

/** Opens the second view of a statement with one item, on a contract with `tariff`. */
async function renderInvoices(amounts, { tariff = buildTariff(), laterAmounts, ...fields } = {}) {
  const submission = buildSubmission({ status: 'received' });
  const item = { submissionId: submission.id, reference: submission.reference, reason: null };
  const statement = buildStatement({ ...amounts, items: [{ ...item, ...amounts }], ...fields });
  const { id: statementId, issuedAt, postedAt } = statement;
  const payments = [amounts, laterAmounts].filter(Boolean);
  submission.reimbursement = {
    invoicedCents: amounts.invoicedCents,
    reimbursedCents: payments.reduce((sum, { reimbursedCents }) => sum + reimbursedCents, 0),
    statementId,
    postedAt,
    items: payments.map((payment) => ({ statementId, issuedAt, reason: null, ...payment })),
  };
  const view = await renderMailboxScreen(StatementScreen, {
    account: { tariff },
    params: { id: statement.id },
    statements: [statement],
    prepareServices: (services) => serveSubmissions(services, [submission]),
  });
  await view.user.press(await screen.findByRole('tab', { name: '1 invoice' }));
  return { ...view, submission };
}

const REDUCTION = { invoicedCents: 62_000, reimbursedCents: 15_000, reason: REASON };

it('names the rate of a payment that meets it', async () => {
  await renderInvoices({ invoicedCents: 10_000, reimbursedCents: 3000 });

  expect(await screen.findByText(/30% of €100.00/)).toBeVisible();
  expect(screen.queryByText('Ask about this')).toBeNull();
});

it("shows a shortfall with the insurer's reason", async () => {
  await renderInvoices(REDUCTION);

  expect(await screen.findByText('€36.00 less than expected')).toBeVisible();
  expect(screen.getByText(REASON)).toBeVisible();
});

it.each([
  ['without a tariff', { tariff: null }],
  [
    'once a further payment made it up',
    { laterAmounts: { invoicedCents: 0, reimbursedCents: 3600 } },
  ],
  ['on a replaced statement', { replaced: true }],
])('shows no shortfall %s', async (_description, options) => {
  await renderInvoices(REDUCTION, options);

  await screen.findByText(REASON);
  expect(screen.queryByText(/less than expected/)).toBeNull();
});

it('marks a refused invoice, also without a tariff', async () => {
  await renderInvoices({ invoicedCents: 9000, reimbursedCents: 0 }, { tariff: null });

  expect(await screen.findByText('Not reimbursed')).toBeVisible();
});

it('does not call an invoice within the deductible refused', async () => {
  const tariff = buildTariff({ coveragePercent: 100, beihilfePercent: 0, deductibleCents: 60_000 });

  await renderInvoices({ invoicedCents: 40_000, reimbursedCents: 0 }, { tariff });

  expect(await screen.findByText('Towards the deductible')).toBeVisible();
});

it('shows a reclaim as such', async () => {
  await renderInvoices({ invoicedCents: 0, reimbursedCents: -547 });

  expect(await screen.findByText('-€5.47')).toBeVisible();
  expect(screen.queryByText('Reimbursed')).toBeNull();
});

it('opens the submission of an invoice', async () => {
  const { submission, pressButton, getCurrentRoute } = await renderInvoices(REDUCTION);

  await pressButton(/€150.00/);

  expect(getCurrentRoute()).toEqual({ name: 'SubmissionDetail', params: { id: submission.id } });
});

it('opens support with the reference', async () => {
  const { submission, pressButton, getCurrentRoute } = await renderInvoices(REDUCTION);

  await pressButton('Ask about this');

  expect(getCurrentRoute()).toEqual({
    name: 'Support',
    params: { reference: submission.reference },
  });
});
