import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { DeleteReminderButton } from './DeleteReminderButton';
import { useAppointmentEditor } from './useAppointmentEditor';
import { CardList } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Headline } from '../../components/Headline';
import { Notice } from '../../components/Notice';
import { ConflictNotice } from '../../components/record/ConflictNotice';
import { PersonField } from '../../components/record/PersonField';
import { SuggestedTextField } from '../../components/record/SuggestedTextField';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SwitchRow } from '../../components/Switch';
import {
  APPOINTMENT_SUBJECT_FIELDS,
  LEAD_MINUTE_OPTIONS,
  getAppointmentReminderDate,
  getEffectiveLeadMinutes,
} from '../../domain/record/appointments';
import { usePeople } from '../../hooks/record/useRecord';
import { useReminderLabels } from '../../hooks/reminders/useReminders';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';

const DEFAULT_LEAD_MINUTES = 60;
const DEFAULT_APPOINTMENT_TIME = '09:00';

/** Names the shorter lead time that applies because the chosen one has passed. */
function LeadTimeNotice({ appointment }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const now = useCurrentTime();
  if (!appointment.date || !appointment.isActive) return null;
  const leadMinutes = getEffectiveLeadMinutes(appointment, now);
  const reminderDate = getAppointmentReminderDate(appointment, leadMinutes);
  if (leadMinutes === appointment.leadMinutes || reminderDate <= now) return null;
  const message = t('reminders.editor.leadTimePassed', { time: formatDateTime(reminderDate) });
  return <Notice tone="info" icon={Clock} message={message} />;
}

/** Route parameters: `reminderId` to edit, or the `type` of a new one and any `prefill` fields. */
export function AppointmentEditorScreen({ route }) {
  const { reminderId, type: newType = 'vaccination', prefill } = route.params ?? {};
  const { t } = useTranslation();
  const labels = useReminderLabels();
  const today = useToday();
  const people = usePeople();
  const { form, openedReminder, reminder, saveMutation, closeEditor } = useAppointmentEditor({
    reminderId,
    type: newType,
    defaultValues: {
      personId: people[0].id,
      refId: null,
      [APPOINTMENT_SUBJECT_FIELDS[newType]]: '',
      date: null,
      time: DEFAULT_APPOINTMENT_TIME,
      leadMinutes: DEFAULT_LEAD_MINUTES,
      isActive: true,
      ...prefill,
    },
  });
  const { type, personId, checkupName } = openedReminder.value;
  const isPersonFixed = Boolean(reminderId ?? prefill) || people.length === 1;
  const leadOptions = LEAD_MINUTE_OPTIONS.map((value) => ({
    value,
    label: labels.formatLeadTime(value),
  }));
  // Below its field, the notice would be outside the viewport of a small phone. Without a change,
  // nothing is saved and the notification stays as it is.
  const footer = (
    <form.AppForm>
      <form.Subscribe selector={(state) => !state.isDefaultValue && state.values}>
        {(appointment) => appointment && <LeadTimeNotice appointment={appointment} />}
      </form.Subscribe>
      <ErrorNotice error={saveMutation.error} />
      <form.SubmitButton label={t('common.save')} isBusy={saveMutation.isPending} />
    </form.AppForm>
  );
  const deleteButton = reminder && (
    <DeleteReminderButton reminder={reminder} onDeleted={closeEditor} />
  );

  return (
    <Screen header={<ScreenHeader navigationType="close" actions={deleteButton} />} footer={footer}>
      <Headline
        title={t(`reminders.editor.${type}.title`, { checkupName })}
        accent={t(`reminders.editor.${type}.accent`)}
        subtitle={isPersonFixed && labels.getPersonName(personId)}
      />
      <ConflictNotice entry={reminder} />
      {!isPersonFixed && <form.AppField name="personId">{() => <PersonField />}</form.AppField>}
      {type === 'vaccination' && (
        <form.AppField name="vaccine">
          {() => <SuggestedTextField label={t('reminders.fields.vaccine')} />}
        </form.AppField>
      )}
      {type === 'visit' && (
        <form.AppField name="title">
          {(field) => (
            <field.TextField
              label={t('reminders.fields.title')}
              hint={t('reminders.editor.visit.hint')}
              returnKeyType="done"
            />
          )}
        </form.AppField>
      )}
      <form.AppField name="date">
        {(field) => <field.DateField label={t('reminders.fields.date')} minimumDate={today} />}
      </form.AppField>
      <form.AppField name="time">
        {(field) => <field.TimeField label={t('reminders.fields.time')} />}
      </form.AppField>
      <form.AppField name="leadMinutes">
        {(field) => (
          <field.SelectField label={t('reminders.fields.leadMinutes')} options={leadOptions} />
        )}
      </form.AppField>
      <form.AppField name="isActive">
        {(field) => (
          <CardList>
            <SwitchRow
              title={t('reminders.fields.isActive')}
              subtitle={t('reminders.editor.privacy')}
              isOn={field.state.value}
              onChange={field.handleChange}
            />
          </CardList>
        )}
      </form.AppField>
    </Screen>
  );
}
