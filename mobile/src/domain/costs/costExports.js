// The costs of a year by payment date. A `context` is `{ t, formatters, namesById, rateTable, today }`.
import { selectByPayment, sumByPerson, sumFigures } from './costs';
import { buildRemark, getItemName } from './labels';
import { joinLabels } from '../../utils/joinLabels';
import { formatAmountCell, formatDateCell, formatTextCell, serializeCsv } from '../csv';
import { getPendingCents, getUnassignedLabel, listPayers } from '../invoices/figures';
import { renderPrintPage } from '../record/printLayout';

const getHeading = (name, t) => t(`costs.export.columns.${name}`);

/** Returns `{ heading, getCents }` for each amount. They add up to the first. */
function listFigureColumns(items, { t, rateTable }, { isPendingCombined }) {
  const totals = sumFigures(items);
  const payers = listPayers(totals, rateTable);
  const hasBeihilfe = payers.includes('beihilfe');
  const hasEstimates = rateTable.hasTariff || getPendingCents(totals) > 0;
  const hasSeparatePending = hasEstimates && !isPendingCombined;
  const buildColumn = (name, getCents = (figures) => figures[`${name}Cents`]) => ({
    heading: getHeading(name, t),
    getCents,
  });
  return [
    buildColumn('amount'),
    buildColumn('insurerReceived'),
    hasSeparatePending && buildColumn('insurerPending'),
    hasBeihilfe && buildColumn('beihilfeReceived'),
    hasBeihilfe && hasSeparatePending && buildColumn('beihilfePending'),
    hasEstimates && isPendingCombined && buildColumn('pending', getPendingCents),
    payers.includes('own') && buildColumn('own'),
    payers.includes('unassigned') && {
      heading: getUnassignedLabel(rateTable, t),
      getCents: ({ unassignedCents }) => unassignedCents,
    },
  ].filter(Boolean);
}

const TEXT_COLUMNS = {
  paidDate: ({ paidDate }) => formatDateCell(paidDate),
  invoiceDate: ({ row }) => formatDateCell(row?.invoice?.invoiceDate),
  treatmentDate: ({ row }) => formatDateCell(row?.invoice?.treatmentDate),
  person: ({ personId }, { namesById }) => formatTextCell(namesById.get(personId)),
  provider: (item, { t }) => formatTextCell(getItemName(item, t)),
  reference: ({ row }) => formatTextCell(row?.invoice?.reference),
  submission: ({ row }) => row?.reference,
};

/** The invoices without a payment date follow the paid ones, and their remark says so. */
export function buildCostCsv(allItems, year, context) {
  const { t } = context;
  const { paidItems, undatedItems } = selectByPayment(allItems, year);
  const items = [...paidItems, ...undatedItems];
  const figureColumns = listFigureColumns(items, context, { isPendingCombined: false });
  const buildLine = (item) => [
    ...Object.values(TEXT_COLUMNS).map((getCell) => getCell(item, context)),
    ...figureColumns.map(
      ({ getCents }) => item.figures && formatAmountCell(getCents(item.figures)),
    ),
    joinLabels(!item.paidDate && t('costs.export.noPaymentDate'), buildRemark(item, context)),
  ];
  const headings = [
    ...Object.keys(TEXT_COLUMNS).map((name) => getHeading(name, t)),
    ...figureColumns.map(({ heading }) => heading),
    getHeading('remark', t),
  ];
  return serializeCsv([headings, ...items.map(buildLine)]);
}

export function renderCostPage(allItems, year, context) {
  const { t, formatters, namesById, today } = context;
  const { paidItems, undatedItems } = selectByPayment(allItems, year);
  const figureColumns = listFigureColumns([...paidItems, ...undatedItems], context, {
    isPendingCombined: true,
  });
  const formatFigures = (figures) =>
    figureColumns.map(({ getCents }) => figures && formatters.formatMoney(getCents(figures)));
  const buildSection = ({ heading, textColumns, rows, items }) => ({
    heading,
    items: [t('costs.export.none')],
    columns: [
      ...textColumns.map((name) => getHeading(name, t)),
      ...figureColumns.map((column) => column.heading),
    ],
    figureColumnCount: figureColumns.length,
    rows,
    totalRow: [
      t('costs.export.total'),
      ...textColumns.slice(1).map(() => ' '),
      ...formatFigures(sumFigures(items)),
    ],
  });
  const buildItemSection = (heading, dateName, items) =>
    buildSection({
      heading,
      items,
      textColumns: [dateName, 'person', 'provider'],
      rows: items.map((item) => [
        formatDateCell(item[dateName]),
        namesById.get(item.personId),
        joinLabels(getItemName(item, t), buildRemark(item, context)),
        ...formatFigures(item.figures),
      ]),
    });

  const personSection = buildSection({
    heading: t('costs.overview.byPerson'),
    items: paidItems,
    textColumns: ['person'],
    rows: sumByPerson(paidItems, [...namesById.keys()]).map(({ personId, totals }) => [
      namesById.get(personId) ?? t('costs.overview.noPerson'),
      ...formatFigures(totals),
    ]),
  });
  return renderPrintPage({
    overline: 'Tilia',
    title: t('costs.export.fileName', { year }),
    subtitle: t('costs.export.subtitle', { date: formatters.formatDate(today) }),
    sections: [
      paidItems.length > 0 && personSection,
      buildItemSection(t('costs.export.paidHeading', { year }), 'paidDate', paidItems),
      undatedItems.length > 0 &&
        buildItemSection(t('costs.export.undatedHeading'), 'date', undatedItems),
    ].filter(Boolean),
    footer: t('costs.export.footer'),
  });
}
