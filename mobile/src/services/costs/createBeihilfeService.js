import { listUnfiledRows } from '../../domain/costs/beihilfe';
import { buildRateTable, getRates } from '../../domain/invoices/rates';
import { getCoverage } from '../../domain/record/coverage';
import { SELF_PERSON_ID } from '../../domain/record/entries';

/** Records what the family claims from Beihilfe and receives. Tilia never contacts that office. */
export function createBeihilfeService({ invoices, record, session, submissionRows }) {
  /** `claim` is a result of `beihilfeClaimSchema`. */
  function saveClaim({ invoiceId, shares }, { stage, percent, filedDate, amountCents, paidCents }) {
    return invoices.updateInvoice(invoiceId, {
      beihilfeFiledDate: stage === 'filed' || stage === 'paid' ? filedDate : null,
      beihilfePaidCents: stage === 'paid' ? paidCents : null,
      isBeihilfeWaived: stage === 'waived',
      ...(stage === 'paid' && shares.amountCents === null && { amountCents }),
      ...(percent !== null && { rates: { ...shares.rates, beihilfePercent: percent } }),
    });
  }

  /** Leaves an invoice alone whose payment has been entered in the meantime. */
  const undoFiling = (invoiceIds) =>
    invoices.updateInvoices(invoiceIds, ({ beihilfePaidCents }) =>
      beihilfePaidCents === null ? { beihilfeFiledDate: null } : {},
    );

  /** `settings` is a result of `beihilfeSettingsSchema`. */
  async function saveSettings({ people, deadlineMonths, appliesToUnfiled }) {
    const { account } = session.store.getState();
    const peopleById = record.store.getState().entries.person;
    const rateTable = buildRateTable(account, [...peopleById.values()]);
    const changedPeople = people.filter(
      ({ id, percent }) =>
        peopleById.has(id) && getRates(rateTable, id).beihilfePercent !== percent,
    );
    const changesById = new Map();
    for (const { id, percent } of changedPeople) {
      // A rate that equals the tariff's is not stored, so that it follows the tariff again.
      const isTariffRate =
        getCoverage(account, peopleById.get(id)).tariff.beihilfePercent === percent;
      changesById.set(id, { beihilfePercent: isTariffRate ? null : percent });
    }
    if (deadlineMonths !== rateTable.beihilfeDeadlineMonths) {
      const changes = changesById.get(SELF_PERSON_ID);
      changesById.set(SELF_PERSON_ID, { ...changes, beihilfeDeadlineMonths: deadlineMonths });
    }

    const { countedRows } = submissionRows.store.getState();
    for (const { id, percent } of changedPeople)
      await applyRateChange(countedRows, { personId: id, percent, appliesToUnfiled });
    await record.saveEntries(
      [...changesById].map(([entryId, changes]) => {
        const { value, versions } = peopleById.get(entryId);
        return {
          kind: 'person',
          entryId,
          value: { ...value, ...changes },
          openedVersions: versions,
        };
      }),
    );
  }

  /** A submission without stored rates would follow the new rate, so it first stores its old ones. */
  async function applyRateChange(rows, { personId, percent, appliesToUnfiled }) {
    const listInvoiceIds = (someRows) => someRows.map(({ invoiceId }) => invoiceId);
    const unstampedRows = rows.filter(
      ({ invoice, shares }) => shares?.rates && shares.insuredId === personId && !invoice?.rates,
    );
    await invoices.updateInvoices(listInvoiceIds(unstampedRows), {});
    if (!appliesToUnfiled) return;
    await invoices.updateInvoices(listInvoiceIds(listUnfiledRows(rows, personId)), ({ rates }) => ({
      rates: { ...rates, beihilfePercent: percent },
    }));
  }

  return { saveClaim, undoFiling, saveSettings };
}
