import { buildCoInsuredPerson, buildTariff } from './factories/account';
import { addKeptInvoice } from './factories/invoices';
import { addEntry } from './factories/record';
import { BEIHILFE_RATES, REFUND_RATES } from './factories/shares';
import { buildSubmission, serveSubmissions } from './factories/submissions';
import { launchSignedInServices } from './launchServices';

export const FAMILY_NOW = new Date('2027-01-12T09:41');

/** Erika has 30% cover and 70% Beihilfe, Mila 20% and 80%, and Jonas a deductible and a refund. */
const FAMILY_ACCOUNT = {
  tariff: buildTariff(),
  coInsuredPersons: [
    buildCoInsuredPerson({ id: 'jonas', givenName: 'Jonas', tariff: buildTariff(REFUND_RATES) }),
    buildCoInsuredPerson({ id: 'mila', tariff: buildTariff(BEIHILFE_RATES) }),
  ],
};

/**
 * Launches signed-in services whose record has the contract's people, under the insurer's ids.
 * `addSent` and `addKept` take the fields of an invoice and resolve to its id.
 */
export async function launchInsuredFamily({ account = FAMILY_ACCOUNT, summary } = {}) {
  const services = await launchSignedInServices({ account });
  const submissions = [];
  services.adapters.server
    .onGet('/statements/summary')
    .reply(200, { unreadCount: 0, years: [], unlinkedItems: [], ...summary });
  await serveSubmissions(services, submissions);
  await services.record.waitUntilLoaded();
  for (const { id, givenName, relation, birthDate } of account.coInsuredPersons ?? [])
    await addEntry(
      services,
      'person',
      { name: givenName, relation, birthDate, coInsuredId: id },
      id,
    );

  async function addSent(invoice, submissionFields) {
    const submission = buildSubmission({ status: 'received', ...submissionFields });
    submissions.push(submission);
    await services.submissionIndex.refresh();
    if (invoice) await services.invoices.updateInvoice(submission.id, invoice);
    return submission.id;
  }

  const addKept = (invoice) => addKeptInvoice(services, invoice);
  const getRow = (id) => services.submissionRows.store.getState().rowsById.get(id);
  return { services, addSent, addKept, getRow };
}

/** Returns the bytes of the file that was last handed to the share sheet. */
export function readSharedFile({ adapters: { files, sharing } }) {
  return files.temporaryFiles.get(sharing.shareFile.mock.lastCall[0].uri);
}
