import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailNoticeHint } from './EmailNoticeHint';
import { EmptyMailboxView } from './EmptyMailboxView';
import { MailboxStatusNotice } from './MailboxStatusNotice';
import { StatementRow } from './StatementRow';
import { YearOverview, YearOverviewSkeleton } from './YearOverview';
import { CardListItem } from '../../components/Card';
import { ErrorView } from '../../components/ErrorView';
import { IconButton } from '../../components/IconButton';
import { ListScreen } from '../../components/ListScreen';
import { OfflineNotice } from '../../components/OfflineNotice';
import { ListSkeleton } from '../../components/Skeleton';
import { TabHeader } from '../../components/TabHeader';
import { useMailbox } from '../../hooks/queries/useMailbox';
import { useStatementSummary, useStatements } from '../../hooks/queries/useStatements';

export function MailboxScreen({ navigation }) {
  const { t } = useTranslation();
  const [selectedYear, setSelectedYear] = useState(null);
  const mailboxQuery = useMailbox();
  const summaryQuery = useStatementSummary();
  const mailbox = mailboxQuery.data;
  const years = summaryQuery.data?.years;
  const yearTotals = years?.find(({ year }) => year === selectedYear) ?? years?.[0];
  const listQuery = useStatements(yearTotals?.year);

  const queries = [mailboxQuery, summaryQuery, ...(yearTotals ? [listQuery] : [])];
  const refetch = () => Promise.all(queries.map((query) => query.refetch()));
  const loadError = queries.find((query) => query.isLoadingError)?.error;
  const isLoaded = queries.every((query) => query.data);
  const statements = (isLoaded && listQuery.data) || [];

  function renderEmptyView() {
    if (loadError) return <ErrorView error={loadError} onRetry={refetch} />;
    return isLoaded ? <EmptyMailboxView mailbox={mailbox} /> : <ListSkeleton />;
  }

  const searchButton = (
    <IconButton
      variant="muted"
      icon={Search}
      label={t('mailbox.search.title')}
      onPress={() => navigation.navigate('StatementSearch')}
    />
  );

  return (
    <ListScreen
      data={statements}
      paginatedQuery={listQuery}
      onRefresh={refetch}
      listHeader={
        <>
          <TabHeader title={t('common.tabs.Mailbox')} action={yearTotals && searchButton} />
          {isLoaded && (
            <OfflineNotice query={{ isError: queries.some((query) => query.isError), refetch }} />
          )}
          {mailbox && <MailboxStatusNotice mailbox={mailbox} hasStatements={Boolean(yearTotals)} />}
          {summaryQuery.isPending && !loadError && <YearOverviewSkeleton />}
          {yearTotals && (
            <YearOverview years={years} yearTotals={yearTotals} onSelectYear={setSelectedYear} />
          )}
        </>
      }
      emptyView={renderEmptyView()}
      listFooter={isLoaded && <EmailNoticeHint mailbox={mailbox} />}
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === statements.length - 1}>
          <StatementRow statement={item} />
        </CardListItem>
      )}
    />
  );
}
