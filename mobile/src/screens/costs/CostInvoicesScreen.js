import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { useShareLines } from './CostBreakdown';
import { CostSummary } from './CostSummary';
import { CardListItem } from '../../components/Card';
import { DateColumn } from '../../components/DateColumn';
import { EmptyView } from '../../components/EmptyView';
import { Headline } from '../../components/Headline';
import { ListRow } from '../../components/ListRow';
import { ListScreen } from '../../components/ListScreen';
import { PendingScreen } from '../../components/PendingScreen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { listUnassignedRows } from '../../domain/costs/beihilfe';
import { filterByPeriod, findGap, sumByMonth, sumFigures } from '../../domain/costs/costs';
import { buildRemark, getItemName } from '../../domain/costs/labels';
import { getYear } from '../../domain/invoices/shares';
import { useCosts } from '../../hooks/costs/useCosts';
import { useRateTable } from '../../hooks/invoices/useRateTable';
import { useShortNames } from '../../hooks/record/useShortNames';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { joinLabels } from '../../utils/joinLabels';

// The costs go by the invoice date, and "Send or keep?" by the treatment date.
const concernsYear = ({ row: { shares } }, year) =>
  [shares.invoiceDate, shares.treatmentDate].map(getYear).includes(year);

/** By `params.filter`. Each returns the list's `title` and `items`, and the props of a `summary`. */
const FILTERS = {
  person({ year, personId }, { t, allItems, names }) {
    const items = filterByPeriod(allItems, year).filter((item) => item.personId === personId);
    const title = names.get(personId) ?? t('costs.overview.noPerson');
    return { title, items, summary: { period: year, months: sumByMonth(items, year) } };
  },
  month({ month }, { allItems, formatters }) {
    const firstDate = `${month}-01`;
    return {
      title: formatters.formatMonth(firstDate),
      items: filterByPeriod(allItems, month),
      summary: { period: formatters.formatPattern(firstDate, 'LLLL') },
    };
  },
  incomplete: ({ year }, { t, allItems, rateTable }) => ({
    title: t('costs.overview.incomplete'),
    items: allItems.filter((item) => findGap(item, rateTable) && concernsYear(item, year)),
  }),
  unassigned(_params, { t, allItems, rows, rateTable, today }) {
    const unassignedRows = new Set(listUnassignedRows(rows, rateTable, today));
    const items = allItems.filter(({ row }) => unassignedRows.has(row));
    return { title: t('costs.overview.incomplete'), items };
  },
};

export function CostInvoicesScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const names = useShortNames();
  const rateTable = useRateTable();
  const today = useToday();
  const describeShares = useShareLines();
  const { items: allItems, rows, isLoaded, query, refresh } = useCosts();
  if (!isLoaded) return <PendingScreen query={query} />;

  const context = { t, formatters, allItems, rows, names, rateTable, today };
  const { title, items, summary } = FILTERS[params.filter](params, context);

  function renderItem({ item, index }) {
    const { id, row, statementId, date, personId, figures } = item;
    const label = joinLabels(
      params.filter !== 'person' && names.get(personId),
      buildRemark(item, context),
    );
    const subtitle = [label, figures && describeShares(figures)].filter(Boolean).join('\n');
    return (
      <CardListItem isFirst={index === 0} isLast={index === items.length - 1}>
        <ListRow
          titleProps={{ numberOfLines: 2 }}
          leading={<DateColumn date={date} />}
          title={getItemName(item, t)}
          subtitle={subtitle}
          badge={
            figures && <Text variant="figure">{formatters.formatMoney(figures.amountCents)}</Text>
          }
          trailing={null}
          onPress={() =>
            navigation.push(row ? 'SubmissionDetail' : 'Statement', { id: statementId ?? id })
          }
        />
      </CardListItem>
    );
  }

  return (
    <ListScreen
      header={<ScreenHeader />}
      listHeader={
        <>
          <Headline title={title} />
          {summary && <CostSummary totals={sumFigures(items)} {...summary} />}
        </>
      }
      emptyView={
        <EmptyView
          icon={ReceiptText}
          title={t('costs.overview.emptyList')}
          message={t('costs.overview.emptyListMessage')}
        />
      }
      data={items}
      renderItem={renderItem}
      onRefresh={refresh}
    />
  );
}
