import { screen } from '@testing-library/react-native';

import { SubmissionDetailScreen } from './SubmissionDetailScreen';
import { pressButton } from '../../../test/accessActions';
import { buildReimbursementFromItems as reimburse } from '../../../test/factories/shares';
import { FAMILY_NOW, launchInsuredFamily } from '../../../test/insuredFamily';
import { renderScreen } from '../../../test/renderScreen';

const DOCTOR = { personId: 'mila', amountCents: 18_420 };
const REASON = 'Tooth whitening (€120.00) is not part of your tariff.';

async function renderDetail(invoice, submission, options) {
  const { services, addSent } = await launchInsuredFamily(options);
  const id = await addSent(invoice, submission);
  return { id, ...(await renderScreen(SubmissionDetailScreen, { services, params: { id } })) };
}

beforeEach(() => jest.useFakeTimers({ now: FAMILY_NOW, advanceTimers: true }));
afterEach(() => jest.useRealTimers());

it("shows each payer's share", async () => {
  await renderDetail(DOCTOR, { reimbursement: reimburse([18_420, 3684]) });

  for (const text of ['Insurer · 20%', '€36.84', 'Beihilfe · 80%', '€147.36', 'You', '€0.00'])
    expect(await screen.findByText(text)).toBeVisible();
});

it('names the Beihilfe share as unclear once its deadline has passed', async () => {
  const invoice = { ...DOCTOR, invoiceDate: '2025-11-20' };

  await renderDetail(invoice, { reimbursement: reimburse([18_420, 3684]) });

  expect(await screen.findByText('€147.36 unclear')).toBeVisible();
});

it('marks a reduced payment and gives the reason', async () => {
  await renderDetail({ personId: 'self' }, { reimbursement: reimburse([62_000, 15_000, REASON]) });

  expect(await screen.findByText('€36.00 less than expected')).toBeVisible();
  expect(screen.getByText(REASON)).toBeVisible();
});

it('takes the total of a statement by post that follows one in the mailbox', async () => {
  const submission = {
    reimbursement: reimburse([62_000, 15_000]),
    postalStatementOn: '2027-01-12',
  };
  const { user, getCurrentRoute } = await renderDetail({ personId: 'self' }, submission);

  await pressButton(user, 'Enter payment from the insurer');

  expect(getCurrentRoute().name).toBe('InsurerPayment');
});

it('calls nothing unreimbursed before the statement, without a tariff', async () => {
  await renderDetail({ amountCents: 9000 }, {}, { account: {} });

  expect(await screen.findByText('No statement yet')).toBeVisible();
  expect(screen.queryByText('Not reimbursed')).toBeNull();
});

it('lets the user ask about a refusal without a reason or tariff', async () => {
  const submission = { reimbursement: reimburse([9000, 0]) };
  const { user, getCurrentRoute } = await renderDetail(null, submission, { account: {} });

  await pressButton(user, /Ask about this/);

  expect(getCurrentRoute()).toEqual({ name: 'Support', params: { reference: 'S-27-004183' } });
});

it('lists a further payment and a reclaim', async () => {
  await renderDetail(DOCTOR, { reimbursement: reimburse([18_420, 3000], [0, 984], [0, -300]) });

  expect(await screen.findByText('€9.84 more on 11 January')).toBeVisible();
  expect(screen.getByText('€3.00 reclaimed on 11 January')).toBeVisible();
});

it('explains a payment of nothing by the deductible', async () => {
  await renderDetail({ personId: 'jonas' }, { reimbursement: reimburse([40_000, 0]) });

  expect(await screen.findByText('€400.00 counts towards the deductible.')).toBeVisible();
});

it("does not call the remainder the family's while the person is unknown", async () => {
  await renderDetail(null, { reimbursement: reimburse([18_420, 3684]) });

  expect(await screen.findByText(/Say who the invoice is for/)).toBeVisible();
  expect(screen.queryByText('You')).toBeNull();
});

it('opens the statement', async () => {
  const reimbursement = reimburse([18_420, 3684]);
  const { user, getCurrentRoute } = await renderDetail(DOCTOR, { reimbursement });

  await pressButton(user, 'Statement');

  expect(getCurrentRoute()).toEqual({
    name: 'Statement',
    params: { id: reimbursement.statementId },
  });
});

it('offers to enter the payment of a statement that came by post', async () => {
  const { id, user, getCurrentRoute } = await renderDetail(null, {
    postalStatementOn: '2027-01-08',
  });

  await pressButton(user, 'Enter payment from the insurer');

  expect(getCurrentRoute()).toEqual({ name: 'InsurerPayment', params: { id } });
});

it('marks the invoice as filed with Beihilfe', async () => {
  const { user } = await renderDetail(DOCTOR);

  await pressButton(user, 'Mark as filed');

  expect(await screen.findByText('Filed on 12 January')).toBeVisible();
});
