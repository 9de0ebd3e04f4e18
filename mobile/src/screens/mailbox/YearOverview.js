import { useTranslation } from 'react-i18next';

import { PostalStatementNotice } from './PostalStatementNotice';
import { ReimbursementAmounts } from './ReimbursementAmounts';
import { Row } from '../../components/layout';
import { ScrollingChipGroup } from '../../components/ScrollingChipGroup';
import { SkeletonBlock } from '../../components/Skeleton';
import { joinLabels } from '../../utils/joinLabels';

/** The year filter, and the amounts of `yearTotals`, which is the selected one of `years`. */
export function YearOverview({ years, yearTotals, onSelectYear }) {
  const { t } = useTranslation();
  const hasAmounts = yearTotals.invoicedCents > 0 || yearTotals.reimbursedCents !== 0;

  // The newest year is selected by default, so only the other years show their unreadCount.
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

      {hasAmounts && <ReimbursementAmounts amounts={yearTotals} />}
      {yearTotals.postalCount > 0 && <PostalStatementNotice yearTotals={yearTotals} />}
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
