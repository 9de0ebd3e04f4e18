import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AgendaRow } from './AgendaRow';
import { DoseRow } from './DoseRow';
import { useReminderLabels } from '../../hooks/reminders/useReminders';
import { joinLabels } from '../../utils/joinLabels';
import { CardList } from '../Card';

function AppointmentRow({ appointment: { reminderId, personId, vaccine, time } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const labels = useReminderLabels();
  return (
    <AgendaRow
      time={time}
      title={t('reminders.appointment.title', { vaccine })}
      subtitle={joinLabels(labels.getPersonName(personId), t('reminders.appointment.caption'))}
      onPress={() => navigation.navigate('VaccinationReminderEditor', { reminderId })}
    />
  );
}

/** The doses and appointments of one day. `children` are appended as rows. */
export function AgendaCard({ items, children }) {
  return (
    <CardList>
      {items.map((item) =>
        item.type === 'dose' ? (
          <DoseRow key={item.key} dose={item} />
        ) : (
          <AppointmentRow key={item.key} appointment={item} />
        ),
      )}
      {children}
    </CardList>
  );
}
