import Syringe from 'lucide-react-native/icons/syringe';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '../../components/StatusChip';
import { useFormatters } from '../../hooks/useFormatters';

const STATUS_TONES = {
  overdue: 'accent',
  dueToday: 'warning',
  dueSoon: 'warning',
  dueLater: 'neutral',
};

export function DueChip({ dueDate: { status, nextDue }, overdueCount = 0 }) {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const label =
    overdueCount > 0
      ? t('record.due.overdueCount', { count: overdueCount })
      : t(`record.due.${status}`, { month: formatPattern(nextDue, 'MMM yyyy') });
  return <StatusChip icon={Syringe} tone={STATUS_TONES[status]} label={label} />;
}
