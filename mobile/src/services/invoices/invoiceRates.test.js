import { buildCoInsuredPerson, buildTariff } from '../../../test/factories/account';
import { addEntry, editEntry } from '../../../test/factories/record';
import { launchSignedInServices } from '../../../test/launchServices';

const CHILD_TARIFF = buildTariff({ coveragePercent: 20, beihilfePercent: 80 });

let services;
const getEntries = () => services.record.store.getState().entries;
const getRates = () => getEntries().invoice.get('invoice').value.rates;

beforeEach(async () => {
  const coInsuredPersons = [buildCoInsuredPerson({ tariff: CHILD_TARIFF })];
  services = await launchSignedInServices({ account: { tariff: buildTariff(), coInsuredPersons } });
  await services.record.waitUntilLoaded();
  await addEntry(services, 'person', { coInsuredId: 'P-03' }, 'mila');
  await services.invoices.updateInvoice('invoice', { personId: 'mila' });
});

it("stores the person's rates with a new invoice", () => {
  expect(getRates()).toMatchObject({ coveragePercent: 20, beihilfePercent: 80 });
});

it("keeps them through an edit after the person's rate changed", async () => {
  await editEntry(services, getEntries().person.get('mila'), { beihilfePercent: 50 });

  await services.invoices.updateInvoice('invoice', { amountCents: 100 });

  expect(getRates().beihilfePercent).toBe(80);
});

it('keeps them through an edit after the person was deleted', async () => {
  await services.record.deleteEntries('person', ['mila']);

  await services.invoices.updateInvoice('invoice', { personId: null, amountCents: 100 });

  expect(getRates().beihilfePercent).toBe(80);
});

it('replaces them when the invoice gets another person', async () => {
  await services.invoices.updateInvoice('invoice', { personId: 'self' });

  expect(getRates()).toMatchObject({ coveragePercent: 30, beihilfePercent: 70 });
});
