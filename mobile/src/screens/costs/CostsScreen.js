import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Info from 'lucide-react-native/icons/info';
import Landmark from 'lucide-react-native/icons/landmark';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthCosts, PersonCosts } from './CostBreakdown';
import { CostExportButton } from './CostExportButton';
import { CostSummary } from './CostSummary';
import { CardList } from '../../components/Card';
import { EmptyView } from '../../components/EmptyView';
import { Headline } from '../../components/Headline';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { PendingScreen } from '../../components/PendingScreen';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollingChipGroup } from '../../components/ScrollingChipGroup';
import { Text } from '../../components/Text';
import { groupBeihilfeClaims } from '../../domain/costs/beihilfe';
import {
  countGaps,
  filterByPeriod,
  listCostYears,
  sumByMonth,
  sumFigures,
} from '../../domain/costs/costs';
import { listComparisons } from '../../domain/invoices/sendOrKeep';
import { getYear } from '../../domain/invoices/shares';
import { useCosts } from '../../hooks/costs/useCosts';
import { useRateTable } from '../../hooks/invoices/useRateTable';
import { useShortNames } from '../../hooks/record/useShortNames';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { joinLabels } from '../../utils/joinLabels';

/** Says what the totals of `year` leave out or cannot assign. */
function GapNotice({ items, year, summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const gapCounts = countGaps(items, useRateTable());
  const postalCount = summary?.years.find((totals) => totals.year === year)?.postalCount ?? 0;
  const unlinkedCents = sumFigures(items.filter(({ row }) => !row)).amountCents;
  const sentences = [
    ...[...gapCounts].map(([gap, count]) => t(`costs.gaps.${gap}`, { count })),
    postalCount > (gapCounts.get('postalPayment') ?? 0) &&
      t('costs.gaps.postal', { count: postalCount }),
    unlinkedCents > 0 && t('costs.gaps.unlinked', { amount: formatMoney(unlinkedCents) }),
    !summary && t('costs.gaps.statements'),
  ].filter(Boolean);
  if (sentences.length === 0) return null;

  const action = {
    label: t('costs.gaps.show'),
    onPress: () => navigation.navigate('CostInvoices', { filter: 'incomplete', year }),
  };
  return (
    <Notice
      tone="neutral"
      icon={Info}
      title={t('costs.gaps.title')}
      actions={gapCounts.size > 0 ? [action] : []}
    >
      {sentences.map((sentence) => (
        <Text key={sentence} variant="caption" color="$text">
          {sentence}
        </Text>
      ))}
    </Notice>
  );
}

/** Leads to Beihilfe and to "Send or keep?", for a family that has a use for them. */
function PayerLinks({ rows, paperRows, year }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortMoney } = useFormatters();
  const rateTable = useRateTable();
  const names = useShortNames();
  const { toFileRows, waitingRows } = groupBeihilfeClaims(rows);
  const hasBeihilfe = rateTable.hasBeihilfe || toFileRows.length + waitingRows.length > 0;
  const comparisons = listComparisons(rows, { year, rateTable, paperRows });
  if (!hasBeihilfe && comparisons.length === 0) return null;

  return (
    <CardList>
      {hasBeihilfe && (
        <ListRow
          icon={Landmark}
          tone="info"
          title={t('beihilfe.name')}
          subtitle={t('beihilfe.summary', {
            toFileCount: toFileRows.length,
            waitingCount: waitingRows.length,
          })}
          onPress={() => navigation.navigate('Beihilfe')}
        />
      )}
      {comparisons.map(({ personId, verdict, leadCents, keptRows }) => (
        <ListRow
          key={personId}
          icon={Scale}
          title={t('costs.sendOrKeep.name')}
          subtitle={joinLabels(
            names.get(personId),
            t(`costs.sendOrKeep.summaries.${keptRows.length > 0 ? verdict : 'noneKept'}`, {
              amount: formatShortMoney(leadCents),
            }),
          )}
          onPress={() => navigation.navigate('SendOrKeep', { personId, year })}
        />
      ))}
    </CardList>
  );
}

export function CostsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { items, rows, paperRows, summary, isLoaded, query, refresh } = useCosts();
  const currentYear = getYear(useToday());
  const isFamily = useShortNames().size > 1;
  const [chosenYear, setChosenYear] = useState(route.params?.year);
  if (!isLoaded) return <PendingScreen query={query} />;

  const postalYears = (summary?.years ?? []).filter(({ postalCount }) => postalCount > 0);
  const years = listCostYears(
    items,
    postalYears.map((totals) => totals.year),
  );
  const defaultYear = years.find((year) => year <= currentYear) ?? years[0] ?? currentYear;
  const year = years.includes(chosenYear) ? chosenYear : defaultYear;
  const yearItems = filterByPeriod(items, year);
  const months = sumByMonth(yearItems, year);
  const titleKey = isFamily ? 'costs.overview.title' : 'costs.overview.soloTitle';
  const hasCosts = years.length > 0;

  return (
    <Screen
      header={<ScreenHeader actions={hasCosts && <CostExportButton items={items} year={year} />} />}
      onRefresh={refresh}
    >
      <Headline title={t(titleKey)} accent={t(`${titleKey}Accent`)} />
      <OfflineNotice query={query} />
      {years.length > 1 && (
        <ScrollingChipGroup
          label={t('costs.overview.year')}
          options={years.map((value) => ({ value, label: String(value) }))}
          value={year}
          onChange={setChosenYear}
        />
      )}
      {hasCosts ? (
        <CostSummary period={year} totals={sumFigures(yearItems)} months={months} />
      ) : (
        <EmptyView
          icon={ChartColumn}
          title={t('costs.overview.emptyTitle')}
          message={t('costs.overview.emptyMessage')}
          action={{ label: t('costs.overview.emptyAction'), onPress: navigation.goBack }}
        />
      )}
      <PayerLinks rows={rows} paperRows={paperRows} year={year} />
      <GapNotice items={yearItems} year={year} summary={summary} />
      <PersonCosts items={yearItems} year={year} />
      <MonthCosts months={months} />
    </Screen>
  );
}
