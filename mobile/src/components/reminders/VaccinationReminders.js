import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ReminderSection } from './ReminderSection';
import { useReminders } from '../../hooks/reminders/useReminders';

export function VaccinationReminders({ vaccination: { id, personId, vaccine, nextDue } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reminders = useReminders().filter(({ value }) => value.refId === id);
  const vaccination = { id, personId, vaccine, nextDue };
  return (
    <ReminderSection
      reminders={reminders}
      suggestion={t('reminders.appointment.suggestion')}
      onAdd={() => navigation.navigate('VaccinationReminderEditor', { vaccination })}
    />
  );
}
