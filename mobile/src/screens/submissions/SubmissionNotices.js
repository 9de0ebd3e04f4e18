import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { DraftNotice } from './DraftNotice';
import { PostOriginalCard } from './ForeignInvoiceNotice';
import { getRejectReason } from './presentation';
import { UnsentNotice } from './UnsentNotice';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import {
  useLocalSubmissions,
  useSubmissionsNeedingAttention,
} from '../../hooks/queries/useSubmissions';
import { useFormatters } from '../../hooks/useFormatters';
import { useSubmissionDraft } from '../../hooks/useSubmissionDraft';
import { isUnsent } from '../../utils/submissions';

function RejectionCard({ submission }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const navigation = useNavigation();
  return (
    <Card paddingVertical={0}>
      <ListRow
        icon={CircleAlert}
        tone="accent"
        title={t('submissions.rejection.summary', {
          type: t(`submissions.types.${submission.type}`),
          date: formatShortDate(submission.createdAt),
        })}
        subtitle={getRejectReason(submission, t)}
        onPress={() => navigation.navigate('SubmissionDetail', { id: submission.id })}
      />
    </Card>
  );
}

/** Home's section for the submissions that are not settled yet. */
export function SubmissionNotices() {
  const { t } = useTranslation();
  const draft = useSubmissionDraft();
  const unsentCount = useLocalSubmissions().filter(isUnsent).length;
  const submissions = useSubmissionsNeedingAttention();
  if (draft.pageCount === 0 && unsentCount === 0 && submissions.length === 0) return null;

  return (
    <Section title={t('submissions.homeTitle')}>
      {unsentCount > 0 && <UnsentNotice count={unsentCount} />}
      <DraftNotice />
      {submissions.map((submission) =>
        submission.status === 'rejected' ? (
          <RejectionCard key={submission.id} submission={submission} />
        ) : (
          <PostOriginalCard key={submission.id} submission={submission} />
        ),
      )}
    </Section>
  );
}
