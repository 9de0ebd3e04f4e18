import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import {
  getPlanItemReminderId,
  hasEndedBefore,
  resolveSchedule,
} from '../../domain/record/schedules';
import { useAllEntries } from '../../hooks/record/useRecord';
import { useReminderLabels } from '../../hooks/reminders/useReminders';
import { useReminderSwitch } from '../../hooks/reminders/useReminderSwitch';
import { useToday } from '../../hooks/useToday';
import { Row } from '../layout';
import { StatusChip } from '../StatusChip';
import { Touchable } from '../Touchable';

/** Toggles the item's reminder, creating it on first use. Hidden if the item has no future dose. */
export function PlanItemReminderChip({ planId, itemId, personId }) {
  const { t } = useTranslation();
  const labels = useReminderLabels();
  const today = useToday();
  const entries = useAllEntries();
  const id = getPlanItemReminderId(itemId);
  const reminder = entries.reminder.get(id) ?? {
    id,
    value: { type: 'planItem', personId, refId: planId, planItemId: itemId, isActive: false },
  };
  const setActive = useReminderSwitch(reminder);
  const schedule = resolveSchedule(entries, reminder);
  if (!schedule || schedule.times.length === 0 || hasEndedBefore(schedule, today)) return null;

  const { isActive, medicineId } = schedule;
  return (
    <Touchable
      role="switch"
      label={t('reminders.plan.switch', { medicine: labels.getMedicineName(medicineId) })}
      aria-checked={isActive}
      onPress={() => setActive(!isActive)}
    >
      <Row minHeight="$target">
        {isActive ? (
          <StatusChip tone="brand" icon={Bell} label={t('reminders.plan.on')} />
        ) : (
          <StatusChip tone="neutral" icon={BellOff} label={t('reminders.off')} />
        )}
      </Row>
    </Touchable>
  );
}
