import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ReimbursementAmounts } from './ReimbursementAmounts';
import { StatementItemRow } from './StatementItemRow';
import { Button } from '../../components/Button';
import { CardListItem } from '../../components/Card';
import { ErrorView } from '../../components/ErrorView';
import { ListScreen } from '../../components/ListScreen';
import { Notice } from '../../components/Notice';
import { ListSkeleton } from '../../components/Skeleton';
import { joinStatementItems } from '../../domain/mailbox/statements';
import { useSubmissionRows } from '../../hooks/submissions/useSubmissionRows';
import { useFormatters } from '../../hooks/useFormatters';
import { sumBy } from '../../utils/sumBy';

function ShortfallNotice({ items }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const shortItems = items.filter(({ shortfallCents }) => shortfallCents > 0);
  if (shortItems.length === 0) return null;
  const totalCents = sumBy(shortItems, ({ shortfallCents }) => shortfallCents);
  return (
    <Notice
      tone="warning"
      icon={CircleAlert}
      title={t('mailbox.shortfall.title', { amount: formatMoney(totalCents) })}
      message={t('mailbox.shortfall.message', { count: shortItems.length })}
    />
  );
}

/** The statement's second view. Until its detail loads, `query` holds a list item without `items`. */
export function StatementInvoices({ query, header, intro }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rowsById, paperRows } = useSubmissionRows();
  const statement = query.data;
  const items = useMemo(
    () => (statement.items ? joinStatementItems(statement, rowsById, paperRows) : []),
    [statement, rowsById, paperRows],
  );

  return (
    <ListScreen
      header={header}
      data={items}
      onRefresh={query.refetch}
      listHeader={
        <>
          {intro}
          <ReimbursementAmounts amounts={statement} />
          <ShortfallNotice items={items} />
        </>
      }
      emptyView={
        query.isError ? <ErrorView error={query.error} onRetry={query.refetch} /> : <ListSkeleton />
      }
      listFooter={
        statement.replacesId && (
          <Button
            variant="link"
            label={t('mailbox.replaced.openEarlier')}
            onPress={() => navigation.replace('Statement', { id: statement.replacesId })}
          />
        )
      }
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === items.length - 1}>
          <StatementItemRow item={item} statement={statement} />
        </CardListItem>
      )}
    />
  );
}
