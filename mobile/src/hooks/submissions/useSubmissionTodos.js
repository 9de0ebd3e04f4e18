import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Mailbox from 'lucide-react-native/icons/mailbox';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useOpenItems } from './useOpenItems';
import { useSubmissionDraft } from './useSubmissionDraft';
import { getRejectReason } from '../../domain/submissions/labels';
import { joinLabels } from '../../utils/joinLabels';
import { useFormatters } from '../useFormatters';
import { useServices } from '../useServices';

/** Home's to-dos for rejections, originals to post and the drafts. */
export function useSubmissionTodos() {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const navigation = useNavigation();
  const { rejections, originals } = useOpenItems();
  const draft = useSubmissionDraft();
  const hasNoticeInput = useStore(
    useServices().changeNotices.store,
    ({ input }) => Object.keys(input).length > 0,
  );
  const openDetail = ({ id }) => navigation.navigate('SubmissionDetail', { id });
  const getName = (row) => row.provider ?? formatShortDate(row.createdAt);

  const buildRejectionTodo = (row) => ({
    id: `rejection-${row.id}`,
    icon: CircleAlert,
    tone: 'accent',
    title: t('submissions.rejection.summary', { type: t(`submissions.types.${row.type}`) }),
    subtitle: joinLabels(getName(row), getRejectReason(row, t)),
    isUrgent: true,
    onPress: () => openDetail(row),
  });

  const buildOriginalTodo = (row) => ({
    id: `original-${row.id}`,
    icon: Mailbox,
    tone: 'warning',
    title: t('submissions.foreign.todo'),
    subtitle: joinLabels(getName(row), row.reference),
    onPress: () => openDetail(row),
  });

  const draftTodo = {
    id: 'draft',
    icon: PencilLine,
    tone: 'info',
    title: t('submissions.draft.resume'),
    subtitle: joinLabels(
      t(`submissions.types.${draft.type}`),
      t('media.pageCount', { count: draft.pageCount }),
    ),
    onPress: () => navigation.navigate('SubmitReview'),
  };

  const noticeTodo = {
    ...draftTodo,
    id: 'changeNotice',
    subtitle: t('changeNotice.header'),
    onPress: () => navigation.navigate('ChangeNotice'),
  };

  return [
    ...rejections.map(buildRejectionTodo),
    ...originals.map(buildOriginalTodo),
    ...(draft.pageCount > 0 ? [draftTodo] : []),
    ...(hasNoticeInput ? [noticeTodo] : []),
  ];
}
