import { useNavigation } from '@react-navigation/native';
import FilePlus from 'lucide-react-native/icons/file-plus';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useDraftDiscardMessage,
  useSubmissionDraft,
} from '../../hooks/submissions/useSubmissionDraft';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';
import { ActionSheet } from '../ActionSheet';

/**
 * `startSubmission('camera' | 'pdf')` opens the flow. If a draft exists, `draftSheet`, which the
 * caller renders, first offers to resume or discard it.
 */
export function useSubmitFlow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { submissionDraft } = useServices();
  const { pageCount } = useSubmissionDraft();
  const discardMessage = useDraftDiscardMessage();
  const [pendingSource, setPendingSource] = useState(null);
  const draftReset = useMutationWithErrorToast(submissionDraft.discardDraft, {
    onSuccess: (_result, source) => navigation.navigate('SubmitType', { source }),
  });

  const actions = [
    {
      icon: PencilLine,
      title: t('submissions.draft.resume'),
      subtitle: t('media.pageCount', { count: pageCount }),
      onPress: () => navigation.navigate('SubmitReview'),
    },
    {
      icon: FilePlus,
      tone: 'accent',
      title: t('submissions.draft.startNew'),
      subtitle: discardMessage,
      onPress: () => draftReset.mutate(pendingSource),
    },
  ];

  return {
    startSubmission: pageCount > 0 ? setPendingSource : draftReset.mutate,
    draftSheet: (
      <ActionSheet
        isOpen={pendingSource !== null}
        title={t('submissions.draft.title')}
        actions={actions}
        onClose={() => setPendingSource(null)}
      />
    ),
  };
}
