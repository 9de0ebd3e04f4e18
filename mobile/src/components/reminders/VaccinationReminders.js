import { useNavigation } from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import { useTranslation } from 'react-i18next';

import { DeliveryNotice } from './DeliveryNotice';
import { ReminderRow } from './ReminderRow';
import { hasNotifications } from '../../domain/reminders/listReminders';
import { useReminders } from '../../hooks/reminders/useReminders';
import { useToday } from '../../hooks/useToday';
import { CardList } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';

export function VaccinationReminders({ vaccination: { id, personId, vaccine, nextDue } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const reminders = useReminders().filter(({ value }) => value.refId === id);
  const prefill = { personId, refId: id, vaccine, date: nextDue > today ? nextDue : null };
  return (
    <Section title={t('reminders.title')}>
      {reminders.some((reminder) => hasNotifications(reminder, today)) && <DeliveryNotice />}
      <CardList>
        {reminders.map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} />
        ))}
        <ListRow
          icon={BellPlus}
          title={t('reminders.add')}
          subtitle={reminders.length === 0 ? t('reminders.appointment.suggestion') : null}
          onPress={() => navigation.navigate('AppointmentEditor', { type: 'vaccination', prefill })}
        />
      </CardList>
    </Section>
  );
}
