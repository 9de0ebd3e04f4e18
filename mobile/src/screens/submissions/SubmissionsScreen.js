import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectButton, SelectionFooter } from './KeptSelectionControls';
import { SubmissionListItem } from './SubmissionListItem';
import { SubmissionsHeader } from './SubmissionsHeader';
import { ResultSummary, SubmissionTotals } from './SubmissionTotals';
import { useKeptSelection } from './useKeptSelection';
import { EmptyView } from '../../components/EmptyView';
import { ErrorView } from '../../components/ErrorView';
import { ListScreen } from '../../components/ListScreen';
import { OfflineNotice } from '../../components/OfflineNotice';
import { ScrollingChipGroup } from '../../components/ScrollingChipGroup';
import { ListSkeleton, Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { DraftNotice } from '../../components/submissions/DraftNotice';
import { PostOriginalCard } from '../../components/submissions/PostOriginalCard';
import { UnsentNotice } from '../../components/submissions/UnsentNotice';
import { useSubmitFlow } from '../../components/submissions/useSubmitFlow';
import { TabHeader } from '../../components/TabHeader';
import { UnsupportedItemsNotice } from '../../components/UpdateNotice';
import { SUBMISSION_FILTERS } from '../../domain/submissions/filters';
import { searchRows } from '../../domain/submissions/search';
import { useRecordStore } from '../../hooks/record/useRecord';
import { useSubmissionRows } from '../../hooks/submissions/useSubmissionRows';
import { useUnsentSubmissionCount } from '../../hooks/submissions/useSubmissions';
import { showToast } from '../../hooks/toasts';
import { useServices } from '../../hooks/useServices';

/** Confirms each submission that the server accepts, with its reference number. */
function useSentToast() {
  const { t } = useTranslation();
  const { uploadQueue } = useServices();

  useEffect(
    () =>
      uploadQueue.store.subscribe(({ submissions }, previousState) => {
        const upload = previousState.submissions.find(({ status }) => status === 'uploading');
        const { status, reference } = submissions.find(({ id }) => id === upload?.id) ?? {};
        if (status !== 'sent') return;
        showToast({
          title: t('submissions.sent'),
          message: t('submissions.reference', { reference }),
        });
      }),
    [t, uploadQueue],
  );
}

/** New `params` clear the text, so that it hides no submission that another screen leads to. */
function useSearchText(params) {
  const [searchText, setSearchText] = useState('');
  const [previousParams, setPreviousParams] = useState(params);
  if (params !== previousParams) {
    setPreviousParams(params);
    if (!params?.keepsSearch) setSearchText('');
  }
  return [searchText, setSearchText];
}

function EmptyList({ filter, isSearching, onShowAll, onAdd }) {
  const { t } = useTranslation();
  const { isLoaded, error, refresh, unsupportedItemCount } = useSubmissionRows();
  if (!isLoaded) return error ? <ErrorView error={error} onRetry={refresh} /> : <ListSkeleton />;
  const textName = isSearching ? 'search' : filter;
  if (textName === 'all' && unsupportedItemCount > 0) return null;
  return (
    <EmptyView
      icon={isSearching ? Search : ReceiptText}
      title={t(`submissions.empty.${textName}.title`)}
      message={t(`submissions.empty.${textName}.message`)}
      action={
        textName === 'all'
          ? { label: t('submissions.card.title'), onPress: onAdd }
          : { label: t('submissions.empty.showAll'), variant: 'outline', onPress: onShowAll }
      }
    />
  );
}

function ListNotices() {
  const { rows, isLoaded, query, unsupportedItemCount } = useSubmissionRows();
  const unsentCount = useUnsentSubmissionCount();
  return (
    <>
      {unsentCount > 0 && <UnsentNotice count={unsentCount} />}
      {unsentCount === 0 && (isLoaded || rows.length > 0) && <OfflineNotice query={query} />}
      <UnsupportedItemsNotice count={unsupportedItemCount} />
      <DraftNotice />
    </>
  );
}

/** The route can name a `filter`. */
export function SubmissionsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const filter = route.params?.filter ?? 'all';
  const [searchText, setSearchText] = useSearchText(route.params);
  const { rows, isLoaded, error, refresh } = useSubmissionRows();
  const people = useRecordStore(({ entries }) => entries.person);
  const visibleRows = useMemo(
    () => searchRows(rows.filter(SUBMISSION_FILTERS[filter]), searchText, people),
    [rows, filter, searchText, people],
  );
  const selection = useKeptSelection(filter === 'kept' ? visibleRows : []);
  const { startSubmission, draftSheet } = useSubmitFlow();
  const listRef = useRef(null);
  useSentToast();

  // `route.params` changes after sending or filtering, whose result is at the top of the list.
  useEffect(() => {
    listRef.current.scrollToTop();
  }, [route.params]);

  const isSearching = searchText.trim() !== '';
  const setFilter = (nextFilter) => navigation.setParams({ filter: nextFilter, keepsSearch: true });
  const startWithCamera = () => startSubmission('camera');
  const openDetail = (id) => navigation.navigate('SubmissionDetail', { id });
  const filterOptions = Object.keys(SUBMISSION_FILTERS).map((value) => ({
    value,
    label: t(`submissions.filters.${value}`),
  }));

  function showAll() {
    setSearchText('');
    setFilter('all');
  }

  const isNarrowed = filter !== 'all' || isSearching;
  const summary = (
    <ResultSummary
      rows={visibleRows}
      accessory={filter === 'kept' && <SelectButton selection={selection} />}
    />
  );
  // The selection's footer leaves little room for rows on a small screen.
  const selectionHeader = (
    <>
      <TabHeader title={t('submissions.filters.kept')} />
      {summary}
    </>
  );
  const listHeader = (
    <>
      <SubmissionsHeader
        hasRows={rows.length > 0}
        searchText={searchText}
        onChangeSearchText={setSearchText}
        onAdd={startWithCamera}
      />
      <ListNotices />
      {!isLoaded && !error && rows.length > 0 && (
        <Skeleton>
          <SkeletonBlock height={68} borderRadius="$card" />
        </Skeleton>
      )}
      {isLoaded && !isSearching && <SubmissionTotals rows={rows} onSelectFilter={setFilter} />}
      {rows.length > 0 && (
        <ScrollingChipGroup
          label={t('submissions.filterLabel')}
          options={filterOptions}
          value={filter}
          onChange={setFilter}
        />
      )}
      {isLoaded && isNarrowed && visibleRows.length > 0 && summary}
      {!isNarrowed && rows[0]?.isOriginalDue && <PostOriginalCard row={rows[0]} />}
      {draftSheet}
    </>
  );

  return (
    <ListScreen
      ref={listRef}
      listHeader={selection.isActive ? selectionHeader : listHeader}
      emptyView={
        <EmptyList
          filter={filter}
          isSearching={isSearching}
          onShowAll={showAll}
          onAdd={startWithCamera}
        />
      }
      footer={selection.isActive && <SelectionFooter selection={selection} onSent={showAll} />}
      data={visibleRows}
      renderItem={({ item, index }) => (
        <SubmissionListItem
          row={item}
          previousRow={visibleRows[index - 1]}
          nextRow={visibleRows[index + 1]}
          isSelected={selection.isActive ? selection.selectedIds.includes(item.id) : undefined}
          onPress={() => (selection.isActive ? selection.toggle(item.id) : openDetail(item.id))}
        />
      )}
      onRefresh={refresh}
    />
  );
}
