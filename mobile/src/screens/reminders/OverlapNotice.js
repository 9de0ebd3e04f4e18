import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useOverlappingSchedule, useReminderLabels } from '../../hooks/reminders/useReminders';

export function OverlapNotice({ reminder }) {
  const { t } = useTranslation();
  const labels = useReminderLabels();
  const schedule = useOverlappingSchedule(reminder);
  if (!schedule) return null;
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={t('reminders.overlap.title')}
      message={t('reminders.overlap.message', { times: labels.formatTimes(schedule) })}
    />
  );
}
