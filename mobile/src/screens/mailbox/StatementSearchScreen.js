import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StatementRow } from './StatementRow';
import { zStatementSearchRequest } from '../../api/generated/schemas';
import { CardListItem } from '../../components/Card';
import { EmptyView } from '../../components/EmptyView';
import { ErrorView } from '../../components/ErrorView';
import { Column } from '../../components/layout';
import { ListScreen } from '../../components/ListScreen';
import { OfflineNotice } from '../../components/OfflineNotice';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/Section';
import { ListSkeleton } from '../../components/Skeleton';
import { getStatementYear } from '../../domain/mailbox/statements';
import { useStatementSearch } from '../../hooks/mailbox/useStatements';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

/** A row of the results, which form one card for each year. */
function SearchResult({ statements, index }) {
  const year = getStatementYear(statements[index]);
  const isOutsideYear = (statement) => !statement || getStatementYear(statement) !== year;
  const isFirst = isOutsideYear(statements[index - 1]);
  const row = (
    <CardListItem isFirst={isFirst} isLast={isOutsideYear(statements[index + 1])}>
      <StatementRow statement={statements[index]} />
    </CardListItem>
  );
  if (!isFirst) return row;
  return (
    <Column paddingTop={index > 0 ? '$card' : 0}>
      <Section variant="overline" title={String(year)}>
        {row}
      </Section>
    </Column>
  );
}

export function StatementSearchScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchQuery = useStatementSearch(useDebouncedValue(searchText.trim()));
  const statements = searchQuery.data ?? [];

  function renderEmptyView() {
    if (searchQuery.isError) {
      return <ErrorView error={searchQuery.error} onRetry={searchQuery.refetch} />;
    }
    if (searchQuery.isPending || searchQuery.isPlaceholderData) return <ListSkeleton />;
    return (
      <EmptyView
        icon={Search}
        title={t('mailbox.search.emptyTitle')}
        message={t('mailbox.search.emptyMessage')}
        action={{
          variant: 'outline',
          label: t('mailbox.search.showAll'),
          onPress: () => setSearchText(''),
        }}
      />
    );
  }

  return (
    <ListScreen
      header={
        <>
          <ScreenHeader title={t('mailbox.search.title')} />
          <Column paddingHorizontal="$screen" paddingVertical="$xs">
            <SearchField
              autoFocus
              label={t('mailbox.search.label')}
              value={searchText}
              maxLength={zStatementSearchRequest.shape.query.maxLength}
              onChangeText={setSearchText}
            />
          </Column>
        </>
      }
      data={statements}
      paginatedQuery={searchQuery}
      listHeader={statements.length > 0 && <OfflineNotice query={searchQuery} />}
      emptyView={renderEmptyView()}
      renderItem={({ index }) => <SearchResult statements={statements} index={index} />}
    />
  );
}
