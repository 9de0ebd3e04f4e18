import { useTranslation } from 'react-i18next';

import { StatusChip } from '../../components/StatusChip';
import { getPlanStatus } from '../../domain/record/plans';
import { useToday } from '../../hooks/useToday';

const STATUS_TONES = { upcoming: 'info', current: 'brand', ended: 'neutral' };

export function PlanStatusChip({ plan }) {
  const { t } = useTranslation();
  const status = getPlanStatus(plan.value, useToday());
  return <StatusChip tone={STATUS_TONES[status]} label={t(`record.plan.${status}`)} />;
}
