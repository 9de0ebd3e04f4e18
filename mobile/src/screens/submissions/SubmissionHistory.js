import { useTranslation } from 'react-i18next';

import { Section } from '../../components/Section';
import { Timeline } from '../../components/Timeline';
import { useFormatters } from '../../hooks/useFormatters';

const PENDING_STATUSES = {
  queued: ['sent', 'received'],
  uploading: ['sent', 'received'],
  sent: ['received'],
  received: [],
  rejected: [],
};

/** The history that a submission's own fields imply, used while the server's is unavailable. */
function deriveHistory({ status, createdAt, sentAt }) {
  const firstEvent = sentAt
    ? { status: 'sent', occurredAt: sentAt }
    : { status: 'queued', occurredAt: createdAt };
  return status === 'received' || status === 'rejected' ? [firstEvent, { status }] : [firstEvent];
}

function listEvents(submission) {
  const { history = deriveHistory(submission), reimbursement } = submission;
  return reimbursement
    ? [...history, { status: 'reimbursed', occurredAt: reimbursement.postedAt }]
    : history;
}

export function SubmissionHistory({ submission }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const pastSteps = listEvents(submission).map(({ status, occurredAt }) => ({
    title: t(`submissions.history.${status}`),
    subtitle: occurredAt && formatDateTime(occurredAt),
    state: status === 'rejected' ? 'failed' : 'completed',
  }));
  const pendingSteps = PENDING_STATUSES[submission.status].map((status) => ({
    title: t(`submissions.history.pending.${status}`),
    state: 'pending',
  }));
  return (
    <Section title={t('submissions.history.title')}>
      <Timeline steps={[...pastSteps, ...pendingSteps]} />
    </Section>
  );
}
