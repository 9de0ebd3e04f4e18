import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { PersonField } from './PersonField';
import { ReminderEditorFrame } from './ReminderEditorFrame';
import { useReminderEditor } from './useReminderEditor';
import { Notice } from '../../components/Notice';
import { SuggestedTextField } from '../../components/record/SuggestedTextField';
import { vaccinationReminderFormSchema } from '../../domain/record/reminderSchemas';
import { isWithinLeadTime } from '../../domain/record/schedules';
import { usePeople } from '../../hooks/record/useRecord';
import { useReminderLabels } from '../../hooks/reminders/useReminders';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useToday } from '../../hooks/useToday';

const LEAD_MINUTE_OPTIONS = [0, 30, 60, 3 * 60, 24 * 60, 7 * 24 * 60];
const DEFAULT_LEAD_MINUTES = 60;
const DEFAULT_APPOINTMENT_TIME = '09:00';

function LeadTimeNotice({ appointment }) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  if (!appointment.date || !isWithinLeadTime(appointment, now)) return null;
  return <Notice tone="warning" icon={Clock} message={t('reminders.editor.leadTimePassed')} />;
}

/** Route parameters: `reminderId` to edit, or an optional `vaccination` that prefills the form. */
export function VaccinationReminderEditorScreen({ route }) {
  const { reminderId, vaccination } = route.params ?? {};
  const { t } = useTranslation();
  const labels = useReminderLabels();
  const today = useToday();
  const [firstPerson] = usePeople();
  const editor = useReminderEditor({
    reminderId,
    type: 'vaccination',
    schema: vaccinationReminderFormSchema,
    defaultValues: {
      personId: vaccination?.personId ?? firstPerson.id,
      refId: vaccination?.id ?? null,
      vaccine: vaccination?.vaccine ?? '',
      date: vaccination?.nextDue > today ? vaccination.nextDue : null,
      time: DEFAULT_APPOINTMENT_TIME,
      leadMinutes: DEFAULT_LEAD_MINUTES,
      isActive: true,
    },
  });
  const { form, openedReminder } = editor;
  const isPersonFixed = Boolean(reminderId ?? vaccination);
  const headlineProps = {
    title: t('reminders.editor.vaccination.title'),
    accent: t('reminders.editor.vaccination.accent'),
    subtitle: isPersonFixed && labels.getPersonName(openedReminder.value.personId),
  };
  const leadOptions = LEAD_MINUTE_OPTIONS.map((value) => ({
    value,
    label: labels.formatLeadTime(value),
  }));
  // Below its field, the warning would be outside the viewport of a small phone.
  const footerNotice = (
    <form.Subscribe selector={(state) => state.values}>
      {(appointment) => <LeadTimeNotice appointment={appointment} />}
    </form.Subscribe>
  );

  return (
    <ReminderEditorFrame editor={editor} footerNotice={footerNotice} headlineProps={headlineProps}>
      {!isPersonFixed && <form.AppField name="personId">{() => <PersonField />}</form.AppField>}
      <form.AppField name="vaccine">
        {() => <SuggestedTextField label={t('reminders.fields.vaccine')} />}
      </form.AppField>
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
    </ReminderEditorFrame>
  );
}
