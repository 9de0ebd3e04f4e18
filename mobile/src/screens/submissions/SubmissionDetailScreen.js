import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { ForeignInvoiceNotice } from './ForeignInvoiceNotice';
import { PageTile } from './PageTile';
import { PostOriginalCard } from './PostOriginalCard';
import { getFileLabel, getRejectReason } from './presentation';
import { ReimbursementCard } from './ReimbursementCard';
import { SubmissionActions } from './SubmissionActions';
import { SubmissionHistory } from './SubmissionHistory';
import { SubmissionShareButton } from './SubmissionShareButton';
import { SubmissionStatusChip } from './SubmissionStatusChip';
import { UnsentNotice } from './UnsentNotice';
import { UploadProgress } from './UploadProgress';
import { CardList } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Headline } from '../../components/Headline';
import { Row } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { PendingScreen } from '../../components/PendingScreen';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSubmission } from '../../hooks/queries/useSubmissions';
import { isOriginalDue, isUnsent } from '../../utils/submissions';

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
  const hasActions = status === 'queued' || (status === 'rejected' && files.length > 0);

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
