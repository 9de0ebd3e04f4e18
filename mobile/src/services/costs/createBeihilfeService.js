import isEqual from 'fast-deep-equal';

import { listUnfiledRows } from '../../domain/costs/beihilfe';
import { needsStatedAmount } from '../../domain/invoices/insurerPayments';
import { BLANK_INVOICE } from '../../domain/invoices/invoices';
import { buildRateTable, getRates } from '../../domain/invoices/rates';
import { getCoverage } from '../../domain/record/coverage';
import { SELF_PERSON_ID } from '../../domain/record/entries';

const listInvoiceIds = (rows) => rows.map(({ invoiceId }) => invoiceId);

function buildClaimFields(row, { stage, percent, filedDate, amountCents, paidCents }) {
  return {
    beihilfeFiledDate: stage === 'filed' || stage === 'paid' ? filedDate : null,
    beihilfePaidCents: stage === 'paid' ? paidCents : null,
    isBeihilfeWaived: stage === 'waived',
    ...(stage === 'paid' && needsStatedAmount(row) && { statedAmountCents: amountCents }),
    ...(percent !== null && { rates: { ...row.shares.rates, beihilfePercent: percent } }),
  };
}

/** Records what the family claims from Beihilfe and receives. Tilia never contacts that office. */
export function createBeihilfeService({ invoices, record, session, submissionRows }) {
  const getPeople = () => record.store.getState().entries.person;
  const getAccount = () => session.store.getState().account;

  /**
   * `claim` is a result of `beihilfeClaimSchema`. Only what differs from `openedRow` is written, so
   * that another phone's change in the meantime stays.
   */
  function saveClaim(openedRow, claim) {
    const openedValue = openedRow.invoice ?? BLANK_INVOICE;
    const changedFields = Object.entries(buildClaimFields(openedRow, claim)).filter(
      ([name, value]) => !isEqual(value, openedValue[name]),
    );
    return invoices.updateInvoice(openedRow.invoiceId, Object.fromEntries(changedFields));
  }

  /** Leaves an invoice alone whose payment has been entered in the meantime. */
  const undoFiling = (invoiceIds) =>
    invoices.updateInvoices(invoiceIds, ({ beihilfePaidCents }) =>
      beihilfePaidCents === null ? { beihilfeFiledDate: null } : {},
    );

  /** Brings the invoices in line with `percentsByPersonId` before those rates take effect. */
  async function prepareInvoices(percentsByPersonId, confirmForUnfiled) {
    const rows = submissionRows.store
      .getState()
      .countedRows.filter(
        ({ shares }) => shares?.rates && percentsByPersonId.has(shares.insuredId),
      );
    const unfiledRows = listUnfiledRows(rows);
    const isConfirmed = unfiledRows.length > 0 && (await confirmForUnfiled(unfiledRows.length));

    // A submission without stored rates would follow the new rate. Any save stores the present ones.
    await invoices.updateInvoices(
      listInvoiceIds(rows.filter(({ invoice }) => !invoice?.rates)),
      {},
    );
    if (!isConfirmed) return;
    await invoices.updateInvoices(listInvoiceIds(unfiledRows), (_value, invoiceId) => {
      const { insuredId, rates } = unfiledRows.find((row) => row.invoiceId === invoiceId).shares;
      return { rates: { ...rates, beihilfePercent: percentsByPersonId.get(insuredId) } };
    });
  }

  /** A rate that equals the tariff's is stored as null, so that it follows the tariff again. */
  function buildRateChange(personId, percent) {
    const tariff = getCoverage(getAccount(), getPeople().get(personId))?.tariff;
    return { beihilfePercent: tariff?.beihilfePercent === percent ? null : percent };
  }

  function savePeople(changesByPersonId) {
    const saves = [...getPeople().values()]
      .filter(({ id }) => changesByPersonId.has(id))
      .map(({ id, value, versions }) => ({
        kind: 'person',
        entryId: id,
        value: { ...value, ...changesByPersonId.get(id) },
        openedVersions: versions,
      }));
    return record.saveEntries(saves);
  }

  /**
   * Takes a result of `beihilfeSettingsSchema`. `confirmForUnfiled(count)` resolves to whether the
   * changed rates also apply to the invoices that are not filed yet.
   */
  async function saveSettings({ people, deadlineMonths }, { confirmForUnfiled }) {
    const rateTable = buildRateTable(getAccount(), [...getPeople().values()]);
    const changedRates = people
      .filter(({ id, percent }) => getRates(rateTable, id)?.beihilfePercent !== percent)
      .map(({ id, percent }) => [id, percent]);
    await prepareInvoices(new Map(changedRates), confirmForUnfiled);

    const changes = new Map(
      changedRates.map(([id, percent]) => [id, buildRateChange(id, percent)]),
    );
    if (deadlineMonths !== rateTable.beihilfeDeadlineMonths) {
      const deadlineChange = { beihilfeDeadlineMonths: deadlineMonths };
      changes.set(SELF_PERSON_ID, { ...changes.get(SELF_PERSON_ID), ...deadlineChange });
    }
    await savePeople(changes);
  }

  return { saveClaim, undoFiling, saveSettings };
}
