import { buildCoInsuredPerson, buildTariff } from '../../../test/factories/account';
import { buildReimbursementFromItems, REFUND_RATES } from '../../../test/factories/shares';
import { buildSubmission, serveSubmissions } from '../../../test/factories/submissions';
import { FAMILY_NOW, launchInsuredFamily } from '../../../test/insuredFamily';
import { findGap, listCostItems } from '../../domain/costs/costs';

const FULL_TARIFF = buildTariff({ coveragePercent: 100, beihilfePercent: 0 });
const REFUND_TARIFF = buildTariff(REFUND_RATES);
const BEFORE_CHANGE = '2027-01-04T10:00:00Z';
const AFTER_CHANGE = '2027-01-08T10:00:00Z';

/** Launches an account that had `earlierTariff` and nobody else until 6 January. */
const launchAfterChange = (earlierTariff, account) =>
  launchInsuredFamily({
    account: {
      ...account,
      earlierTariffs: [{ replacedOn: '2027-01-06', tariff: earlierTariff, coInsuredPersons: [] }],
    },
  });

const buildPaid = (createdAt, ...items) => ({
  createdAt,
  reimbursement: buildReimbursementFromItems(...items),
});

beforeEach(() => jest.useFakeTimers({ now: FAMILY_NOW, advanceTimers: true }));

describe('after a tariff change', () => {
  let family;

  beforeEach(async () => {
    family = await launchAfterChange(buildTariff(), { tariff: FULL_TARIFF });
  });

  it.each([
    ['without details', null],
    ['whose details are added later', { provider: 'Dr. Sommer' }],
  ])('judges an earlier submission %s by the tariff of its time', async (_name, invoice) => {
    const id = await family.addSent(invoice, buildPaid(BEFORE_CHANGE, [10_000, 3000]));

    expect(family.getRow(id).shares.insurer).toMatchObject({ state: 'paid', expectedCents: 3000 });
  });

  it('judges an earlier treatment that is sent later by the earlier tariff', async () => {
    const invoice = { treatmentDate: '2026-12-18' };

    const id = await family.addSent(invoice, buildPaid(AFTER_CHANGE, [10_000, 3000]));

    expect(family.getRow(id).shares.insurer).toMatchObject({ state: 'paid', expectedCents: 3000 });
  });

  it('judges a later submission by the new tariff', async () => {
    const id = await family.addSent(null, buildPaid(AFTER_CHANGE, [10_000, 3000]));

    expect(family.getRow(id).shares.insurer.shortfallCents).toBe(7000);
  });
});

it("leaves a submission without a person the policyholder's after a child joins", async () => {
  const coInsuredPersons = [buildCoInsuredPerson({ tariff: FULL_TARIFF })];
  const family = await launchAfterChange(REFUND_TARIFF, {
    tariff: REFUND_TARIFF,
    coInsuredPersons,
  });

  const id = await family.addSent(null, buildPaid(BEFORE_CHANGE, [40_000, 0]));

  expect(family.getRow(id).shares).toMatchObject({ insuredId: 'self', insurer: { state: 'paid' } });
});

describe('after the insurer corrects a mistyped tariff', () => {
  const MISTYPED_TARIFF = buildTariff({ coveragePercent: 3, beihilfePercent: 7 });

  async function getCorrectedShares(changeInvoice) {
    const { services, addSent, getRow } = await launchInsuredFamily({
      account: { tariff: MISTYPED_TARIFF },
    });
    const id = await addSent({ amountCents: 10_000 });
    await changeInvoice?.(services, getRow(id));
    const { account } = services.session.store.getState();
    services.session.store.setState({ account: { ...account, tariff: buildTariff() } });
    return getRow(id).shares;
  }

  it('expects the corrected shares of an earlier invoice', async () => {
    expect(await getCorrectedShares()).toMatchObject({
      insurer: { expectedCents: 3000 },
      beihilfe: { expectedCents: 7000 },
    });
  });

  it('keeps the Beihilfe rate that the user set for an invoice', async () => {
    const shares = await getCorrectedShares(({ beihilfe }, row) =>
      beihilfe.saveClaim(row, { stage: 'toFile', percent: 50 }),
    );

    expect(shares.rates).toMatchObject({ coveragePercent: 30, beihilfePercent: 50 });
  });
});

it("keeps an invoice's rates after its person is deleted", async () => {
  const { services, addSent, getRow } = await launchInsuredFamily();
  const id = await addSent({ personId: 'mila', amountCents: 10_000 });

  await services.record.deleteEntries('person', ['mila']);

  expect(getRow(id).shares.beihilfe.expectedCents).toBe(8000);
});

describe("a deleted child's invoice from before the contract listed the child", () => {
  let family;
  let id;

  beforeEach(async () => {
    const tariff = buildTariff({ coveragePercent: 20, beihilfePercent: 80 });
    family = await launchAfterChange(REFUND_TARIFF, {
      tariff: REFUND_TARIFF,
      coInsuredPersons: [buildCoInsuredPerson({ id: 'mila', tariff })],
    });
    const invoice = { personId: 'mila', amountCents: 10_000, treatmentDate: '2027-01-04' };
    id = await family.addSent(invoice);
    await family.services.record.deleteEntries('person', ['mila']);
  });

  it('keeps its rates', () => {
    expect(family.getRow(id).shares.rates).toMatchObject({ coveragePercent: 20 });
  });

  it('keeps its rates after an edit', async () => {
    await family.services.invoices.updateInvoice(id, { personId: null, provider: 'Dr. Sommer' });

    expect(family.getRow(id).shares.rates).toMatchObject({ coveragePercent: 20 });
  });

  it("does not count towards the policyholder's deductible", () => {
    expect(family.getRow(id).shares).toMatchObject({
      insuredId: null,
      insurer: { deductedCents: 0 },
    });
  });
});

