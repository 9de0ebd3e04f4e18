import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import {
  returnsToKept,
  useSubmissionDeletion,
} from '../../hooks/submissions/useSubmissionDeletion';
import { useDraftDiscardConfirmation } from '../../hooks/submissions/useSubmissionDraft';
import { useSubmissionUpdate } from '../../hooks/submissions/useSubmissions';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';

function ResendButton({ row }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { submissionDraft } = useServices();
  const confirmDraftDiscard = useDraftDiscardConfirmation();
  const resend = useMutationWithErrorToast(async () => {
    if (!(await confirmDraftDiscard())) return;
    await submissionDraft.copySubmission(row);
    navigation.navigate('SubmitReview');
  });
  return (
    <Button
      label={t('submissions.rejection.resend')}
      isBusy={resend.isPending}
      onPress={resend.mutate}
    />
  );
}

function DismissButton({ row }) {
  const { t } = useTranslation();
  const update = useSubmissionUpdate(row.id, { dismissed: true });
  return (
    <Button
      variant="link"
      label={t('submissions.rejection.dismiss')}
      isBusy={update.isPending}
      onPress={update.mutate}
    />
  );
}

function DeleteButton({ row }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useSubmissionDeletion(row);
  const isKept = returnsToKept(row);

  async function deleteSubmission() {
    // The mutation shows its own error. It outlives this button, which leaves with its row.
    const isDeleted = await deletion.mutateAsync().catch(() => false);
    if (isDeleted && !isKept) navigation.goBack();
  }

  return (
    <Button
      variant={isKept ? 'outline' : 'danger'}
      label={t(isKept ? 'submissions.cancellation.action' : 'submissions.deletion.action')}
      isBusy={deletion.isPending}
      onPress={deleteSubmission}
    />
  );
}

// A resend would lose a file of a type that this app does not know.
const canResend = (row) => row.status === 'rejected' && row.isCounted && !row.unsupportedItemCount;
// Only the server's copy has a reference.
const canDismiss = (row) => row.needsFix && row.reference !== null;
const canDelete = ({ status, reference, isOnOtherPhone }) =>
  (status === 'queued' || status === 'rejected') && reference === null && !isOnOtherPhone;

export const hasSubmissionActions = (row) => canResend(row) || canDismiss(row) || canDelete(row);

/** The footer of a queued or rejected submission. */
export function SubmissionActions({ row }) {
  return (
    <>
      {canResend(row) && <ResendButton row={row} />}
      {canDismiss(row) && <DismissButton row={row} />}
      {canDelete(row) && <DeleteButton row={row} />}
    </>
  );
}
