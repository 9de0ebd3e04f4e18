import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PageTile } from './PageTile';
import { ReimbursementCard } from './ReimbursementCard';
import { SubmissionActions } from './SubmissionActions';
import { SubmissionStatusChip } from './SubmissionStatusChip';
import { UploadProgress } from './UploadProgress';
import { ActionSheet } from '../../components/ActionSheet';
import { CardList } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Headline } from '../../components/Headline';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { PendingScreen } from '../../components/PendingScreen';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { ForeignInvoiceNotice } from '../../components/submissions/ForeignInvoiceNotice';
import { PostOriginalCard } from '../../components/submissions/PostOriginalCard';
import { getFileLabel, getRejectReason } from '../../components/submissions/submissionLabels';
import { UnsentNotice } from '../../components/submissions/UnsentNotice';
import { Timeline } from '../../components/Timeline';
import { UnsupportedItemsNotice } from '../../components/UpdateNotice';
import { listHistoryEvents, listPendingStatuses } from '../../domain/submissions/history';
import { isOriginalDue, isUnsent } from '../../domain/submissions/submissions';
import { useSubmission } from '../../hooks/submissions/useSubmissions';
import { useFormatters } from '../../hooks/useFormatters';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';

function SubmissionHistory({ submission }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const pastSteps = listHistoryEvents(submission).map(({ status, occurredAt }) => ({
    title: t(`submissions.history.${status}`),
    subtitle: occurredAt && formatDateTime(occurredAt),
    state: status === 'rejected' ? 'failed' : 'completed',
  }));
  const pendingSteps = listPendingStatuses(submission).map((status) => ({
    title: t(`submissions.history.pending.${status}`),
    state: 'pending',
  }));
  return (
    <Section title={t('submissions.history.title')}>
      <Timeline steps={[...pastSteps, ...pendingSteps]} />
    </Section>
  );
}

/** The share sheet takes one file, so the user first chooses among several. */
function SubmissionShareButton({ files, shareName }) {
  const { t } = useTranslation();
  const { media } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const share = useMutationWithErrorToast((index) =>
    media.shareFile(files[index], `${shareName}-${index + 1}`),
  );
  const actions = files.map((_file, index) => ({
    icon: FileText,
    title: getFileLabel(files, index, t),
    onPress: () => share.mutate(index),
  }));
  return (
    <>
      <IconButton
        icon={Share}
        label={t('media.share')}
        isBusy={share.isPending}
        onPress={() => (files.length > 1 ? setIsSheetOpen(true) : share.mutate(0))}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        title={t('media.share')}
        actions={actions}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

function StatusNotices({ submission, query }) {
  const { t } = useTranslation();
  if (isUnsent(submission)) {
    return (
      <>
        <UnsentNotice count={1} />
        {submission.status === 'uploading' && <UploadProgress />}
        {submission.foreign && <ForeignInvoiceNotice />}
      </>
    );
  }
  const hasFiles = submission.files.length > 0;
  return (
    <>
      <OfflineNotice
        query={query}
        message={hasFiles ? undefined : t('submissions.pagesUnavailable')}
      />
      {submission.status === 'rejected' && (
        <Notice
          tone="accent"
          icon={CircleAlert}
          title={t('submissions.rejection.title')}
          message={getRejectReason(submission, t)}
        />
      )}
      {isOriginalDue(submission) && <PostOriginalCard submission={submission} />}
    </>
  );
}

export function SubmissionDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { query, submission } = useSubmission(route.params.id);
  if (!submission) return <PendingScreen query={query} />;

  const { reference, type, status, note, files, reimbursement } = submission;
  const title = t(`submissions.types.${type}`);
  const shareName = reference ?? 'Tilia';
  // A resend would lose a file of a type that this app does not know.
  const canResend = status === 'rejected' && files.length > 0 && !submission.unsupportedItemCount;
  const hasActions = status === 'queued' || canResend;

  return (
    <Screen
      header={
        <ScreenHeader
          actions={
            files.length > 0 && <SubmissionShareButton files={files} shareName={shareName} />
          }
        />
      }
      footer={hasActions && <SubmissionActions submission={submission} />}
      onRefresh={reference && query.refetch}
    >
      <Row alignItems="flex-end" justifyContent="space-between" flexWrap="wrap" gap="$sm">
        <Headline
          overline={
            reference ? t('submissions.reference', { reference }) : t('submissions.notSent')
          }
          title={title}
        />
        <Row marginBottom="$xs">
          <SubmissionStatusChip status={status} />
        </Row>
      </Row>
      <StatusNotices submission={submission} query={query} />
      <UnsupportedItemsNotice count={submission.unsupportedItemCount} />
      {files.length > 0 && (
        <Row alignItems="flex-start" flexWrap="wrap" gap={10}>
          {files.map((file, index) => (
            <PageTile
              key={index}
              file={file}
              width={80}
              label={getFileLabel(files, index, t)}
              onOpen={() =>
                navigation.navigate('Viewer', { files, initialIndex: index, title, shareName })
              }
            />
          ))}
        </Row>
      )}
      {reimbursement && <ReimbursementCard reimbursement={reimbursement} />}
      {note ? (
        <CardList>
          <DetailRow label={t('submissions.note')} value={note} />
        </CardList>
      ) : null}
      <SubmissionHistory submission={submission} />
    </Screen>
  );
}