describe('a submission from before the contract had a tariff', () => {
  it('is not awaited from Beihilfe', async () => {
    const family = await launchAfterChange(null, { tariff: buildTariff() });

    const id = await family.addSent(null, buildPaid(BEFORE_CHANGE, [10_000, 3000]));

    expect(family.getRow(id)).toMatchObject({
      isOpen: false,
      shares: { beihilfe: null, ownCents: 0, unassignedCents: 7000 },
    });
  });

  it('gets a Beihilfe share with its details', async () => {
    const family = await launchAfterChange(null, { tariff: buildTariff() });

    const id = await family.addSent({ personId: 'self' }, buildPaid(BEFORE_CHANGE, [10_000, 3000]));

    expect(family.getRow(id).shares.beihilfe.pendingCents).toBe(7000);
  });

  it('is not marked as reduced', async () => {
    const family = await launchAfterChange(null, { tariff: FULL_TARIFF });

    const id = await family.addSent(null, buildPaid(BEFORE_CHANGE, [10_000, 3000]));

    expect(family.getRow(id).state).toBe('settled');
  });

  it('counts towards the deductible', async () => {
    const family = await launchAfterChange(null, { tariff: REFUND_TARIFF });
    await family.addSent(null, buildPaid(BEFORE_CHANGE, [40_000, 0]));

    const id = await family.addSent({ amountCents: 50_000 }, { createdAt: AFTER_CHANGE });

    expect(family.getRow(id).shares.pendingCents).toBe(30_000);
  });
});

describe('an invoice without dates', () => {
  it('stays in the year in which it was kept after it is sent', async () => {
    jest.setSystemTime(new Date('2026-12-20T10:00'));
    const { services, addKept, getRow } = await launchInsuredFamily();
    const id = await addKept({ personId: 'self', amountCents: 10_000 });

    await serveSubmissions(services, [buildSubmission({ id, createdAt: AFTER_CHANGE })]);

    expect(getRow(id).shares).toMatchObject({
      treatmentDate: '2026-12-20',
      beihilfe: { deadline: '2027-12-20' },
    });
  });

  it('stays in the year of its first submission after a resend', async () => {
    const { services, getRow } = await launchInsuredFamily();
    const rejected = buildSubmission({ status: 'rejected', createdAt: '2026-12-20T10:00:00Z' });
    const resent = buildSubmission({ replacesId: rejected.id });

    await serveSubmissions(services, [{ ...rejected, replacedById: resent.id }, resent]);

    expect(getRow(resent.id).shares.treatmentDate).toBe('2026-12-20');
  });

  it.each(['paidDate', 'dueDate'])('is not dated after its %s', async (name) => {
    const { addSent, getRow } = await launchInsuredFamily();

    const id = await addSent({ [name]: '2026-12-28' });

    expect(getRow(id).shares.invoiceDate).toBe('2026-12-28');
  });
});

describe('a prescription', () => {
  const RECEIPT = { amountCents: 2734, invoiceDate: '2026-12-28' };

  it.each([
    ['with only an amount was paid at the pharmacy', {}, false, '2026-12-28'],
    ['with a due date is to pay', { dueDate: '2027-01-20' }, true, null],
  ])('%s', async (_name, fields, isToPay, paidDate) => {
    const { addSent, getRow } = await launchInsuredFamily();

    const id = await addSent({ ...RECEIPT, ...fields }, { type: 'prescription' });

    expect(listCostItems([getRow(id)], [])).toMatchObject([{ paidDate, row: { isToPay } }]);
  });
});

it('claims nothing from Beihilfe for a rejected submission without an amount', async () => {
  const { addSent, getRow } = await launchInsuredFamily({ account: { tariff: buildTariff() } });

  const id = await addSent(null, { status: 'rejected' });

  expect(getRow(id)).toMatchObject({ isOpen: false, shares: { beihilfe: null } });
});

describe('a statement by post after one in the mailbox', () => {
  const INVOICE = { personId: 'self' };
  const SUBMISSION = {
    ...buildPaid(BEFORE_CHANGE, [62_000, 15_000]),
    postalStatementOn: '2027-01-12',
  };

  it('is named as missing from the costs', async () => {
    const { addSent, getRow } = await launchInsuredFamily();

    const id = await addSent(INVOICE, SUBMISSION);

    expect(findGap({ row: getRow(id) }, { hasTariff: true })).toBe('postalPayment');
  });

  it.each([
    ['further payment', 18_600],
    ['reclaim', 10_000],
  ])('counts with the total that the user enters after a %s', async (_name, cents) => {
    const { addSent, getRow } = await launchInsuredFamily();

    const id = await addSent({ ...INVOICE, postalReimbursementCents: cents }, SUBMISSION);

    expect(getRow(id).shares.insurer.receivedCents).toBe(cents);
  });
});

it('shows a submission as received once its statement went by post', async () => {
  const { addSent, getRow } = await launchInsuredFamily();

  const id = await addSent(null, { status: 'sent', postalStatementOn: '2027-01-11' });

  expect(getRow(id).state).toBe('received');
});
