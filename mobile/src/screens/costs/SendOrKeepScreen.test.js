import { screen, waitFor } from '@testing-library/react-native';

import { SendOrKeepScreen } from './SendOrKeepScreen';
import { pressButton } from '../../../test/accessActions';
import { buildReimbursementFromItems as reimburse } from '../../../test/factories/shares';
import { FAMILY_NOW, launchInsuredFamily } from '../../../test/insuredFamily';
import { renderScreen } from '../../../test/renderScreen';

let family;
const keepInvoice = (amountCents, fields) =>
  family.addKept({ personId: 'jonas', amountCents, invoiceDate: '2026-11-20', ...fields });
const renderComparison = () =>
  renderScreen(SendOrKeepScreen, {
    services: family.services,
    params: { personId: 'jonas', year: 2026 },
  });

beforeEach(async () => {
  jest.useFakeTimers({ now: FAMILY_NOW, advanceTimers: true });
  family = await launchInsuredFamily();
});

afterEach(() => jest.useRealTimers());

it.each(['€760', 'about €140', 'Sending pays off above €1,500 in invoices.'])(
  'says "%s" with €740 kept',
  async (text) => {
    await keepInvoice(74_000);

    await renderComparison();

    expect(await screen.findByText(text)).toBeVisible();
  },
);

it('says that sending costs no refund after a reimbursement', async () => {
  const invoice = { personId: 'jonas', invoiceDate: '2026-03-14' };
  await family.addSent(invoice, { reimbursement: reimburse([70_000, 10_000]) });

  await renderComparison();

  expect(await screen.findByText(/Sending costs no refund/)).toBeVisible();
});

it('says that a reimbursed invoice without a person may have cost the refund', async () => {
  await family.addSent({ invoiceDate: '2026-03-14' }, { reimbursement: reimburse([9000, 9000]) });
  await keepInvoice(74_000);

  await renderComparison();

  expect(await screen.findByText(/The refund may be gone already/)).toBeVisible();
});

it('says that a kept invoice without a person is not counted', async () => {
  await keepInvoice(74_000, { personId: null });

  await renderComparison();

  expect(await screen.findByText(/One kept invoice names no person/)).toBeVisible();
});

it('says what the sent invoices return once none is kept', async () => {
  await family.addSent({ personId: 'jonas', amountCents: 74_000, invoiceDate: '2026-03-14' });

  await renderComparison();

  expect(await screen.findByText(/should return about €140/)).toBeVisible();
});

it('names the refund when asking whether to send all', async () => {
  await keepInvoice(40_000);
  await keepInvoice(34_000);
  const { user } = await renderComparison();

  await pressButton(user, 'Send all 2');

  expect(await screen.findByText(/cost Jonas the €900 premium refund for 2026/)).toBeVisible();
});

it('sends the kept invoices of that person and year only', async () => {
  const ids = [
    await keepInvoice(162_000),
    await keepInvoice(100, { personId: 'mila' }),
    await keepInvoice(100, { invoiceDate: '2027-01-04' }),
  ];
  const { user } = await renderComparison();

  await pressButton(user, 'Send it');

  const listKeptFlags = () => ids.map((id) => family.getRow(id).state === 'kept');
  await waitFor(() => expect(listKeptFlags()).toEqual([false, true, true]));
});
