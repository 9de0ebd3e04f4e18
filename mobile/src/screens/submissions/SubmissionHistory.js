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

function listLocalEvents({ status, createdAt, sentAt }) {
  const queuedEvent = { status: 'queued', occurredAt: createdAt };
  return status === 'sent' || status === 'rejected'
    ? [queuedEvent, { status, occurredAt: sentAt }]
    : [queuedEvent];
}

function listEvents(submission) {
  const { history = listLocalEvents(submission), reimbursement } = submission;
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
