import { useTranslation } from 'react-i18next';

import { StatusChip } from '../../components/StatusChip';
import { joinAlternatives } from '../../domain/record/alternatives';

const STATUS_TONES = { upcoming: 'info', current: 'brand', ended: 'neutral' };

/** `statuses` has one result of `getPlanStatus` for each possible value of the plan. */
export function PlanStatusChip({ statuses }) {
  const { t } = useTranslation();
  const labels = statuses.map((status) => t(`record.plan.${status}`));
  const tone = new Set(statuses).size > 1 ? 'warning' : STATUS_TONES[statuses[0]];
  return <StatusChip tone={tone} label={joinAlternatives(labels, t)} />;
}
