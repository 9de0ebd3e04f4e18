import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import { UploadProgress } from './UploadProgress';
import { Notice } from '../../components/Notice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { ForeignInvoiceNotice } from '../../components/submissions/ForeignInvoiceNotice';
import { PostOriginalCard } from '../../components/submissions/PostOriginalCard';
import { UnsentNotice } from '../../components/submissions/UnsentNotice';
import { UnsupportedItemsNotice } from '../../components/UpdateNotice';
import { getRejectReason } from '../../domain/submissions/labels';
import { isUnsent } from '../../domain/submissions/submissions';
import { useSubmissionRows } from '../../hooks/submissions/useSubmissionRows';
import { useSubmissionUpdate } from '../../hooks/submissions/useSubmissions';
import { useFormatters } from '../../hooks/useFormatters';

/** Leads to the other side of a resend. It replaces the screen, so that Back still leaves both. */
function ResendNotice({ textName, otherRow, message }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const navigation = useNavigation();
  const openOther = () => navigation.replace('SubmissionDetail', { id: otherRow.id });
  return (
    <Notice
      tone="neutral"
      icon={Repeat}
      title={t(`submissions.resend.${textName}.title`, {
        date: formatShortDate(otherRow.createdAt),
        reference: otherRow.reference,
      })}
      message={message}
      actions={[{ label: t(`submissions.resend.${textName}.open`), onPress: openOther }]}
    />
  );
}

function OriginalNotice({ row }) {
  const { t } = useTranslation();
  const undo = useSubmissionUpdate(row.id, { originalPosted: false });
  if (row.isOriginalDue) return <PostOriginalCard row={row} />;
  if (!row.originalPosted) return isUnsent(row) && <ForeignInvoiceNotice />;
  const canUndo = row.isCounted && row.reference !== null;
  const undoAction = {
    label: t('submissions.foreign.unmarkPosted'),
    isBusy: undo.isPending,
    onPress: undo.mutate,
  };
  return (
    <Notice
      icon={MailCheck}
      title={t('submissions.foreign.posted')}
      actions={canUndo ? [undoAction] : []}
    />
  );
}

/** What happened to a queued or sent submission, and what it needs from the user. */
export function SubmissionStatusNotices({ row }) {
  const { t } = useTranslation();
  const { rowsById, query } = useSubmissionRows(row.id);
  const replacement = rowsById.get(row.replacedById);
  const replacedRow = rowsById.get(row.replacesId);
  const rejectReason = row.status === 'rejected' && getRejectReason(row, t);
  return (
    <>
      {isUnsent(row) ? <UnsentNotice count={1} /> : <OfflineNotice query={query} />}
      {row.status === 'uploading' && <UploadProgress />}
      <UnsupportedItemsNotice count={row.unsupportedItemCount} />
      {replacement && (
        <ResendNotice
          textName="replacement"
          otherRow={replacement}
          message={t('submissions.resend.reason', { reason: rejectReason })}
        />
      )}
      {rejectReason && !replacement && (
        <Notice
          tone="accent"
          icon={CircleAlert}
          title={t('submissions.rejection.title')}
          message={rejectReason}
        />
      )}
      {row.foreign && <OriginalNotice row={row} />}
      {replacedRow && <ResendNotice textName="replaced" otherRow={replacedRow} />}
    </>
  );
}
