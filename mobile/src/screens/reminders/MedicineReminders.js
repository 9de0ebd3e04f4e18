import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ReminderSection } from './ReminderSection';
import { useAllEntries } from '../../hooks/useRecord';
import { useReminders } from '../../hooks/useReminders';
import { resolveSchedule } from '../../utils/reminders/schedules';

export function MedicineReminders({ medicineId, personId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useAllEntries();
  const reminders = useReminders().filter(
    (reminder) => resolveSchedule(entries, reminder)?.medicineId === medicineId,
  );
  return (
    <ReminderSection
      reminders={reminders}
      suggestion={t('reminders.new.medication.subtitle')}
      onAdd={() => navigation.navigate('MedicationReminderEditor', { medicineId, personId })}
    />
  );
}
