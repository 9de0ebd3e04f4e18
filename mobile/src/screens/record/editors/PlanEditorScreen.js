import { useSelector } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { EntryEditor } from './EntryEditor';
import { CardList } from '../../../components/Card';
import { useFormContext } from '../../../components/form/formContext';
import { ListRow } from '../../../components/ListRow';
import { getMedicineAppearance } from '../../../components/record/medicineAppearance';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import {
  describeName,
  listPossibleValues,
  stackAlternatives,
} from '../../../domain/record/alternatives';
import { describeDosage } from '../../../domain/record/describeDosage';
import { followPlanDates, listPlanDateSaves } from '../../../domain/record/planSchedules';
import { listPlanSchedules } from '../../../domain/record/schedules';
import { useAllEntries, useEntry } from '../../../hooks/record/useRecord';
import { useTextContext } from '../../../hooks/record/useRecordViews';
import { useToday } from '../../../hooks/useToday';

/** The plan's medicines, as the form's dates will leave them. */
function MedicinePreview({ openedPlan }) {
  const context = useTextContext();
  const { t, entries, today } = context;
  const plan = useSelector(useFormContext().store, (state) => state.values);
  const schedules = openedPlan ? listPlanSchedules(entries, openedPlan.id) : [];
  if (schedules.length === 0) return <Text variant="caption">{t('medicines.plan.nextStep')}</Text>;

  const describeValue = ({ dosage }) =>
    describeDosage(followPlanDates(dosage, { openedPlan: openedPlan.value, plan, today }), context);
  return (
    <Section title={t('record.sections.medicine.title')}>
      <CardList>
        {schedules.map((schedule) => {
          const medicine = entries.medicine.get(schedule.value.medicineId);
          return (
            <ListRow
              key={schedule.id}
              {...getMedicineAppearance(medicine?.value)}
              title={describeName(medicine, t)}
              subtitle={stackAlternatives(listPossibleValues(schedule).map(describeValue), t)}
            />
          );
        })}
      </CardList>
      <Text variant="caption">{t('medicines.plan.datesHint')}</Text>
    </Section>
  );
}

/** A plan's dates and files. Its medicines are added and changed on its own screen. */
export function PlanEditorScreen({ route }) {
  const { t } = useTranslation();
  const today = useToday();
  const entries = useAllEntries();
  const { personId, entryId } = route.params;
  const openedPlan = useEntry('plan', entryId);

  function saveWithSchedules(plan, submitDraft) {
    const change = { openedPlan: openedPlan?.value, plan, today };
    return submitDraft(openedPlan ? listPlanDateSaves(entries, entryId, change) : []);
  }

  return (
    <EntryEditor
      section="plan"
      emptyValues={{ personId, validFrom: today, validTo: null, attachments: [] }}
      saveValues={saveWithSchedules}
    >
      {(form) => (
        <>
          <form.AppField name="validFrom">
            {(field) => <field.DateField label={t('record.fields.validFrom')} />}
          </form.AppField>
          <form.AppField name="validTo">
            {(field) => <field.DateField label={t('record.optionalFields.validTo')} isClearable />}
          </form.AppField>
          <MedicinePreview openedPlan={openedPlan} />
        </>
      )}
    </EntryEditor>
  );
}
