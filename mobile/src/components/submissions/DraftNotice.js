import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';

import {
  useDraftDiscardConfirmation,
  useSubmissionDraft,
} from '../../hooks/submissions/useSubmissionDraft';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';
import { joinLabels } from '../../utils/joinLabels';
import { Notice } from '../Notice';

export function DraftNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { submissionDraft } = useServices();
  const { type, pageCount } = useSubmissionDraft();
  const confirmDiscard = useDraftDiscardConfirmation();
  const discard = useMutationWithErrorToast(async () => {
    if (await confirmDiscard()) await submissionDraft.discardDraft();
  });
  if (pageCount === 0) return null;

  return (
    <Notice
      tone="info"
      icon={PencilLine}
      title={t('submissions.draft.title')}
      message={joinLabels(
        t(`submissions.types.${type}`),
        t('media.pageCount', { count: pageCount }),
      )}
      actions={[
        {
          label: t('submissions.draft.resume'),
          onPress: () => navigation.navigate('SubmitReview'),
        },
        { label: t('common.discard'), onPress: discard.mutate },
      ]}
    />
  );
}
