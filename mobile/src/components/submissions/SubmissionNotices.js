import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftNotice } from './DraftNotice';
import { PostOriginalCard } from './PostOriginalCard';
import { getRejectReason } from './submissionLabels';
import { useSubmissionDraft } from '../../hooks/submissions/useSubmissionDraft';
import { useSubmissionsNeedingAttention } from '../../hooks/submissions/useSubmissions';
import { useFormatters } from '../../hooks/useFormatters';
import { joinLabels } from '../../utils/joinLabels';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';

const CARD_BATCH_SIZE = 3;

function RejectionCard({ submission }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const navigation = useNavigation();
  return (
    <Card paddingVertical={0}>
      <ListRow
        isClamped
        icon={CircleAlert}
        tone="accent"
        title={t('submissions.rejection.summary', {
          type: t(`submissions.types.${submission.type}`),
        })}
        subtitle={joinLabels(formatShortDate(submission.createdAt), getRejectReason(submission, t))}
        onPress={() => navigation.navigate('SubmissionDetail', { id: submission.id })}
      />
    </Card>
  );
}

/** Home's section for the draft and the submissions that need the user's attention. */
export function SubmissionNotices() {
  const { t } = useTranslation();
  const draft = useSubmissionDraft();
  const { query, submissions } = useSubmissionsNeedingAttention();
  const [cardCount, setCardCount] = useState(CARD_BATCH_SIZE);
  if (draft.pageCount === 0 && submissions.length === 0) return null;

  function showMoreCards() {
    const nextCardCount = cardCount + CARD_BATCH_SIZE;
    if (nextCardCount > submissions.length && query.hasNextPage) query.fetchNextPage();
    setCardCount(nextCardCount);
  }

  return (
    <Section title={t('submissions.homeTitle')}>
      <DraftNotice />
      {submissions
        .slice(0, cardCount)
        .map((submission) =>
          submission.status === 'rejected' ? (
            <RejectionCard key={submission.id} submission={submission} />
          ) : (
            <PostOriginalCard key={submission.id} submission={submission} />
          ),
        )}
      {(submissions.length > cardCount || query.hasNextPage) && (
        <Button
          variant="link"
          label={t('submissions.showMore')}
          isBusy={query.isFetchingNextPage}
          onPress={showMoreCards}
        />
      )}
    </Section>
  );
}
