import { useTranslation } from 'react-i18next';

import { MedicineField } from './MedicineField';
import { OverlapNotice } from './OverlapNotice';
import { ReminderEditorFrame } from './ReminderEditorFrame';
import { useReminderEditor } from './useReminderEditor';
import { WeekdaysField } from './WeekdaysField';
import { DoseField } from '../../components/record/DoseField';
import { DoseTimesField } from '../../components/record/DoseTimesField';
import { PersonField } from '../../components/record/PersonField';
import { createDoseTime } from '../../domain/record/doseTimes';
import { medicationReminderFormSchema } from '../../domain/record/reminderSchemas';
import { usePeople } from '../../hooks/record/useRecord';
import { useReminderLabels } from '../../hooks/reminders/useReminders';
import { useToday } from '../../hooks/useToday';
import { WEEKDAYS } from '../../utils/calendar';
import { joinLabels } from '../../utils/joinLabels';

/** Route parameters: `reminderId` to edit, or optional `personId` and `medicineId` to create. */
export function MedicationReminderEditorScreen({ route }) {
  const { reminderId, personId, medicineId } = route.params ?? {};
  const { t } = useTranslation();
  const labels = useReminderLabels();
  const today = useToday();
  const [firstPerson] = usePeople();
  const editor = useReminderEditor({
    reminderId,
    type: 'medication',
    schema: medicationReminderFormSchema,
    defaultValues: {
      personId: personId ?? firstPerson.id,
      refId: medicineId ?? null,
      dose: '',
      times: [createDoseTime([])],
      weekdays: WEEKDAYS,
      startDate: today,
      endDate: null,
      isActive: true,
    },
  });
  const { form, openedReminder } = editor;
  // The dose log refers to the reminder, so its medicine never changes.
  const isMedicineFixed = openedReminder.value.refId !== null;
  const headlineProps = {
    title: t('reminders.editor.medication.title'),
    accent: t('reminders.editor.medication.accent'),
    subtitle:
      isMedicineFixed &&
      joinLabels(
        labels.getPersonName(openedReminder.value.personId),
        labels.getMedicineName(openedReminder.value.refId),
      ),
  };
  const clearMedicine = () => form.setFieldValue('refId', null);

  return (
    <ReminderEditorFrame editor={editor} headlineProps={headlineProps}>
      {!isMedicineFixed && (
        <>
          <form.AppField name="personId" listeners={{ onChange: clearMedicine }}>
            {() => <PersonField />}
          </form.AppField>
          <form.AppField name="refId">{() => <MedicineField />}</form.AppField>
        </>
      )}
      <form.Subscribe selector={(state) => state.values}>
        {(value) => <OverlapNotice reminder={{ id: openedReminder.id, value }} />}
      </form.Subscribe>
      <form.AppField name="times">{() => <DoseTimesField />}</form.AppField>
      <form.AppField name="weekdays">
        {() => <WeekdaysField label={t('reminders.fields.weekdays')} />}
      </form.AppField>
      <form.AppField name="dose">
        {() => <DoseField label={t('record.optionalFields.dose')} />}
      </form.AppField>
      <form.AppField name="startDate">
        {(field) => <field.DateField label={t('reminders.fields.startDate')} />}
      </form.AppField>
      <form.AppField name="endDate">
        {(field) => <field.DateField label={t('reminders.optionalFields.endDate')} isClearable />}
      </form.AppField>
    </ReminderEditorFrame>
  );
}
