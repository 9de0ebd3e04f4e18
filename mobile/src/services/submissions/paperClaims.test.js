import { randomUUID } from 'node:crypto';

import { buildTariff } from '../../../test/factories/account';
import { REFUND_RATES } from '../../../test/factories/shares';
import { FAMILY_NOW, launchInsuredFamily } from '../../../test/insuredFamily';
import { restartServices } from '../../../test/launchServices';
import { listCostItems } from '../../domain/costs/costs';
import { buildRateTable } from '../../domain/invoices/rates';
import { compareSendAndKeep } from '../../domain/invoices/sendOrKeep';

const SOLE_ACCOUNT = { tariff: buildTariff(REFUND_RATES) };
const SENT_INVOICE = { amountCents: 50_000, treatmentDate: '2026-11-02' };
const REIMBURSED_ITEM = { invoicedCents: 70_000, reimbursedCents: 10_000 };

const getRowState = ({ submissionRows }) => submissionRows.store.getState();

/** By default, a statement of July 2026 took a claim of €400 from the deductible. */
async function launchWithPaperClaim({ account, ...fields } = {}) {
  const item = {
    statementId: randomUUID(),
    itemIndex: 0,
    issuedAt: '2026-07-14',
    invoicedCents: 40_000,
    reimbursedCents: 0,
    ...fields,
  };
  const family = await launchInsuredFamily({ account, summary: { unlinkedItems: [item] } });
  const { services } = family;
  await services.statements.fetchSummary();
  const [{ id }] = getRowState(services).paperRows;

  function compareYear(personId, year = 2026) {
    const { countedRows, paperRows } = getRowState(services);
    const people = [...services.record.store.getState().entries.person.values()];
    const rateTable = buildRateTable(services.session.store.getState().account, people);
    return compareSendAndKeep(countedRows, { personId, year, rateTable, paperRows });
  }

  const assignClaim = (details) => services.invoices.updateInvoice(id, details);
  return { ...family, assignClaim, compareYear };
}

beforeEach(() => jest.useFakeTimers({ now: FAMILY_NOW, advanceTimers: true }));

describe('on a contract with one person', () => {
  it.each(['2026-07-14', '2027-01-11'])(
    'counts towards the deductible of 2026 with a statement of %s',
    async (issuedAt) => {
      const { addSent, getRow } = await launchWithPaperClaim({ account: SOLE_ACCOUNT, issuedAt });

      const id = await addSent(SENT_INVOICE);

      expect(getRow(id).shares.pendingCents).toBe(30_000);
    },
  );

  it('counts in the year that the user gives it', async () => {
    const { assignClaim, compareYear } = await launchWithPaperClaim({ account: SOLE_ACCOUNT });

    await assignClaim({ treatmentDate: '2025-10-01' });

    expect([2025, 2026].map((year) => compareYear('self', year).deductibleCents)).toEqual([
      20_000, 60_000,
    ]);
  });

  it("counts what the insurer left as the person's own share", async () => {
    const { services } = await launchWithPaperClaim({ account: SOLE_ACCOUNT });

    const [{ figures }] = listCostItems([], getRowState(services).paperRows);

    expect(figures).toMatchObject({ ownCents: 40_000, unassignedCents: 0 });
  });

  it('asks for the year of a reimbursement before it calls the refund lost', async () => {
    const { compareYear } = await launchWithPaperClaim({
      account: SOLE_ACCOUNT,
      ...REIMBURSED_ITEM,
    });

    expect(compareYear('self')).toMatchObject({ refundState: 'intact', unassignedPaperRows: [{}] });
  });
});

describe("on a family's contract", () => {
  const DETAILS = { personId: 'jonas', treatmentDate: '2026-06-01' };

  it("counts towards nobody's deductible and asks whose it is", async () => {
    const { compareYear } = await launchWithPaperClaim();

    expect(compareYear('jonas')).toMatchObject({
      deductibleCents: 60_000,
      unassignedPaperRows: [{}],
    });
  });

  it('ends the refund of the person whom the user names', async () => {
    const { assignClaim, compareYear } = await launchWithPaperClaim(REIMBURSED_ITEM);

    await assignClaim(DETAILS);

    expect(compareYear('jonas')).toMatchObject({
      refundState: 'lost',
      deductibleCents: 0,
      unassignedPaperRows: [],
    });
  });

  it("asks no more once it is another person's", async () => {
    const { assignClaim, compareYear } = await launchWithPaperClaim();

    await assignClaim({ personId: 'mila' });

    expect(compareYear('jonas').unassignedPaperRows).toEqual([]);
  });

  it("counts in that person's costs, and is no submission", async () => {
    const { services, assignClaim } = await launchWithPaperClaim();

    await assignClaim(DETAILS);

    const { rows, paperRows } = getRowState(services);
    expect(listCostItems(rows, paperRows)).toMatchObject([{ personId: 'jonas', row: null }]);
  });
});

it('is still known offline after a restart', async () => {
  const { services } = await launchWithPaperClaim();
  services.adapters.network.emit(false);

  expect(getRowState(await restartServices(services)).paperRows).toHaveLength(1);
});
