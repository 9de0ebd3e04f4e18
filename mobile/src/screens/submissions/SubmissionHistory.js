import { useTranslation } from 'react-i18next';

import { Section } from '../../components/Section';
import { Timeline } from '../../components/Timeline';
import { listHistoryEvents, listPendingStatuses } from '../../domain/submissions/history';
import { useSubmissionRow } from '../../hooks/submissions/useSubmissionRows';
import { useFormatters } from '../../hooks/useFormatters';

export function SubmissionHistory({ row }) {
  const { t } = useTranslation();
  const { formatDateTime, formatShortDate } = useFormatters();
  const replacement = useSubmissionRow(row.replacedById);
  const pastSteps = listHistoryEvents(row, replacement).map(
    ({ status, occurredAt, occurredOn }) => ({
      title: t(`submissions.history.${status}`),
      subtitle: occurredAt ? formatDateTime(occurredAt) : occurredOn && formatShortDate(occurredOn),
      state: status === 'rejected' ? 'failed' : 'completed',
    }),
  );
  const pendingSteps = listPendingStatuses(row).map((status) => ({
    title: t(`submissions.history.pending.${status}`),
    state: 'pending',
  }));
  return (
    <Section title={t('submissions.history.title')}>
      <Timeline steps={[...pastSteps, ...pendingSteps]} />
    </Section>
  );
}
