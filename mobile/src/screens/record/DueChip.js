import Syringe from 'lucide-react-native/icons/syringe';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '../../components/StatusChip';

/** `status` is 'overdue', 'dueToday' or 'dueSoon'. */
export function DueChip({ status, overdueCount = 0 }) {
  const { t } = useTranslation();
  return (
    <StatusChip
      icon={Syringe}
      tone={status === 'overdue' ? 'accent' : 'warning'}
      label={
        overdueCount > 0
          ? t('record.due.overdueCount', { count: overdueCount })
          : t(`record.due.${status}`)
      }
    />
  );
}
