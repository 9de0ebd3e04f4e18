import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PageTile } from './PageTile';
import { ReimbursementCard } from './ReimbursementCard';
import { SubmissionActions, hasSubmissionActions } from './SubmissionActions';
import { SubmissionHistory } from './SubmissionHistory';
import { SubmissionStatusChip } from './SubmissionStatusChip';
import { SubmissionStatusNotices } from './SubmissionStatusNotices';
import { ActionSheet } from '../../components/ActionSheet';
import { CardList } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Headline } from '../../components/Headline';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout';
import { PendingScreen } from '../../components/PendingScreen';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getFileLabel } from '../../components/submissions/submissionLabels';
import { useSubmissionRows } from '../../hooks/submissions/useSubmissionRows';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';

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

export function SubmissionDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { query, rowsById } = useSubmissionRows();
  const submission = rowsById.get(route.params.id);
  if (!submission) return <PendingScreen query={query} />;

  const { reference, type, note, files, reimbursement } = submission;
  const title = t(`submissions.types.${type}`);
  const shareName = reference ?? 'Tilia';

  return (
    <Screen
      header={
        <ScreenHeader
          actions={
            files.length > 0 && <SubmissionShareButton files={files} shareName={shareName} />
          }
        />
      }
      footer={hasSubmissionActions(submission) && <SubmissionActions row={submission} />}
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
          <SubmissionStatusChip row={submission} />
        </Row>
      </Row>
      <SubmissionStatusNotices row={submission} />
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
      <SubmissionHistory row={submission} />
    </Screen>
  );
}
