import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useDraftDiscardConfirmation } from '../../hooks/submissions/useSubmissionDraft';
import { useSubmissionUpdate } from '../../hooks/submissions/useSubmissions';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';

function ResendButton({ submission }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { submissionDraft } = useServices();
  const confirmDraftDiscard = useDraftDiscardConfirmation();
  const resend = useMutationWithErrorToast(async () => {
    if (!(await confirmDraftDiscard())) return;
    await submissionDraft.copySubmission(submission);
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

function DismissButton({ submission }) {
  const { t } = useTranslation();
  const update = useSubmissionUpdate(submission.id, { dismissed: true });
  return (
    <Button
      variant="link"
      label={t('submissions.rejection.dismiss')}
      isBusy={update.isPending}
      onPress={update.mutate}
    />
  );
}

function DeleteButton({ submission }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { uploadQueue } = useServices();
  const requestConfirmation = useConfirmation();
  const deletion = useMutationWithErrorToast(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('submissions.deletion.title'),
      message: t('submissions.deletion.message', { count: submission.pageCount }),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    await uploadQueue.cancelSubmission(submission.id);
    navigation.goBack();
  });
  return (
    <Button variant="danger" label={t('submissions.deletion.action')} onPress={deletion.mutate} />
  );
}

/** The footer of a queued or rejected submission. Only the server's copy has a reference. */
export function SubmissionActions({ submission }) {
  return (
    <>
      {submission.status === 'rejected' && <ResendButton submission={submission} />}
      {submission.needsAttention && <DismissButton submission={submission} />}
      {!submission.reference && <DeleteButton submission={submission} />}
    </>
  );
}
