import Inbox from 'lucide-react-native/icons/inbox';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StatementRow } from './StatementRow';
import { YearOverview, YearOverviewSkeleton } from './YearOverview';
import { Button } from '../../components/Button';
import { Card, CardListItem } from '../../components/Card';
import { EmptyView } from '../../components/EmptyView';
import { ErrorView } from '../../components/ErrorView';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ListScreen } from '../../components/ListScreen';
import { EmailAddressNotice } from '../../components/mailbox/EmailAddressNotice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { ListSkeleton } from '../../components/Skeleton';
import { useSubmitFlow } from '../../components/submissions/useSubmitFlow';
import { TabHeader } from '../../components/TabHeader';
import { Text } from '../../components/Text';
import { isStatementEmailEnabled } from '../../domain/mailbox/mailbox';
import { useMailbox } from '../../hooks/mailbox/useMailbox';
import { useMailboxActivation } from '../../hooks/mailbox/useMailboxActivation';
import { useStatementSummary, useStatements } from '../../hooks/mailbox/useStatements';

function ActivateButton() {
  const { t } = useTranslation();
  const { activateMailbox, isActivating } = useMailboxActivation();
  return <Button label={t('mailbox.activate')} isBusy={isActivating} onPress={activateMailbox} />;
}

function EmptyMailboxView({ mailbox }) {
  const { t } = useTranslation();
  const { startSubmission, draftSheet } = useSubmitFlow();

  if (!mailbox.enabled) {
    return (
      <EmptyView icon={MailOpen} title={t('mailbox.off.title')} message={t('mailbox.off.message')}>
        <ActivateButton />
      </EmptyView>
    );
  }
  return (
    <EmptyView
      icon={Inbox}
      title={t('mailbox.empty.title')}
      message={t('mailbox.empty.message')}
      action={{ label: t('mailbox.empty.action'), onPress: () => startSubmission('camera') }}
    >
      {draftSheet}
    </EmptyView>
  );
}

/** Reports a missing address or a disabled mailbox. Without statements, the empty view does. */
function MailboxStatusNotice({ mailbox, hasStatements }) {
  const { t } = useTranslation();
  if (mailbox.enabled) return <EmailAddressNotice mailbox={mailbox} />;
  if (!hasStatements) return null;
  return (
    <Card gap="$xs" paddingTop="$xs">
      <ListRow icon={MailOpen} title={t('mailbox.off.title')} subtitle={t('mailbox.off.message')} />
      <ActivateButton />
    </Card>
  );
}

function EmailNotificationHint({ mailbox }) {
  const { t } = useTranslation();
  if (!isStatementEmailEnabled(mailbox)) return null;
  return (
    <Text variant="caption" textAlign="center">
      {t('mailbox.noticeHint', { email: mailbox.email })}
    </Text>
  );
}

export function MailboxScreen({ navigation }) {
  const { t } = useTranslation();
  const [selectedYear, setSelectedYear] = useState(null);
  const mailboxQuery = useMailbox();
  const summaryQuery = useStatementSummary();
  const mailbox = mailboxQuery.data;
  const years = summaryQuery.data?.years;
  // A year can have only statements that went by post. Release 1.0.0 stored no mailboxCount.
  const defaultTotals = years?.find(({ mailboxCount }) => mailboxCount !== 0);
  const yearTotals = years?.find(({ year }) => year === selectedYear) ?? defaultTotals;
  const listQuery = useStatements(yearTotals?.year);

  const queries = [mailboxQuery, summaryQuery, ...(yearTotals ? [listQuery] : [])];
  const refetch = () => Promise.all(queries.map((query) => query.refetch()));
  const loadError = queries.find((query) => query.isLoadingError)?.error;
  const isLoaded = queries.every((query) => query.data);
  const statements = (isLoaded && listQuery.data) || [];

  function renderEmptyView() {
    if (loadError) return <ErrorView error={loadError} onRetry={refetch} />;
    if (!isLoaded) return <ListSkeleton />;
    return yearTotals ? null : <EmptyMailboxView mailbox={mailbox} />;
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
      listFooter={isLoaded && <EmailNotificationHint mailbox={mailbox} />}
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === statements.length - 1}>
          <StatementRow statement={item} />
        </CardListItem>
      )}
    />
  );
}
