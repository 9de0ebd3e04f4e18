import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ReminderSection } from './ReminderSection';
import { resolveSchedule } from '../../domain/record/schedules';
import { useAllEntries } from '../../hooks/record/useRecord';
import { useReminders } from '../../hooks/reminders/useReminders';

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
