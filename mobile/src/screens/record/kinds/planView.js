import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { describeMedicine } from '../../../domain/record/alternatives';
import { describeValidity, getPlanStatus } from '../../../domain/record/plans';
import { listPlanSchedules } from '../../../domain/record/schedules';
import { abbreviateNames } from '../../../domain/record/sections';
import { PlanDetail } from '../details/PlanDetail';
import { PlanEditorScreen } from '../editors/PlanEditorScreen';
import { PlanStatusChip } from '../PlanStatusChip';

const describeDates = (value, { t, formatters, today }) =>
  describeValidity(value, { t, formatDate: formatters.formatShortDate, today });

/** @type {import('../../../hooks/record/useRecordViews').KindView} */
export const planView = {
  sections: { plan: { icon: CalendarClock, tone: 'warning', Editor: PlanEditorScreen } },
  describeRow(value, context, planId) {
    const { t, entries } = context;
    const names = listPlanSchedules(entries, planId).map(
      (schedule) => describeMedicine(entries.medicine.get(schedule.value.medicineId), t).name,
    );
    return {
      title: abbreviateNames([...new Set(names)]) || t('record.sections.medicine.emptyTitle'),
      subtitle: describeDates(value, context),
      badge: <PlanStatusChip statuses={[getPlanStatus(value, context.today)]} />,
    };
  },
  summarizeEntries(plans, context) {
    const { t, formatters, today } = context;
    const currentPlan = plans.find(({ value }) => getPlanStatus(value, today) === 'current');
    if (!currentPlan) return describeDates(plans[0].value, context);
    const date = formatters.formatShortDate(currentPlan.value.validFrom);
    return t('record.plan.currentSince', { date });
  },
  Detail: PlanDetail,
};
