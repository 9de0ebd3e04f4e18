import Syringe from 'lucide-react-native/icons/syringe';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '../../components/StatusChip';
import { joinAlternatives } from '../../domain/record/alternatives';
import { useFormatters } from '../../hooks/useFormatters';

// The most urgent first.
const STATUS_TONES = {
  overdue: 'accent',
  dueToday: 'warning',
  dueSoon: 'warning',
  dueLater: 'neutral',
};

/** `dueDates` has one `{ status, nextDue, overdueCount? }`, or undefined, for each possible value. */
export function DueChip({ dueDates }) {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const describeDueDate = ({ status, nextDue, overdueCount }) =>
    overdueCount > 0
      ? t('record.due.overdueCount', { count: overdueCount })
      : t(`record.due.${status}`, { month: formatPattern(nextDue, 'MMM yyyy') });
  const label = joinAlternatives(dueDates.filter(Boolean).map(describeDueDate), t);
  const mostUrgentStatus = Object.keys(STATUS_TONES).find((status) =>
    dueDates.some((dueDate) => dueDate?.status === status),
  );
  return (
    <StatusChip
      icon={Syringe}
      tone={STATUS_TONES[mostUrgentStatus]}
      label={dueDates.every(Boolean) ? label : t('record.conflict.dueOnOnePhone', { label })}
    />
  );
}
