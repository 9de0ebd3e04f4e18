import { randomUUID } from 'node:crypto';

import { screen, waitFor, within } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';

import { CostInvoicesScreen } from './CostInvoicesScreen';
import { CostsScreen } from './CostsScreen';
import { pressButton } from '../../../test/accessActions';
import { buildReimbursementFromItems as reimburse } from '../../../test/factories/shares';
import { FAMILY_NOW, launchInsuredFamily, readSharedFile } from '../../../test/insuredFamily';
import { restartServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';

const DOCTOR = {
  provider: 'Dr. Sommer',
  personId: 'mila',
  amountCents: 18_420,
  invoiceDate: '2027-01-04',
};

const renderCosts = ({ services }) => renderScreen(CostsScreen, { services });

beforeEach(() => jest.useFakeTimers({ now: FAMILY_NOW, advanceTimers: true }));
afterEach(() => jest.useRealTimers());

it('shows the empty state without invoices', async () => {
  await renderCosts(await launchInsuredFamily());

  expect(await screen.findByText('No costs yet')).toBeVisible();
});

it('keeps received and expected amounts apart', async () => {
  const family = await launchInsuredFamily();
  await family.addSent(DOCTOR, { reimbursement: reimburse([18_420, 3684]) });

  await renderCosts(family);

  expect(await screen.findByText('€36.84 received\n€147.36 expected')).toBeVisible();
});

it('names the unclear part of a month', async () => {
  const family = await launchInsuredFamily();
  await family.addSent(null, { reimbursement: reimburse([10_000, 3000]) });

  await renderCosts(family);

  expect(await screen.findByText('€30.00 received\n€70.00 unclear')).toBeVisible();
});

it('switches the year', async () => {
  const family = await launchInsuredFamily();
  await family.addSent(DOCTOR);
  await family.addSent({ ...DOCTOR, invoiceDate: '2026-05-04' });
  const { user } = await renderCosts(family);

  await user.press(await screen.findByRole('radio', { name: '2026' }));

  expect(screen.getByText('Invoiced in 2026 · 1 invoice')).toBeVisible();
});

it("counts kept invoices as the person's own share", async () => {
  const family = await launchInsuredFamily();
  await family.addKept({ personId: 'jonas', amountCents: 74_000 });

  await renderCosts(family);

  const personRow = await screen.findByRole('button', { name: /€740.00 kept, not sent/ });
  expect(within(personRow).getByText('€740.00')).toBeVisible();
});

it('shows no sum of zero while no invoice has an amount', async () => {
  const family = await launchInsuredFamily();
  await family.addSent({ personId: 'mila' });

  await renderCosts(family);

  expect(await screen.findByText('No amounts yet')).toBeVisible();
});

it('includes the items of a statement that belong to no submission', async () => {
  const unlinkedItems = [
    {
      statementId: randomUUID(),
      itemIndex: 0,
      issuedAt: '2027-01-11',
      invoicedCents: 9000,
      reimbursedCents: 1800,
    },
  ];

  await renderCosts(await launchInsuredFamily({ summary: { unlinkedItems } }));

  expect(await screen.findByText(/The totals include €90.00/)).toBeVisible();
});

it.each([
  ['an amount', { personId: 'mila' }, {}, /One invoice has no amount/],
  ['a person', { amountCents: 100 }, {}, /doesn’t know which tariff/],
  ['a resend', DOCTOR, { status: 'rejected' }, /One invoice was rejected/],
  ['a payment by post', DOCTOR, { postalStatementOn: '2027-01-11' }, /its payment isn’t entered/],
])('says that an invoice lacks %s', async (_name, invoice, submission, expectedText) => {
  const family = await launchInsuredFamily();
  await family.addSent(invoice, submission);

  await renderCosts(family);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('shows an error in place of totals that would lack the private details', async () => {
  const family = await launchInsuredFamily();
  await family.addSent(DOCTOR);
  const { database } = family.services.adapters;
  const { readRows } = database;
  jest.spyOn(database, 'readRows').mockImplementation(async (collection) => {
    if (collection === 'recordEntries') throw new Error('The read failed');
    return readRows(collection);
  });

  await renderCosts({ services: await restartServices(family.services) });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
  expect(screen.queryByText(/Invoiced in/)).toBeNull();
});

it('says so when the statements cannot be loaded', async () => {
  const family = await launchInsuredFamily();
  await family.addSent(DOCTOR);
  family.services.adapters.server.onGet('/statements/summary').reply(503);

  await renderCosts(family);

  expect(await screen.findByText(/statements couldn’t be loaded/)).toBeVisible();
});

it.each([
  [/^PDF/, 'application/pdf', '€184.20'],
  [/^Spreadsheet/, 'text/csv', '184,20'],
])('shares the export %s', async (name, mediaType, expectedText) => {
  const family = await launchInsuredFamily();
  await family.addSent({ ...DOCTOR, paidDate: '2027-01-08' });
  const { shareFile } = family.services.adapters.sharing;
  const { user } = await renderCosts(family);
  await pressButton(user, 'Export');

  await pressButton(user, name);

  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith(expect.objectContaining({ mediaType })),
  );
  expect(strFromU8(readSharedFile(family.services))).toContain(expectedText);
});

it("lists only a person's invoices of the year", async () => {
  const { services, addSent } = await launchInsuredFamily();
  await addSent(DOCTOR);
  await addSent({ ...DOCTOR, provider: 'Dr. Albrecht', personId: 'self' });
  await addSent({ ...DOCTOR, provider: 'Dr. Weiland', invoiceDate: '2026-12-31' });

  const params = { filter: 'person', personId: 'mila', year: 2027 };
  await renderScreen(CostInvoicesScreen, { services, params });

  expect(await screen.findAllByText(/^Dr\./)).toEqual([screen.getByText('Dr. Sommer')]);
});
