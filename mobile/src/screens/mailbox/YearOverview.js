import { useTranslation } from 'react-i18next';

import { ReimbursementFigures } from './ReimbursementFigures';
import { Row } from '../../components/layout';
import { ScrollingChipGroup } from '../../components/ScrollingChipGroup';
import { SkeletonBlock } from '../../components/Skeleton';
import { roundTotals } from '../../domain/mailbox/statements';
import { useFormatters } from '../../hooks/useFormatters';
import { joinLabels } from '../../utils/joinLabels';

/** The year filter, and the figures of `yearTotals`, which is the selected one of `years`. */
export function YearOverview({ years, yearTotals, onSelectYear }) {
  const { t } = useTranslation();
  const { formatRoundedMoney } = useFormatters();

  // The newest year is listed by default; an unread statement of another year needs a pointer.
  const options = years.map(({ year, unreadCount }, index) => ({
    value: year,
    label: joinLabels(
      year,
      index > 0 && unreadCount > 0 && t('mailbox.newCount', { count: unreadCount }),
    ),
  }));

  return (
    <>
      <ScrollingChipGroup
        label={t('mailbox.year')}
        options={options}
        value={yearTotals.year}
        onChange={onSelectYear}
      />

      {yearTotals.invoicedCents > 0 && (
        <ReimbursementFigures
          amounts={roundTotals(yearTotals)}
          formatAmount={formatRoundedMoney}
          fontSize={25}
        />
      )}
    </>
  );
}

export function YearOverviewSkeleton() {
  return (
    <>
      <Row gap="$sm" height="$target">
        <SkeletonBlock width={66} height={38} borderRadius="$round" />
        <SkeletonBlock width={66} height={38} borderRadius="$round" />
      </Row>
      <SkeletonBlock height={77} borderRadius="$card" />
    </>
  );
}
