import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { describeItemMedicine } from '../../../domain/record/alternatives';
import { describeValidity, getPlanStatus } from '../../../domain/record/plans';
import { abbreviateNames } from '../../../domain/record/sections';
import { PlanDetail } from '../details/PlanDetail';
import { PlanEditorScreen } from '../editors/PlanEditorScreen';
import { PlanStatusChip } from '../PlanStatusChip';

const describeDates = (value, { t, formatters, today }) =>
  describeValidity(value, { t, formatDate: formatters.formatShortDate, today });

/** @type {import('../../../hooks/record/useRecordViews').KindView} */
export const planView = {
  sections: { plan: { icon: CalendarClock, tone: 'warning', Editor: PlanEditorScreen } },
  describeRow(value, context) {
    const getName = (item) => describeItemMedicine(item, context.entries.medicine, context.t).name;
    return {
      title: abbreviateNames(value.items.map(getName)),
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
