import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AgendaRow } from './AgendaRow';
import { DoseCheck } from './DoseCheck';
import { DoseRow } from './DoseRow';
import { WarningLine } from './WarningLine';
import { useEntry } from '../../hooks/record/useRecord';
import { useDoseCheck } from '../../hooks/reminders/useDoseSync';
import { useReminderLabels } from '../../hooks/reminders/useReminders';
import { joinLabels } from '../../utils/joinLabels';
import { CardList } from '../Card';

function AppointmentRow({ appointment: { reminderId, personId, time } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const labels = useReminderLabels();
  const reminder = useEntry('reminder', reminderId);
  const { title, summary } = labels.describeReminder(reminder);
  const caption = reminder.isConflicted ? summary : t('reminders.appointment.caption');
  return (
    <AgendaRow
      personId={personId}
      title={title}
      subtitle={
        <>
          {joinLabels(labels.getPersonName(personId), !reminder.isConflicted && time, caption)}
          <WarningLine text={reminder.isConflicted && t('record.conflict.title')} />
        </>
      }
      onPress={() => navigation.navigate('AppointmentEditor', { reminderId })}
    />
  );
}

/** The doses and appointments listed for `date`. `children` are appended as rows. */
export function AgendaCard({ date, items, shouldSync, children }) {
  const checkStatus = useDoseCheck(shouldSync);
  const isUnchecked = !['off', 'checked'].includes(checkStatus);
  return (
    <DoseCheck status={checkStatus}>
      <CardList>
        {items.map((item) =>
          item.type === 'dose' ? (
            <DoseRow key={item.key} dose={item} listDate={date} isUnchecked={isUnchecked} />
          ) : (
            <AppointmentRow key={item.key} appointment={item} />
          ),
        )}
        {children}
      </CardList>
    </DoseCheck>
  );
}
