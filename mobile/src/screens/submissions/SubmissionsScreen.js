import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmissionListItem } from './SubmissionListItem';
import { EmptyView } from '../../components/EmptyView';
import { ErrorView } from '../../components/ErrorView';
import { IconButton } from '../../components/IconButton';
import { ListScreen } from '../../components/ListScreen';
import { OfflineNotice } from '../../components/OfflineNotice';
import { ScrollingChipGroup } from '../../components/ScrollingChipGroup';
import { ListSkeleton } from '../../components/Skeleton';
import { DraftNotice } from '../../components/submissions/DraftNotice';
import { PostOriginalCard } from '../../components/submissions/PostOriginalCard';
import { UnsentNotice } from '../../components/submissions/UnsentNotice';
import { useSubmitFlow } from '../../components/submissions/useSubmitFlow';
import { TabHeader } from '../../components/TabHeader';
import { SUBMISSION_FILTERS } from '../../domain/submissions/filters';
import { isOriginalDue } from '../../domain/submissions/submissions';
import { useSubmissions, useUnsentSubmissionCount } from '../../hooks/submissions/useSubmissions';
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

export function SubmissionsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const filter = route.params?.filter ?? 'all';
  const { query, submissions, hasServerData } = useSubmissions(filter);
  const unsentCount = useUnsentSubmissionCount();
  const { startSubmission, draftSheet } = useSubmitFlow();
  const listRef = useRef(null);
  const [newestSubmission] = submissions;
  useSentToast();

  // `route.params` changes after sending or filtering, whose result is at the top of the list.
  useEffect(() => {
    listRef.current.scrollToTop();
  }, [route.params]);

  const setFilter = (nextFilter) => navigation.setParams({ filter: nextFilter });
  const startWithCamera = () => startSubmission('camera');
  const filterOptions = Object.keys(SUBMISSION_FILTERS).map((value) => ({
    value,
    label: t(`submissions.filters.${value}`),
  }));

  function renderEmptyView() {
    if (query.isPending) return <ListSkeleton />;
    if (!hasServerData) return <ErrorView error={query.error} onRetry={query.refetch} />;
    const action =
      filter === 'all'
        ? { label: t('submissions.card.title'), onPress: startWithCamera }
        : {
            label: t('submissions.empty.showAll'),
            variant: 'outline',
            onPress: () => setFilter('all'),
          };
    return (
      <EmptyView
        icon={ReceiptText}
        title={t(`submissions.empty.${filter}.title`)}
        message={t(`submissions.empty.${filter}.message`)}
        action={action}
      />
    );
  }

  const listHeader = (
    <>
      <TabHeader
        title={t('common.tabs.Submissions')}
        action={
          <IconButton
            variant="primary"
            icon={Plus}
            label={t('submissions.new')}
            onPress={startWithCamera}
          />
        }
      />
      {unsentCount > 0 && <UnsentNotice count={unsentCount} />}
      {unsentCount === 0 && (hasServerData || submissions.length > 0) && (
        <OfflineNotice query={query} />
      )}
      <DraftNotice />
      <ScrollingChipGroup
        label={t('submissions.filterLabel')}
        options={filterOptions}
        value={filter}
        onChange={setFilter}
      />
      {newestSubmission && isOriginalDue(newestSubmission) && (
        <PostOriginalCard submission={newestSubmission} />
      )}
      {draftSheet}
    </>
  );

  return (
    <ListScreen
      ref={listRef}
      listHeader={listHeader}
      emptyView={renderEmptyView()}
      data={submissions}
      renderItem={({ item, index }) => (
        <SubmissionListItem
          submission={item}
          previousSubmission={submissions[index - 1]}
          nextSubmission={submissions[index + 1]}
        />
      )}
      paginatedQuery={query}
      onRefresh={query.refetch}
    />
  );
}
