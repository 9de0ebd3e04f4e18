import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PersonAvatar } from '../../components/record/PersonAvatar';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { sumByPerson } from '../../domain/costs/costs';
import { getPendingCents, getReceivedCents } from '../../domain/invoices/figures';
import { useRateTable } from '../../hooks/invoices/useRateTable';
import { usePeople } from '../../hooks/record/useRecord';
import { useShortNames } from '../../hooks/record/useShortNames';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { joinLabels } from '../../utils/joinLabels';

/** Returns a function that says who pays what of `figures`, one amount a line. */
export function useShareLines() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { hasTariff } = useRateTable();
  const describeAmount = (key, cents) =>
    cents > 0 && t(`costs.overview.${key}`, { amount: formatMoney(cents) });
  return (figures) =>
    [
      describeAmount('amountReceived', getReceivedCents(figures)),
      describeAmount('amountPending', getPendingCents(figures)),
      describeAmount('amountOwn', figures.ownCents),
      hasTariff && describeAmount('amountUnclear', figures.unassignedCents),
    ]
      .filter(Boolean)
      .join('\n');
}

/** In a compact layout the figure leaves the column below its heading, so it repeats the `label`. */
function RowFigure({ cents, label }) {
  const amount = useFormatters().formatMoney(cents);
  const isCompact = useIsCompactLayout();
  return (
    <Text variant="figure" flexShrink={1}>
      {amount}
      {isCompact && <Text variant="caption"> {label}</Text>}
    </Text>
  );
}

export function PersonCosts({ items, year }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { hasTariff } = useRateTable();
  const describeShares = useShareLines();
  const people = usePeople();
  const names = useShortNames();
  const sums = sumByPerson(items, [...names.keys()]);
  if (sums.every(({ personId }) => personId === null)) return null;

  function describeTotals(totals) {
    if (!hasTariff) return { subtitle: describeShares(totals), cents: totals.amountCents };
    const isAllKept = totals.keptCents > 0 && totals.keptCents === totals.amountCents;
    const subtitle = joinLabels(
      t(`costs.overview.${isAllKept ? 'amountKept' : 'amountInvoiced'}`, {
        amount: formatMoney(totals.amountCents),
      }),
      totals.unassignedCents > 0 &&
        t('costs.overview.amountUnclear', { amount: formatMoney(totals.unassignedCents) }),
    );
    const isUnknown = totals.ownCents === 0 && (totals.unassignedCents > 0 || !totals.amountCents);
    return { subtitle, cents: isUnknown ? null : totals.ownCents };
  }

  const figureLabel = t(hasTariff ? 'costs.overview.ownShare' : 'costs.overview.invoiced');
  return (
    <Section
      title={t('costs.overview.byPerson')}
      accessory={<Text variant="caption">{figureLabel}</Text>}
    >
      <CardList>
        {sums.map(({ personId, totals }) => {
          const person = people.find(({ id }) => id === personId);
          const { subtitle, cents } = describeTotals(totals);
          return (
            <ListRow
              key={String(personId)}
              icon={person ? undefined : Users}
              tone="neutral"
              leading={person && <PersonAvatar person={person} size={40} />}
              title={names.get(personId) ?? t('costs.overview.noPerson')}
              subtitle={subtitle}
              badge={cents !== null && <RowFigure cents={cents} label={figureLabel} />}
              onPress={() =>
                navigation.navigate('CostInvoices', { filter: 'person', year, personId })
              }
            />
          );
        })}
      </CardList>
    </Section>
  );
}

/** The chart's figures as text. `months` is a result of `sumByMonth`. */
export function MonthCosts({ months }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPattern } = useFormatters();
  const describeShares = useShareLines();
  const filledMonths = months.filter(({ totals }) => totals.amountCents > 0);
  if (filledMonths.length === 0) return null;
  const figureLabel = t('costs.overview.invoiced');
  return (
    <Section
      title={t('costs.overview.byMonth')}
      accessory={<Text variant="caption">{figureLabel}</Text>}
    >
      <CardList>
        {filledMonths.map(({ month, totals }) => (
          <ListRow
            key={month}
            title={formatPattern(`${month}-01`, 'LLLL')}
            subtitle={describeShares(totals)}
            badge={<RowFigure cents={totals.amountCents} label={figureLabel} />}
            onPress={() => navigation.navigate('CostInvoices', { filter: 'month', month })}
          />
        ))}
      </CardList>
    </Section>
  );
}
