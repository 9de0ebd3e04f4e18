import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ReminderSection } from './ReminderSection';
import { useReminders } from '../../hooks/reminders/useReminders';
import { useToday } from '../../hooks/useToday';

export function VaccinationReminders({ vaccination: { id, personId, vaccine, nextDue } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const reminders = useReminders().filter(({ value }) => value.refId === id);
  const prefill = { personId, refId: id, vaccine, date: nextDue > today ? nextDue : null };
  return (
    <ReminderSection
      reminders={reminders}
      suggestion={t('reminders.appointment.suggestion')}
      onAdd={() => navigation.navigate('AppointmentEditor', { type: 'vaccination', prefill })}
    />
  );
}
