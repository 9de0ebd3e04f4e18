import Papa from 'papaparse';

import { buildCostCsv, renderCostPage } from './costExports';
import { listCostItems } from './costs';
import {
  addShares,
  BEIHILFE_RATES,
  buildClaimRow,
  buildRates,
  buildReimbursementFromItems,
  SHARES_TODAY,
} from '../../../test/factories/shares';
import { translateToEnglish } from '../../../test/translateToEnglish';
import { createFormatters } from '../../i18n/createFormatters';
import { buildRateTable } from '../invoices/rates';
import { buildPaperRows } from '../submissions/paperClaims';

const PAID_INVOICE = { provider: 'Dr. Sommer', amountCents: 123_456, paidDate: '2027-01-08' };

function runExport(build, fieldsList, { tariff = BEIHILFE_RATES, unlinkedItems = [] } = {}) {
  const rateTable = buildRateTable({ tariff }, []);
  const rows = addShares(fieldsList.map(buildClaimRow), { rateTable });
  return build(
    listCostItems(rows, addShares(buildPaperRows(unlinkedItems, new Map()), { rateTable })),
    2027,
    {
      t: translateToEnglish,
      formatters: createFormatters('en'),
      namesById: new Map([['self', 'Erika Müller']]),
      rateTable,
      today: SHARES_TODAY,
    },
  );
}

const listLines = (...parameters) =>
  Papa.parse(runExport(buildCostCsv, ...parameters), {
    delimiter: ';',
    header: true,
    skipEmptyLines: true,
  }).data;

it('writes German dates and amounts, received and expected apart', () => {
  const [line] = listLines([
    { ...PAID_INVOICE, reimbursement: buildReimbursementFromItems([123_456, 24_691]) },
  ]);

  expect(line).toMatchObject({
    'Paid on': '08.01.2027',
    Person: 'Erika Müller',
    Amount: '1234,56',
    'Insurer paid': '246,91',
    'Insurer expected': '0,00',
    'Beihilfe paid': '0,00',
    'Beihilfe expected': '987,65',
    'Own share': '0,00',
  });
});

it('selects by the payment date, not the invoice date', () => {
  const lines = listLines([
    { ...PAID_INVOICE, provider: 'Paid in 2027', invoiceDate: '2026-12-20' },
    {
      ...PAID_INVOICE,
      provider: 'Paid in 2028',
      invoiceDate: '2027-12-20',
      paidDate: '2028-01-03',
    },
  ]);

  expect(lines.map(({ Provider }) => Provider)).toEqual(['Paid in 2027']);
});

it('lists an invoice without a payment date last and says so', () => {
  const lines = listLines([{ amountCents: 100 }, PAID_INVOICE]);

  expect(lines.map(({ Remark }) => Remark)).toEqual(['', 'No payment date']);
});

it('says that an invoice without a tariff has no statement yet', () => {
  const [line] = listLines([PAID_INVOICE], { tariff: null });

  expect(line).toMatchObject({ 'Not reimbursed': '1234,56', Remark: 'No statement yet' });
});

it("includes a statement's items that belong to no submission", () => {
  const unlinkedItems = [
    { statementId: 'a', issuedAt: '2027-01-11', invoicedCents: 9000, reimbursedCents: 1800 },
  ];

  expect(listLines([], { unlinkedItems })).toMatchObject([
    { Provider: 'Not sent through Tilia', 'Insurer paid': '18,00', Unclear: '72,00' },
  ]);
});

it.each([
  ['=SUM(A1:A9)', "'=SUM(A1:A9)"],
  ['2027-01', "'2027-01"],
  ['März 2027', "'März 2027"],
  ['JAN-27', "'JAN-27"],
  ['Wahr', "'Wahr"],
  ['Dr. Maier 2', 'Dr. Maier 2'],
  ['Praxis "Nord"; Haus 2', 'Praxis "Nord"; Haus 2'],
])('keeps the provider and reference %s as text', (text, expectedCell) => {
  expect(listLines([{ ...PAID_INVOICE, provider: text, reference: text }])).toMatchObject([
    { Provider: expectedCell, Reference: expectedCell },
  ]);
});

it("escapes a provider's name in the PDF", () => {
  const html = runExport(renderCostPage, [{ ...PAID_INVOICE, provider: '<b>Praxis</b>' }]);

  expect(html).toContain('&lt;b&gt;Praxis');
});

it.each([buildCostCsv, renderCostPage])('%p names no Beihilfe for a family without it', (build) => {
  expect(runExport(build, [PAID_INVOICE], { tariff: buildRates() })).not.toMatch(/Beihilfe/);
});
